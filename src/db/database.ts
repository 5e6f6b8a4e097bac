import { AppError } from '../domain/errors';
import type { Database, SqlConnection } from '../types/database';
import { applyMigrations } from './migrations';
import { createOperationQueue } from './operationQueue';
import { runInTransaction } from './transaction';

type OpenConnection = () => Promise<SqlConnection>;

// A negative cache_size is in KiB. 16 MB holds the pages of 10,000 items.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA cache_size = -16000;
`;

async function openMigratedConnection(
  openConnection: OpenConnection,
): Promise<SqlConnection> {
  let connection: SqlConnection | undefined;
  try {
    connection = await openConnection();
    await connection.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(connection);
    return connection;
  } catch (error) {
    // A failure to close must not replace `error`.
    await Promise.allSettled([connection?.closeConnection()]);
    throw error instanceof AppError
      ? error
      : new AppError(
          'databaseUnavailable',
          `opening the database failed: ${String(error)}`,
        );
  }
}

/**
 * The first operation opens and migrates the connection. When that fails, the
 * operation rejects, the file is left as it is, and the next operation tries again.
 */
export function createDatabase(openConnection: OpenConnection): Database {
  const enqueueOperation = createOperationQueue();
  let connection: SqlConnection | undefined;

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openMigratedConnection(openConnection);
    return connection;
  }

  return {
    runRead: operation =>
      enqueueOperation(async () => operation(await getConnection())),
    runTransaction: operation =>
      enqueueOperation(async () =>
        runInTransaction(await getConnection(), operation),
      ),
  };
}
