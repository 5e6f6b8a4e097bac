import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

/** Replaces the library's background and handle, which screen readers announce in English. */
export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    alignItems: 'center',
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.round,
    opacity: 0.4,
  },
});
