import type { DocumentPicker, FileStore } from '../../src/types/files';
import type { PhotoPicker } from '../../src/types/images';
import { getOptions } from '../previewOptions';

/** Resolves to null when the user cancels the browser's file chooser. */
function chooseFile(acceptedTypes: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const { photos } = getOptions();
    if (photos !== 'allowed') {
      return { status: photos };
    }
    const file = await chooseFile('image/*');
    return file === null
      ? { status: 'cancelled' }
      : { status: 'picked', uri: URL.createObjectURL(file) };
  },
};

export function createDocumentPicker(cacheFiles: FileStore): DocumentPicker {
  return {
    async pickDocument() {
      const file = await chooseFile('*/*');
      return (
        file && {
          uri: URL.createObjectURL(file),
          name: file.name,
          byteCount: file.size,
        }
      );
    },
    async copyToCache({ uri }, cachePath) {
      await cacheFiles.deleteFile(cachePath);
      await cacheFiles.copyFromUri(uri, cachePath);
    },
  };
}
