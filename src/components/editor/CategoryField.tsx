import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { MONEY_CATEGORY_ID } from '../../domain/category';
import type { ItemDraft } from '../../domain/itemDraft';
import { useCategories } from '../../hooks/useCategories';
import { useFormatter } from '../../hooks/useFormatter';
import { ChoiceGrid } from '../common/ChoiceGrid';
import { Field } from '../common/Field';
import { AmountField } from './AmountField';

/** The category grid, followed by the amount for Money. */
export function CategoryField(): ReactElement {
  const { t } = useFormatter();
  const categories = useCategories();
  const { field } = useController<ItemDraft, 'categoryId'>({
    name: 'categoryId',
  });
  const [wasSelected, setWasSelected] = useState(false);

  function selectCategory(categoryId: string): void {
    setWasSelected(true);
    field.onChange(categoryId);
  }

  return (
    <>
      <Field label={t('editor:category')}>
        <ChoiceGrid
          layout="labeled"
          choices={categories.map(({ id, name, icon }) => ({
            value: id,
            label: name,
            icon,
          }))}
          selectedValue={field.value}
          onSelect={selectCategory}
        />
      </Field>
      {/* The focus scrolls the new field into view. */}
      {field.value === MONEY_CATEGORY_ID && (
        <AmountField autoFocus={wasSelected} />
      )}
    </>
  );
}
