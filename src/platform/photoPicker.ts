import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type {
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
} from '../types/images';

function toPickResult(response: ImagePickerResponse): PhotoPickResult {
  const { assets, didCancel, errorCode, errorMessage } = response;
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  const { uri, width } = assets?.[0] ?? {};
  if (!uri) {
    throw new Error(
      `The image picker returned no uri: errorCode is ${errorCode}, errorMessage is ${errorMessage}`,
    );
  }
  // iOS returns a uri without a file when it cannot download an iCloud photo.
  if (width === 0) {
    throw new Error(`The picked photo ${uri} has width 0, expected >= 1`);
  }
  return { status: 'picked', uri };
}

async function takePhoto(): Promise<PhotoPickResult> {
  // On iOS the image picker shows a black preview instead of reporting a denied
  // camera. Android delegates to the camera app and needs no permission.
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status === RESULTS.UNAVAILABLE) {
      return { status: 'unavailable' };
    }
    if (status !== RESULTS.GRANTED) {
      return { status: 'denied' };
    }
  }
  return toPickResult(
    await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }),
  );
}

async function choosePhoto(): Promise<PhotoPickResult> {
  return toPickResult(await launchImageLibrary({ mediaType: 'photo' }));
}

export const photoPicker: PhotoPicker = {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
    return source === 'camera' ? takePhoto() : choosePhoto();
  },
};
