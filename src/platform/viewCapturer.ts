import { File, Paths } from 'expo-file-system';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { CaptureTarget, ViewCapturer } from '../types/images';
import { CAPTURE_FILE_NAME } from './cachedImages';

export const viewCapturer: ViewCapturer = {
  async captureView(target: CaptureTarget): Promise<string> {
    const uriOrPath = await captureRef(target, {
      format: 'png',
      result: 'tmpfile',
      // Without it, iOS captures a large view as a blank image and reports success.
      useRenderInContext: true,
    });
    // iOS resolves to a path, Android to a URI.
    const uri = uriOrPath.startsWith('/') ? `file://${uriOrPath}` : uriOrPath;
    // The library can write outside the cache, where `deleteCachedImages` does not look.
    const cachedFile = new File(Paths.cache, CAPTURE_FILE_NAME);
    try {
      await new File(uri).copy(cachedFile, { overwrite: true });
    } finally {
      releaseCapture(uriOrPath);
    }
    return cachedFile.uri;
  },
};
