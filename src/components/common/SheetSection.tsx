import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useTopOverlayId } from '../../hooks/useOverlay';

interface Props extends ViewProps {
  overlayId: string;
  onClose: () => void;
}

/** The header or the body of a sheet. */
export function SheetSection({
  overlayId,
  onClose,
  style,
  ...viewProps
}: Props): ReactElement {
  // True under a dialog, and while the closed sheet slides out.
  const isInert = useTopOverlayId() !== overlayId;
  return (
    <View
      // A flattened view does not receive the escape gesture of VoiceOver.
      collapsable={false}
      aria-hidden={isInert}
      onAccessibilityEscape={onClose}
      style={[styles.section, isInert && styles.inert, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  inert: { pointerEvents: 'none' },
});
