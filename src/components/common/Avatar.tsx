import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AVATAR_COLORS } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { AppText } from './AppText';

const SIZES = {
  tiny: { diameter: 28, variant: 'caption' },
  small: { diameter: 36, variant: 'strong' },
  medium: { diameter: 48, variant: 'header' },
  large: { diameter: 68, variant: 'title' },
} as const;

interface Props {
  personId: string;
  name: string;
  size?: keyof typeof SIZES;
}

/** Depends on the id, so that a renamed person keeps their colour. */
function selectColor(personId: string): string | undefined {
  const checksum = [...personId].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

export function Avatar({
  personId,
  name,
  size = 'small',
}: Props): ReactElement {
  const { diameter, variant } = SIZES[size];
  const [initial] = name.toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: diameter,
          height: diameter,
          backgroundColor: selectColor(personId),
        },
      ]}
    >
      <AppText variant={variant} color="onAvatar" allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
