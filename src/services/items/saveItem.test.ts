import {
  addItem,
  buildItemDraft,
  buildJpegBytes,
  buildPickedPhoto,
  type DraftValues,
} from '../../../test/builders';
import { listPhotoFiles, readStoredData } from '../../../test/storedData';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../../test/testDependencies';
import { setTimeZone } from '../../../test/timeZone';
import { createEditDraft } from '../../domain/draftFactories';
import type { ItemDraft } from '../../domain/itemDraft';
import { readItem } from '../reads';
import { deleteItem } from './deleteItem';
import { recordPartialReturn } from './partialReturns';
import { markItemsReturned } from './returns';
import { saveItem } from './saveItem';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies({ now: '2027-03-10T02:00Z' });
});

async function readEditDraft(itemId: string) {
  return createEditDraft(
    {
      newId: 'unused',
      today: '2027-03-10',
      currency: 'GBP',
      decimalSeparator: '.',
    },
    await readItem(dependencies, itemId),
  );
}

async function editItem(itemId: string, changes: Partial<ItemDraft> = {}) {
  await saveItem(dependencies, {
    ...(await readEditDraft(itemId)),
    ...changes,
  });
  return readItem(dependencies, itemId);
}

function addItemWithPhoto() {
  return addItem(dependencies, { photo: buildPickedPhoto(dependencies) });
}

describe('fields', () => {
  test('stores every field, with text trimmed and without NUL', async () => {
    const values = {
      direction: 'borrowed',
      categoryId: 'tools',
      loanDate: '2027-03-10',
      dueDate: '2027-03-20',
      remind3: true,
      remind7: false,
    } as const;

    const { id } = await addItem(dependencies, {
      ...values,
      title: " Sam's\0 drill ",
      note: 'Two bits\nOne case ',
    });

    expect(await readItem(dependencies, id)).toMatchObject({
      ...values,
      title: "Sam's drill",
      note: 'Two bits\nOne case',
      personName: 'Sam',
      returnedAt: null,
      createdAt: '2027-03-10T02:00:00.000Z',
    });
  });

  test.each([
    ['money', { amountMinor: 1250, currency: 'EUR', quantity: null }],
    ['tools', { amountMinor: null, currency: null, quantity: 6 }],
  ])('in the category %s stores %j', async (categoryId, expected) => {
    const { id } = await addItem(dependencies, {
      categoryId,
      amountText: '12,50',
      currency: 'EUR',
      decimalSeparator: ',',
      quantityText: '6',
    });

    expect(await readItem(dependencies, id)).toMatchObject(expected);
  });

  test('keeps a return that was recorded while the editor was open', async () => {
    const { id } = await addItem(dependencies);
    const draft = await readEditDraft(id);
    await markItemsReturned(dependencies, [id]);

    await saveItem(dependencies, { ...draft, title: 'Saw' });

    expect(await readItem(dependencies, id)).toMatchObject({
      title: 'Saw',
      returnedAt: '2027-03-10T02:00:00.000Z',
    });
  });

  test('advances updatedAt after the clock was set back', async () => {
    const { id } = await addItem(dependencies);
    dependencies.clock.setNow('2027-03-09T02:00Z');

    expect((await editItem(id)).updatedAt).toBe('2027-03-10T02:00:00.001Z');
  });
});

describe('dates', () => {
  test.each(['Pacific/Tongatapu', 'America/Los_Angeles'])(
    'five saves in %s leave the dates unchanged',
    async timeZone => {
      setTimeZone(timeZone);
      const dates = { loanDate: '2027-03-01', dueDate: '2027-03-14' };
      const { id } = await addItem(dependencies, dates);

      for (let saveCount = 0; saveCount < 5; saveCount += 1) {
        await editItem(id);
      }

      expect(await readItem(dependencies, id)).toMatchObject(dates);
    },
  );

  test('refuses a loan date that is tomorrow in the device time zone', async () => {
    setTimeZone('America/Los_Angeles');

    await expect(
      addItem(dependencies, { loanDate: '2027-03-10' }),
    ).rejects.toMatchObject({ code: 'loanDateInFuture' });
  });

  test('accepts a stored loan date that a time zone change made tomorrow', async () => {
    const { id } = await addItem(dependencies, { loanDate: '2027-03-10' });
    setTimeZone('America/Los_Angeles');

    expect((await editItem(id, { title: 'Saw' })).title).toBe('Saw');
  });

  test('refuses a loan date after the return', async () => {
    const { id } = await addItem(dependencies);
    await markItemsReturned(dependencies, [id]);
    dependencies.clock.setNow('2027-03-20T08:00');

    await expect(
      editItem(id, { loanDate: '2027-03-11' }),
    ).rejects.toMatchObject({ code: 'loanDateAfterReturn' });
  });
});

describe('after 20 of 60 GBP were repaid on 5 March', () => {
  beforeEach(async () => {
    await addItem(dependencies, {
      id: 'loan',
      categoryId: 'money',
      amountText: '60',
    });
    await recordPartialReturn(dependencies, {
      itemId: 'loan',
      entry: { id: 'entry', date: '2027-03-05', value: 2000 },
    });
  });

  test('a corrected amount keeps the entry', async () => {
    expect(await editItem('loan', { amountText: '50' })).toMatchObject({
      amountMinor: 5000,
      partialReturns: [{ value: 2000 }],
    });
  });

  test.each<[DraftValues, string]>([
    [{ amountText: '20' }, 'conflictsWithPartialReturns'],
    [{ amountText: '' }, 'conflictsWithPartialReturns'],
    [{ currency: 'EUR' }, 'conflictsWithPartialReturns'],
    [
      { categoryId: 'tools', quantityText: '6000' },
      'conflictsWithPartialReturns',
    ],
    [{ loanDate: '2027-03-06' }, 'loanDateAfterReturn'],
  ])('refuses the edit %j with %s', async (changes, code) => {
    await expect(editItem('loan', changes)).rejects.toMatchObject({ code });
  });
});

describe('photos', () => {
  test('stores the 1600 px JPEG under a relative path', async () => {
    const resizeToJpeg = jest
      .spyOn(dependencies.imageResizer, 'resizeToJpeg')
      .mockResolvedValue(dependencies.addTemporaryFile('resized'));

    const { photoPath } = await addItem(dependencies, {
      photo: { type: 'picked', uri: 'file:///original.heic' },
    });

    expect(resizeToJpeg).toHaveBeenCalledWith('file:///original.heic', 1600);
    expect(photoPath).toMatch(/^photos\/[\w-]+\.jpg$/);
    expect((await readStoredData(dependencies)).items).toMatchObject([
      { photoBase64: btoa('resized') },
    ]);
  });

  test('keeps the file of an unchanged photo', async () => {
    const { id, photoPath } = await addItemWithPhoto();

    expect(await editItem(id, { title: 'Saw' })).toMatchObject({ photoPath });
    expect(await listPhotoFiles(dependencies)).toEqual([photoPath]);
  });

  test('deletes the file of a removed photo', async () => {
    const { id } = await addItemWithPhoto();

    expect((await editItem(id, { photo: null })).photoPath).toBeNull();
    expect(await listPhotoFiles(dependencies)).toEqual([]);
  });

  test.each(['original', 'copy'])(
    "deleting the %s keeps only the other item's photo",
    async deletedId => {
      await addItem(dependencies, {
        id: 'original',
        photo: buildPickedPhoto(dependencies),
      });
      await saveItem(dependencies, {
        ...(await readEditDraft('original')),
        id: 'copy',
      });

      await deleteItem(dependencies, deletedId);

      expect((await readStoredData(dependencies)).items).toMatchObject([
        { photoBase64: buildJpegBytes().toString('base64') },
      ]);
      expect(await listPhotoFiles(dependencies)).toHaveLength(1);
    },
  );

  test('a double save of one draft leaves one item, person and photo file', async () => {
    const draft = buildItemDraft({ photo: buildPickedPhoto(dependencies) });

    await Promise.all([
      saveItem(dependencies, draft),
      saveItem(dependencies, draft),
    ]);

    expect(await readStoredData(dependencies)).toMatchObject({
      items: [{ photoBase64: buildJpegBytes().toString('base64') }],
      people: [{ name: 'Sam' }],
    });
    expect(await listPhotoFiles(dependencies)).toHaveLength(1);
  });

  test('an edit does not restore the path of a photo that a concurrent save replaced', async () => {
    const { id } = await addItemWithPhoto();
    const draft = await readEditDraft(id);
    const { runTransaction } = dependencies.database;
    jest
      .spyOn(dependencies.database, 'runTransaction')
      .mockImplementationOnce(async operation => {
        await editItem(id, { photo: buildPickedPhoto(dependencies) });
        return runTransaction(operation);
      });

    const { photoPath } = await saveItem(dependencies, draft);

    expect(await listPhotoFiles(dependencies)).toEqual([photoPath]);
  });

  test('a refused save leaves no person or photo file', async () => {
    await expect(
      addItem(dependencies, {
        loanDate: '2027-03-11',
        photo: buildPickedPhoto(dependencies),
      }),
    ).rejects.toMatchObject({ code: 'loanDateInFuture' });

    expect(await readStoredData(dependencies)).toMatchObject({
      items: [],
      people: [],
    });
    expect(await listPhotoFiles(dependencies)).toEqual([]);
  });

  test('reports a picked file that no longer exists', async () => {
    await expect(
      addItem(dependencies, {
        photo: { type: 'picked', uri: 'file:///missing.jpg' },
      }),
    ).rejects.toMatchObject({ code: 'photoNotSaved' });
  });
});

test.each([
  ['photo', 0],
  ['row', 1],
])(
  'reports a full disk when the %s cannot be written',
  async (_target, writeIndex) => {
    await addItem(dependencies);
    dependencies.disk.availableByteCount = 0;
    dependencies.writeFaults.failWritesFrom(writeIndex);

    await expect(addItemWithPhoto()).rejects.toMatchObject({
      code: 'diskFull',
    });
  },
);
