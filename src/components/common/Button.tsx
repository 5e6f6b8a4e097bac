import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { MIN_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  outlined: { fill: 'transparent', border: 'primary', content: 'primary' },
  plain: { fill: 'transparent', border: 'transparent', content: 'primary' },
  destructive: { fill: 'error', border: 'error', content: 'onError' },
  plainDestructive: {
    fill: 'transparent',
    border: 'transparent',
    content: 'error',
  },
} satisfies Record<string, Record<string, ColorName>>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy = false,
  isDisabled = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANTS[variant];
  function handlePress(): void {
    if (!isBusy) {
      onPress();
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <AppText variant="strong" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_HEIGHT.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
