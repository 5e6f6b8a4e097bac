import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from '../types/files';

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export function createFileStore(root: Directory): FileStore {
  return {
    getFileUri(path: string): string {
      return new File(root, path).uri;
    },

    async getFileSize(path: string): Promise<number | null> {
      const file = new File(root, path);
      return file.exists ? file.size : null;
    },

    async listFiles(directoryPath: string): Promise<string[]> {
      const directory = new Directory(root, directoryPath);
      if (!directory.exists) {
        return [];
      }
      return directory
        .list()
        .filter(entry => entry instanceof File)
        .map(({ name }) => (directoryPath ? `${directoryPath}/${name}` : name));
    },

    async readBytes(
      path: string,
      offset: number,
      byteCount: number,
    ): Promise<Uint8Array> {
      const handle = new File(root, path).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },

    async readBase64(path: string): Promise<string> {
      return new File(root, path).base64();
    },

    async writeBase64(path: string, base64: string): Promise<void> {
      const file = new File(root, path);
      createParentDirectory(file);
      file.write(base64, { encoding: 'base64' });
    },

    async appendText(path: string, text: string): Promise<void> {
      const file = new File(root, path);
      if (!file.exists) {
        file.create({ intermediates: true });
      }
      // On iOS, write() with `append` raises an Objective-C exception when the
      // disk is full. writeBytes() throws an ordinary error.
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(new TextEncoder().encode(text));
      } finally {
        handle.close();
      }
    },

    async copyFromUri(sourceUri: string, path: string): Promise<void> {
      const file = new File(root, path);
      createParentDirectory(file);
      await new File(sourceUri).copy(file);
    },

    async deleteFile(path: string): Promise<void> {
      const file = new File(root, path);
      if (file.exists) {
        file.delete();
      }
    },

    async getAvailableByteCount(): Promise<number> {
      return Paths.availableDiskSpace;
    },
  };
}
