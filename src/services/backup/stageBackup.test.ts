import {
  BACKUP_PHOTO_BASE64,
  buildBackupText,
  buildCategoryRecord,
  stageFile,
} from '../../../test/backups';
import { buildJpegBytes } from '../../../test/builders';
import { listPhotoFiles, readStoredData } from '../../../test/storedData';
import { createTestDependencies } from '../../../test/testDependencies';
import { createTestTask } from '../../../test/testTask';
import { replaceWithBackup } from './restoreBackup';
import { CHUNK_BYTE_COUNT, stageBackup } from './stageBackup';

const MEBIBYTE = 1024 * 1024;
const BACKUP_TEXT = buildBackupText({
  categories: [
    buildCategoryRecord(),
    buildCategoryRecord({ id: 'tools', name: 'Tools' }),
  ],
  photos: { 'item-1': BACKUP_PHOTO_BASE64 },
});

/** No file exists at this document's URI, so an attempt to copy it fails. */
function buildUnreadableInput(byteCount: number) {
  return {
    document: {
      uri: 'content://documents/absent',
      name: 'backup.json',
      byteCount,
    },
    task: createTestTask(),
  };
}

test('reports the date and the counts', async () => {
  expect(
    await stageFile(await createTestDependencies(), BACKUP_TEXT),
  ).toMatchObject({
    exportedAt: '2027-03-05T12:00:00.000Z',
    counts: {
      itemCount: 1,
      personCount: 1,
      photoCount: 1,
      customCategoryCount: 1,
    },
  });
});

test('reads a document whose provider reports no size', async () => {
  const dependencies = await createTestDependencies();
  const document = {
    uri: dependencies.addTemporaryFile(BACKUP_TEXT),
    name: '',
    byteCount: null,
  };

  const { counts } = await stageBackup(dependencies, {
    document,
    task: createTestTask(),
  });

  expect(counts.itemCount).toBe(1);
});

test('accepts a photo of exactly 8 MB', async () => {
  const photoBytes = Buffer.alloc(8 * MEBIBYTE, buildJpegBytes());
  const text = buildBackupText({
    photos: { 'item-1': photoBytes.toString('base64') },
  });

  const { counts } = await stageFile(await createTestDependencies(), text);

  expect(counts.photoCount).toBe(1);
});

test('reports progress for each chunk', async () => {
  const task = createTestTask();

  await stageFile(
    await createTestDependencies(),
    BACKUP_TEXT.padEnd(4 * CHUNK_BYTE_COUNT),
    task,
  );

  expect(task.reportedFractions).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

test('refuses a file over 2 GB without copying it', async () => {
  const dependencies = await createTestDependencies();

  await expect(
    stageBackup(dependencies, buildUnreadableInput(2048 * MEBIBYTE + 1)),
  ).rejects.toMatchObject({ code: 'backupTooLarge' });
});

test('refuses a file larger than the available storage without copying it', async () => {
  const dependencies = await createTestDependencies();
  dependencies.disk.availableByteCount = 100 * MEBIBYTE;

  await expect(
    stageBackup(dependencies, buildUnreadableInput(200 * MEBIBYTE)),
  ).rejects.toMatchObject({ code: 'diskFull' });
});

test('reports a full disk when a photo cannot be written', async () => {
  const dependencies = await createTestDependencies();
  dependencies.disk.availableByteCount = MEBIBYTE;
  dependencies.writeFaults.failWriteAt(1);

  await expect(stageFile(dependencies, BACKUP_TEXT)).rejects.toMatchObject({
    code: 'diskFull',
  });
});

test('deletes the staged photos when cancelled during validation', async () => {
  const dependencies = await createTestDependencies();
  const { signal, cancelTask } = createTestTask();
  const task = {
    signal,
    onProgress: (fraction: number) => fraction > 0 && cancelTask(),
  };

  await expect(
    stageFile(dependencies, BACKUP_TEXT.padEnd(2 * CHUNK_BYTE_COUNT), task),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(await listPhotoFiles(dependencies)).toEqual([]);
});

test('deletes the staged photos when cancelled after validation', async () => {
  const dependencies = await createTestDependencies();
  const task = createTestTask();
  await stageFile(dependencies, BACKUP_TEXT, task);
  expect(await listPhotoFiles(dependencies)).toHaveLength(1);

  task.cancelTask();

  expect(await listPhotoFiles(dependencies)).toEqual([]);
});

test('keeps the staged photos once a restore has started', async () => {
  const dependencies = await createTestDependencies();
  const stagingTask = createTestTask();
  const backup = await stageFile(dependencies, BACKUP_TEXT, stagingTask);

  const restoration = replaceWithBackup(dependencies, {
    backup,
    task: createTestTask(),
  });
  stagingTask.cancelTask();
  await restoration;

  expect(await readStoredData(dependencies)).toMatchObject({
    items: [{ photoBase64: BACKUP_PHOTO_BASE64 }],
  });
});

test('refuses to restore a discarded backup', async () => {
  const dependencies = await createTestDependencies();
  const stagingTask = createTestTask();
  const backup = await stageFile(dependencies, BACKUP_TEXT, stagingTask);
  stagingTask.cancelTask();

  await expect(
    replaceWithBackup(dependencies, { backup, task: createTestTask() }),
  ).rejects.toThrow('already restored or discarded');
});
