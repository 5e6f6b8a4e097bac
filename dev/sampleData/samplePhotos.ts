import type { Item } from '../../src/domain/item';
import { PHOTO_DIRECTORY } from '../../src/services/files/photoFiles';
import type { Dependencies } from '../../src/types/dependencies';

/** The drawings in dev/public/pictures. */
const PICTURE_NAMES = [
  'atlas',
  'camera',
  'chess',
  'drill',
  'guitar',
  'projector',
  'tent',
] as const;
const PICTURE_WIDTH = 1200;

export function getSamplePhotoPath(
  pictureName: (typeof PICTURE_NAMES)[number],
): string {
  return `${PHOTO_DIRECTORY}/sample-${pictureName}.jpg`;
}

/** Rasterizes each drawing that one of `items` uses as its photo. */
export async function writeSamplePhotos(
  {
    documentFiles,
    imageResizer,
  }: Pick<Dependencies, 'documentFiles' | 'imageResizer'>,
  items: Item[],
): Promise<void> {
  const usedPaths = new Set(items.map(item => item.photoPath));
  for (const pictureName of PICTURE_NAMES) {
    const path = getSamplePhotoPath(pictureName);
    if (
      usedPaths.has(path) &&
      (await documentFiles.getFileSize(path)) === null
    ) {
      const jpegUri = await imageResizer.resizeToJpeg(
        `/pictures/${pictureName}.svg`,
        PICTURE_WIDTH,
      );
      await documentFiles.copyFromUri(jpegUri, path);
    }
  }
}
