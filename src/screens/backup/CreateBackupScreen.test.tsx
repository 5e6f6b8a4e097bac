import { screen } from '@testing-library/react-native';
import { addItem, buildPickedPhoto } from '../../../test/builders';
import { advanceTime } from '../../../test/fakeTimers';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/screenActions';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../../test/testDependencies';

const READ_DELAY_MS = 5000;

async function createDependenciesWithPhoto() {
  const dependencies = await createTestDependencies({ isPro: true });
  const item = await addItem(dependencies, {
    photo: buildPickedPhoto(dependencies),
  });
  return { dependencies, item };
}

async function openScreen(dependencies: TestDependencies) {
  await renderApp(dependencies);
  await openTab('Settings');
  await pressButton(/^Create backup/);
}

test('shares a JSON file named after the day', async () => {
  const { dependencies } = await createDependenciesWithPhoto();
  await openScreen(dependencies);

  await pressButton('Create backup');

  expect(dependencies.shareSheet.sharedFiles).toMatchObject([
    {
      fileName: 'backsoon-backup-2027-03-10.json',
      mimeType: 'application/json',
    },
  ]);
});

test('shows the date of the last backup in Settings', async () => {
  const { dependencies } = await createDependenciesWithPhoto();
  await openScreen(dependencies);

  await pressButton('Create backup');
  await pressButton('Done');

  expect(screen.getByText('Last created: Today')).toBeOnTheScreen();
});

test('offers the share sheet again after it was dismissed', async () => {
  const { dependencies } = await createDependenciesWithPhoto();
  dependencies.shareSheet.result = 'cancelled';
  await openScreen(dependencies);
  await pressButton('Create backup');
  expect(screen.getByText('One step left')).toBeOnTheScreen();

  dependencies.shareSheet.result = 'shared';
  await pressButton('Choose where it goes');

  expect(screen.getByText('Backup created')).toBeOnTheScreen();
});

test('names the item whose photo file is missing', async () => {
  const { dependencies, item } = await createDependenciesWithPhoto();
  await dependencies.documentFiles.deleteFile(item.photoPath!);
  await openScreen(dependencies);

  await pressButton('Create backup');

  expect(
    screen.getByText(
      '1 photo couldn’t be read, so this item is in the backup without it: Drill',
    ),
  ).toBeOnTheScreen();
});

test('shares nothing after Cancel', async () => {
  const { dependencies } = await createDependenciesWithPhoto();
  jest
    .spyOn(dependencies.documentFiles, 'readBase64')
    .mockImplementation(
      () =>
        new Promise(resolve => setTimeout(() => resolve(''), READ_DELAY_MS)),
    );
  await openScreen(dependencies);
  await pressButton('Create backup');

  await pressButton('Cancel');
  await advanceTime(READ_DELAY_MS);

  expect(screen.getByText('No backup created yet')).toBeOnTheScreen();
  expect(dependencies.shareSheet.sharedFiles).toEqual([]);
});

describe('on a full disk', () => {
  beforeEach(async () => {
    const { dependencies } = await createDependenciesWithPhoto();
    await openScreen(dependencies);
    dependencies.disk.availableByteCount = 0;
    dependencies.writeFaults.failWriteAt(1);
    await pressButton('Create backup');
  });

  test('shows the storage error', () => {
    expect(screen.getByText(/^Your phone is out of storage/)).toBeOnTheScreen();
  });

  test('creates the backup on Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByText('Backup created')).toBeOnTheScreen();
  });
});

test('shows an empty state on a phone without records', async () => {
  await openScreen(await createTestDependencies({ isPro: true }));

  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
});
