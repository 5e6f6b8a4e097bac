import { Paths } from 'expo-file-system';
import type { Database } from '../types/database';
import type { Dependencies } from '../types/dependencies';
import { billing } from './billing';
import { clipboard } from './clipboard';
import { contactPicker } from './contactPicker';
import { device } from './device';
import { documentPicker } from './documentPicker';
import { createFileStore } from './fileStore';
import { flagStore } from './flagStore';
import { imageResizer } from './imageResizer';
import { linkOpener } from './linkOpener';
import type { ReturnItemHandler } from './notifier/notificationEvents';
import { createNotifier } from './notifier/notifier';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';
import { systemUi } from './systemUi';
import { viewCapturer } from './viewCapturer';

interface Options {
  database: Database;
  returnItemWhileClosed: ReturnItemHandler;
}

export function createNativeDependencies({
  database,
  returnItemWhileClosed,
}: Options): Dependencies {
  return {
    billing,
    cacheFiles: createFileStore(Paths.cache),
    clipboard,
    clock: { getNow: () => new Date() },
    contactPicker,
    database,
    device,
    documentFiles: createFileStore(Paths.document),
    documentPicker,
    flags: flagStore,
    imageResizer,
    linkOpener,
    notifier: createNotifier(returnItemWhileClosed),
    photoPicker,
    shareSheet,
    systemUi,
    viewCapturer,
  };
}
