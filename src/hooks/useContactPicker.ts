import { MAX_PERSON_NAME_LENGTH, type PersonReference } from '../domain/person';
import { useDependencies } from './useDependencies';
import { useDialog } from './useDialog';
import { useExclusiveActionRunner } from './useExclusiveActionRunner';
import { useFormatter } from './useFormatter';

interface Handlers {
  onPick: (reference: PersonReference) => unknown;
  /** Called when permission is denied and the user chooses to type the name. */
  onTypeInstead: () => void;
}

/** Returns a function that opens the system contact picker. */
export function useContactPicker({
  onPick,
  onTypeInstead,
}: Handlers): () => Promise<void> {
  const { t } = useFormatter();
  const { contactPicker, linkOpener } = useDependencies();
  const showDialog = useDialog();
  const runAction = useExclusiveActionRunner();

  async function explainDenial(): Promise<void> {
    const shouldOpenSettings = await showDialog({
      title: t('people:contactsDenied.title'),
      message: t('people:contactsDenied.message'),
      confirmLabel: t('common:openSettings'),
      cancelLabel: t('people:contactsDenied.typeName'),
    });
    if (shouldOpenSettings) {
      await linkOpener.openAppSettings();
    } else {
      onTypeInstead();
    }
  }

  return () =>
    runAction(async () => {
      const result = await contactPicker.pickContact();
      if (result.status === 'denied') {
        await explainDenial();
      } else if (result.status === 'picked') {
        const { contactId, name, phone } = result.contact;
        const displayName = (name || phone) ?? '';
        await onPick({
          name: displayName.slice(0, MAX_PERSON_NAME_LENGTH),
          personId: null,
          contact: { contactId, phone },
        });
      }
    });
}
