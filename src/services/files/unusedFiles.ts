import { listPhotoPaths } from '../../db/itemRepository';
import type { Dependencies } from '../../types/dependencies';
import { deletePhotoFiles, PHOTO_DIRECTORY } from './photoFiles';
import { TEMPORARY_DIRECTORY } from './temporaryFiles';

/** Runs only at launch: later, an unreferenced photo can belong to a save in progress. */
export async function deleteUnusedFiles(
  dependencies: Dependencies,
): Promise<void> {
  const { cacheFiles, database, documentFiles } = dependencies;
  const photoPaths = await documentFiles.listFiles(PHOTO_DIRECTORY);
  const temporaryPaths = await cacheFiles.listFiles(TEMPORARY_DIRECTORY);
  const referencedPaths = new Set(await database.runRead(listPhotoPaths));

  await deletePhotoFiles(
    dependencies,
    photoPaths.filter(path => !referencedPaths.has(path)),
  );
  await Promise.all(temporaryPaths.map(path => cacheFiles.deleteFile(path)));
}
