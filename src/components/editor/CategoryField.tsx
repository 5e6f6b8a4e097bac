import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { ItemDraft } from '../../domain/itemDraft';
import { useCategories } from '../../hooks/useCategories';
import { useFormatter } from '../../hooks/useFormatter';
import { ChoiceGrid } from '../common/ChoiceGrid';
import { Field } from '../common/Field';

export function CategoryField(): ReactElement {
  const { t } = useFormatter();
  const categories = useCategories();
  const { field } = useController<ItemDraft, 'categoryId'>({
    name: 'categoryId',
  });
  return (
    <Field label={t('editor:category')}>
      <ChoiceGrid
        layout="labeled"
        choices={categories.map(({ id, name, icon }) => ({
          value: id,
          label: name,
          icon,
        }))}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </Field>
  );
}
