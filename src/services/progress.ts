import { AppError } from '../domain/errors';
import type { Task } from '../types/task';

/** Lets the screen render and handle taps, then rejects with 'cancelled' if `task` was aborted. */
export async function reportProgress(
  task: Task,
  fraction: number,
): Promise<void> {
  task.onProgress(fraction);
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  if (task.signal.aborted) {
    throw new AppError('cancelled', `task was aborted at fraction ${fraction}`);
  }
}

/** Returns two tasks that report to the first and the second half of the progress of `task`. */
export function splitTask({ signal, onProgress }: Task): [Task, Task] {
  return [
    { signal, onProgress: fraction => onProgress(fraction / 2) },
    { signal, onProgress: fraction => onProgress((1 + fraction) / 2) },
  ];
}
