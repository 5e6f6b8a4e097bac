import { v4 as generateUuid } from 'uuid';
import { listCategories } from '../../db/categoryRepository';
import { getSettings } from '../../db/settingsRepository';
import {
  BUILT_IN_CATEGORY_IDS,
  DEFAULT_CATEGORY_ICON,
  DEFAULT_CATEGORY_ID,
  getNextSortOrder,
  MONEY_CATEGORY_ID,
  type Category,
} from '../../domain/category';
import type { ImportPreview, ParsedRow } from '../../domain/csv/importModel';
import { memoizeByText } from '../../domain/csv/memoizeByText';
import type { Language } from '../../domain/language';
import { normalizeSearchText } from '../../domain/text';
import { getTranslator } from '../../i18n';
import type { SqlExecutor } from '../../types/database';

export interface CategoryMatches extends Pick<
  ImportPreview,
  'unknownCategoryNames' | 'movedToMoneyCount' | 'hasMoneyWithQuantity'
> {
  newCategories: Category[];
  getCategoryId(row: ParsedRow): string;
}

/** A stored name overrides the translation of a built-in category. */
function indexCategoryIds(
  categories: Category[],
  languages: readonly Language[],
): Map<string, string> {
  const translations = languages.map(getTranslator).flatMap(t =>
    BUILT_IN_CATEGORY_IDS.map(id => ({
      id,
      name: t(`categories:builtIn.${id}`),
    })),
  );
  return new Map(
    [...translations, ...categories].map(({ id, name }) => [
      normalizeSearchText(name),
      id,
    ]),
  );
}

/** Built-in categories are recognized by their names in English and in `languages`. */
export async function matchCategories(
  executor: SqlExecutor,
  rows: ParsedRow[],
  languages: readonly Language[],
): Promise<CategoryMatches> {
  const { isPro } = await getSettings(executor);
  const categories = await listCategories(executor);
  const idByName = indexCategoryIds(categories, languages);
  const normalizeName = memoizeByText(normalizeSearchText);
  const firstSortOrder = getNextSortOrder(categories);
  const unknownCategories: Category[] = [];
  let movedToMoneyCount = 0;

  for (const { categoryName: name, amountMinor } of rows) {
    const normalizedName = normalizeName(name);
    const categoryId = idByName.get(normalizedName);
    if (amountMinor !== null) {
      movedToMoneyCount += Number(categoryId !== MONEY_CATEGORY_ID);
    } else if (categoryId === undefined && normalizedName !== '') {
      const id = generateUuid();
      const sortOrder = firstSortOrder + unknownCategories.length;
      unknownCategories.push({
        id,
        name,
        icon: DEFAULT_CATEGORY_ICON,
        builtIn: false,
        sortOrder,
      });
      idByName.set(normalizedName, isPro ? id : DEFAULT_CATEGORY_ID);
    }
  }

  function isMoneyWithQuantity({ categoryName, quantity }: ParsedRow): boolean {
    return (
      quantity !== null &&
      idByName.get(normalizeName(categoryName)) === MONEY_CATEGORY_ID
    );
  }

  /** An item with an amount is always in Money, and one with a quantity never is. */
  function getCategoryId(row: ParsedRow): string {
    if (row.amountMinor !== null) {
      return MONEY_CATEGORY_ID;
    }
    if (isMoneyWithQuantity(row)) {
      return DEFAULT_CATEGORY_ID;
    }
    return idByName.get(normalizeName(row.categoryName)) ?? DEFAULT_CATEGORY_ID;
  }

  return {
    newCategories: isPro ? unknownCategories : [],
    unknownCategoryNames: unknownCategories.map(({ name }) => name),
    movedToMoneyCount,
    hasMoneyWithQuantity: rows.some(isMoneyWithQuantity),
    getCategoryId,
  };
}
