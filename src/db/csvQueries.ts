import type { EXTRA_FIELDS } from '../domain/csv/csvFormat';
import type { LabeledItem } from '../domain/item';
import type { SqlExecutor } from '../types/database';
import { decodeItemRow, SELECT_LABELED_ITEMS, type ItemRow } from './itemRow';
import { querySingleRow } from './statements';

const ITEM_BATCH_SIZE = 1000;

/** The number of all items, and of those that use each extra field. */
type FieldUsage = Record<'itemCount' | (typeof EXTRA_FIELDS)[number], number>;

export function countFieldUsage(executor: SqlExecutor): Promise<FieldUsage> {
  return querySingleRow(
    executor,
    `SELECT
       count(*) AS itemCount,
       count(amountMinor) AS amount,
       count(currency) AS currency,
       count(quantity) AS quantity,
       count(*) FILTER (WHERE partialReturns <> '[]') AS partialReturns
     FROM items`,
  );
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
