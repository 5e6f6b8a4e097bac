import { buildItem } from '../../test/itemRecords';
import {
  createSqlJsConnection,
  createSqlJsDatabase,
} from '../../test/sqlJsConnection';
import { BUILT_IN_CATEGORY_IDS } from '../domain/category';
import type { SqlConnection, SqlExecutor } from '../types/database';
import { listCategories } from './categoryRepository';
import { createDatabase } from './database';
import { upsertItems } from './itemRepository';
import { getSettings, setPreferences } from './settingsRepository';

async function createFixture(overrides: Partial<SqlConnection> = {}) {
  const sqlite = await createSqlJsDatabase();
  const openConnection = jest.fn(async () => ({
    ...createSqlJsConnection(sqlite),
    ...overrides,
  }));
  return { sqlite, openConnection, database: createDatabase(openConnection) };
}

async function getReminderHour(executor: SqlExecutor) {
  return (await getSettings(executor)).reminderHour;
}

async function incrementReminderHour(executor: SqlExecutor) {
  const settings = await getSettings(executor);
  await setPreferences(executor, {
    ...settings,
    reminderHour: settings.reminderHour + 1,
  });
}

describe('opening', () => {
  test('creates the built-in categories', async () => {
    const { database } = await createFixture();

    const categories = await database.runRead(listCategories);

    expect(categories.map(({ id }) => id)).toEqual(BUILT_IN_CATEGORY_IDS);
  });

  test('keeps the data of a migrated database', async () => {
    const { database, openConnection } = await createFixture();
    await database.runTransaction(incrementReminderHour);

    expect(await createDatabase(openConnection).runRead(getReminderHour)).toBe(
      10,
    );
  });

  test('refuses a newer database and leaves its bytes unchanged', async () => {
    const { database, sqlite } = await createFixture();
    sqlite.exec('CREATE TABLE loans (id); PRAGMA user_version = 999');
    const fileBytes = sqlite.export();

    await expect(database.runRead(getSettings)).rejects.toMatchObject({
      code: 'databaseTooNew',
    });
    expect(sqlite.export()).toEqual(fileBytes);
  });

  test('retries a failed open on the next operation', async () => {
    const { database, openConnection } = await createFixture();
    openConnection.mockRejectedValueOnce(new Error('database is locked'));

    await expect(database.runRead(getSettings)).rejects.toMatchObject({
      code: 'databaseUnavailable',
    });
    expect(await database.runRead(getReminderHour)).toBe(9);
  });

  test('rolls back a migration that fails at its last statement', async () => {
    const { database, sqlite } = await createFixture();
    sqlite.exec('CREATE TABLE purchases (id)');
    const fileBytes = sqlite.export();

    await expect(database.runRead(getSettings)).rejects.toMatchObject({
      code: 'databaseUnavailable',
    });
    expect(sqlite.exec('SELECT name FROM sqlite_schema')[0]?.values).toEqual([
      ['purchases'],
    ]);
    expect(sqlite.export()).toEqual(fileBytes);
  });

  test('reports the original error when closing also fails', async () => {
    const { database, sqlite } = await createFixture({
      closeConnection: () => Promise.reject(new Error('close failed')),
    });
    sqlite.exec('PRAGMA user_version = 999');

    await expect(database.runRead(getSettings)).rejects.toMatchObject({
      code: 'databaseTooNew',
    });
  });

  test('enables foreign keys', async () => {
    const { database } = await createFixture();

    await expect(
      database.runTransaction(executor =>
        upsertItems(executor, [buildItem({ personId: 'unknown' })]),
      ),
    ).rejects.toThrow('FOREIGN KEY');
  });
});

describe('queue', () => {
  test('runs simultaneous operations in call order on one connection', async () => {
    const { database, openConnection } = await createFixture();

    const [, , reminderHour] = await Promise.all([
      database.runTransaction(incrementReminderHour),
      database.runTransaction(incrementReminderHour),
      database.runRead(getReminderHour),
    ]);

    expect(reminderHour).toBe(11);
    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  test('rolls back only the transaction that failed', async () => {
    const { database } = await createFixture();

    await Promise.allSettled([
      database.runTransaction(async executor => {
        await executor.runStatement('UPDATE settings SET reminderHour = 20');
        throw new Error('operation failed');
      }),
      database.runTransaction(incrementReminderHour),
    ]);

    expect(await database.runRead(getReminderHour)).toBe(10);
  });

  test('reports the original error when SQLite has already rolled back', async () => {
    const { database } = await createFixture();

    const transaction = database.runTransaction(async executor => {
      await executor.runStatement('ROLLBACK');
      throw new Error('database or disk is full');
    });

    await expect(transaction).rejects.toThrow('database or disk is full');
  });
});
