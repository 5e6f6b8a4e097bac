import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import type { SqlConnection, SqlValue } from '../src/types/database';

/** `fileBytes` is the content of an SQLite file; without it the database is empty. */
export async function createSqlJsDatabase(
  fileBytes?: Uint8Array,
): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs();
  return new Database(fileBytes);
}

export function createSqlJsConnection(sqlite: SqlJsDatabase): SqlConnection {
  return {
    async executeScript(sql) {
      sqlite.exec(sql);
    },
    async runStatement(sql, parameters = []) {
      sqlite.run(sql, parameters);
    },
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = sqlite.prepare(sql, parameters);
      try {
        const columns = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const values = statement.get();
          rows.push(
            Object.fromEntries(
              columns.map((column, index) => [column, values[index]]),
            ) as Row,
          );
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    // Closing would discard the data, which a test reopens to simulate a restart.
    closeConnection: () => Promise.resolve(),
  };
}
