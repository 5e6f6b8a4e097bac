import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { parseCalendarDate, type CalendarDate } from '../domain/calendarDate';
import type { Language } from '../domain/language';

const DATE_LOCALES = { en: enUS, ar, fr, de, es };
const YEAR_LENGTH = 4;

/** `pattern` uses the tokens of date-fns. */
export function formatDatePattern(
  date: CalendarDate,
  pattern: string,
  language: Language,
): string {
  return format(parseCalendarDate(date), pattern, {
    locale: DATE_LOCALES[language],
  });
}

/** Returns text such as "15 Jun", with the year when it is not that of `today`. */
export function formatShortDate(
  date: CalendarDate,
  today: CalendarDate,
  language: Language,
): string {
  const pattern = language === 'de' ? 'd. MMM' : 'd MMM';
  const isCurrentYear = date.startsWith(today.slice(0, YEAR_LENGTH));
  return formatDatePattern(
    date,
    isCurrentYear ? pattern : `${pattern} yyyy`,
    language,
  );
}

export function formatClockHour(
  hour: number,
  uses24HourClock: boolean,
  language: Language,
): string {
  // No time zone changes its offset on this arbitrary day.
  const time = new Date(2001, 0, 10, hour);
  return format(time, uses24HourClock ? 'H:mm' : 'h:mm a', {
    locale: DATE_LOCALES[language],
  });
}
