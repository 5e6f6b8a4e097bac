import { openSqliteConnection } from '../../src/platform/sqliteConnection';
import type { Database, SqlConnection } from '../../src/types/database';
import { getOptions } from '../previewOptions';
import { waitForDelay } from './waitForDelay';

const SLOW_OPERATION_DELAY_MS = 3000;

async function injectFaults(accessType: 'reads' | 'writes'): Promise<void> {
  if (getOptions().database === 'slow') {
    await waitForDelay(SLOW_OPERATION_DELAY_MS);
  }
  if (getOptions()[accessType] === 'failing') {
    throw new Error(
      `The database operation is rejected with ${accessType}=failing.`,
    );
  }
}

/** Adds the latency and the failures that the preview options select. */
export function addFaultInjection(database: Database): Database {
  return {
    async runRead(operation) {
      await injectFaults('reads');
      return database.runRead(operation);
    },
    async runTransaction(operation) {
      await injectFaults('writes');
      return database.runTransaction(operation);
    },
  };
}

export async function openPreviewConnection(): Promise<SqlConnection> {
  if (getOptions().database === 'unavailable') {
    throw new Error('Cannot open the database with database=unavailable.');
  }
  return openSqliteConnection();
}
