import { captureRef } from 'react-native-view-shot';
import type { CaptureTarget, ViewCapturer } from '../types/images';

export const viewCapturer: ViewCapturer = {
  async captureView(target: CaptureTarget): Promise<string> {
    const uriOrPath = await captureRef(target, {
      format: 'png',
      result: 'tmpfile',
      // Without it, iOS captures a large view as a blank image and reports success.
      useRenderInContext: true,
    });
    // iOS resolves to a path, Android to a URI.
    return uriOrPath.startsWith('/') ? `file://${uriOrPath}` : uriOrPath;
  },
};
