import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

const VARIANTS = {
  surface: { fill: 'surface', border: 'border' },
  summary: { fill: 'summaryCard', border: 'summaryCard' },
  overdue: { fill: 'errorContainer', border: 'errorBorder' },
} satisfies Record<string, Record<string, ColorName>>;

interface Props extends ViewProps {
  variant?: keyof typeof VARIANTS;
}

export function Card({
  variant = 'surface',
  style,
  ...viewProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, border } = VARIANTS[variant];
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.gutter,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
