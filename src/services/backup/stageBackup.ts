import type {
  BackupContent,
  BackupRecords,
  StagedBackup,
} from '../../domain/backup/backup';
import {
  assertWithinLimit,
  FILE_SIZE_LIMIT,
} from '../../domain/backup/backupLimits';
import { createBackupValidator } from '../../domain/backup/backupValidator';
import { createJsonEntryReader } from '../../domain/backup/jsonEntryReader';
import { AppError } from '../../domain/errors';
import type { Dependencies } from '../../types/dependencies';
import type { FileStore, PickedDocument } from '../../types/files';
import type { Task } from '../../types/task';
import { deletePhotoFiles, generatePhotoPath } from '../files/photoFiles';
import { readPickedDocument } from '../files/pickedDocument';
import { reportProgress } from '../progress';

export const CHUNK_BYTE_COUNT = 256 * 1024;
const PREFIX_BYTE_COUNT = 1024;

/** Refuses `document` before the slow copy, when its provider reports a size. */
async function assertDocumentFits(
  { cacheFiles }: Dependencies,
  { byteCount }: PickedDocument,
): Promise<void> {
  if (byteCount === null) {
    return;
  }
  assertWithinLimit(byteCount, FILE_SIZE_LIMIT);
  const availableByteCount = await cacheFiles.getAvailableByteCount();
  if (byteCount > availableByteCount) {
    throw new AppError(
      'diskFull',
      `byteCount is ${byteCount}, expected <= ${availableByteCount}`,
    );
  }
}

async function assertStartsWithObject(
  cacheFiles: FileStore,
  cachePath: string,
): Promise<void> {
  const prefix = await cacheFiles.readBytes(cachePath, 0, PREFIX_BYTE_COUNT);
  if (!/^\s*\{\s*"/.test(new TextDecoder().decode(prefix))) {
    throw new AppError(
      'notABackup',
      'the file does not start with a JSON object',
    );
  }
}

/** Adds each photo path to `photoPathsByItemId` before it writes the file. */
function readBackup(
  dependencies: Dependencies,
  document: PickedDocument,
  photoPathsByItemId: Map<string, string>,
  task: Task,
): Promise<BackupRecords> {
  const { cacheFiles, documentFiles } = dependencies;
  return readPickedDocument(dependencies, document, async (path, byteCount) => {
    assertWithinLimit(byteCount, FILE_SIZE_LIMIT);
    await assertStartsWithObject(cacheFiles, path);

    const reader = createJsonEntryReader();
    const validator = createBackupValidator();
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
      await reportProgress(task, offset / byteCount);
      const bytes = await cacheFiles.readBytes(path, offset, CHUNK_BYTE_COUNT);
      for (const entry of reader.readChunk(bytes)) {
        const photo = validator.addEntry(entry);
        if (photo !== null) {
          const photoPath = generatePhotoPath();
          photoPathsByItemId.set(photo.itemId, photoPath);
          await documentFiles.writeBase64(photoPath, photo.base64);
        }
      }
    }
    reader.assertComplete();
    return validator.getRecords();
  });
}

function createStagedBackup(content: BackupContent): StagedBackup {
  let unclaimedContent: BackupContent | null = content;
  return {
    exportedAt: content.exportedAt,
    counts: {
      itemCount: content.items.length,
      personCount: content.people.length,
      photoCount: content.photoPathsByItemId.size,
      customCategoryCount: content.customCategories.length,
    },
    claimContent(): BackupContent | null {
      const claimedContent = unclaimedContent;
      unclaimedContent = null;
      return claimedContent;
    },
  };
}

function discardBackup(
  dependencies: Dependencies,
  backup: StagedBackup,
): Promise<void> {
  const photoPaths = backup.claimContent()?.photoPathsByItemId.values() ?? [];
  return deletePhotoFiles(dependencies, [...photoPaths]);
}

/**
 * Validates `document` and writes its photos to new files, changing no row. Aborting
 * `task` deletes those files, also after this resolves, until a restore claims them.
 */
export async function stageBackup(
  dependencies: Dependencies,
  { document, task }: { document: PickedDocument; task: Task },
): Promise<StagedBackup> {
  await assertDocumentFits(dependencies, document);
  const photoPathsByItemId = new Map<string, string>();
  try {
    const records = await readBackup(
      dependencies,
      document,
      photoPathsByItemId,
      task,
    );
    const backup = createStagedBackup({ ...records, photoPathsByItemId });
    task.signal.addEventListener('abort', () =>
      discardBackup(dependencies, backup),
    );
    await reportProgress(task, 1);
    return backup;
  } catch (error) {
    await deletePhotoFiles(dependencies, [...photoPathsByItemId.values()]);
    throw error;
  }
}
