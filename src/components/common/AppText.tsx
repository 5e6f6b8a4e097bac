import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import {
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
  type TextVariant,
} from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors, direction, typeScale } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_SCALED_FONT_SIZE / typeScale[variant].fontSize,
      )}
      style={[
        typeScale[variant],
        { color: colors[color], writingDirection: direction },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
