import { parseISO } from 'date-fns/parseISO';
import type { Appearance } from '../src/domain/settings';
import type { Clock } from '../src/types/dependencies';
import type {
  Device,
  DeviceLocale,
  FlagName,
  FlagStore,
  SystemUi,
  Unsubscribe,
} from '../src/types/device';

export const BRITISH_LOCALE: DeviceLocale = {
  languageTags: ['en-GB'],
  regionCode: 'GB',
  currencyCode: 'GBP',
  decimalSeparator: '.',
  uses24HourClock: true,
  firstWeekday: 1,
};

interface FakeClock extends Clock {
  /** An ISO time without an offset is in the device time zone. */
  setNow(isoTime: string): void;
}

interface FakeDevice extends Device {
  enterForeground(): void;
  pressBackButton(): void;
}

interface FakeSystemUi extends SystemUi {
  state: {
    isLaunchScreenVisible: boolean;
    appearance: Appearance;
    hapticCount: number;
  };
}

export function createFakeClock(isoTime: string): FakeClock {
  let now = parseISO(isoTime);
  return {
    getNow: () => now,
    setNow(newIsoTime) {
      now = parseISO(newIsoTime);
    },
  };
}

function addListener(
  listeners: Set<() => void>,
  listener: () => void,
): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createFakeDevice(
  operatingSystem: Device['operatingSystem'],
  locale: DeviceLocale,
): FakeDevice {
  const foregroundListeners = new Set<() => void>();
  const backListeners = new Set<() => void>();
  return {
    operatingSystem,
    appVersion: '1.0.0',
    getLocale: () => locale,
    subscribeToForeground: listener =>
      addListener(foregroundListeners, listener),
    subscribeToBackButton: listener => addListener(backListeners, listener),
    enterForeground: () =>
      [...foregroundListeners].forEach(listener => listener()),
    pressBackButton: () => [...backListeners].at(-1)?.(),
  };
}

export function createFakeSystemUi(): FakeSystemUi {
  const state: FakeSystemUi['state'] = {
    isLaunchScreenVisible: true,
    appearance: 'system',
    hapticCount: 0,
  };
  return {
    state,
    hideLaunchScreen() {
      state.isLaunchScreenVisible = false;
    },
    setAppearance(appearance) {
      state.appearance = appearance;
    },
    playSuccessHaptic() {
      state.hapticCount += 1;
    },
  };
}

export function createMemoryFlagStore(): FlagStore {
  const flagNames = new Set<FlagName>();
  return {
    hasFlag: async name => flagNames.has(name),
    async setFlag(name) {
      flagNames.add(name);
    },
  };
}
