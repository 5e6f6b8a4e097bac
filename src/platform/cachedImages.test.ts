import { Directory, File, Paths } from 'expo-file-system';
import { deleteCachedImages } from './cachedImages';

const iosTemporaryDirectory = new Directory('file:///mock/tmp');

function createFile(directory, path) {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  return file;
}

test.each([
  'capture.png',
  'ImageManipulator/1.jpg',
  'rn_image_picker_lib_temp_1.jpg',
])('deletes %s', async path => {
  const file = createFile(Paths.cache, path);

  await deleteCachedImages();

  expect(file.exists).toBe(false);
});

test('keeps the other files in the cache', async () => {
  const file = createFile(Paths.cache, 'temporary/backup.json');

  await deleteCachedImages();

  expect(file.exists).toBe(true);
});

test('deletes a picked photo from the iOS temporary directory', async () => {
  const file = createFile(
    iosTemporaryDirectory,
    '68753A44-4D6F-4226-9C60-0050E4C00067.jpg',
  );

  await deleteCachedImages();

  expect(file.exists).toBe(false);
});

test('keeps the other files in the iOS temporary directory', async () => {
  const file = createFile(iosTemporaryDirectory, 'Inbox/backup.json');

  await deleteCachedImages();

  expect(file.exists).toBe(true);
});
