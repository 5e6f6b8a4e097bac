import { setLastBackupAt } from '../../db/settingsRepository';
import type { BackupFile } from '../../domain/backup/backup';
import type { Dependencies } from '../../types/dependencies';
import type { ShareResult } from '../../types/sharing';
import type { Task } from '../../types/task';
import { commitChange } from '../commitChange';
import { getToday } from '../environment';
import { classifyWriteError } from '../files/storageError';
import { prepareTemporaryPath } from '../files/temporaryFiles';
import { assertPro } from '../pro/gates';
import { writeBackup } from './writeBackup';

/** Writes a backup to the cache. A failure or cancellation leaves no file. */
export async function createBackup(
  dependencies: Dependencies,
  task: Task,
): Promise<BackupFile> {
  const { cacheFiles, database } = dependencies;
  const fileName = `backsoon-backup-${getToday(dependencies)}.json`;
  const path = await prepareTemporaryPath(dependencies, fileName);
  try {
    // One operation holds the database queue until the last photo is written. A photo
    // file is deleted only after a commit, so rows and files form one snapshot.
    const summary = await database.runRead(async executor => {
      await assertPro(executor, 'backup');
      return writeBackup(dependencies, executor, path, task);
    });
    return { ...summary, fileName, uri: cacheFiles.getFileUri(path) };
  } catch (error) {
    const writeError = await classifyWriteError(dependencies, error);
    await Promise.allSettled([cacheFiles.deleteFile(path)]);
    throw writeError;
  }
}

/** Sets `lastBackupAt` only when the user chose a share target. */
export async function shareBackup(
  dependencies: Dependencies,
  { uri, fileName, exportedAt }: BackupFile,
): Promise<ShareResult> {
  const result = await dependencies.shareSheet.shareFile({
    uri,
    fileName,
    mimeType: 'application/json',
  });
  if (result === 'shared') {
    await commitChange(dependencies, executor =>
      setLastBackupAt(executor, exportedAt),
    );
  }
  return result;
}
