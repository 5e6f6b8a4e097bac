import { toBlob } from 'html-to-image';
import type { ViewCapturer } from '../../src/types/images';

const PHONE_PIXEL_RATIO = 3;

export const viewCapturer: ViewCapturer = {
  async captureView(target) {
    const view = target.current;
    if (!(view instanceof HTMLElement)) {
      throw new Error('target does not refer to a mounted view.');
    }
    const png = await toBlob(view, { pixelRatio: PHONE_PIXEL_RATIO });
    if (png === null) {
      throw new Error('target refers to a view of zero size.');
    }
    return URL.createObjectURL(png);
  },
};
