import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../constants/tones';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';

const SIZES = {
  small: { tileSize: 36, iconSize: 20, borderRadius: 12 },
  medium: { tileSize: 52, iconSize: 24, borderRadius: 14 },
  large: { tileSize: 68, iconSize: 32, borderRadius: 20 },
  huge: { tileSize: 96, iconSize: 44, borderRadius: 26 },
};

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 'small',
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  const { tileSize, iconSize, borderRadius } = SIZES[size];
  return (
    <View
      style={[
        styles.tile,
        {
          width: tileSize,
          height: tileSize,
          borderRadius,
          backgroundColor: colors[fill],
        },
      ]}
    >
      <Icon name={icon} color={content} size={iconSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
