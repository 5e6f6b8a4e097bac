import {
  BACKUP_PHOTO_BASE64,
  buildBackupText,
  buildCategoryRecord,
  buildItemRecord,
  buildPersonRecord,
  mergeFile,
  replaceWithFile,
} from '../../../test/backups';
import { readStoredData } from '../../../test/storedData';
import { createTestDependencies } from '../../../test/testDependencies';
import { readSettings } from '../reads';

describe.each([
  ['merge', mergeFile],
  ['replace', replaceWithFile],
])('%s', (_, restoreFile) => {
  test('"isPro": true in a file unlocks nothing', async () => {
    const dependencies = await createTestDependencies();
    const proStatus = { isPro: true };

    await restoreFile(
      dependencies,
      buildBackupText({
        ...proStatus,
        preferences: proStatus,
        settings: proStatus,
      }),
    );

    expect(await readSettings(dependencies)).toMatchObject({ isPro: false });
  });

  test('no value in a file becomes a path', async () => {
    const dependencies = await createTestDependencies();
    const writeBase64 = jest.spyOn(dependencies.documentFiles, 'writeBase64');
    const path = '../SQLite/backsoon.db';

    await restoreFile(
      dependencies,
      buildBackupText({
        items: [
          buildItemRecord({ id: path }),
          buildItemRecord({ photoPath: path }),
        ],
        photos: { [path]: BACKUP_PHOTO_BASE64 },
      }),
    );

    expect(writeBase64.mock.calls).toEqual([
      [
        expect.stringMatching(/^photos\/[\da-f-]{36}\.jpg$/),
        BACKUP_PHOTO_BASE64,
      ],
    ]);
    expect(await readStoredData(dependencies)).toMatchObject({
      items: [{ photoBase64: BACKUP_PHOTO_BASE64 }, { photoBase64: null }],
    });
  });

  test('ignores the contactId of another device', async () => {
    const dependencies = await createTestDependencies();

    await restoreFile(
      dependencies,
      buildBackupText({ people: [buildPersonRecord({ contactId: '42' })] }),
    );

    expect(await readStoredData(dependencies)).toMatchObject({
      people: [{ contactId: null }],
    });
  });

  test('gives a category with an unknown icon the default icon', async () => {
    const dependencies = await createTestDependencies();

    await restoreFile(
      dependencies,
      buildBackupText({ categories: [buildCategoryRecord({ icon: 'kayak' })] }),
    );

    const { categories } = await readStoredData(dependencies);
    expect(categories.at(-1)).toMatchObject({
      name: 'Camping',
      icon: 'package',
    });
  });
});
