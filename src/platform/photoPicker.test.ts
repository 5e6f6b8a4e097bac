import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///camera.jpg' }] });
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///gallery.jpg' }],
  });
});

test.each([
  ['camera', 'file:///camera.jpg'],
  ['gallery', 'file:///gallery.jpg'],
])('returns the photo from the %s', async (source, uri) => {
  expect(await photoPicker.pickPhoto(source)).toEqual({
    status: 'picked',
    uri,
  });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
])('reports the response %j as %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
});

test('rejects when the library resolves with any other error', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(photoPicker.pickPhoto('gallery')).rejects.toThrow(
    'Unsupported file type',
  );
});

test('rejects when iOS could not load the picked photo', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///gallery.jpg', width: 0, height: 0 }],
  });

  await expect(photoPicker.pickPhoto('gallery')).rejects.toThrow('width 0');
});

test.each([
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])(
  'does not open the iOS camera when its permission is %s',
  async (permission, status) => {
    request.mockResolvedValue(permission);

    expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

test.each([
  ['camera', 'android'],
  ['gallery', 'android'],
  ['gallery', 'ios'],
])('requests no permission for the %s on %s', async (source, platform) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await photoPicker.pickPhoto(source);

  expect(request).not.toHaveBeenCalled();
});
