import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useTopOverlayId } from '../../hooks/useOverlay';
import { useTheme } from '../../hooks/useTheme';

const OPEN_INDEX = 0;
const CLOSED_INDEX = -1;

interface Props extends BottomSheetBackdropProps {
  overlayId: string;
  onPress: () => void;
}

export function SheetBackdrop({
  overlayId,
  onPress,
  style,
  ...backdropProps
}: Props): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const isOpen = useTopOverlayId() === overlayId;
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={OPEN_INDEX}
      disappearsOnIndex={CLOSED_INDEX}
      // A press leaves the sheet open, and `onPress` decides whether to close it.
      pressBehavior={isOpen ? OPEN_INDEX : 'close'}
      onPress={isOpen ? onPress : undefined}
      opacity={1}
      accessibilityLabel={t('common:dismissSheet')}
      accessibilityHint={t('common:closeSheetHint')}
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}
