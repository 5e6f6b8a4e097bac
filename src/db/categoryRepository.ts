import type { Category } from '../domain/category';
import type { SqlExecutor } from '../types/database';
import { upsertRows } from './statements';

type CategoryRow = Omit<Category, 'builtIn'> & { builtIn: number };

const COLUMNS = ['id', 'name', 'icon', 'builtIn', 'sortOrder'] as const;

export async function listCategories(
  executor: SqlExecutor,
): Promise<Category[]> {
  const rows = await executor.queryRows<CategoryRow>(
    `SELECT ${COLUMNS.join(', ')} FROM categories ORDER BY builtIn DESC, sortOrder, rowid`,
  );
  return rows.map(row => ({ ...row, builtIn: row.builtIn === 1 }));
}

export function upsertCategories(
  executor: SqlExecutor,
  categories: Category[],
): Promise<void> {
  return upsertRows(
    executor,
    'categories',
    COLUMNS,
    categories.map(category => ({
      ...category,
      builtIn: Number(category.builtIn),
    })),
  );
}

export function deleteCategoryRow(
  executor: SqlExecutor,
  categoryId: string,
): Promise<void> {
  return executor.runStatement(
    'DELETE FROM categories WHERE id = ? AND NOT builtIn',
    [categoryId],
  );
}
