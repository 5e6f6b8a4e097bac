import { v4 as generateUuid } from 'uuid';
import { upsertCategories } from '../../db/categoryRepository';
import { upsertItems } from '../../db/itemRepository';
import { upsertPeople } from '../../db/personRepository';
import type { Instant } from '../../domain/calendarDate';
import type {
  ImportSummary,
  ParsedFile,
  ParsedRow,
} from '../../domain/csv/importModel';
import { isItemActive, type Item } from '../../domain/item';
import type { SqlExecutor } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { Task } from '../../types/task';
import { forEachBatch } from '../batches';
import { commitChange } from '../commitChange';
import { assertActiveItemLimit } from '../pro/gates';
import { splitTask } from '../progress';
import { requestNotificationPermissionOnce } from '../reminders/notificationPermission';
import type { PersonMatch } from './matchPeople';
import { planImport, type ImportPlan } from './planImport';

function buildItem(
  row: ParsedRow,
  personId: string,
  categoryId: string,
  now: Instant,
): Item {
  return {
    id: generateUuid(),
    direction: row.direction,
    title: row.title,
    personId,
    categoryId,
    note: row.note,
    photoPath: null,
    loanDate: row.loanDate,
    dueDate: row.dueDate,
    remind3: false,
    remind7: false,
    returnedAt: row.returnedAt,
    amountMinor: row.amountMinor,
    currency: row.currency,
    quantity: row.quantity,
    partialReturns: row.partialReturns.map(entry => ({
      id: generateUuid(),
      ...entry,
    })),
    lastAskedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

function listPersonMatches({ additions }: ImportPlan): PersonMatch[] {
  return [...new Set(additions.map(({ match }) => match))];
}

async function writePlan(
  executor: SqlExecutor,
  plan: ImportPlan,
  now: Instant,
  task: Task,
): Promise<void> {
  const { newCategories, getCategoryId } = plan.categories;
  await upsertCategories(executor, newCategories);
  await upsertPeople(
    executor,
    listPersonMatches(plan).map(({ person }) => person),
  );
  await forEachBatch(plan.additions, task, batch =>
    upsertItems(
      executor,
      batch.map(({ row, match }) =>
        buildItem(row, match.person.id, getCategoryId(row), now),
      ),
    ),
  );
}

/**
 * Adds the new rows of `file` in one transaction, which cancelling rolls back. It
 * plans again, because the records and the Pro status can change after the preview.
 */
export async function importCsv(
  dependencies: Dependencies,
  { file, task }: { file: ParsedFile; task: Task },
): Promise<ImportSummary> {
  const [planningTask, writingTask] = splitTask(task);
  const now = dependencies.clock.getNow().toISOString();
  const committedPlan = await commitChange(dependencies, async executor => {
    const plan = await planImport(dependencies, executor, file, planningTask);
    await assertActiveItemLimit(
      executor,
      plan.preview.newRows.filter(isItemActive).length,
    );
    await writePlan(executor, plan, now, writingTask);
    return plan;
  });

  const { newRows, existingRows, rejectedRows } = committedPlan.preview;
  if (newRows.some(row => isItemActive(row) && row.dueDate !== null)) {
    await requestNotificationPermissionOnce(dependencies);
  }
  return {
    addedItemCount: newRows.length,
    addedPersonCount: listPersonMatches(committedPlan).filter(
      ({ storedKey }) => storedKey === null,
    ).length,
    existingCount: existingRows.length,
    rejectedCount: rejectedRows.length,
  };
}
