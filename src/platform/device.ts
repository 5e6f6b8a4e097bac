import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AppState, BackHandler, Platform } from 'react-native';
import { version } from '../../package.json';
import type { Weekday as WeekdayIndex } from '../domain/monthGrid';
import type { Device, DeviceLocale, Unsubscribe } from '../types/device';

function toWeekdayIndex(weekday: Weekday): WeekdayIndex {
  return (weekday - Weekday.SUNDAY) as WeekdayIndex;
}

export const device: Device = {
  operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: version,

  getLocale(): DeviceLocale {
    const locales = getLocales();
    const [{ regionCode, currencyCode, decimalSeparator }] = locales;
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      languageTags: locales.map(locale => locale.languageTag),
      regionCode,
      currencyCode,
      decimalSeparator: decimalSeparator === ',' ? ',' : '.',
      uses24HourClock: uses24hourClock ?? true,
      firstWeekday: toWeekdayIndex(firstWeekday ?? Weekday.MONDAY),
    };
  },

  subscribeToForeground(listener: () => void): Unsubscribe {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },

  subscribeToBackButton(listener: () => void): Unsubscribe {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        // Marks the press as handled, which skips older listeners and navigation.
        return true;
      },
    );
    return () => subscription.remove();
  },
};
