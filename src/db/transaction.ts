import type { SqlConnection, SqlOperation } from '../types/database';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: SqlOperation<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and its
    // error must not replace the original one.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}
