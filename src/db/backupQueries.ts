import type { RecordCounts } from '../domain/backup/backup';
import type { LocalItem } from '../domain/backup/mergeRules';
import type { SqlExecutor } from '../types/database';
import { querySingleRow } from './statements';

export function countRecords(executor: SqlExecutor): Promise<RecordCounts> {
  return querySingleRow(
    executor,
    `SELECT
       (SELECT count(*) FROM items) AS itemCount,
       (SELECT count(*) FROM people) AS personCount,
       (SELECT count(*) FROM items WHERE photoPath IS NOT NULL) AS photoCount,
       (SELECT count(*) FROM categories WHERE NOT builtIn) AS customCategoryCount`,
  );
}

export async function getLocalItemsById(
  executor: SqlExecutor,
): Promise<Map<string, LocalItem>> {
  const items = await executor.queryRows<LocalItem>(
    'SELECT id, photoPath, lastAskedAt, updatedAt FROM items',
  );
  return new Map(items.map(item => [item.id, item]));
}

/** Keeps the built-in categories, the settings and the purchase. */
export async function deleteAllRecords(executor: SqlExecutor): Promise<void> {
  await executor.runStatement('DELETE FROM items');
  await executor.runStatement('DELETE FROM people');
  await executor.runStatement('DELETE FROM categories WHERE NOT builtIn');
}
