import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';

export function SheetBackdrop({
  style,
  ...backdropProps
}: BottomSheetBackdropProps): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common:exit.close')}
      accessibilityHint={t('common:closeSheetHint')}
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}
