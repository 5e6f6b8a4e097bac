import type { ContactPicker, ContactPickResult } from '../src/types/contacts';
import type {
  DocumentPicker,
  FileStore,
  PickedDocument,
} from '../src/types/files';
import type { PhotoPicker, PhotoPickResult } from '../src/types/images';
import type { MemoryDisk } from './memoryFileStore';

// Each picker reports a cancellation until a test sets its result.

interface FakePhotoPicker extends PhotoPicker {
  result: PhotoPickResult;
}

interface FakeContactPicker extends ContactPicker {
  result: ContactPickResult;
}

interface FakeDocumentPicker extends DocumentPicker {
  selectDocument(name: string, content: string | Uint8Array): void;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    result: { status: 'cancelled' },
    pickPhoto: async () => picker.result,
  };
  return picker;
}

export function createFakeContactPicker(): FakeContactPicker {
  const picker: FakeContactPicker = {
    result: { status: 'cancelled' },
    pickContact: async () => picker.result,
  };
  return picker;
}

export function createFakeDocumentPicker(
  disk: MemoryDisk,
  cacheFiles: FileStore,
): FakeDocumentPicker {
  let selectedDocument: PickedDocument | null = null;
  return {
    selectDocument(name, content) {
      const bytes = Buffer.from(content);
      selectedDocument = {
        uri: `content://documents/${name}`,
        name,
        byteCount: bytes.length,
      };
      disk.filesByUri.set(selectedDocument.uri, bytes);
    },
    pickDocument: async () => selectedDocument,
    copyToCache: (document, cachePath) =>
      cacheFiles.copyFromUri(document.uri, cachePath),
  };
}
