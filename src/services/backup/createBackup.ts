import { setLastBackupAt } from '../../db/settingsRepository';
import type { BackupFile } from '../../domain/backup/backup';
import type { Dependencies } from '../../types/dependencies';
import type { ShareResult } from '../../types/sharing';
import type { Task } from '../../types/task';
import { commitChange } from '../commitChange';
import { getToday } from '../environment';
import { writeSnapshotFile } from '../files/snapshotFile';
import { assertPro } from '../pro/gates';
import { writeBackup } from './writeBackup';

export async function createBackup(
  dependencies: Dependencies,
  task: Task,
): Promise<BackupFile> {
  const fileName = `backsoon-backup-${getToday(dependencies)}.json`;
  const { uri, result: summary } = await writeSnapshotFile(
    dependencies,
    fileName,
    async (executor, cachePath) => {
      await assertPro(executor, 'backup');
      return writeBackup(dependencies, executor, cachePath, task);
    },
  );
  return { ...summary, fileName, uri };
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
