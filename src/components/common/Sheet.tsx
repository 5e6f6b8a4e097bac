import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { SPACING } from '../../constants/layout';
import { useBottomSpacing } from '../../hooks/useBottomSpacing';
import { useDiscardDialog } from '../../hooks/useDiscardDialog';
import { useOverlay } from '../../hooks/useOverlay';
import { SheetChangesContext } from '../../hooks/useSheetDiscardGuard';
import { useToastDismissal } from '../../hooks/useToast';
import { AppText } from './AppText';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetBackground } from './SheetBackground';
import { SheetHeader } from './SheetHeader';
import { SheetSection } from './SheetSection';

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
  const { top } = useSafeAreaInsets();
  const { edgeOffset } = useBottomSpacing();
  const confirmDiscard = useDiscardDialog();
  const sheetRef = useRef<BottomSheetModal>(null);
  const [hasChanges, setHasChanges] = useState(false);

  const requestClose = useLatestCallback(async () => {
    const shouldClose = !hasChanges || (await confirmDiscard());
    if (shouldClose) {
      onClose();
    }
    return shouldClose;
  });
  const overlayId = useOverlay(requestClose);
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetBackdrop
        {...backdropProps}
        overlayId={overlayId}
        onPress={requestClose}
      />
    ),
    [overlayId, requestClose],
  );
  const renderHeader = useCallback(
    () => (
      <SheetHeader overlayId={overlayId} title={title} onClose={requestClose} />
    ),
    [overlayId, requestClose, title],
  );

  useToastDismissal();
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
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!hasChanges}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={renderHeader}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetSection
          role="dialog"
          aria-label={title}
          overlayId={overlayId}
          onClose={requestClose}
          style={{ paddingBottom: edgeOffset }}
        >
          {subtitle !== undefined && (
            <AppText variant="secondary" color="secondaryText">
              {subtitle}
            </AppText>
          )}
          <SheetChangesContext value={setHasChanges}>
            {children}
          </SheetChangesContext>
        </SheetSection>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
