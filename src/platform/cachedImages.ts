import { Paths } from 'expo-file-system';

const LIBRARY_CACHE_PREFIXES = [
  'ImageManipulator', // expo-image-manipulator
  'ReactNative-snapshot-image', // react-native-view-shot
  'rn_image_picker_lib_temp_', // react-native-image-picker
];

/**
 * Deletes the image libraries' temporary files, which would otherwise outlive a
 * deleted item. Call this only at process start, when no draft refers to one.
 */
export async function deleteCachedImages(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    if (LIBRARY_CACHE_PREFIXES.some(prefix => entry.name.startsWith(prefix))) {
      entry.delete();
    }
  }
}
