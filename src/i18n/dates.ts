import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { parseCalendarDate, type CalendarDate } from '../domain/calendarDate';
import type { Language } from '../domain/language';

const DATE_LOCALES = { en: enUS, ar, fr, de, es };
const DAY_MONTH_PATTERNS: Record<Language, string> = {
  en: 'd MMM',
  ar: 'd MMM',
  // The French locale writes an ordinal only for the first day: "1er mars".
  fr: 'do MMM',
  de: 'd. MMM',
  es: 'd MMM',
};
const WEEKDAY_PATTERNS: Record<Language, string> = {
  en: 'EEE',
  ar: 'EEEE',
  fr: 'EEE',
  de: 'EEE,',
  es: 'EEE,',
};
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
  const pattern = DAY_MONTH_PATTERNS[language];
  const isCurrentYear = date.startsWith(today.slice(0, YEAR_LENGTH));
  return formatDatePattern(
    date,
    isCurrentYear ? pattern : `${pattern} yyyy`,
    language,
  );
}

/** Returns text such as "Tue 15 Jun". */
export function formatShortDateWithWeekday(
  date: CalendarDate,
  today: CalendarDate,
  language: Language,
): string {
  const weekday = formatDatePattern(date, WEEKDAY_PATTERNS[language], language);
  return `${weekday} ${formatShortDate(date, today, language)}`;
}

export function formatClockHour(
  hour: number,
  uses24HourClock: boolean,
  language: Language,
): string {
  // No time zone changes its offset on this arbitrary day.
  const time = new Date(2001, 0, 10, hour);
  // Spanish writes "p.m.", which is the wide form in date-fns.
  const twelveHourPattern = language === 'es' ? 'h:mm aaaa' : 'h:mm a';
  return format(time, uses24HourClock ? 'H:mm' : twelveHourPattern, {
    locale: DATE_LOCALES[language],
  });
}
