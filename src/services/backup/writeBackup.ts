import { countRecords } from '../../db/backupQueries';
import { listCategories } from '../../db/categoryRepository';
import { forEachItemBatch } from '../../db/itemRepository';
import { listAllPeople } from '../../db/personRepository';
import { getSettings } from '../../db/settingsRepository';
import {
  BACKUP_VERSION,
  toBackupItem,
  type BackupFile,
} from '../../domain/backup/backup';
import {
  assertWithinLimit,
  FILE_SIZE_LIMIT,
  PHOTO_SIZE_LIMIT,
  RECORD_COUNT_LIMIT,
} from '../../domain/backup/backupLimits';
import {
  getBase64Length,
  hasJpegMarkers,
} from '../../domain/backup/base64Photo';
import type { Instant } from '../../domain/calendarDate';
import { BUILT_IN_CATEGORY_IDS } from '../../domain/category';
import { preferencesSchema } from '../../domain/settings';
import type { SqlExecutor } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { FileStore } from '../../types/files';
import type { Task } from '../../types/task';
import { reportProgress } from '../progress';

/** The progress of one photo, in items. */
const PHOTO_PROGRESS_WEIGHT = 100;

interface WriteContext {
  executor: SqlExecutor;
  documentFiles: FileStore;
  appendText(text: string): Promise<void>;
  advanceProgress(weight: number): Promise<void>;
}

interface PhotoFile {
  itemId: string;
  title: string;
  path: string;
  /** Null when the file is missing or exceeds `PHOTO_SIZE_LIMIT`. */
  byteCount: number | null;
}

/** Returns the JSON of an array or object without its enclosing brackets. */
function serializeMembers(container: object): string {
  return JSON.stringify(container).slice(1, -1);
}

async function getPhotoSize(
  documentFiles: FileStore,
  path: string,
): Promise<number | null> {
  const byteCount = await documentFiles.getFileSize(path);
  return byteCount !== null && byteCount <= PHOTO_SIZE_LIMIT.maximum
    ? byteCount
    : null;
}

async function readLeadingFields(
  executor: SqlExecutor,
  exportedAt: Instant,
): Promise<object> {
  const people = await listAllPeople(executor);
  return {
    version: BACKUP_VERSION,
    exportedAt,
    // The schema strips `isPro` and `lastBackupAt`.
    preferences: preferencesSchema.parse(await getSettings(executor)),
    people: people.map(({ id, name, phone, createdAt }) => ({
      id,
      name,
      phone,
      createdAt,
    })),
    categories: await listCategories(executor),
  };
}

/** Resolves to the photo files that the items reference. */
async function writeItems({
  executor,
  documentFiles,
  appendText,
  advanceProgress,
}: WriteContext): Promise<PhotoFile[]> {
  const photoFiles: PhotoFile[] = [];
  let separator = '';
  await forEachItemBatch(executor, async items => {
    await appendText(separator + serializeMembers(items.map(toBackupItem)));
    separator = ',';
    for (const { id: itemId, title, photoPath: path } of items) {
      if (path !== null) {
        const byteCount = await getPhotoSize(documentFiles, path);
        photoFiles.push({ itemId, title, path, byteCount });
      }
    }
    await advanceProgress(items.length);
  });
  return photoFiles;
}

/** Omits each photo that a restore would refuse, and resolves to the titles of those items. */
async function writePhotos(
  { documentFiles, appendText, advanceProgress }: WriteContext,
  photoFiles: PhotoFile[],
): Promise<string[]> {
  assertWithinLimit(
    photoFiles.reduce(
      (sum, { byteCount }) => sum + getBase64Length(byteCount ?? 0),
      0,
    ),
    FILE_SIZE_LIMIT,
  );

  const missingPhotoTitles: string[] = [];
  let separator = '';
  for (const { itemId, title, path, byteCount } of photoFiles) {
    const base64 =
      byteCount === null ? '' : await documentFiles.readBase64(path);
    if (hasJpegMarkers(base64)) {
      // Base64 has no character that JSON escapes.
      await appendText(`${separator}${JSON.stringify(itemId)}:"${base64}"`);
      separator = ',';
    } else {
      missingPhotoTitles.push(title);
    }
    await advanceProgress(PHOTO_PROGRESS_WEIGHT);
  }
  return missingPhotoTitles;
}

/** Appends the backup to `cachePath`, one batch of items or one photo at a time. */
export async function writeBackup(
  { cacheFiles, clock, documentFiles }: Dependencies,
  executor: SqlExecutor,
  cachePath: string,
  task: Task,
): Promise<Omit<BackupFile, 'uri' | 'fileName'>> {
  const exportedAt = clock.getNow().toISOString();
  const counts = await countRecords(executor);
  const { itemCount, personCount, photoCount, customCategoryCount } = counts;
  const categoryCount = BUILT_IN_CATEGORY_IDS.length + customCategoryCount;
  assertWithinLimit(
    itemCount + personCount + categoryCount,
    RECORD_COUNT_LIMIT,
  );

  const totalWeight = itemCount + photoCount * PHOTO_PROGRESS_WEIGHT;
  let completedWeight = 0;
  const context: WriteContext = {
    executor,
    documentFiles,
    appendText: text => cacheFiles.appendText(cachePath, text),
    advanceProgress: weight => {
      completedWeight += weight;
      return reportProgress(task, completedWeight / totalWeight);
    },
  };

  const leadingFields = await readLeadingFields(executor, exportedAt);
  await context.appendText(`{${serializeMembers(leadingFields)},"items":[`);
  const photoFiles = await writeItems(context);
  await context.appendText('],"photos":{');
  const missingPhotoTitles = await writePhotos(context, photoFiles);
  await context.appendText('}}\n');
  assertWithinLimit(
    (await cacheFiles.getFileSize(cachePath)) ?? 0,
    FILE_SIZE_LIMIT,
  );

  return {
    exportedAt,
    counts: { ...counts, photoCount: photoCount - missingPhotoTitles.length },
    missingPhotoTitles,
  };
}
