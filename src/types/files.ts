/**
 * The files under one root directory. Every `path` is relative to that root and
 * uses `/`. Writes create missing parent directories.
 */
export interface FileStore {
  getFileUri(path: string): string;
  /** Resolves to the size in bytes, or to null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Lists the paths of the files directly in `directory`; empty when it is missing. */
  listFiles(directory: string): Promise<string[]>;
  /** Resolves to fewer than `byteCount` bytes at the end of the file. */
  readBytes(
    path: string,
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Appends `text` as UTF-8, creating the file when it is missing. */
  appendText(path: string, text: string): Promise<void>;
  /** `path` must not exist yet. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  getAvailableByteCount(): Promise<number>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  /** Null when the document's provider does not report a size. */
  byteCount: number | null;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Makes `document` readable at `cachePath` in `Dependencies.cacheFiles`. */
  copyToCache(document: PickedDocument, cachePath: string): Promise<void>;
}
