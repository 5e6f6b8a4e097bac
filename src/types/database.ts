export type SqlValue = string | number | null;

export interface SqlExecutor {
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** A raw SQLite connection. `createDatabase` adds pragmas, migrations and the queue. */
export interface SqlConnection extends SqlExecutor {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  closeConnection(): Promise<void>;
}

export type SqlOperation<Result> = (executor: SqlExecutor) => Promise<Result>;

/** Operations run one at a time, so an operation must not call its `Database`. */
export interface Database {
  runRead<Result>(operation: SqlOperation<Result>): Promise<Result>;
  runTransaction<Result>(operation: SqlOperation<Result>): Promise<Result>;
}
