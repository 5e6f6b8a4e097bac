import { openDatabaseAsync } from 'expo-sqlite';
import { openSqliteConnection } from './sqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('opens the file that earlier releases wrote', async () => {
  await openSqliteConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('backsoon.db');
});

test('returns the rows of a query with bound parameters', async () => {
  const getAllAsync = jest.fn().mockResolvedValue([{ name: "O'Neil" }]);
  openDatabaseAsync.mockResolvedValue({ getAllAsync });
  const connection = await openSqliteConnection();

  const rows = await connection.queryRows('SELECT ? AS name', ["O'Neil"]);

  expect(getAllAsync).toHaveBeenCalledWith('SELECT ? AS name', ["O'Neil"]);
  expect(rows).toEqual([{ name: "O'Neil" }]);
});

test('rejects when a statement fails', async () => {
  const runAsync = jest.fn().mockRejectedValue(new Error('disk is full'));
  openDatabaseAsync.mockResolvedValue({ runAsync });
  const connection = await openSqliteConnection();

  await expect(connection.runStatement('COMMIT')).rejects.toThrow(
    'disk is full',
  );
});

test('rejects when the database cannot be opened', async () => {
  openDatabaseAsync.mockRejectedValue(new Error('Could not open database'));

  await expect(openSqliteConnection()).rejects.toThrow('Could not open');
});
