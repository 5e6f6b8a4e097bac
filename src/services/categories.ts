import {
  deleteCategoryRow,
  listCategories,
  upsertCategories,
} from '../db/categoryRepository';
import { countItemsInCategory } from '../db/itemRepository';
import {
  categoryDraftSchema,
  getNextSortOrder,
  type Category,
  type CategoryDraft,
} from '../domain/category';
import { AppError } from '../domain/errors';
import { normalizeSearchText } from '../domain/text';
import type { Dependencies } from '../types/dependencies';
import { commitChange } from './commitChange';
import { createDeviceFormatter } from './environment';
import { assertPro } from './pro/gates';

/** A built-in category reserves its stored English name and its displayed name. */
function assertNameUnused(
  dependencies: Dependencies,
  name: string,
  otherCategories: Category[],
): void {
  const { formatCategoryName } = createDeviceFormatter(dependencies);
  const usedNames = otherCategories
    .flatMap(category => [
      category.name,
      formatCategoryName(category.id, category.name),
    ])
    .map(normalizeSearchText);
  if (usedNames.includes(normalizeSearchText(name))) {
    throw new AppError(
      'duplicateCategoryName',
      `name "${name}" belongs to another category`,
    );
  }
}

/** Adds the custom category, or edits it when `input.id` exists. */
export async function saveCategory(
  dependencies: Dependencies,
  input: CategoryDraft,
): Promise<void> {
  const draft = categoryDraftSchema.parse(input);
  await commitChange(dependencies, async executor => {
    await assertPro(executor, 'customCategories');
    const categories = await listCategories(executor);
    assertNameUnused(
      dependencies,
      draft.name,
      categories.filter(({ id }) => id !== draft.id),
    );

    const storedCategory = categories.find(({ id }) => id === draft.id);
    const sortOrder = storedCategory?.sortOrder ?? getNextSortOrder(categories);
    await upsertCategories(executor, [{ ...draft, builtIn: false, sortOrder }]);
  });
}

export function deleteCategory(
  dependencies: Dependencies,
  categoryId: string,
): Promise<void> {
  return commitChange(dependencies, async executor => {
    await assertPro(executor, 'customCategories');
    const count = await countItemsInCategory(executor, categoryId);
    if (count > 0) {
      throw new AppError(
        'categoryInUse',
        `category ${categoryId} has ${count} items, expected 0`,
        { count },
      );
    }
    await deleteCategoryRow(executor, categoryId);
  });
}
