import AsyncStorage from '@react-native-async-storage/async-storage';
import { flagStore } from './flagStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('has a flag after it is set', async () => {
  await flagStore.setFlag('welcomeCompleted');

  expect(await flagStore.hasFlag('welcomeCompleted')).toBe(true);
});

test('leaves the other flags unset', async () => {
  await flagStore.setFlag('notificationPermissionRequested');

  expect(await flagStore.hasFlag('welcomeCompleted')).toBe(false);
});

test('rejects when the write fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  await expect(flagStore.setFlag('welcomeCompleted')).rejects.toThrow(
    'disk is full',
  );
});
