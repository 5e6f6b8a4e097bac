import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { toPhotoDraft } from '../../domain/draftFactories';
import { MAX_TITLE_LENGTH, type Item } from '../../domain/item';
import type { ItemDraft } from '../../domain/itemDraft';
import { useFormatter } from '../../hooks/useFormatter';
import { useTitleSuggestions } from '../../hooks/useTitleSuggestions';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { TextField } from '../common/TextField';
import { PhotoField } from './PhotoField';

interface Props {
  isNewItem: boolean;
}

/** The photo and title, with earlier titles as suggestions for a new item. */
export function TitleField({ isNewItem }: Props): ReactElement {
  const { t } = useFormatter();
  const { control, getValues, setFocus, setValue } =
    useFormContext<ItemDraft>();
  const [startsEmpty] = useState(getValues('title') === '');
  const [typedTitle, setTypedTitle] = useState('');
  const suggestions = useTitleSuggestions(isNewItem ? typedTitle : '');

  function applySuggestion(item: Item): void {
    setTypedTitle('');
    setValue('title', item.title, { shouldDirty: true, shouldValidate: true });
    setValue('categoryId', item.categoryId);
    if (getValues('photo')?.type !== 'picked') {
      setValue('photo', toPhotoDraft(item));
    }
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <PhotoField />
        <View style={styles.input}>
          <TextField
            control={control}
            name="title"
            label={t('editor:title')}
            placeholder={t('editor:titlePlaceholder')}
            maxLength={MAX_TITLE_LENGTH}
            autoFocus={startsEmpty}
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={setTypedTitle}
            onSubmitEditing={() => setFocus('person.name')}
          />
        </View>
      </View>
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(item => (
            <Chip
              key={item.id}
              variant="link"
              icon={item.categoryIcon}
              label={item.title}
              aria-label={t('editor:suggestion', { title: item.title })}
              onPress={() => applySuggestion(item)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  input: { flex: 1 },
});
