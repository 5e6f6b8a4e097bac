import { add } from 'date-fns/add';
import {
  getLatestDate,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from './calendarDate';

export const DUE_PRESETS = ['oneWeek', 'twoWeeks', 'oneMonth'] as const;
type DuePreset = (typeof DUE_PRESETS)[number];

const DURATIONS = {
  oneWeek: { weeks: 1 },
  twoWeeks: { weeks: 2 },
  oneMonth: { months: 1 },
};

export function applyDuePreset(
  startDate: CalendarDate,
  preset: DuePreset,
): CalendarDate {
  return toCalendarDate(add(parseCalendarDate(startDate), DURATIONS[preset]));
}

/** An overdue or undated item is extended from `today`, so the result is never past. */
export function extendDueDate(
  dueDate: CalendarDate | null,
  today: CalendarDate,
  preset: DuePreset,
): CalendarDate {
  return applyDuePreset(getLatestDate(dueDate ?? today, today), preset);
}
