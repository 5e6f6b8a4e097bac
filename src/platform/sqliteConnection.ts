import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../types/database';

export const DATABASE_NAME = 'backsoon.db';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    executeScript: sql => database.execAsync(sql),
    closeConnection: () => database.closeAsync(),
  };
}
