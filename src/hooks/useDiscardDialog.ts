import { useDialog } from './useDialog';
import { useFormatter } from './useFormatter';

/** Returns a function that resolves to whether the user agrees to lose unsaved changes. */
export function useDiscardDialog(): () => Promise<boolean> {
  const { t } = useFormatter();
  const showDialog = useDialog();
  return () =>
    showDialog({
      title: t('editor:discard.title'),
      message: t('editor:discard.message'),
      confirmLabel: t('editor:discard.confirm'),
      cancelLabel: t('editor:discard.cancel'),
      isDestructive: true,
    });
}
