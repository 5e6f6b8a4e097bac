import { formatClockHour } from '../i18n/dates';
import { useDependencies } from './useDependencies';
import { useFormatter } from './useFormatter';

/** Returns a function that formats an hour in the phone's 12- or 24-hour form. */
export function useHourFormatter(): (hour: number) => string {
  const { language } = useFormatter();
  const { uses24HourClock } = useDependencies().device.getLocale();
  return hour => formatClockHour(hour, uses24HourClock, language);
}
