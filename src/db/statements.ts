import type { SqlExecutor, SqlValue } from '../types/database';

const UPSERT_BATCH_SIZE = 250;

/** SQL text with the values of its placeholders. */
export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

export function joinConditions(conditions: SqlFragment[]): SqlFragment {
  return {
    sql:
      conditions.map(condition => `(${condition.sql})`).join(' AND ') || 'TRUE',
    parameters: conditions.flatMap(condition => condition.parameters),
  };
}

/** Runs a query that always returns one row, such as an aggregate. */
export async function querySingleRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const [row] = await executor.queryRows<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`query returned 0 rows, expected 1: ${sql}`);
  }
  return row;
}

/** Runs a query with one column. The result is null when there is no row. */
export async function queryValue<Value extends SqlValue>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Value> {
  const row = await querySingleRow<{ value: Value }>(
    executor,
    `SELECT (${sql}) AS value`,
    parameters,
  );
  return row.value;
}

/**
 * Inserts `rows`, and updates the row with the same `id` where one exists.
 * One statement carries a batch, because each call to the native module is costly.
 */
export async function upsertRows<Column extends string>(
  executor: SqlExecutor,
  table: 'items' | 'people' | 'categories',
  columns: readonly Column[],
  rows: Record<Column, SqlValue>[],
): Promise<void> {
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);

  for (let offset = 0; offset < rows.length; offset += UPSERT_BATCH_SIZE) {
    const batch = rows.slice(offset, offset + UPSERT_BATCH_SIZE);
    await executor.runStatement(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap(row => columns.map(column => row[column])),
    );
  }
}
