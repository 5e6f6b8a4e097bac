import { createBackupText, stageFile } from '../../../test/backups';
import {
  addItem,
  buildJpegBytes,
  buildPickedPhoto,
} from '../../../test/builders';
import { readDiskFile } from '../../../test/memoryFileStore';
import { createTestDependencies } from '../../../test/testDependencies';
import { createTestTask } from '../../../test/testTask';
import { upsertItems } from '../../db/itemRepository';
import { TEMPORARY_DIRECTORY } from '../files/temporaryFiles';
import { deleteItem } from '../items/deleteItem';
import { readSettings } from '../reads';
import { createBackup, shareBackup } from './createBackup';

const MEBIBYTE = 1024 * 1024;

async function createPhoneWithPhoto(photoBytes = buildJpegBytes()) {
  const dependencies = await createTestDependencies({
    isPro: true,
    now: '2027-03-10T12:00Z',
  });
  const item = await addItem(dependencies, {
    photo: buildPickedPhoto(dependencies, photoBytes),
  });

  function addCopies(copyCount: number) {
    const copies = Array.from({ length: copyCount }, (_, index) => ({
      ...item,
      id: `copy-${index}`,
    }));
    return dependencies.database.runTransaction(executor =>
      upsertItems(executor, copies),
    );
  }
  return { dependencies, item, addCopies };
}

describe('createBackup', () => {
  test('refuses a free user', async () => {
    const dependencies = await createTestDependencies();

    await expect(
      createBackup(dependencies, createTestTask()),
    ).rejects.toMatchObject({
      code: 'proRequired',
      details: { feature: 'backup' },
    });
  });

  test('writes one JSON object with the photos keyed by item id', async () => {
    const { dependencies, item } = await createPhoneWithPhoto();

    expect(JSON.parse(await createBackupText(dependencies))).toMatchObject({
      version: 1,
      exportedAt: '2027-03-10T12:00:00.000Z',
      people: [{ name: 'Sam' }],
      items: [{ title: 'Drill' }],
      photos: { [item.id]: '/9j/4HBpeGVsc//Z' },
    });
  });

  test('omits the Pro status and the values of one device', async () => {
    const { dependencies } = await createPhoneWithPhoto();

    expect(await createBackupText(dependencies)).not.toMatch(
      /isPro|lastBackupAt|photoPath|contactId|notificationIds/,
    );
  });

  test('writes every item of several batches once', async () => {
    const { dependencies, addCopies } = await createPhoneWithPhoto();
    await addCopies(2000);
    dependencies.sqlite.run('UPDATE items SET photoPath = NULL');

    const { counts } = await stageFile(
      dependencies,
      await createBackupText(dependencies),
    );

    expect(counts.itemCount).toBe(2001);
  });

  test('overwrites an earlier backup of the same day', async () => {
    const { dependencies } = await createPhoneWithPhoto();
    const firstText = await createBackupText(dependencies);

    expect(await createBackupText(dependencies)).toBe(firstText);
  });

  test('leaves a restorable file after two simultaneous backups', async () => {
    const { dependencies } = await createPhoneWithPhoto();
    const [, text] = await Promise.all([
      createBackup(dependencies, createTestTask()),
      createBackupText(dependencies),
    ]);

    const { counts } = await stageFile(dependencies, text);

    expect(counts).toMatchObject({ itemCount: 1, photoCount: 1 });
  });

  test('reports a missing photo file and keeps its item', async () => {
    const { dependencies, item } = await createPhoneWithPhoto();
    await dependencies.documentFiles.deleteFile(item.photoPath!);

    expect(await createBackup(dependencies, createTestTask())).toMatchObject({
      counts: { itemCount: 1, photoCount: 0 },
      missingPhotoTitles: ['Drill'],
    });
  });

  test.each([
    ['is not a JPEG', Buffer.from('text')],
    ['exceeds 8 MB', buildJpegBytes(Buffer.alloc(8 * MEBIBYTE))],
  ])('writes a restorable backup when a photo %s', async (_, photoBytes) => {
    const { dependencies } = await createPhoneWithPhoto(photoBytes);

    const { counts } = await stageFile(
      dependencies,
      await createBackupText(dependencies),
    );

    expect(counts).toMatchObject({ itemCount: 1, photoCount: 0 });
  });

  test('includes the photo of an item that is deleted during the backup', async () => {
    const { dependencies, item } = await createPhoneWithPhoto();
    let deletion: Promise<void> | undefined;

    const { uri } = await createBackup(dependencies, {
      ...createTestTask(),
      onProgress() {
        deletion ??= deleteItem(dependencies, item.id);
      },
    });
    await deletion;

    expect(
      JSON.parse(readDiskFile(dependencies.disk, uri).toString()),
    ).toMatchObject({
      items: [{ title: 'Drill' }],
      photos: { [item.id]: '/9j/4HBpeGVsc//Z' },
    });
  });

  test('refuses photos that sum to more than 2 GB without reading them', async () => {
    const { dependencies, addCopies } = await createPhoneWithPhoto(
      buildJpegBytes(Buffer.alloc(7 * MEBIBYTE)),
    );
    await addCopies(220);
    const readBase64 = jest.spyOn(dependencies.documentFiles, 'readBase64');

    await expect(
      createBackup(dependencies, createTestTask()),
    ).rejects.toMatchObject({ code: 'backupTooLarge' });
    expect(readBase64).not.toHaveBeenCalled();
  });

  test('refuses 200,001 records, built-in categories included', async () => {
    const dependencies = await createTestDependencies({ isPro: true });
    dependencies.sqlite.run(`
      WITH RECURSIVE ids (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids LIMIT 199989)
      INSERT INTO people (id, name, searchName, createdAt) SELECT id, 'Sam', 'sam', '' FROM ids`);

    await expect(
      createBackup(dependencies, createTestTask()),
    ).rejects.toMatchObject({ code: 'backupTooManyRecords' });
  });

  test('leaves no file when cancelled', async () => {
    const { dependencies } = await createPhoneWithPhoto();
    const task = createTestTask();

    await expect(
      createBackup(dependencies, { ...task, onProgress: task.cancelTask }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(
      await dependencies.cacheFiles.listFiles(TEMPORARY_DIRECTORY),
    ).toEqual([]);
  });

  test('leaves no file when the disk becomes full', async () => {
    const { dependencies } = await createPhoneWithPhoto();
    dependencies.disk.availableByteCount = 0;
    dependencies.writeFaults.failWriteAt(3);

    await expect(
      createBackup(dependencies, createTestTask()),
    ).rejects.toMatchObject({ code: 'diskFull' });
    expect(
      await dependencies.cacheFiles.listFiles(TEMPORARY_DIRECTORY),
    ).toEqual([]);
  });
});

describe('shareBackup', () => {
  test.each([
    ['shared', '2027-03-10T12:00:00.000Z'],
    ['cancelled', null],
  ] as const)(
    'after the result "%s", lastBackupAt is %s',
    async (result, lastBackupAt) => {
      const { dependencies } = await createPhoneWithPhoto();
      dependencies.shareSheet.result = result;

      await shareBackup(
        dependencies,
        await createBackup(dependencies, createTestTask()),
      );

      expect(await readSettings(dependencies)).toMatchObject({ lastBackupAt });
    },
  );
});
