import { toBlob } from 'html-to-image';
import type { ViewCapturer } from '../../src/types/images';

const PHONE_PIXEL_RATIO = 3;

export const viewCapturer: ViewCapturer = {
  async captureView({ current: view }) {
    if (!(view instanceof HTMLElement)) {
      throw new Error('viewRef does not refer to a mounted view.');
    }
    const png = await toBlob(view, { pixelRatio: PHONE_PIXEL_RATIO });
    if (png === null) {
      throw new Error('viewRef refers to a view of zero size.');
    }
    return URL.createObjectURL(png);
  },
};
