import { randomUUID } from 'node:crypto';
import { createRecordingNotifier } from '../dev/standIns/recordingNotifier';
import { createDatabase } from '../src/db/database';
import { setProStatus } from '../src/db/settingsRepository';
import type { Device, DeviceLocale } from '../src/types/device';
import { createFakeBilling } from './fakeBilling';
import {
  BRITISH_LOCALE,
  createFakeClock,
  createFakeDevice,
  createFakeSystemUi,
  createMemoryFlagStore,
} from './fakeDevice';
import {
  createFakeContactPicker,
  createFakeDocumentPicker,
  createFakePhotoPicker,
} from './fakePickers';
import {
  createFakeClipboard,
  createFakeLinkOpener,
  createFakeShareSheet,
} from './fakeSharing';
import { createMemoryFileStore, type MemoryDisk } from './memoryFileStore';
import { createSqlJsConnection, createSqlJsDatabase } from './sqlJsConnection';
import { addWriteFaults, createWriteFaults } from './writeFaults';

export interface TestOptions {
  /** An ISO time without an offset is in the device time zone. */
  now?: string;
  isPro?: boolean;
  locale?: Partial<DeviceLocale>;
  operatingSystem?: Device['operatingSystem'];
  /** The content of an existing SQLite file. */
  databaseBytes?: Uint8Array;
}

export type TestDependencies = Awaited<
  ReturnType<typeof createTestDependencies>
>;

/** Creates a fresh install on a phone of its own, with real SQL and in-memory files. */
export async function createTestDependencies({
  now = '2027-03-10T08:00',
  isPro = false,
  locale,
  operatingSystem = 'ios',
  databaseBytes,
}: TestOptions = {}) {
  const writeFaults = createWriteFaults();
  const sqlite = await createSqlJsDatabase(databaseBytes);
  const database = createDatabase(async () =>
    addWriteFaults(createSqlJsConnection(sqlite), writeFaults),
  );
  const disk: MemoryDisk = {
    filesByUri: new Map(),
    availableByteCount: Number.MAX_SAFE_INTEGER,
  };
  const containerUri = `file:///${randomUUID()}`;
  const cacheFiles = createMemoryFileStore(
    disk,
    `${containerUri}/cache`,
    writeFaults,
  );
  const clock = createFakeClock(now);

  function addTemporaryFile(content: string | Uint8Array): string {
    const uri = `${containerUri}/tmp/${randomUUID()}`;
    disk.filesByUri.set(uri, Buffer.from(content));
    return uri;
  }

  if (isPro) {
    await database.runTransaction(executor => setProStatus(executor, true));
  }
  return {
    billing: createFakeBilling(),
    cacheFiles,
    clipboard: createFakeClipboard(),
    clock,
    contactPicker: createFakeContactPicker(),
    database,
    device: createFakeDevice(operatingSystem, { ...BRITISH_LOCALE, ...locale }),
    documentFiles: createMemoryFileStore(
      disk,
      `${containerUri}/documents`,
      writeFaults,
    ),
    documentPicker: createFakeDocumentPicker(disk, cacheFiles),
    flags: createMemoryFlagStore(),
    imageResizer: { resizeToJpeg: async (sourceUri: string) => sourceUri },
    linkOpener: createFakeLinkOpener(),
    notifier: createRecordingNotifier(clock),
    photoPicker: createFakePhotoPicker(),
    shareSheet: createFakeShareSheet(disk),
    systemUi: createFakeSystemUi(),
    viewCapturer: {
      captureView: async () => addTemporaryFile('captured view'),
    },

    // Controls for tests; not part of `Dependencies`.
    addTemporaryFile,
    disk,
    sqlite,
    writeFaults,
  };
}
