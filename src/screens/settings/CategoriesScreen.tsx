import { useState, type ReactElement } from 'react';
import { CategoryForm } from '../../components/categories/CategoryForm';
import { ActionBar } from '../../components/common/ActionBar';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Sheet } from '../../components/common/Sheet';
import type { Category } from '../../domain/category';
import { useCategories } from '../../hooks/useCategories';
import { useFormatter } from '../../hooks/useFormatter';

export function CategoriesScreen(): ReactElement {
  const { t } = useFormatter();
  const categories = useCategories();
  const [openForm, setOpenForm] = useState<{
    category: Category | null;
  } | null>(null);
  const builtInCategories = categories.filter(category => category.builtIn);
  const customCategories = categories.filter(category => !category.builtIn);

  function closeForm(): void {
    setOpenForm(null);
  }

  return (
    <Screen>
      <ScreenHeader title={t('categories:title')} />
      <ScrollContent>
        {customCategories.length === 0 ? (
          <Banner icon="shapes" message={t('categories:emptyMessage')} />
        ) : (
          <ListGroup title={t('categories:customSection')}>
            {customCategories.map(category => (
              <ListRow
                key={category.id}
                icon={category.icon}
                label={category.name}
                onPress={() => setOpenForm({ category })}
              />
            ))}
          </ListGroup>
        )}
        <ListGroup title={t('categories:builtInSection')}>
          {builtInCategories.map(({ id, icon, name }) => (
            <ListRow key={id} icon={icon} label={name} />
          ))}
        </ListGroup>
      </ScrollContent>
      <ActionBar>
        <Button
          icon="plus"
          label={t('categories:add')}
          onPress={() => setOpenForm({ category: null })}
        />
      </ActionBar>
      {openForm && (
        <Sheet
          title={
            openForm.category ? t('categories:editTitle') : t('categories:add')
          }
          onClose={closeForm}
        >
          <CategoryForm category={openForm.category} onDone={closeForm} />
        </Sheet>
      )}
    </Screen>
  );
}
