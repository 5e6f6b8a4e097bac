import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import {
  CATEGORY_ICON_NAMES,
  categoryDraftSchema,
  DEFAULT_CATEGORY_ICON,
  MAX_CATEGORY_NAME_LENGTH,
  type Category,
  type CategoryDraft,
} from '../../domain/category';
import { useCategoryActions } from '../../hooks/useCategoryActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ChoiceGrid } from '../common/ChoiceGrid';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { TextField } from '../common/TextField';

interface Props {
  /** Null adds a category. */
  category: Category | null;
  onDone: () => void;
}

export function CategoryForm({ category, onDone }: Props): ReactElement {
  const { t } = useFormatter();
  const [categoryId] = useState(() => category?.id ?? generateUuid());
  const [showsIcons, setShowsIcons] = useState(false);
  const { control, formState, handleSubmit, setError } = useForm<CategoryDraft>(
    {
      resolver: zodResolver(categoryDraftSchema),
      defaultValues: {
        id: categoryId,
        name: category?.name ?? '',
        icon: category?.icon ?? DEFAULT_CATEGORY_ICON,
      },
    },
  );
  const { field: iconField } = useController({ control, name: 'icon' });
  const { submitDraft, removeCategory } = useCategoryActions({
    onDone,
    onDuplicateName: showDuplicateError,
  });
  useSheetDiscardGuard(formState.isDirty);

  function showDuplicateError(): void {
    setError(
      'name',
      { message: 'duplicateCategoryName' },
      { shouldFocus: true },
    );
  }

  function toggleIcons(): void {
    Keyboard.dismiss();
    setShowsIcons(!showsIcons);
  }

  function selectIcon(icon: CategoryDraft['icon']): void {
    iconField.onChange(icon);
    setShowsIcons(false);
  }

  function submitForm(): void {
    // An invalid name is focused next, and scrolls into view only if it was blurred.
    Keyboard.dismiss();
    handleSubmit(submitDraft)();
  }

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('categories:name')}
        maxLength={MAX_CATEGORY_NAME_LENGTH}
        enterKeyHint="done"
      />
      <ListGroup>
        <ListRow
          icon={iconField.value}
          label={t('categories:icon')}
          value={t(`categories:icons.${iconField.value}`)}
          aria-expanded={showsIcons}
          onPress={toggleIcons}
        />
      </ListGroup>
      {showsIcons && (
        <ChoiceGrid
          layout="icon"
          choices={CATEGORY_ICON_NAMES.map(icon => ({
            value: icon,
            icon,
            label: t(`categories:icons.${icon}`),
          }))}
          selectedValue={iconField.value}
          onSelect={selectIcon}
        />
      )}
      <ButtonRow>
        {category && (
          <Button
            variant="plainDestructive"
            icon="trash"
            label={t('common:delete')}
            onPress={() => removeCategory(category)}
          />
        )}
        <Button
          label={t('common:save')}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
        />
      </ButtonRow>
    </>
  );
}
