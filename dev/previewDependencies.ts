import { createDatabase } from '../src/db/database';
import { flagStore } from '../src/platform/flagStore';
import { imageResizer } from '../src/platform/imageResizer';
import type { Clock, Dependencies } from '../src/types/dependencies';
import { createFakeBilling, type FakeBilling } from '../test/fakeBilling';
import { getOptions, subscribeToOptions } from './previewOptions';
import { device, systemUi } from './standIns/browserDevice';
import {
  createCacheFiles,
  openDocumentFiles,
} from './standIns/browserFileStore';
import { clipboard, linkOpener, shareSheet } from './standIns/browserSharing';
import { contactPicker } from './standIns/contactPicker';
import { createDocumentPicker, photoPicker } from './standIns/filePickers';
import { openPreviewConnection } from './standIns/previewDatabase';
import {
  createRecordingNotifier,
  type RecordingNotifier,
} from './standIns/recordingNotifier';
import { viewCapturer } from './standIns/viewCapturer';

export interface PreviewDependencies extends Dependencies {
  billing: FakeBilling;
  notifier: RecordingNotifier;
}

export async function createPreviewDependencies(): Promise<PreviewDependencies> {
  const clock: Clock = { getNow: () => new Date() };
  const billing = createFakeBilling();
  const notifier = createRecordingNotifier(clock);
  const cacheFiles = createCacheFiles();

  function configureFakes(): void {
    const { notifications, store, storeDelay } = getOptions();
    notifier.setPermission(notifications === 'denied' ? 'denied' : 'granted');
    notifier.setSchedulingFails(notifications === 'failing');
    billing.configureStore({
      outcome: store === 'owned' ? 'purchased' : store,
      ownsProduct: store === 'owned',
      delayMs: storeDelay,
    });
  }

  configureFakes();
  subscribeToOptions(configureFakes);

  return {
    billing,
    cacheFiles,
    clipboard,
    clock,
    contactPicker,
    database: createDatabase(openPreviewConnection),
    device,
    documentFiles: await openDocumentFiles(),
    documentPicker: createDocumentPicker(cacheFiles),
    flags: flagStore,
    imageResizer,
    linkOpener,
    notifier,
    photoPicker,
    shareSheet,
    systemUi,
    viewCapturer,
  };
}
