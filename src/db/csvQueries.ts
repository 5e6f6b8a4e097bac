import type { EXTRA_FIELDS } from '../domain/csv/csvFormat';
import type { SqlExecutor } from '../types/database';
import { querySingleRow } from './statements';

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
