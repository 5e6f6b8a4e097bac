import {
  BACKUP_PHOTO_BASE64,
  buildBackupText,
  buildCategoryRecord,
  buildItemRecord,
  buildPersonRecord,
  replaceWithFile,
  stageFile,
} from '../../../test/backups';
import { addItem, buildJpegBytes } from '../../../test/builders';
import { listPhotoFiles, readStoredData } from '../../../test/storedData';
import { createTestDependencies } from '../../../test/testDependencies';
import { getTranslator } from '../../i18n';
import { translateError } from '../../i18n/failures';

const MEBIBYTE = 1024 * 1024;
const PHOTOS = { 'item-1': BACKUP_PHOTO_BASE64 };
const NOT_A_BACKUP = 'This file isn’t a Backsoon backup.';
const MALFORMED = 'This file is damaged, or another app has changed it.';
const TOO_NEW = 'This backup was made by a newer Backsoon.';
const BROKEN_REFERENCE =
  '“Ladder” belongs to a person or category that isn’t in this backup.';
const DAMAGED_PHOTO = 'The photo of “Ladder” in this backup is damaged.';
const VALUE_TOO_LARGE = 'a photo or entry larger than the 8 MB';

function buildTextWithItem(values: object) {
  return buildBackupText({ items: [buildItemRecord(values)], photos: PHOTOS });
}

function buildTextWithPhoto(value: unknown) {
  return buildBackupText({ photos: { 'item-1': value } });
}

function buildEntry(value: number, id = 'entry-1') {
  return { id, date: '2027-02-02', value };
}

test.each([
  ['an empty file', '', NOT_A_BACKUP],
  ['a CSV file', 'title,person\nDrill,Sam', NOT_A_BACKUP],
  ['a JPEG file', buildJpegBytes(), NOT_A_BACKUP],
  ['a JSON array', `[${buildBackupText()}]`, NOT_A_BACKUP],
  ['unrelated JSON', '{"items":[{"sku":7}],"version":3}', NOT_A_BACKUP],
  ['a file without items', buildBackupText({ items: undefined }), NOT_A_BACKUP],
  [
    'a truncated file',
    buildTextWithItem({}).slice(0, -1),
    'This backup is cut short.',
  ],
  [
    'a syntax error',
    buildBackupText().replace('"items":', '"items"'),
    MALFORMED,
  ],
  ['text after the object', `${buildBackupText()}{}`, MALFORMED],
  [
    'Latin-1 text',
    Buffer.from(buildTextWithItem({ title: 'Échelle' }), 'latin1'),
    MALFORMED,
  ],
  [
    'a repeated photo key',
    buildTextWithItem({}).replace(
      '"photos":{',
      `$&"item-1":"${BACKUP_PHOTO_BASE64}",`,
    ),
    MALFORMED,
  ],
  ['a newer version', buildBackupText({ version: 2 }), TOO_NEW],
  [
    'a newer version that follows its records',
    '{"exportedAt":0,"items":[{"label":"Ladder"}],"photos":{"item-1":{}},"version":2}',
    TOO_NEW,
  ],
  [
    'an invalid item',
    buildBackupText({
      items: [
        buildItemRecord(),
        buildItemRecord({ id: 'item-2', title: 'Saw', loanDate: '2027-02-30' }),
      ],
    }),
    'Item 2 (Saw) in this backup has a missing or impossible value for “loanDate”.',
  ],
  [
    'an invalid person',
    buildBackupText({ people: [buildPersonRecord({ name: ' ' })] }),
    'Person 1 in this backup',
  ],
  [
    'an invalid category',
    buildBackupText({ categories: [buildCategoryRecord({ id: 7 })] }),
    'Category 1 (Camping) in this backup',
  ],
  [
    'an invalid preference',
    buildBackupText({ preferences: { reminderHour: 24 } }),
    'This backup has an impossible value for “reminderHour”.',
  ],
  [
    'an invalid export time',
    buildBackupText({ exportedAt: 'Friday' }),
    'This backup has an impossible value for “exportedAt”.',
  ],
  [
    'a duplicate id',
    buildBackupText({
      items: [buildItemRecord(), buildItemRecord({ title: 'Saw' })],
    }),
    '“Saw” has the same ID as another entry',
  ],
  [
    'an unknown personId',
    buildTextWithItem({ personId: 'unknown' }),
    BROKEN_REFERENCE,
  ],
  [
    'an unknown categoryId',
    buildTextWithItem({ categoryId: 'unknown' }),
    BROKEN_REFERENCE,
  ],
  [
    'a photo without an item',
    buildTextWithItem({ id: 'item-2' }),
    'A photo in this backup belongs to an item that isn’t in it.',
  ],
  [
    'a photo that is not a JPEG',
    buildTextWithPhoto('iVBORw0KGgo='),
    DAMAGED_PHOTO,
  ],
  [
    'a photo that is not base64',
    buildTextWithPhoto('/9j/4H*peGVs'),
    DAMAGED_PHOTO,
  ],
  [
    'a photo with a missing character',
    buildTextWithPhoto('/9j/4HpeGVs'),
    DAMAGED_PHOTO,
  ],
  ['a truncated photo', buildTextWithPhoto('/9j/4HBpeGVs'), DAMAGED_PHOTO],
  ['a photo that is not a string', buildTextWithPhoto({}), DAMAGED_PHOTO],
  [
    'a photo over 8 MB',
    buildTextWithPhoto(
      buildJpegBytes(Buffer.alloc(8 * MEBIBYTE)).toString('base64'),
    ),
    VALUE_TOO_LARGE,
  ],
  [
    'a huge string before its end',
    `{"note":"${'a'.repeat(13 * MEBIBYTE)}`,
    VALUE_TOO_LARGE,
  ],
  [
    'deep nesting before its end',
    `{"items":${'['.repeat(16)}`,
    'nested more deeply than a backup allows',
  ],
  [
    '200,001 records before their end',
    `{"items":[${'{},'.repeat(200_001)}`,
    'up to 200,000 items, people and categories',
  ],
])(
  'refuses %s with its message and changes nothing',
  async (_, content, expectedMessage) => {
    const dependencies = await createTestDependencies();
    await addItem(dependencies);
    const oldData = await readStoredData(dependencies);

    const message = await replaceWithFile(dependencies, content).catch(error =>
      translateError(getTranslator('en'), error),
    );

    expect(message).toContain(expectedMessage);
    expect(await readStoredData(dependencies)).toEqual(oldData);
    expect(await listPhotoFiles(dependencies)).toEqual([]);
  },
);

test.each([
  ['an id that contains NUL', { id: 'item-1\0' }],
  ['an unknown direction', { direction: 'sold' }],
  ['a title of 81 characters', { title: 'a'.repeat(81) }],
  ['a note of 501 characters', { note: 'a'.repeat(501) }],
  ['no returnedAt field', { returnedAt: undefined }],
  ['a due date before the loan date', { dueDate: '2027-01-31' }],
  [
    'an amount outside the Money category',
    { amountMinor: 100, currency: 'EUR' },
  ],
  ['an amount without a currency', { categoryId: 'money', amountMinor: 100 }],
  ['a currency without an amount', { categoryId: 'money', currency: 'EUR' }],
  [
    'a fractional amount',
    { categoryId: 'money', amountMinor: 4.6, currency: 'EUR' },
  ],
  ['a quantity in the Money category', { categoryId: 'money', quantity: 2 }],
  ['a partial return without a figure', { partialReturns: [buildEntry(1)] }],
  [
    'partial returns above the quantity',
    {
      quantity: 2,
      partialReturns: [buildEntry(3)],
      returnedAt: '2027-02-02T12:00:00Z',
    },
  ],
  [
    'nothing outstanding while active',
    { quantity: 2, partialReturns: [buildEntry(2)] },
  ],
  [
    'a repeated partial return id',
    { quantity: 6, partialReturns: [buildEntry(1), buildEntry(2)] },
  ],
])('refuses an item with %s', async (_, values) => {
  const dependencies = await createTestDependencies();

  await expect(
    stageFile(dependencies, buildTextWithItem(values)),
  ).rejects.toMatchObject({ code: 'backupInvalidItem' });
});
