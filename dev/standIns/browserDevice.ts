import { version } from '../../package.json';
import type { Language } from '../../src/domain/language';
import type { Device, DeviceLocale, SystemUi } from '../../src/types/device';
import { getPageElement } from '../page';
import { getOptions, subscribeToOptions } from '../previewOptions';

const US_LOCALE: DeviceLocale = {
  languageTags: ['en-US'],
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  uses24HourClock: false,
  firstWeekday: 0,
};

const EURO_AREA_FORMATS = {
  currencyCode: 'EUR',
  decimalSeparator: ',',
  uses24HourClock: true,
  firstWeekday: 1,
} as const;

const LOCALES_BY_LANGUAGE: Record<Language, DeviceLocale> = {
  en: US_LOCALE,
  ar: {
    ...US_LOCALE,
    languageTags: ['ar-EG'],
    regionCode: 'EG',
    currencyCode: 'EGP',
    firstWeekday: 6,
  },
  de: { ...EURO_AREA_FORMATS, languageTags: ['de-DE'], regionCode: 'DE' },
  es: { ...EURO_AREA_FORMATS, languageTags: ['es-ES'], regionCode: 'ES' },
  fr: { ...EURO_AREA_FORMATS, languageTags: ['fr-FR'], regionCode: 'FR' },
};

const backButtonListeners = new Set<() => void>();

/** The Escape key replaces Android's Back button. */
function handleKeyUp({ key }: KeyboardEvent): void {
  if (key === 'Escape') {
    [...backButtonListeners].at(-1)?.();
  }
}

export const device: Device = {
  get operatingSystem() {
    return getOptions().os;
  },
  appVersion: version,
  getLocale: () => LOCALES_BY_LANGUAGE[getOptions().language],
  subscribeToForeground(listener) {
    function handleVisibilityChange(): void {
      if (!document.hidden) {
        listener();
      }
    }

    document.addEventListener('visibilitychange', handleVisibilityChange);
    // An option change is equivalent to returning from the phone's settings.
    const unsubscribeFromOptions = subscribeToOptions(listener);
    return () => {
      document.removeEventListener('visibilitychange', handleVisibilityChange);
      unsubscribeFromOptions();
    };
  },
  subscribeToBackButton(listener) {
    document.addEventListener('keyup', handleKeyUp);
    backButtonListeners.add(listener);
    return () => backButtonListeners.delete(listener);
  },
};

export const systemUi: SystemUi = {
  hideLaunchScreen() {
    getPageElement('launch-screen').hidden = true;
  },
  setAppearance(appearance) {
    getPageElement('phone').style.colorScheme =
      appearance === 'system' ? '' : appearance;
  },
  playSuccessHaptic() {
    // A desktop browser has no haptic output.
  },
};
