import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** The cache file to which `viewCapturer` writes. */
export const CAPTURE_FILE_NAME = 'capture.png';

const CACHE_PREFIXES = [
  CAPTURE_FILE_NAME,
  'ImageManipulator', // expo-image-manipulator
  'rn_image_picker_lib_temp_', // react-native-image-picker on Android
];
/** On iOS, react-native-image-picker writes <UUID>.<extension> to tmp. */
const IOS_PICKED_PHOTO_NAME = /^[\dA-F-]{36}\.(gif|jpg|png)$/;

function deleteEntries(
  directory: Directory,
  shouldDelete: (name: string) => boolean,
): void {
  if (!directory.exists) {
    return;
  }
  for (const entry of directory.list()) {
    if (shouldDelete(entry.name)) {
      entry.delete();
    }
  }
}

/**
 * Deletes the image libraries' temporary files, which would otherwise outlive a
 * deleted item. Call this only at process start, when no draft refers to one.
 */
export async function deleteCachedImages(): Promise<void> {
  deleteEntries(Paths.cache, name =>
    CACHE_PREFIXES.some(prefix => name.startsWith(prefix)),
  );
  if (Platform.OS === 'ios') {
    deleteEntries(new Directory(Paths.document.parentDirectory, 'tmp'), name =>
      IOS_PICKED_PHOTO_NAME.test(name),
    );
  }
}
