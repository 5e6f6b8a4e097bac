import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
} from 'expo-image-manipulator';
import type { ImageResizer } from '../types/images';

const JPEG_QUALITY = 0.8;

async function limitLongEdge(
  context: ImageManipulatorContext,
  maxLongEdge: number,
): Promise<void> {
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();
  // resize() also upscales, and distorts the image when given both dimensions.
  if (Math.max(width, height) > maxLongEdge) {
    context.resize(
      width >= height ? { width: maxLongEdge } : { height: maxLongEdge },
    );
  }
}

async function saveJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  try {
    // Only the pixels are encoded, so location and other EXIF tags are dropped.
    const { uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } finally {
    image.release();
  }
}

export const imageResizer: ImageResizer = {
  async resizeToJpeg(sourceUri: string, maxLongEdge: number): Promise<string> {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      await limitLongEdge(context, maxLongEdge);
      return await saveJpeg(context);
    } finally {
      context.release();
    }
  },
};
