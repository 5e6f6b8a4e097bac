import {
  BACKUP_PHOTO_BASE64,
  buildBackupText,
  buildCategoryRecord,
  buildItemRecord,
  mergeFile,
  replaceWithFile,
  stageFile,
} from '../../../test/backups';
import {
  addItem,
  buildJpegBytes,
  buildPickedPhoto,
} from '../../../test/builders';
import { listPhotoFiles, readStoredData } from '../../../test/storedData';
import { createTestDependencies } from '../../../test/testDependencies';
import { createTestTask } from '../../../test/testTask';
import { PRO_PRODUCT_ID } from '../../domain/pro';
import { saveCategory } from '../categories';
import { runLaunchMaintenance } from '../launch';
import { grantPurchases } from '../pro/purchases';
import { readRecordCounts, readSettings } from '../reads';
import { replaceWithBackup } from './restoreBackup';

const BACKUP_TEXT = buildBackupText({
  preferences: { reminderHour: 18, appearance: 'dark' },
  categories: [buildCategoryRecord()],
  items: [
    buildItemRecord({
      categoryId: 'category-1',
      updatedAt: '2027-04-01T00:00:00Z',
    }),
    buildItemRecord({ id: 'item-2', title: 'Saw', dueDate: '2027-03-21' }),
  ],
  photos: { 'item-1': BACKUP_PHOTO_BASE64, 'item-2': BACKUP_PHOTO_BASE64 },
});

async function createPhoneWithData() {
  const dependencies = await createTestDependencies({ isPro: true });
  await saveCategory(dependencies, {
    id: 'local-category',
    name: 'Baby',
    icon: 'baby',
  });
  for (const id of ['item-1', 'local-item']) {
    await addItem(dependencies, {
      id,
      person: { name: 'Sam', personId: 'local-person', contact: null },
      dueDate: '2027-03-20',
      photo: buildPickedPhoto(dependencies),
    });
  }
  return dependencies;
}

function buildTextWithItemCount(length: number) {
  return buildBackupText({
    items: Array.from({ length }, (_, index) =>
      buildItemRecord({ id: `item-${index}` }),
    ),
  });
}

describe('replaceWithBackup', () => {
  test('leaves only the records and photo files of the backup', async () => {
    const dependencies = await createPhoneWithData();

    await replaceWithFile(dependencies, BACKUP_TEXT);

    const { people, categories, items } = await readStoredData(dependencies);
    expect(people).toMatchObject([{ name: 'Priya' }]);
    expect(categories.slice(11)).toMatchObject([
      { name: 'Other' },
      { name: 'Camping' },
    ]);
    expect(items).toMatchObject([{ title: 'Ladder' }, { title: 'Saw' }]);
    expect(await listPhotoFiles(dependencies)).toHaveLength(2);
  });

  test('keeps a local photo whose file was missing at backup time', async () => {
    const dependencies = await createPhoneWithData();

    await replaceWithFile(
      dependencies,
      buildBackupText({ items: [buildItemRecord({ hasPhoto: true })] }),
    );

    expect(await readStoredData(dependencies)).toMatchObject({
      items: [
        { title: 'Ladder', photoBase64: buildJpegBytes().toString('base64') },
      ],
    });
  });

  test('restores the preferences that the backup has', async () => {
    const dependencies = await createTestDependencies();

    await replaceWithFile(dependencies, BACKUP_TEXT);

    expect(await readSettings(dependencies)).toMatchObject({
      reminderHour: 18,
      appearance: 'dark',
      templateTone: 'friendly',
    });
  });

  test('keeps Pro and the purchase', async () => {
    const dependencies = await createTestDependencies();
    await grantPurchases(dependencies, [
      { productId: PRO_PRODUCT_ID, transactionId: 'transaction-1' },
    ]);

    await replaceWithFile(
      dependencies,
      buildBackupText({ preferences: { isPro: false } }),
    );

    expect(await readSettings(dependencies)).toMatchObject({ isPro: true });
    expect(
      dependencies.sqlite.exec('SELECT transactionId FROM purchases'),
    ).toMatchObject([{ values: [['transaction-1']] }]);
  });

  test('rebuilds the reminders', async () => {
    const dependencies = await createPhoneWithData();

    await replaceWithFile(dependencies, BACKUP_TEXT);

    expect(await dependencies.notifier.getPendingNotifications()).toMatchObject(
      [{ id: 'item-2:0' }],
    );
  });

  test.each([
    [1, 'with', BACKUP_TEXT],
    [0, 'without', buildBackupText()],
  ])(
    'makes %i permission requests for a backup %s due dates',
    async (expectedCount, _, text) => {
      const dependencies = await createTestDependencies();
      const requestPermission = jest.spyOn(
        dependencies.notifier,
        'requestPermission',
      );

      await replaceWithFile(dependencies, text);

      expect(requestPermission).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('restores every item for a free user above the limit', async () => {
    const dependencies = await createTestDependencies();

    await replaceWithFile(dependencies, buildTextWithItemCount(1001));

    expect(await readRecordCounts(dependencies)).toMatchObject({
      itemCount: 1001,
    });
  });

  test('rolls back when cancelled during the transaction', async () => {
    const dependencies = await createPhoneWithData();
    const oldData = await readStoredData(dependencies);
    const backup = await stageFile(dependencies, BACKUP_TEXT);
    const { signal, cancelTask } = createTestTask();

    await expect(
      replaceWithBackup(dependencies, {
        backup,
        task: { signal, onProgress: cancelTask },
      }),
    ).rejects.toMatchObject({ code: 'cancelled' });

    expect(await readStoredData(dependencies)).toEqual(oldData);
    expect(await listPhotoFiles(dependencies)).toHaveLength(2);
  });
});

describe.each([
  ['merge', mergeFile],
  ['replace', replaceWithFile],
])('%s', (_, restoreFile) => {
  test.each(['failWriteAt', 'failWritesFrom'] as const)(
    'with %s at each write, a restart finds the old or the new state',
    async injectFailure => {
      const referencePhone = await createPhoneWithData();
      const oldData = await readStoredData(referencePhone);
      await restoreFile(referencePhone, BACKUP_TEXT);
      const newData = await readStoredData(referencePhone);
      const statuses = new Set<string>();

      for (let writeIndex = 0; ; writeIndex += 1) {
        const dependencies = await createPhoneWithData();
        dependencies.writeFaults[injectFailure](writeIndex);
        const [{ status }] = await Promise.allSettled([
          restoreFile(dependencies, BACKUP_TEXT),
        ]);
        if (dependencies.writeFaults.getFailureCount() === 0) {
          break;
        }
        dependencies.writeFaults.stopFailing();
        await runLaunchMaintenance(dependencies);

        const expectedData = status === 'fulfilled' ? newData : oldData;
        expect(await readStoredData(dependencies)).toEqual(expectedData);
        expect(await listPhotoFiles(dependencies)).toHaveLength(
          expectedData.items.length,
        );
        statuses.add(status);
      }
      expect(statuses).toEqual(new Set(['rejected', 'fulfilled']));
    },
  );
});
