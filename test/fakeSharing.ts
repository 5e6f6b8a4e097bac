import type {
  Clipboard,
  LinkOpener,
  SharedFile,
  ShareResult,
  ShareSheet,
} from '../src/types/sharing';
import { readDiskFile, type MemoryDisk } from './memoryFileStore';

interface FakeShareSheet extends ShareSheet {
  result: ShareResult;
  sharedFiles: (SharedFile & { content: Buffer })[];
  sharedTexts: string[];
}

interface FakeLinkOpener extends LinkOpener {
  /** URL schemes that an installed app handles. */
  handledSchemes: string[];
  openedUrls: string[];
  settingsOpenCount: number;
}

interface FakeClipboard extends Clipboard {
  text: string | null;
}

export function createFakeShareSheet(disk: MemoryDisk): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    result: 'shared',
    sharedFiles: [],
    sharedTexts: [],
    async shareFile(file) {
      shareSheet.sharedFiles.push({
        ...file,
        content: readDiskFile(disk, file.uri),
      });
      return shareSheet.result;
    },
    async shareText(text) {
      shareSheet.sharedTexts.push(text);
      return shareSheet.result;
    },
  };
  return shareSheet;
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const linkOpener: FakeLinkOpener = {
    handledSchemes: ['https', 'sms', 'whatsapp'],
    openedUrls: [],
    settingsOpenCount: 0,
    canOpenUrl: async url =>
      linkOpener.handledSchemes.some(scheme => url.startsWith(`${scheme}:`)),
    async openUrl(url) {
      if (!(await linkOpener.canOpenUrl(url))) {
        throw new Error(`no app handles ${url}`);
      }
      linkOpener.openedUrls.push(url);
    },
    async openAppSettings() {
      linkOpener.settingsOpenCount += 1;
    },
  };
  return linkOpener;
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: null,
    async copyText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
