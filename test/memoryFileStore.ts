import { posix } from 'node:path';
import type { FileStore } from '../src/types/files';
import type { WriteFaults } from './writeFaults';

/** A phone's storage. */
export interface MemoryDisk {
  filesByUri: Map<string, Buffer>;
  availableByteCount: number;
}

export function readDiskFile(disk: MemoryDisk, uri: string): Buffer {
  const content = disk.filesByUri.get(uri);
  if (content === undefined) {
    throw new Error(`no file exists at ${uri}`);
  }
  return content;
}

export function createMemoryFileStore(
  disk: MemoryDisk,
  rootUri: string,
  writeFaults: WriteFaults,
): FileStore {
  const { filesByUri } = disk;

  function getFileUri(path: string): string {
    return `${rootUri}/${path}`;
  }

  function writeFile(path: string, content: Buffer): void {
    writeFaults.checkWrite();
    filesByUri.set(getFileUri(path), content);
  }

  return {
    getFileUri,
    getFileSize: async path => filesByUri.get(getFileUri(path))?.length ?? null,
    listFiles: async directory =>
      [...filesByUri.keys()]
        .filter(uri => posix.dirname(uri) === getFileUri(directory))
        .map(uri => `${directory}/${posix.basename(uri)}`),
    readBytes: async (path, offset, byteCount) =>
      readDiskFile(disk, getFileUri(path)).subarray(offset, offset + byteCount),
    readBase64: async path =>
      readDiskFile(disk, getFileUri(path)).toString('base64'),
    writeBase64: async (path, base64) =>
      writeFile(path, Buffer.from(base64, 'base64')),
    async appendText(path, text) {
      const content = filesByUri.get(getFileUri(path)) ?? Buffer.alloc(0);
      writeFile(path, Buffer.concat([content, Buffer.from(text)]));
    },
    async copyFromUri(sourceUri, path) {
      if (filesByUri.has(getFileUri(path))) {
        throw new Error(`path ${path} already exists`);
      }
      writeFile(path, readDiskFile(disk, sourceUri));
    },
    async deleteFile(path) {
      writeFaults.checkWrite();
      filesByUri.delete(getFileUri(path));
    },
    getAvailableByteCount: async () => disk.availableByteCount,
  };
}
