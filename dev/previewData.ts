import { deleteDatabaseAsync } from 'expo-sqlite';
import { upsertCategories } from '../src/db/categoryRepository';
import { upsertItems } from '../src/db/itemRepository';
import { upsertPeople } from '../src/db/personRepository';
import { setProStatus } from '../src/db/settingsRepository';
import { toCalendarDate } from '../src/domain/calendarDate';
import { FALLBACK_CURRENCY } from '../src/domain/currencies';
import { DATABASE_NAME } from '../src/platform/sqliteConnection';
import type { SqlExecutor } from '../src/types/database';
import type { Dependencies } from '../src/types/dependencies';
import { setLaunchMessage } from './page';
import {
  getOptions,
  restartWithOptions,
  updateOptions,
} from './previewOptions';
import { buildLargeDataSet } from './sampleData/largeDataSet';
import { buildLongestDataSet } from './sampleData/longestDataSet';
import {
  buildFreeSampleDataSet,
  buildProSampleDataSet,
} from './sampleData/sampleDataSet';
import { writeSamplePhotos } from './sampleData/samplePhotos';
import { SAMPLE_ID_PREFIX, type DataSet } from './sampleData/sampleRecords';
import { deleteDocumentFiles } from './standIns/browserFileStore';

const APPLIED_SEED_KEY = 'preview.appliedSeed';
const ITEMS_PER_PERSON = 10;

function buildDataSet({ clock, device }: Dependencies): DataSet {
  const { seed, count, pro } = getOptions();
  const today = toCalendarDate(clock.getNow());
  if (seed === 'large') {
    const personCount = Math.ceil(count / ITEMS_PER_PERSON);
    return buildLargeDataSet({ itemCount: count, personCount, today, seed: 1 });
  }
  if (seed === 'longest') {
    return buildLongestDataSet(today);
  }
  return pro
    ? buildProSampleDataSet(
        today,
        device.getLocale().currencyCode ?? FALLBACK_CURRENCY,
      )
    : buildFreeSampleDataSet(today);
}

/** Keeps the user's own items, and the people and categories that they refer to. */
async function replaceSampleRecords(
  executor: SqlExecutor,
  { people, items, categories = [] }: DataSet,
): Promise<void> {
  const parameters = [`${SAMPLE_ID_PREFIX}%`];
  await executor.runStatement('DELETE FROM items WHERE id LIKE ?', parameters);
  await executor.runStatement(
    'DELETE FROM people WHERE id LIKE ? AND id NOT IN (SELECT personId FROM items)',
    parameters,
  );
  await executor.runStatement(
    'DELETE FROM categories WHERE id LIKE ? AND id NOT IN (SELECT categoryId FROM items)',
    parameters,
  );
  await upsertCategories(executor, categories);
  await upsertPeople(executor, people);
  await upsertItems(executor, items);
}

/** Loads the data set of the `seed` option, unless it is the one loaded last. */
export async function applySeedOption(
  dependencies: Dependencies,
): Promise<void> {
  const { seed, count, pro = false } = getOptions();
  const seedKey = JSON.stringify({ seed, count, pro });
  if (
    seed === undefined ||
    localStorage.getItem(APPLIED_SEED_KEY) === seedKey
  ) {
    return;
  }
  setLaunchMessage('Loading sample data…');
  const dataSet = buildDataSet(dependencies);
  await writeSamplePhotos(dependencies, dataSet.items);
  await dependencies.database.runTransaction(executor =>
    replaceSampleRecords(executor, dataSet),
  );
  await dependencies.flags.setFlag('welcomeCompleted');
  await dependencies.flags.setFlag('notificationPermissionRequested');
  localStorage.setItem(APPLIED_SEED_KEY, seedKey);
}

export async function applyProOption({
  database,
}: Dependencies): Promise<void> {
  const { pro } = getOptions();
  if (pro === undefined) {
    return;
  }
  await database.runTransaction(executor => setProStatus(executor, pro));
  if (!pro) {
    // A reload would otherwise revoke a later purchase.
    updateOptions({ pro: null });
  }
}

/** Must run before the database and the document files are opened. */
export async function applyResetOption(): Promise<void> {
  if (getOptions().reset) {
    await deleteDatabaseAsync(DATABASE_NAME);
    await deleteDocumentFiles();
    localStorage.clear();
    sessionStorage.clear();
    updateOptions({ reset: null });
  }
}

export function restartWithSeed(seed: 'sample' | 'large'): void {
  localStorage.removeItem(APPLIED_SEED_KEY);
  restartWithOptions({ seed, count: null });
}
