import { File } from 'expo-file-system';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { viewCapturer } from './viewCapturer';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

const target = { current: {} };

function mockCapture(uriOrPath, content) {
  const file = new File('file:///mock/tmp/1.png');
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  captureRef.mockResolvedValue(uriOrPath);
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['a path on iOS', '/mock/tmp/1.png'],
  ['a URI on Android', 'file:///mock/tmp/1.png'],
])('returns the image that is reported as %s', async (content, uriOrPath) => {
  mockCapture(uriOrPath, content);

  const uri = await viewCapturer.captureView(target);

  expect(await new File(uri).text()).toBe(content);
});

test("releases the library's temporary file", async () => {
  mockCapture('/mock/tmp/1.png', 'pixels');

  await viewCapturer.captureView(target);

  expect(releaseCapture).toHaveBeenCalledWith('/mock/tmp/1.png');
});

test('rejects when the capture fails', async () => {
  captureRef.mockRejectedValue(new Error('No view found with reactTag: 7'));

  await expect(viewCapturer.captureView(target)).rejects.toThrow(
    'No view found',
  );
});
