import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import { useBottomSpacing } from '../../hooks/useBottomSpacing';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay, useOverlayCount } from '../../hooks/useOverlay';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetBackground } from './SheetBackground';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Props reach a sheet one render late, so an input's state must live in `children`. */
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useFormatter();
  const { top } = useSafeAreaInsets();
  const { edgeOffset } = useBottomSpacing();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isUnderDialog = useOverlayCount() > 1;
  useOverlay(onClose);

  useEffect(() => sheetRef.current?.present(), []);

  function handleDismiss(): void {
    // An unmounted sheet reports its dismissal late, when another may be open.
    if (sheetRef.current !== null) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={top + SPACING.sm}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-hidden={isUnderDialog}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: edgeOffset }]}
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
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gutter,
  },
  header: { flexDirection: 'row', marginEnd: -SPACING.sm },
  title: { flex: 1, paddingTop: SPACING.sm },
});
