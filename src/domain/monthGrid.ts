import { addMonths } from 'date-fns/addMonths';
import { startOfWeek } from 'date-fns/startOfWeek';
import {
  addCalendarDays,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from './calendarDate';

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

const DAYS_PER_WEEK = 7;
/** The most weeks that a month touches. A fixed count keeps the grid's height constant. */
const WEEKS_PER_GRID = 6;

export function getMonthStart(date: CalendarDate): CalendarDate {
  return date.replace(/\d\d$/, '01');
}

export function addCalendarMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  return toCalendarDate(addMonths(parseCalendarDate(date), monthCount));
}

/** Returns whole weeks, including days of the neighbouring months. */
export function buildMonthGrid(
  monthStart: CalendarDate,
  firstWeekday: Weekday,
): CalendarDate[][] {
  const gridStart = toCalendarDate(
    startOfWeek(parseCalendarDate(monthStart), { weekStartsOn: firstWeekday }),
  );
  return Array.from({ length: WEEKS_PER_GRID }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addCalendarDays(gridStart, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}
