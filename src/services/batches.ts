import { countAllItems, forEachItemBatch } from '../db/itemRepository';
import type { LabeledItem } from '../domain/item';
import type { SqlExecutor } from '../types/database';
import type { Task } from '../types/task';
import { reportProgress } from './progress';

const BATCH_SIZE = 1000;

/** Visits `values` in batches, between which the screen renders and `task` can be cancelled. */
export async function forEachBatch<Value>(
  values: Value[],
  task: Task,
  visitBatch: (batch: Value[]) => void | Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < values.length; offset += BATCH_SIZE) {
    const batch = values.slice(offset, offset + BATCH_SIZE);
    await visitBatch(batch);
    await reportProgress(task, (offset + batch.length) / values.length);
  }
}

export function forEachValue<Value>(
  values: Value[],
  task: Task,
  visitValue: (value: Value) => void,
): Promise<void> {
  return forEachBatch(values, task, batch => batch.forEach(visitValue));
}

/** Like `forEachBatch`, for all items of the database. */
export async function forEachStoredItemBatch(
  executor: SqlExecutor,
  task: Task,
  visitBatch: (items: LabeledItem[]) => void | Promise<void>,
): Promise<void> {
  const itemCount = await countAllItems(executor);
  let visitedCount = 0;
  await forEachItemBatch(executor, async items => {
    await visitBatch(items);
    visitedCount += items.length;
    await reportProgress(task, visitedCount / itemCount);
  });
}
