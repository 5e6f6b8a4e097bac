import {
  addItem,
  buildItemDraft,
  buildJpegBytes,
  buildPickedPhoto,
} from '../../../test/builders';
import { editItem, readEditDraft } from '../../../test/itemEdits';
import { listPhotoFiles, readStoredData } from '../../../test/storedData';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../../test/testDependencies';
import { deleteItem } from './deleteItem';
import { saveItem } from './saveItem';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies({ now: '2027-03-10T02:00Z' });
});

function addItemWithPhoto() {
  return addItem(dependencies, { photo: buildPickedPhoto(dependencies) });
}

describe('photos', () => {
  test('stores the 1600 px JPEG', async () => {
    const resizeToJpeg = jest
      .spyOn(dependencies.imageResizer, 'resizeToJpeg')
      .mockResolvedValue(dependencies.addTemporaryFile('resized'));

    await addItem(dependencies, {
      photo: { type: 'picked', uri: 'file:///original.heic' },
    });

    expect(resizeToJpeg).toHaveBeenCalledWith('file:///original.heic', 1600);
    expect((await readStoredData(dependencies)).items).toMatchObject([
      { photoBase64: btoa('resized') },
    ]);
  });

  test('stores a relative path', async () => {
    const { photoPath } = await addItemWithPhoto();

    expect(photoPath).toMatch(/^photos\/[\w-]+\.jpg$/);
  });

  test('keeps the file of an unchanged photo', async () => {
    const { id, photoPath } = await addItemWithPhoto();

    expect(await editItem(dependencies, id, { title: 'Saw' })).toMatchObject({
      photoPath,
    });
    expect(await listPhotoFiles(dependencies)).toEqual([photoPath]);
  });

  test('deletes the file of a removed photo', async () => {
    const { id } = await addItemWithPhoto();

    expect(
      (await editItem(dependencies, id, { photo: null })).photoPath,
    ).toBeNull();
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
        ...(await readEditDraft(dependencies, 'original')),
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
    const draft = await readEditDraft(dependencies, id);
    const { runTransaction } = dependencies.database;
    jest
      .spyOn(dependencies.database, 'runTransaction')
      .mockImplementationOnce(async operation => {
        await editItem(dependencies, id, {
          photo: buildPickedPhoto(dependencies),
        });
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
