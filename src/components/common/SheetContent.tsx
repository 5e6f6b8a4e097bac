import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useBottomSpacing } from '../../hooks/useBottomSpacing';
import { useFormatter } from '../../hooks/useFormatter';
import { useTopOverlayId } from '../../hooks/useOverlay';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  overlayId: string;
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

export function SheetContent({
  overlayId,
  title,
  subtitle,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useFormatter();
  const { edgeOffset } = useBottomSpacing();
  // True under a dialog, and while the closed sheet slides out.
  const isInert = useTopOverlayId() !== overlayId;

  return (
    <View
      role="dialog"
      // A flattened view does not receive the escape gesture of VoiceOver.
      collapsable={false}
      aria-label={title}
      aria-hidden={isInert}
      onAccessibilityEscape={onClose}
      style={[
        styles.content,
        isInert && styles.inert,
        { paddingBottom: edgeOffset },
      ]}
    >
      <View>
        <View style={styles.header}>
          <AppText role="heading" variant="header" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="x"
            color="secondaryText"
            label={t('common:exit.close')}
            onPress={onClose}
          />
        </View>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gutter,
  },
  inert: { pointerEvents: 'none' },
  header: { flexDirection: 'row', marginEnd: -SPACING.sm },
  title: { flex: 1, paddingTop: SPACING.sm },
});
