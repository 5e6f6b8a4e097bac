import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance as NativeAppearance } from 'react-native';
import type { Appearance } from '../domain/settings';
import type { SystemUi } from '../types/device';

export const systemUi: SystemUi = {
  hideLaunchScreen(): void {
    SplashScreen.hide();
  },

  setAppearance(appearance: Appearance): void {
    NativeAppearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  },

  playSuccessHaptic(): void {
    notificationAsync(NotificationFeedbackType.Success).catch(error =>
      console.warn('Haptics.notificationAsync() failed', error),
    );
  },
};
