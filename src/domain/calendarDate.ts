import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** `YYYY-MM-DD` with no time zone. String order equals date order. */
export type CalendarDate = string;

/** The output of `Date.toISOString`. String order equals time order. */
export type Instant = string;

export const calendarDateSchema = z.iso.date();

/** Accepts any UTC offset and outputs an `Instant`. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform(text => parseISO(text).toISOString());

/** Returns the day of `moment` in the device time zone. */
export function toCalendarDate(moment: Date | Instant): CalendarDate {
  return formatISO(moment, { representation: 'date' });
}

/** Returns the start of `date` in the device time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countCalendarDays(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return differenceInCalendarDays(
    parseCalendarDate(endDate),
    parseCalendarDate(startDate),
  );
}

/** Noon stays on `date` after a time-zone change of less than 12 hours. */
export function toNoonInstant(date: CalendarDate): Instant {
  return parseISO(`${date}T12:00`).toISOString();
}

export function getLatestDate(
  first: CalendarDate,
  second: CalendarDate,
): CalendarDate {
  return first > second ? first : second;
}
