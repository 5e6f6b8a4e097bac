import type { SqlConnection } from '../src/types/database';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|COMMIT)/;

/** Makes database and file writes fail. Writes are counted from 0 across both. */
export interface WriteFaults {
  /** Fails the one write at `writeIndex`, counted from this call. */
  failWriteAt(writeIndex: number): void;
  /** Fails the write at `writeIndex` and every later one, as a crash or a full disk does. */
  failWritesFrom(writeIndex: number): void;
  stopFailing(): void;
  /** The number of writes that failed since the last `failWrite…` call. */
  getFailureCount(): number;
  /** Called by the fakes before each write. */
  checkWrite(): void;
}

export function createWriteFaults(): WriteFaults {
  let shouldFail: ((writeIndex: number) => boolean) | undefined;
  let nextWriteIndex = 0;
  let failureCount = 0;

  function startFailing(predicate: (writeIndex: number) => boolean): void {
    shouldFail = predicate;
    nextWriteIndex = 0;
    failureCount = 0;
  }

  return {
    failWriteAt: writeIndex => startFailing(index => index === writeIndex),
    failWritesFrom: writeIndex => startFailing(index => index >= writeIndex),
    stopFailing() {
      shouldFail = undefined;
    },
    getFailureCount: () => failureCount,
    checkWrite() {
      const writeIndex = nextWriteIndex;
      nextWriteIndex += 1;
      if (shouldFail?.(writeIndex)) {
        failureCount += 1;
        throw new Error(`injected failure at write ${writeIndex}`);
      }
    },
  };
}

export function addWriteFaults(
  connection: SqlConnection,
  writeFaults: WriteFaults,
): SqlConnection {
  function checkStatement(sql: string): void {
    if (WRITE_STATEMENT.test(sql)) {
      writeFaults.checkWrite();
    }
  }

  return {
    ...connection,
    async executeScript(sql) {
      checkStatement(sql);
      return connection.executeScript(sql);
    },
    async runStatement(sql, parameters) {
      checkStatement(sql);
      return connection.runStatement(sql, parameters);
    },
    async queryRows(sql, parameters) {
      checkStatement(sql);
      return connection.queryRows(sql, parameters);
    },
  };
}
