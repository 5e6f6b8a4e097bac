import { v4 as generateUuid } from 'uuid';
import type { Dependencies } from '../../types/dependencies';
import type { PickedDocument } from '../../types/files';
import { classifyWriteError } from './storageError';
import { TEMPORARY_DIRECTORY } from './temporaryFiles';

export function pickDocument({
  documentPicker,
}: Dependencies): Promise<PickedDocument | null> {
  return documentPicker.pickDocument();
}

/** Calls `readCopy` with a copy of `document` in `cacheFiles`, then deletes the copy. */
export async function readPickedDocument<Result>(
  dependencies: Dependencies,
  document: PickedDocument,
  readCopy: (cachePath: string, byteCount: number) => Promise<Result>,
): Promise<Result> {
  const { cacheFiles, documentPicker } = dependencies;
  const cachePath = `${TEMPORARY_DIRECTORY}/${generateUuid()}`;
  try {
    await documentPicker.copyToCache(document, cachePath);
    return await readCopy(
      cachePath,
      (await cacheFiles.getFileSize(cachePath)) ?? 0,
    );
  } catch (error) {
    throw await classifyWriteError(dependencies, error);
  } finally {
    await Promise.allSettled([cacheFiles.deleteFile(cachePath)]);
  }
}
