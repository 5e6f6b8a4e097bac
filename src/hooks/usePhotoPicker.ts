import type { PhotoSource } from '../types/images';
import { useActionRunner } from './useActionRunner';
import { useDependencies } from './useDependencies';
import { useDialog } from './useDialog';
import { useFormatter } from './useFormatter';
import { useToast } from './useToast';

/** Returns a function that opens the camera or the gallery. */
export function usePhotoPicker(
  onPick: (uri: string) => void,
): (source: PhotoSource) => Promise<void> {
  const { t } = useFormatter();
  const { linkOpener, photoPicker } = useDependencies();
  const showDialog = useDialog();
  const showToast = useToast();
  const runAction = useActionRunner();

  async function explainDenial(source: PhotoSource): Promise<void> {
    const shouldOpenSettings = await showDialog({
      title: t(`editor:photo.deniedTitle.${source}`),
      message: t('editor:photo.deniedMessage'),
      confirmLabel: t('common:openSettings'),
    });
    if (shouldOpenSettings) {
      await linkOpener.openAppSettings();
    }
  }

  return source =>
    runAction(async () => {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked') {
        onPick(result.uri);
      } else if (result.status === 'denied') {
        await explainDenial(source);
      } else if (result.status === 'unavailable') {
        showToast({
          text: t(`editor:photo.unavailable.${source}`),
          isError: true,
        });
      }
    });
}
