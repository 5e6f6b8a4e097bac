import type { SqlOperation } from '../types/database';
import type { Dependencies } from '../types/dependencies';
import { classifyWriteError } from './files/storageError';
import { syncReminders } from './reminders/syncReminders';

/** Runs `operation` in a transaction, then syncs the reminders. Rejects only when nothing was committed. */
export async function commitChange<Result>(
  dependencies: Dependencies,
  operation: SqlOperation<Result>,
): Promise<Result> {
  let result: Result;
  try {
    result = await dependencies.database.runTransaction(operation);
  } catch (error) {
    throw await classifyWriteError(dependencies, error);
  }
  await syncReminders(dependencies);
  return result;
}
