import { File, Paths } from 'expo-file-system';
import { deleteCachedImages } from './cachedImages';

function createCacheFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  return file;
}

test.each([
  'ImageManipulator/1.jpg',
  'ReactNative-snapshot-image1.png',
  'rn_image_picker_lib_temp_1.jpg',
])('deletes %s', async path => {
  const file = createCacheFile(path);

  await deleteCachedImages();

  expect(file.exists).toBe(false);
});

test('keeps the other files in the cache', async () => {
  const file = createCacheFile('temporary/backup.json');

  await deleteCachedImages();

  expect(file.exists).toBe(true);
});
