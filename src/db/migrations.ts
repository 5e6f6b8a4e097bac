import { AppError } from '../domain/errors';
import type { SqlConnection } from '../types/database';
import { INITIAL_SCHEMA } from './schema/initialSchema';
import { queryValue } from './statements';
import { runInTransaction } from './transaction';

/** Migration `index` upgrades version `index` to `index + 1`. Released entries never change. */
const MIGRATIONS = [INITIAL_SCHEMA];

export async function applyMigrations(
  connection: SqlConnection,
): Promise<void> {
  const storedVersion = await queryValue<number>(
    connection,
    'SELECT user_version FROM pragma_user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError(
      'databaseTooNew',
      `user_version is ${storedVersion}, expected <= ${MIGRATIONS.length}`,
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= storedVersion) {
      await runInTransaction(connection, () =>
        connection.executeScript(
          `${migration} PRAGMA user_version = ${index + 1};`,
        ),
      );
    }
  }
}
