import { addItem, buildPickedPhoto } from '../../test/builders';
import { listPhotoFiles } from '../../test/storedData';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../test/testDependencies';
import { completeWelcome, isFirstRun, runLaunchMaintenance } from './launch';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

test('the first run ends when the welcome screen is completed', async () => {
  expect(await isFirstRun(dependencies)).toBe(true);

  await completeWelcome(dependencies);

  expect(await isFirstRun(dependencies)).toBe(false);
});

test('stored data without the welcome flag is not a first run', async () => {
  await addItem(dependencies);

  expect(await isFirstRun(dependencies)).toBe(false);
});

test('maintenance deletes only the unreferenced photos', async () => {
  const { photoPath } = await addItem(dependencies, {
    photo: buildPickedPhoto(dependencies),
  });
  await dependencies.documentFiles.appendText(
    'photos/unreferenced.jpg',
    'pixels',
  );

  await runLaunchMaintenance(dependencies);

  expect(await listPhotoFiles(dependencies)).toEqual([photoPath]);
});

test('maintenance deletes the temporary files', async () => {
  const { cacheFiles } = dependencies;
  await cacheFiles.appendText('temporary/export.csv', 'rows');

  await runLaunchMaintenance(dependencies);

  expect(await cacheFiles.listFiles('temporary')).toEqual([]);
});

test('maintenance deletes no photo when the database cannot be opened', async () => {
  await dependencies.documentFiles.appendText('photos/drill.jpg', 'pixels');
  dependencies.sqlite.exec('PRAGMA user_version = 999');

  await expect(runLaunchMaintenance(dependencies)).rejects.toMatchObject({
    code: 'databaseTooNew',
  });

  expect(await listPhotoFiles(dependencies)).toEqual(['photos/drill.jpg']);
});
