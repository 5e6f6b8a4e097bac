import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { File, Paths } from 'expo-file-system';
import type { DocumentPicker, PickedDocument } from '../types/files';
import { createParentDirectory } from './fileStore';

// A fixed name, so that the document's own name never becomes a path.
const LOCAL_COPY_NAME = 'document';

/** Resolves to a file in a new cache subdirectory, which the caller deletes. */
async function createLocalCopy(uri: string): Promise<File> {
  const [result] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (result.status === 'error') {
    throw new Error(`keepLocalCopy() failed for ${uri}: ${result.copyError}`);
  }
  return new File(result.localUri);
}

export const documentPicker: DocumentPicker = {
  async pickDocument(): Promise<PickedDocument | null> {
    try {
      // Some Android providers label JSON and CSV as application/octet-stream.
      const [{ uri, name, size }] = await pick({ type: types.allFiles });
      return { uri, name: name ?? '', byteCount: size };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },

  async copyToCache(
    document: PickedDocument,
    cachePath: string,
  ): Promise<void> {
    const destination = new File(Paths.cache, cachePath);
    createParentDirectory(destination);
    // keepLocalCopy() reports an empty document as a failed copy on Android.
    if (document.byteCount === 0) {
      destination.create({ overwrite: true });
      return;
    }
    const localCopy = await createLocalCopy(document.uri);
    const temporaryDirectory = localCopy.parentDirectory;
    try {
      await localCopy.move(destination, { overwrite: true });
    } finally {
      temporaryDirectory.delete();
    }
  },
};
