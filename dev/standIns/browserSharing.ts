import type {
  Clipboard,
  LinkOpener,
  ShareResult,
  ShareSheet,
} from '../../src/types/sharing';
import { getOptions } from '../previewOptions';

const LAST_OUTPUT_KEY = 'preview.lastOutput';

/** Returns the link or text that the app last passed to another app. */
export function getLastOutput(): string | null {
  return sessionStorage.getItem(LAST_OUTPUT_KEY);
}

function recordOutput(output: string): void {
  sessionStorage.setItem(LAST_OUTPUT_KEY, output);
}

async function canOpenUrl(url: string): Promise<boolean> {
  const { messengers } = getOptions();
  return url.startsWith('sms:') ? messengers !== 'none' : messengers === 'all';
}

/** Records each link and opens none. */
export const linkOpener: LinkOpener = {
  canOpenUrl,
  async openUrl(url) {
    if (!(await canOpenUrl(url))) {
      throw new Error(`No installed app handles "${url}".`);
    }
    recordOutput(url);
  },
  async openAppSettings() {
    recordOutput('app-settings:');
  },
};

function downloadFile(uri: string, fileName: string): void {
  const anchor = document.createElement('a');
  anchor.href = uri;
  anchor.download = fileName;
  anchor.click();
}

async function runShare(deliverContent: () => void): Promise<ShareResult> {
  const { share } = getOptions();
  if (share === 'failing') {
    throw new Error('Cannot open the share sheet with share=failing.');
  }
  if (share === 'shared') {
    deliverContent();
  }
  return share;
}

export const shareSheet: ShareSheet = {
  shareFile: ({ uri, fileName }) => runShare(() => downloadFile(uri, fileName)),
  shareText: text => runShare(() => recordOutput(text)),
};

export const clipboard: Clipboard = {
  async copyText(text) {
    await navigator.clipboard.writeText(text);
    recordOutput(text);
  },
};
