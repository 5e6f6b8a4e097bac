import type { RefObject } from 'react';
import type { View } from 'react-native';

export type PhotoSource = 'camera' | 'gallery';

export type PhotoPickResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface PhotoPicker {
  /** The picked `uri` is temporary and must not be stored. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

export interface ImageResizer {
  /**
   * Resolves to the URI of a temporary, upright JPEG without metadata whose long
   * edge is at most `maxLongEdge` pixels. A smaller image is not upscaled.
   */
  resizeToJpeg(sourceUri: string, maxLongEdge: number): Promise<string>;
}

export type CaptureTarget = RefObject<View | null>;

export interface ViewCapturer {
  /** Resolves to the URI of a temporary PNG of a mounted, visible view. */
  captureView(target: CaptureTarget): Promise<string>;
}
