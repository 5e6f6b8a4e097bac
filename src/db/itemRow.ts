import type { Item, PartialReturn } from '../domain/item';
import { getOutstandingValue } from '../domain/outstanding';
import { normalizeSearchText } from '../domain/text';

interface EncodedFields {
  remind3: number;
  remind7: number;
  partialReturns: string;
}

interface DerivedFields {
  searchTitle: string;
  searchNote: string;
  searchPersonName: string;
  outstandingValue: number | null;
}

/** `Model` as SQLite returns it. */
export type ItemRow<Model extends Item = Item> = Omit<
  Model,
  keyof EncodedFields
> &
  EncodedFields;

const MODEL_COLUMNS = [
  'id',
  'direction',
  'title',
  'personId',
  'categoryId',
  'note',
  'photoPath',
  'loanDate',
  'dueDate',
  'remind3',
  'remind7',
  'returnedAt',
  'amountMinor',
  'currency',
  'quantity',
  'partialReturns',
  'lastAskedAt',
  'createdAt',
  'updatedAt',
] as const;

export const WRITTEN_ITEM_COLUMNS = [
  ...MODEL_COLUMNS,
  'searchTitle',
  'searchNote',
  'searchPersonName',
  'outstandingValue',
] as const;

// Unlike joins, subqueries leave `id`, `rowid` and `createdAt` unambiguous in appended clauses.
export const SELECT_LABELED_ITEMS = `
  SELECT ${MODEL_COLUMNS.join(', ')},
    (SELECT name FROM people WHERE people.id = personId) AS personName,
    (SELECT phone FROM people WHERE people.id = personId) AS personPhone,
    (SELECT name FROM categories WHERE categories.id = categoryId) AS categoryName,
    (SELECT icon FROM categories WHERE categories.id = categoryId) AS categoryIcon
  FROM items`;

export function encodeItemRow(
  item: Item,
  searchNamesByPersonId: Map<string, string>,
): ItemRow & DerivedFields {
  return {
    ...item,
    remind3: Number(item.remind3),
    remind7: Number(item.remind7),
    partialReturns: JSON.stringify(item.partialReturns),
    searchTitle: normalizeSearchText(item.title),
    searchNote: normalizeSearchText(item.note ?? ''),
    searchPersonName: searchNamesByPersonId.get(item.personId) ?? '',
    outstandingValue: getOutstandingValue(item),
  };
}

export function decodeItemRow<Row extends EncodedFields>(
  row: Row,
): Omit<Row, keyof EncodedFields> & Pick<Item, keyof EncodedFields> {
  return {
    ...row,
    remind3: row.remind3 === 1,
    remind7: row.remind7 === 1,
    partialReturns: JSON.parse(row.partialReturns) as PartialReturn[],
  };
}
