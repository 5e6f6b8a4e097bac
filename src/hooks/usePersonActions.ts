import type { Person, PersonDraft, PersonReference } from '../domain/person';
import {
  useAddContactMutation,
  useSavePersonMutation,
} from '../store/api/peopleApi';
import { useActionRunner } from './useActionRunner';
import { useDependencies } from './useDependencies';
import { useFormatter } from './useFormatter';
import { useToast } from './useToast';

interface PersonActions {
  submitDraft(draft: PersonDraft): Promise<void>;
  submitContact(reference: PersonReference): Promise<void>;
}

export function usePersonActions(onSaved: () => void): PersonActions {
  const { t } = useFormatter();
  const { systemUi } = useDependencies();
  const showToast = useToast();
  const runAction = useActionRunner();
  const [savePerson] = useSavePersonMutation();
  const [addContact] = useAddContactMutation();

  function handleSaved({ name }: Person): void {
    systemUi.playSuccessHaptic();
    showToast({ text: t('common:saved', { name }) });
    onSaved();
  }

  return {
    submitDraft: draft =>
      runAction(() => savePerson(draft).unwrap().then(handleSaved)),
    submitContact: reference =>
      runAction(() => addContact(reference).unwrap().then(handleSaved)),
  };
}
