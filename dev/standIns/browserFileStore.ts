import { clear, del, entries, set } from 'idb-keyval';
import type { FileStore } from '../../src/types/files';
import { getOptions } from '../previewOptions';
import { waitForDelay } from './waitForDelay';

interface BlobPersistence {
  saveBlob(path: string, blob: Blob): Promise<void>;
  deleteBlob(path: string): Promise<void>;
}

const AVAILABLE_BYTE_COUNT = 8 * 1024 ** 3;
/** Fails to decode as an image, like the URI of a missing file on a phone. */
const MISSING_FILE_URI = 'data:,';

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function fetchBlob(uri: string): Promise<Blob> {
  if (uri === MISSING_FILE_URI) {
    throw new Error('The source file does not exist.');
  }
  return (await fetch(uri)).blob();
}

function getParentDirectory(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}

function createFileStore(
  blobsByPath: Map<string, Blob>,
  persistence?: BlobPersistence,
): FileStore {
  const urisByBlob = new WeakMap<Blob, string>();

  async function readBlob(path: string): Promise<Blob> {
    await waitForDelay(getOptions().fileDelay);
    const blob = blobsByPath.get(path);
    if (blob === undefined) {
      throw new Error(`The file "${path}" does not exist.`);
    }
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    const { disk, fileDelay } = getOptions();
    await waitForDelay(fileDelay);
    if (disk === 'full') {
      throw new Error(`Cannot write "${path}" with disk=full.`);
    }
    await persistence?.saveBlob(path, blob);
    blobsByPath.set(path, blob);
  }

  return {
    getFileUri(path) {
      const blob = blobsByPath.get(path);
      if (blob === undefined) {
        return MISSING_FILE_URI;
      }
      const uri = urisByBlob.get(blob) ?? URL.createObjectURL(blob);
      urisByBlob.set(blob, uri);
      return uri;
    },
    async getFileSize(path) {
      return blobsByPath.get(path)?.size ?? null;
    },
    async listFiles(directory) {
      return [...blobsByPath.keys()].filter(
        path => getParentDirectory(path) === directory,
      );
    },
    async readBytes(path, offset, byteCount) {
      const chunk = (await readBlob(path)).slice(offset, offset + byteCount);
      return new Uint8Array(await chunk.arrayBuffer());
    },
    async readBase64(path) {
      return encodeBase64(await readBlob(path));
    },
    async writeBase64(path, base64) {
      await writeBlob(
        path,
        await fetchBlob(`data:application/octet-stream;base64,${base64}`),
      );
    },
    appendText(path, text) {
      return writeBlob(path, new Blob([blobsByPath.get(path) ?? '', text]));
    },
    async copyFromUri(sourceUri, path) {
      if (blobsByPath.has(path)) {
        throw new Error(`The file "${path}" already exists.`);
      }
      await writeBlob(path, await fetchBlob(sourceUri));
    },
    async deleteFile(path) {
      await persistence?.deleteBlob(path);
      blobsByPath.delete(path);
    },
    async getAvailableByteCount() {
      return getOptions().disk === 'full' ? 0 : AVAILABLE_BYTE_COUNT;
    },
  };
}

/** Opens the document directory, which IndexedDB keeps across reloads. */
export async function openDocumentFiles(): Promise<FileStore> {
  return createFileStore(new Map(await entries<string, Blob>()), {
    saveBlob: set,
    deleteBlob: del,
  });
}

export function deleteDocumentFiles(): Promise<void> {
  return clear();
}

/** Creates an in-memory cache directory; a phone can also purge it between launches. */
export function createCacheFiles(): FileStore {
  return createFileStore(new Map());
}
