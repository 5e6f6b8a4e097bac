import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { ItemDraft } from '../../domain/itemDraft';
import {
  MAX_PERSON_NAME_LENGTH,
  type PersonReference,
} from '../../domain/person';
import { useContactPicker } from '../../hooks/useContactPicker';
import { useFormatter } from '../../hooks/useFormatter';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';
import { PersonChips } from './PersonChips';

export function PersonField(): ReactElement {
  const { t } = useFormatter();
  const { control, clearErrors, setFocus, setValue } =
    useFormContext<ItemDraft>();
  const [direction, person] = useWatch({
    control,
    name: ['direction', 'person'],
  });
  const [typedName, setTypedName] = useState('');
  const pickContact = useContactPicker({
    onPick: selectContact,
    onTypeInstead: () => setFocus('person.name'),
  });

  function selectPerson(reference: PersonReference): void {
    setValue('person', reference, { shouldDirty: true });
    clearErrors('person');
  }

  function selectContact(reference: PersonReference): void {
    setTypedName('');
    selectPerson(reference);
  }

  function handleTyping(name: string): void {
    setTypedName(name);
    setValue('person', { name, personId: null, contact: null });
  }

  return (
    <View style={styles.field}>
      <TextField
        control={control}
        name="person.name"
        label={t(`editor:person.${direction}`)}
        placeholder={t('editor:personPlaceholder')}
        maxLength={MAX_PERSON_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={handleTyping}
        leading={
          person.personId !== null && (
            <Avatar personId={person.personId} name={person.name} size="tiny" />
          )
        }
        trailing={
          <IconButton
            icon="contact"
            color="primary"
            label={t('people:pickContact')}
            onPress={pickContact}
          />
        }
      />
      <PersonChips
        typedName={typedName}
        selectedPersonId={person.personId}
        onSelect={selectPerson}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
