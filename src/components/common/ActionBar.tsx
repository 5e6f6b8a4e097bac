import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useBottomSpacing } from '../../hooks/useBottomSpacing';
import { useTheme } from '../../hooks/useTheme';

/** Holds a screen's main buttons below its scrolling content. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const { edgeOffset } = useBottomSpacing();
  // With large text on a small phone, the bar scrolls instead of filling the screen.
  const maxHeight = useWindowDimensions().height / 2;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      style={[
        styles.bar,
        {
          maxHeight,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
      contentContainerStyle={[styles.content, { paddingBottom: edgeOffset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1 },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
  },
});
