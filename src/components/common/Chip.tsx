import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { MIN_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const ICON_SIZE = 16;

const VARIANTS = {
  neutral: { fill: 'surface', border: 'border', content: 'text' },
  link: { fill: 'surface', border: 'border', content: 'primary' },
  active: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  accent: { fill: 'accent', border: 'accent', content: 'onAccent' },
} satisfies Record<string, Record<string, ColorName>>;

interface Props extends AccessibilityProps {
  /** A chip without one needs an `icon` and an `aria-label`. */
  label?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  variant = 'neutral',
  icon,
  trailingIcon,
  ...accessibilityProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
      {...accessibilityProps}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
      >
        {icon && <Icon name={icon} color={content} size={ICON_SIZE} />}
        {label !== undefined && (
          <AppText
            variant="label"
            color={content}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
        {trailingIcon && (
          <Icon name={trailingIcon} color={content} size={ICON_SIZE} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_HEIGHT.touchTarget,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
  },
  pill: {
    minHeight: 36,
    minWidth: MIN_HEIGHT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1, maxWidth: 220 },
});
