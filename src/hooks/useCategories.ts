import type { Category } from '../domain/category';
import { useListCategoriesQuery } from '../store/api/categoriesApi';
import { useFormatter } from './useFormatter';

/** Returns the categories with `name` in the interface language. */
export function useCategories(): Category[] {
  const { formatCategoryName } = useFormatter();
  const { data: categories = [] } = useListCategoriesQuery();
  return categories.map(category => ({
    ...category,
    name: formatCategoryName(category.id, category.name),
  }));
}
