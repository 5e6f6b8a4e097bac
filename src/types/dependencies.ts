import type { Billing } from './billing';
import type { ContactPicker } from './contacts';
import type { Database } from './database';
import type { Device, FlagStore, SystemUi } from './device';
import type { DocumentPicker, FileStore } from './files';
import type { ImageResizer, PhotoPicker, ViewCapturer } from './images';
import type { Notifier } from './notifier';
import type { Clipboard, LinkOpener, ShareSheet } from './sharing';

export interface Clock {
  getNow(): Date;
}

/** Everything that the app needs from its host. An entry point supplies it. */
export interface Dependencies {
  billing: Billing;
  cacheFiles: FileStore;
  clipboard: Clipboard;
  clock: Clock;
  contactPicker: ContactPicker;
  database: Database;
  device: Device;
  documentFiles: FileStore;
  documentPicker: DocumentPicker;
  flags: FlagStore;
  imageResizer: ImageResizer;
  linkOpener: LinkOpener;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  systemUi: SystemUi;
  viewCapturer: ViewCapturer;
}

export type Service<Input, Result> = (
  dependencies: Dependencies,
  input: Input,
) => Promise<Result>;
