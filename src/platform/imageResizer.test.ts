import { ImageManipulator } from 'expo-image-manipulator';
import { imageResizer } from './imageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///tmp/photo.heic';

function mockSourceImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///cache/out.jpg' }),
  };
  const context = {
    release: jest.fn(),
    renderAsync: jest.fn().mockResolvedValue(image),
    resize: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])(
  'constrains only the long edge of a %i by %i image',
  async (width, height, expected) => {
    const { context } = mockSourceImage(width, height);

    await imageResizer.resizeToJpeg(SOURCE_URI, 1600);

    expect(context.resize).toHaveBeenCalledWith(expected);
  },
);

test('does not upscale a small image', async () => {
  const { context } = mockSourceImage(800, 600);

  await imageResizer.resizeToJpeg(SOURCE_URI, 1600);

  expect(context.resize).not.toHaveBeenCalled();
});

test('encodes even a small image again as JPEG, which drops its metadata', async () => {
  const { image } = mockSourceImage(800, 600);

  const uri = await imageResizer.resizeToJpeg(SOURCE_URI, 1600);

  expect(image.saveAsync).toHaveBeenCalledWith({
    format: 'jpeg',
    compress: 0.8,
  });
  expect(uri).toBe('file:///cache/out.jpg');
});

test('releases the context when the image cannot be decoded', async () => {
  const { context } = mockSourceImage(800, 600);
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(imageResizer.resizeToJpeg(SOURCE_URI, 1600)).rejects.toThrow(
    'Could not load the image',
  );
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('releases both rendered images when saving fails', async () => {
  const { image } = mockSourceImage(4000, 3000);
  image.saveAsync.mockRejectedValue(new Error('disk is full'));

  await expect(imageResizer.resizeToJpeg(SOURCE_URI, 1600)).rejects.toThrow(
    'disk is full',
  );
  expect(image.release).toHaveBeenCalledTimes(2);
});
