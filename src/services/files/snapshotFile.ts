import type { SqlExecutor } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import { classifyWriteError } from './storageError';
import { prepareTemporaryPath } from './temporaryFiles';

/**
 * Calls `writeContent` with the path of a new file in `cacheFiles`. A failure or
 * cancellation leaves no file.
 */
export function writeSnapshotFile<Result>(
  dependencies: Dependencies,
  fileName: string,
  writeContent: (executor: SqlExecutor, cachePath: string) => Promise<Result>,
): Promise<{ uri: string; result: Result }> {
  const { cacheFiles, database } = dependencies;
  // Holding the database queue blocks every commit, the photo deletion that follows
  // one, and a second call that would append to the same file.
  return database.runRead(async executor => {
    const cachePath = await prepareTemporaryPath(dependencies, fileName);
    try {
      const result = await writeContent(executor, cachePath);
      return { uri: cacheFiles.getFileUri(cachePath), result };
    } catch (error) {
      const writeError = await classifyWriteError(dependencies, error);
      await Promise.allSettled([cacheFiles.deleteFile(cachePath)]);
      throw writeError;
    }
  });
}
