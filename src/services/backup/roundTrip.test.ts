import fc from 'fast-check';
import {
  BACKUP_PHOTO_BASE64,
  buildBackupText,
  buildCategoryRecord,
  buildItemRecord,
  createBackupText,
  mergeFile,
  replaceWithFile,
} from '../../../test/backups';
import {
  createPhoneWithDataSet,
  dataSetArbitrary,
} from '../../../test/dataSetArbitrary';
import { listPhotoFiles, readStoredData } from '../../../test/storedData';
import { createTestDependencies } from '../../../test/testDependencies';
import { readSettings } from '../reads';
import { CHUNK_BYTE_COUNT } from './stageBackup';

const PROPERTY_OPTIONS = { seed: 20270310, numRuns: 30 };

async function restoreOnNewPhone(content: string) {
  const dependencies = await createTestDependencies();
  await replaceWithFile(dependencies, content);
  return readStoredData(dependencies);
}

describe('any data set', () => {
  test('survives a restore into another document directory', async () => {
    await fc.assert(
      fc.asyncProperty(dataSetArbitrary, async dataSet => {
        const oldPhone = await createPhoneWithDataSet(dataSet);
        const newPhone = await createTestDependencies();

        await replaceWithFile(newPhone, await createBackupText(oldPhone));

        expect(await readStoredData(newPhone)).toEqual(
          await readStoredData(oldPhone),
        );
        expect(await readSettings(newPhone)).toMatchObject(dataSet.preferences);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('changes nothing when it is merged a second time', async () => {
    await fc.assert(
      fc.asyncProperty(
        dataSetArbitrary,
        dataSetArbitrary,
        async (backupDataSet, localDataSet) => {
          const text = await createBackupText(
            await createPhoneWithDataSet(backupDataSet),
          );
          const phone = await createPhoneWithDataSet(localDataSet);
          await mergeFile(phone, text);
          const mergedData = await readStoredData(phone);
          const mergedPhotoPaths = await listPhotoFiles(phone);

          await mergeFile(phone, text);

          expect(await readStoredData(phone)).toEqual(mergedData);
          expect(await listPhotoFiles(phone)).toEqual(mergedPhotoPaths);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatting', () => {
  const TITLE = 'Échelle "3 m" 🪜';
  const MINIFIED_TEXT = buildBackupText({
    categories: [buildCategoryRecord()],
    items: [
      buildItemRecord({
        title: TITLE,
        note: 'Line 1\nLine 2',
        categoryId: 'category-1',
      }),
    ],
    photos: { 'item-1': BACKUP_PHOTO_BASE64 },
  });
  const PRETTY_TEXT = JSON.stringify(JSON.parse(MINIFIED_TEXT), null, 2);

  function reverseKeys(_key: string, value: unknown) {
    const isObject =
      typeof value === 'object' && value !== null && !Array.isArray(value);
    return isObject
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  }

  test('restores a minified backup that has only the required fields', async () => {
    const { items } = await restoreOnNewPhone(MINIFIED_TEXT);

    expect(items).toEqual([
      {
        id: 'item-1',
        direction: 'lent',
        title: 'Échelle "3 m" 🪜',
        personId: 'person-1',
        personName: 'Priya',
        personPhone: null,
        categoryId: 'category-1',
        categoryName: 'Camping',
        categoryIcon: 'tent',
        note: 'Line 1\nLine 2',
        photoBase64: BACKUP_PHOTO_BASE64,
        loanDate: '2027-02-01',
        dueDate: null,
        remind3: false,
        remind7: false,
        returnedAt: null,
        amountMinor: null,
        currency: null,
        quantity: null,
        partialReturns: [],
        lastAskedAt: null,
        createdAt: '2027-02-01T10:00:00.000Z',
        updatedAt: '2027-02-01T10:00:00.000Z',
      },
    ]);
  });

  test.each([
    ['indentation', PRETTY_TEXT],
    ['reordered keys', JSON.stringify(JSON.parse(MINIFIED_TEXT, reverseKeys))],
    ['CRLF', `${PRETTY_TEXT}\n`.replaceAll('\n', '\r\n')],
    ['a BOM', `\uFEFF${MINIFIED_TEXT}`],
    [
      'escaped characters',
      MINIFIED_TEXT.replaceAll('/', '\\/').replace('🪜', '\\ud83e\\ude9c'),
    ],
    [
      'unknown fields',
      MINIFIED_TEXT.replace(
        /"(version|title)"/g,
        '"extra":{"photos":{"items":[1]}},$&',
      ),
    ],
  ])('restores the same data from a file with %s', async (_, text) => {
    expect(await restoreOnNewPhone(text)).toEqual(
      await restoreOnNewPhone(MINIFIED_TEXT),
    );
  });

  test.each([1, 2, 3])(
    'restores a four-byte character that a chunk splits after byte %i',
    async splitIndex => {
      const paddingLength =
        CHUNK_BYTE_COUNT -
        Buffer.from(MINIFIED_TEXT).indexOf('🪜') -
        splitIndex;
      const text = MINIFIED_TEXT.replace(',', `,${' '.repeat(paddingLength)}`);

      expect(await restoreOnNewPhone(text)).toMatchObject({
        items: [{ title: TITLE }],
      });
    },
  );
});
