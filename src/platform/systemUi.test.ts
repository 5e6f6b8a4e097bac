import { notificationAsync } from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';
import { systemUi } from './systemUi';

jest.mock('expo-haptics');
jest.mock('expo-splash-screen');

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])(
  'applies the %s appearance as the color scheme %s',
  (appearance, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    systemUi.setAppearance(appearance);

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  },
);

test('hides the launch screen', () => {
  systemUi.hideLaunchScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('logs a failed haptic instead of leaving the rejection unhandled', async () => {
  const error = new Error('no vibrator');
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  notificationAsync.mockRejectedValue(error);

  systemUi.playSuccessHaptic();
  await new Promise(setImmediate);

  expect(warn).toHaveBeenCalledWith(
    'Haptics.notificationAsync() failed',
    error,
  );
});
