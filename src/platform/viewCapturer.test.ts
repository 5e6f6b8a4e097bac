import { captureRef } from 'react-native-view-shot';
import { viewCapturer } from './viewCapturer';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each([
  ['iOS', '/cache/card.png'],
  ['Android', 'file:///cache/card.png'],
])('returns a file URI for the %s result', async (_, result) => {
  captureRef.mockResolvedValue(result);

  expect(await viewCapturer.captureView({ current: {} })).toBe(
    'file:///cache/card.png',
  );
});

test('rejects when the capture fails', async () => {
  captureRef.mockRejectedValue(new Error('The content size must not be zero'));

  await expect(viewCapturer.captureView({ current: {} })).rejects.toThrow(
    'must not be zero',
  );
});
