import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useBottomSpacing } from '../../hooks/useBottomSpacing';
import { useTheme } from '../../hooks/useTheme';

/** Holds a screen's main buttons below its scrolling content. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const { edgeOffset } = useBottomSpacing();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: edgeOffset,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
