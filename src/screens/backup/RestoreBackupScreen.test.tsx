import { screen } from '@testing-library/react-native';
import { BACKUP_PHOTO_BASE64, buildBackupText } from '../../../test/backups';
import { addItem, buildPickedPhoto } from '../../../test/builders';
import { advanceTime } from '../../../test/fakeTimers';
import { launchApp, renderApp } from '../../../test/renderApp';
import { openTab, pressButton, searchItems } from '../../../test/screenActions';
import { getButton, listRowTitles } from '../../../test/screenQueries';
import { listPhotoFiles, readStoredData } from '../../../test/storedData';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../../test/testDependencies';
import { saveCategory } from '../../services/categories';

const BACKUP_TEXT = buildBackupText({
  photos: { 'item-1': BACKUP_PHOTO_BASE64 },
});
const COPY_DELAY_MS = 5000;

async function createDependenciesWithItem() {
  const dependencies = await createTestDependencies();
  await addItem(dependencies);
  return dependencies;
}

async function chooseFileFromSettings(
  dependencies: TestDependencies,
  content = BACKUP_TEXT,
) {
  dependencies.documentPicker.selectDocument('backup.json', content);
  await renderApp(dependencies);
  await openTab('Settings');
  await pressButton('Restore backup');
  await pressButton('Choose a file');
}

test('restores people, items, custom categories and photos after a reinstall', async () => {
  const oldInstall = await createTestDependencies({ isPro: true });
  await saveCategory(oldInstall, {
    id: 'camping',
    name: 'Camping',
    icon: 'tent',
  });
  await addItem(oldInstall, {
    title: 'Tent',
    categoryId: 'camping',
    photo: buildPickedPhoto(oldInstall),
  });
  await addItem(oldInstall, {
    title: 'Atlas',
    direction: 'borrowed',
    personName: 'Priya',
  });
  await renderApp(oldInstall);
  await openTab('Settings');
  await pressButton(/^Create backup/);
  await pressButton('Create backup');
  const { fileName, content } = oldInstall.shareSheet.sharedFiles[0]!;
  screen.unmount();

  const newInstall = await createTestDependencies();
  newInstall.documentPicker.selectDocument(fileName, content);
  await launchApp(newInstall);
  await pressButton('Restore backup');
  await pressButton('Choose a file');
  await pressButton('Restore');
  await pressButton('Done');

  expect(getButton(/^Tent, Lent to Sam/)).toBeOnTheScreen();
  expect(await readStoredData(newInstall)).toEqual(
    await readStoredData(oldInstall),
  );
});

test('shows an error for a corrupted file and leaves the data unchanged', async () => {
  const dependencies = await createDependenciesWithItem();
  const oldData = await readStoredData(dependencies);

  await chooseFileFromSettings(dependencies, BACKUP_TEXT.slice(0, 200));

  expect(screen.getByText(/^This backup is cut short/)).toBeOnTheScreen();
  expect(await readStoredData(dependencies)).toEqual(oldData);
});

test('previews another file after a failure', async () => {
  const dependencies = await createDependenciesWithItem();
  await chooseFileFromSettings(dependencies, 'Shopping list');

  dependencies.documentPicker.selectDocument('backup.json', BACKUP_TEXT);
  await pressButton('Choose another file');

  expect(screen.getByText('Backup from 5 Mar')).toBeOnTheScreen();
});

test('lists the local and the restored items after Merge', async () => {
  await chooseFileFromSettings(await createDependenciesWithItem());

  await pressButton('Merge');
  await pressButton('Done');

  expect(getButton(/^Drill/)).toBeOnTheScreen();
  expect(getButton(/^Ladder/)).toBeOnTheScreen();
});

test('says what Replace removes', async () => {
  await chooseFileFromSettings(await createDependenciesWithItem());

  await pressButton('Replace');

  expect(
    screen.getByText(
      /^This removes from your phone: • 1 item • 1 person You’ll/,
    ),
  ).toBeOnTheScreen();
});

test.each([
  ['Cancel', 'Drill'],
  ['Replace everything', 'Ladder'],
])(
  'after "%s" in the Replace dialog, the only item is %s',
  async (buttonName, title) => {
    const dependencies = await createDependenciesWithItem();
    await chooseFileFromSettings(dependencies);

    await pressButton('Replace');
    await pressButton(buttonName);

    expect(await readStoredData(dependencies)).toMatchObject({
      items: [{ title }],
    });
  },
);

test('returns to the start when validation is cancelled', async () => {
  const dependencies = await createDependenciesWithItem();
  const { copyToCache } = dependencies.documentPicker;
  dependencies.documentPicker.copyToCache = async (document, cachePath) => {
    await new Promise<void>(resolve => setTimeout(resolve, COPY_DELAY_MS));
    await copyToCache(document, cachePath);
  };
  await chooseFileFromSettings(dependencies);

  await pressButton('Cancel');
  await advanceTime(COPY_DELAY_MS);

  expect(getButton('Choose a file')).toBeOnTheScreen();
});

test('deletes the staged photos when the user leaves the preview', async () => {
  const dependencies = await createDependenciesWithItem();
  await chooseFileFromSettings(dependencies);
  expect(await listPhotoFiles(dependencies)).toHaveLength(1);

  await pressButton('Back');

  expect(await listPhotoFiles(dependencies)).toEqual([]);
});

test('deletes the staged photos when the user chooses another file', async () => {
  const dependencies = await createDependenciesWithItem();
  await chooseFileFromSettings(dependencies);

  dependencies.documentPicker.selectDocument('other.json', buildBackupText());
  await pressButton('Choose another file');

  expect(await listPhotoFiles(dependencies)).toEqual([]);
});

test('clears a search that would hide the restored items', async () => {
  const dependencies = await createDependenciesWithItem();
  dependencies.documentPicker.selectDocument('backup.json', BACKUP_TEXT);
  await renderApp(dependencies);
  await searchItems('drill');
  await openTab('Settings');
  await pressButton('Restore backup');
  await pressButton('Choose a file');

  await pressButton('Merge');
  await pressButton('Done');

  expect(listRowTitles().sort()).toEqual(['Drill', 'Ladder']);
});
