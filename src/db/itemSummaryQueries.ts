import type { CalendarDate } from '../domain/calendarDate';
import type { Direction } from '../domain/item';
import type { DirectionSummary } from '../domain/itemList';
import type { Money } from '../domain/money';
import type { SqlExecutor } from '../types/database';
import { countActiveItems } from './itemRepository';
import { querySingleRow, type SqlFragment } from './statements';

type SummaryRow = Omit<
  DirectionSummary,
  'totals' | 'hasHistory' | 'usedSlotCount'
> & { hasHistory: number };

/** Sums the outstanding amounts of the active items that match `condition`, per currency. */
function sumOutstandingAmounts(
  executor: SqlExecutor,
  condition: SqlFragment,
): Promise<Money[]> {
  return executor.queryRows<Money>(
    `SELECT currency, sum(outstandingValue) AS amountMinor FROM items
     WHERE returnedAt IS NULL AND currency IS NOT NULL AND ${condition.sql}
     GROUP BY currency ORDER BY currency`,
    condition.parameters,
  );
}

export function sumAmountsOfPerson(
  executor: SqlExecutor,
  personId: string,
  direction: Direction,
): Promise<Money[]> {
  return sumOutstandingAmounts(executor, {
    sql: 'personId = ? AND direction = ?',
    parameters: [personId, direction],
  });
}

export async function getDirectionSummary(
  executor: SqlExecutor,
  direction: Direction,
  today: CalendarDate,
): Promise<DirectionSummary> {
  const activeItems = 'items WHERE returnedAt IS NULL AND direction = ?1';
  const counts = await querySingleRow<SummaryRow>(
    executor,
    `SELECT
       (SELECT count(*) FROM ${activeItems}) AS activeCount,
       (SELECT count(*) FROM ${activeItems} AND dueDate < ?2) AS overdueCount,
       (SELECT min(dueDate) FROM ${activeItems} AND dueDate >= ?2) AS nextDueDate,
       EXISTS (SELECT 1 FROM items WHERE returnedAt IS NOT NULL AND direction = ?1) AS hasHistory`,
    [direction, today],
  );
  const totals = await sumOutstandingAmounts(executor, {
    sql: 'direction = ?',
    parameters: [direction],
  });
  return {
    ...counts,
    totals,
    hasHistory: counts.hasHistory === 1,
    usedSlotCount: await countActiveItems(executor),
  };
}
