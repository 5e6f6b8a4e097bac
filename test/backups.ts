import { createBackup } from '../src/services/backup/createBackup';
import {
  mergeBackup,
  replaceWithBackup,
} from '../src/services/backup/restoreBackup';
import { stageBackup } from '../src/services/backup/stageBackup';
import type { Task } from '../src/types/task';
import { buildJpegBytes } from './builders';
import { readDiskFile } from './memoryFileStore';
import type { TestDependencies } from './testDependencies';
import { createTestTask } from './testTask';

type FileContent = string | Uint8Array;

export const BACKUP_PHOTO_BASE64 =
  buildJpegBytes('backup photo').toString('base64');

// The record builders give only the required fields and the ignored device fields.

export function buildPersonRecord(values: object = {}) {
  return {
    id: 'person-1',
    name: 'Priya',
    phone: null,
    contactId: null,
    createdAt: '2027-02-01T10:00:00.000Z',
    ...values,
  };
}

export function buildCategoryRecord(values: object = {}) {
  return {
    id: 'category-1',
    name: 'Camping',
    icon: 'tent',
    builtIn: false,
    sortOrder: 12,
    ...values,
  };
}

export function buildItemRecord(values: object = {}) {
  return {
    id: 'item-1',
    direction: 'lent',
    title: 'Ladder',
    personId: 'person-1',
    categoryId: 'tools',
    note: null,
    photoPath: null,
    loanDate: '2027-02-01',
    dueDate: null,
    remind3: false,
    remind7: false,
    returnedAt: null,
    notificationIds: [],
    createdAt: '2027-02-01T10:00:00.000Z',
    updatedAt: '2027-02-01T10:00:00.000Z',
    ...values,
  };
}

/** By default, a backup of 5 March 2027 with a ladder lent to Priya. */
export function buildBackupText(fields: object = {}): string {
  return JSON.stringify({
    version: 1,
    exportedAt: '2027-03-05T12:00:00.000Z',
    people: [buildPersonRecord()],
    categories: [],
    items: [buildItemRecord()],
    photos: {},
    ...fields,
  });
}

export async function createBackupText(
  dependencies: TestDependencies,
): Promise<string> {
  const { uri } = await createBackup(dependencies, createTestTask());
  return readDiskFile(dependencies.disk, uri).toString();
}

export function stageFile(
  dependencies: TestDependencies,
  content: FileContent,
  task: Task = createTestTask(),
) {
  const document = {
    uri: dependencies.addTemporaryFile(content),
    name: 'backup.json',
    byteCount: Buffer.byteLength(content),
  };
  return stageBackup(dependencies, { document, task });
}

export async function mergeFile(
  dependencies: TestDependencies,
  content: FileContent,
) {
  const backup = await stageFile(dependencies, content);
  return mergeBackup(dependencies, { backup, task: createTestTask() });
}

export async function replaceWithFile(
  dependencies: TestDependencies,
  content: FileContent,
) {
  const backup = await stageFile(dependencies, content);
  return replaceWithBackup(dependencies, { backup, task: createTestTask() });
}
