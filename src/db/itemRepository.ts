import type { Instant } from '../domain/calendarDate';
import { AppError } from '../domain/errors';
import type { Item, LabeledItem } from '../domain/item';
import type { PersonItemCounts } from '../domain/person';
import type { SqlExecutor } from '../types/database';
import {
  decodeItemRow,
  encodeItemRow,
  SELECT_LABELED_ITEMS,
  WRITTEN_ITEM_COLUMNS,
  type ItemRow,
} from './itemRow';
import { getSearchNamesById } from './personRepository';
import { querySingleRow, queryValue, upsertRows } from './statements';

const ITEM_BATCH_SIZE = 1000;

export async function findItem(
  executor: SqlExecutor,
  itemId: string,
): Promise<LabeledItem | null> {
  const [row] = await executor.queryRows<ItemRow<LabeledItem>>(
    `${SELECT_LABELED_ITEMS} WHERE id = ?`,
    [itemId],
  );
  return row === undefined ? null : decodeItemRow(row);
}

export async function getItem(
  executor: SqlExecutor,
  itemId: string,
): Promise<LabeledItem> {
  const item = await findItem(executor, itemId);
  if (item === null) {
    throw new AppError('itemNotFound', `no item has id ${itemId}`);
  }
  return item;
}

export async function listItemsByIds(
  executor: SqlExecutor,
  itemIds: string[],
): Promise<LabeledItem[]> {
  const rows = await executor.queryRows<ItemRow<LabeledItem>>(
    `${SELECT_LABELED_ITEMS} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(itemIds)],
  );
  return rows.map(decodeItemRow);
}

/** Lists one person's active items: lent before borrowed, oldest loan first. */
export async function listActiveItemsOfPerson(
  executor: SqlExecutor,
  personId: string,
): Promise<LabeledItem[]> {
  const rows = await executor.queryRows<ItemRow<LabeledItem>>(
    `${SELECT_LABELED_ITEMS} WHERE personId = ? AND returnedAt IS NULL
     ORDER BY direction DESC, loanDate, rowid`,
    [personId],
  );
  return rows.map(decodeItemRow);
}

/** Visits every item in insertion order. Seeking by rowid, unlike OFFSET, takes linear time. */
export async function forEachItemBatch(
  executor: SqlExecutor,
  visitBatch: (items: LabeledItem[]) => Promise<void>,
): Promise<void> {
  let lastItemId: string | null = null;
  while (true) {
    const rows: ItemRow<LabeledItem>[] = await executor.queryRows(
      `${SELECT_LABELED_ITEMS}
       WHERE rowid > coalesce((SELECT rowid FROM items WHERE id = ?), 0)
       ORDER BY rowid LIMIT ?`,
      [lastItemId, ITEM_BATCH_SIZE],
    );
    const lastRow = rows.at(-1);
    if (lastRow === undefined) {
      return;
    }
    await visitBatch(rows.map(decodeItemRow));
    lastItemId = lastRow.id;
  }
}

export async function listPhotoPaths(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.queryRows<{ photoPath: string }>(
    'SELECT photoPath FROM items WHERE photoPath IS NOT NULL',
  );
  return rows.map(row => row.photoPath);
}

export function countAllItems(executor: SqlExecutor): Promise<number> {
  return queryValue(executor, 'SELECT count(*) FROM items');
}

export function countActiveItems(executor: SqlExecutor): Promise<number> {
  // The `direction` term selects an index that holds no returned item.
  return queryValue(
    executor,
    `SELECT count(*) FROM items
     WHERE returnedAt IS NULL AND direction IN ('lent', 'borrowed')`,
  );
}

export function countItemsInCategory(
  executor: SqlExecutor,
  categoryId: string,
): Promise<number> {
  return queryValue(
    executor,
    'SELECT count(*) FROM items WHERE categoryId = ?',
    [categoryId],
  );
}

export function countItemsOfPerson(
  executor: SqlExecutor,
  personId: string,
): Promise<PersonItemCounts> {
  return querySingleRow(
    executor,
    `SELECT
       count(*) FILTER (WHERE returnedAt IS NULL AND direction = 'lent') AS lentCount,
       count(*) FILTER (WHERE returnedAt IS NULL AND direction = 'borrowed') AS borrowedCount,
       count(returnedAt) AS returnedCount
     FROM items WHERE personId = ?`,
    [personId],
  );
}

export function setLastAskedAt(
  executor: SqlExecutor,
  itemIds: string[],
  lastAskedAt: Instant,
): Promise<void> {
  // `updatedAt` stays, so that in a merge a request never outranks a return.
  return executor.runStatement(
    'UPDATE items SET lastAskedAt = ? WHERE id IN (SELECT value FROM json_each(?))',
    [lastAskedAt, JSON.stringify(itemIds)],
  );
}

export async function upsertItems(
  executor: SqlExecutor,
  items: Item[],
): Promise<void> {
  const searchNames = await getSearchNamesById(
    executor,
    items.map(item => item.personId),
  );
  return upsertRows(
    executor,
    'items',
    WRITTEN_ITEM_COLUMNS,
    items.map(item => encodeItemRow(item, searchNames)),
  );
}

export function deleteItemRow(
  executor: SqlExecutor,
  itemId: string,
): Promise<void> {
  return executor.runStatement('DELETE FROM items WHERE id = ?', [itemId]);
}

/** Resolves to the `photoPath` of each deleted item. */
export async function deleteItemsOfPerson(
  executor: SqlExecutor,
  personId: string,
): Promise<(string | null)[]> {
  const rows = await executor.queryRows<Pick<Item, 'photoPath'>>(
    'DELETE FROM items WHERE personId = ? RETURNING photoPath',
    [personId],
  );
  return rows.map(row => row.photoPath);
}
