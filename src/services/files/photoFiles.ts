import { v4 as generateUuid } from 'uuid';
import { AppError } from '../../domain/errors';
import type { PhotoDraft } from '../../domain/itemDraft';
import type { Dependencies } from '../../types/dependencies';
import { classifyWriteError } from './storageError';

export const PHOTO_DIRECTORY = 'photos';
const MAX_PHOTO_LONG_EDGE = 1600;

export function generatePhotoPath(): string {
  return `${PHOTO_DIRECTORY}/${generateUuid()}.jpg`;
}

/** Never rejects: the next launch deletes any file that remains. */
export async function deletePhotoFiles(
  { documentFiles }: Dependencies,
  paths: (string | null)[],
): Promise<void> {
  await Promise.allSettled(
    paths
      .filter(path => path !== null)
      .map(path => documentFiles.deleteFile(path)),
  );
}

/** Writes `photo` to a new file and resolves to its path. A failure leaves no file. */
export async function writePhotoFile(
  dependencies: Dependencies,
  photo: PhotoDraft,
): Promise<string> {
  const { documentFiles, imageResizer } = dependencies;
  const path = generatePhotoPath();
  try {
    const sourceUri =
      photo.type === 'picked'
        ? await imageResizer.resizeToJpeg(photo.uri, MAX_PHOTO_LONG_EDGE)
        : documentFiles.getFileUri(photo.path);
    await documentFiles.copyFromUri(sourceUri, path);
    return path;
  } catch (error) {
    const writeError = await classifyWriteError(dependencies, error);
    await deletePhotoFiles(dependencies, [path]);
    throw writeError instanceof AppError
      ? writeError
      : new AppError(
          'photoNotSaved',
          `writing ${path} failed: ${String(error)}`,
        );
  }
}
