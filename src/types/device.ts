import type { DecimalSeparator } from '../domain/money';
import type { Weekday } from '../domain/monthGrid';
import type { Appearance } from '../domain/settings';

export type Unsubscribe = () => void;

export interface DeviceLocale {
  /** The user's BCP 47 language tags, most preferred first, such as 'de-DE'. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  /** ISO 4217. */
  currencyCode: string | null;
  decimalSeparator: DecimalSeparator;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
}

export interface Device {
  operatingSystem: 'ios' | 'android';
  appVersion: string;
  getLocale(): DeviceLocale;
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Android's Back button calls only the newest listener and does not navigate. */
  subscribeToBackButton(listener: () => void): Unsubscribe;
}

export interface SystemUi {
  hideLaunchScreen(): void;
  /** Applies `appearance` to system views such as the keyboard and the pickers. */
  setAppearance(appearance: Appearance): void;
  playSuccessHaptic(): void;
}

export type FlagName = 'welcomeCompleted' | 'notificationPermissionRequested';

/** A flag can be lost while the database survives, as after an iPhone restore. */
export interface FlagStore {
  hasFlag(name: FlagName): Promise<boolean>;
  setFlag(name: FlagName): Promise<void>;
}
