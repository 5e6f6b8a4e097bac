import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapturer } from '../types/images';

export const viewCapturer: ViewCapturer = {
  async captureView(viewRef: RefObject<View | null>): Promise<string> {
    const uriOrPath = await captureRef(viewRef, {
      format: 'png',
      result: 'tmpfile',
      // Without it, iOS captures a large view as a blank image and reports success.
      useRenderInContext: true,
    });
    // iOS resolves to a path, Android to a URI.
    return uriOrPath.startsWith('/') ? `file://${uriOrPath}` : uriOrPath;
  },
};
