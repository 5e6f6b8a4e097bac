import type { Task } from '../../types/task';
import { reportProgress } from '../reportProgress';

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

/** Returns two tasks that report to the first and the second half of the progress of `task`. */
export function splitTask({ signal, onProgress }: Task): [Task, Task] {
  return [
    { signal, onProgress: fraction => onProgress(fraction / 2) },
    { signal, onProgress: fraction => onProgress((1 + fraction) / 2) },
  ];
}
