import { addToGroup } from '../../domain/collections';
import type { ParsedRow } from '../../domain/csv/importModel';
import { isItemActive, type Item } from '../../domain/item';
import { normalizeSearchText } from '../../domain/text';
import type { SqlExecutor } from '../../types/database';
import type { Task } from '../../types/task';
import { forEachStoredItemBatch, forEachValue } from '../batches';
import { splitTask } from '../progress';
import { getPersonKey, type PersonMatch } from './matchPeople';

type Loan = Item | ParsedRow;

/** Holds only values that a return, a partial return or a new due date leaves unchanged. */
function getLoanKey(loan: Loan, personKey: string): string {
  const { direction, title, amountMinor, currency, quantity } = loan;
  return [
    personKey,
    direction,
    normalizeSearchText(title),
    amountMinor,
    currency,
    quantity,
  ].join('\0');
}

function getDetailKey(loan: Loan): string {
  return [loan.dueDate, isItemActive(loan), loan.note].join('\0');
}

function hasLoanDate(row: ParsedRow): boolean {
  return !row.assumptions.includes('loanDate');
}

/**
 * Pairs rows and items of one loan key, each at most once, and returns the paired
 * rows. A stated loan date must be equal; among equals, the same details go first.
 */
function pairRows(rows: ParsedRow[], items: Item[]): ParsedRow[] {
  const pairedLoans = new Set<Loan>();

  function pairByKey(
    candidateRows: ParsedRow[],
    getKey: (loan: Loan) => string,
  ): void {
    const rowsByKey = new Map<string, ParsedRow[]>();
    // Reversed, so that pop() takes the earliest row.
    for (const row of candidateRows
      .filter(loan => !pairedLoans.has(loan))
      .reverse()) {
      addToGroup(rowsByKey, getKey(row), row);
    }
    for (const item of items.filter(loan => !pairedLoans.has(loan))) {
      const row = rowsByKey.get(getKey(item))?.pop();
      if (row !== undefined) {
        pairedLoans.add(row).add(item);
      }
    }
  }

  const datedRows = rows.filter(hasLoanDate);
  const undatedRows = rows.filter(row => !hasLoanDate(row));
  pairByKey(datedRows, loan => loan.loanDate + getDetailKey(loan));
  pairByKey(datedRows, loan => loan.loanDate);
  pairByKey(undatedRows, getDetailKey);
  pairByKey(undatedRows, () => '');
  return rows.filter(row => pairedLoans.has(row));
}

async function groupStoredItems(
  executor: SqlExecutor,
  task: Task,
): Promise<Map<string, Item[]>> {
  const itemsByKey = new Map<string, Item[]>();
  await forEachStoredItemBatch(executor, task, items => {
    for (const item of items) {
      const personKey = getPersonKey(item.personName, item.personPhone);
      addToGroup(itemsByKey, getLoanKey(item, personKey), item);
    }
  });
  return itemsByKey;
}

/** Resolves to the rows that a stored item accounts for. */
export async function findExistingRows(
  executor: SqlExecutor,
  matchByRow: Map<ParsedRow, PersonMatch>,
  task: Task,
): Promise<Set<ParsedRow>> {
  const [loadingTask, rowTask] = splitTask(task);
  const [groupingTask, pairingTask] = splitTask(rowTask);
  const itemsByKey = await groupStoredItems(executor, loadingTask);

  const rowsByKey = new Map<string, ParsedRow[]>();
  await forEachValue([...matchByRow], groupingTask, ([row, { storedKey }]) => {
    if (storedKey !== null) {
      addToGroup(rowsByKey, getLoanKey(row, storedKey), row);
    }
  });

  const existingRows = new Set<ParsedRow>();
  await forEachValue([...rowsByKey], pairingTask, ([key, rows]) => {
    pairRows(rows, itemsByKey.get(key) ?? []).forEach(row =>
      existingRows.add(row),
    );
  });
  return existingRows;
}
