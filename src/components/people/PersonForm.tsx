import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import {
  MAX_PERSON_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  personDraftSchema,
  type Person,
  type PersonDraft,
  type PersonReference,
} from '../../domain/person';
import { useContactPicker } from '../../hooks/useContactPicker';
import { useFormatter } from '../../hooks/useFormatter';
import { usePersonActions } from '../../hooks/usePersonActions';
import { usePersonSuggestions } from '../../hooks/usePersonSuggestions';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

interface Props {
  /** Null adds a person. */
  person: Person | null;
  onSaved: () => void;
}

export function PersonForm({ person, onSaved }: Props): ReactElement {
  const { t } = useFormatter();
  const [personId] = useState(() => person?.id ?? generateUuid());
  const { control, formState, handleSubmit, setError, setFocus } =
    useForm<PersonDraft>({
      resolver: zodResolver(personDraftSchema),
      defaultValues: {
        id: personId,
        name: person?.name ?? '',
        phone: person?.phone ?? '',
      },
    });
  const { submitDraft, submitContact } = usePersonActions(onSaved);
  const pickContact = useContactPicker({
    onPick: handleContact,
    onTypeInstead: () => setFocus('name'),
  });
  const { namesakes } = usePersonSuggestions(
    useWatch({ control, name: 'name' }),
  );
  useSheetDiscardGuard(formState.isDirty);

  function handleContact(reference: PersonReference): void {
    if (reference.name === '') {
      setError('name', { message: 'nameRequired' }, { shouldFocus: true });
    } else {
      submitContact(reference);
    }
  }

  return (
    <>
      {/* Typing removes the button, which leaves room for Save above the keyboard. */}
      {person === null && !formState.isDirty && (
        <Button
          variant="outlined"
          icon="contact"
          label={t('people:pickContact')}
          onPress={pickContact}
        />
      )}
      <TextField
        control={control}
        name="name"
        label={t('people:name')}
        placeholder={t('editor:personPlaceholder')}
        hint={
          namesakes.some(({ id }) => id !== personId)
            ? t('people:namesakeHint')
            : undefined
        }
        maxLength={MAX_PERSON_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('people:phone')}
        hint={t('people:phoneHint')}
        placeholder={t('common:optional')}
        maxLength={MAX_PHONE_LENGTH}
        inputMode="tel"
        textDirection="ltr"
      />
      <Button
        label={t('common:save')}
        isBusy={formState.isSubmitting}
        onPress={handleSubmit(submitDraft)}
      />
    </>
  );
}
