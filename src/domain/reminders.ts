import { setHours } from 'date-fns/setHours';
import {
  addCalendarDays,
  parseCalendarDate,
  type CalendarDate,
} from './calendarDate';
import type { Direction, Item } from './item';

export const MAX_OFFSET_DAYS = 7;
/** Android keeps 50 pending notifications, and one is reserved for the 'refill' reminder. */
export const MAX_PLANNED_REMINDERS = 49;
const MAX_ITEM_REMINDERS_PER_DAY = 3;

type ReminderOptions = Pick<Item, 'dueDate' | 'remind3' | 'remind7'>;

/** Active items of one direction whose reminders fall on the same dates. */
export interface ReminderGroup extends ReminderOptions {
  direction: Direction;
  itemIds: string[];
}

interface Occurrence {
  date: CalendarDate;
  offsetDays: number;
}

type GroupOccurrence = ReminderGroup & Occurrence;

export type Reminder = { id: string; time: Date } & (
  | { type: 'item'; itemId: string; offsetDays: number }
  | { type: 'summary'; lentCount: number; borrowedCount: number }
  /** Asks the user to open the app, which then schedules the later reminders. */
  | { type: 'refill' }
);

export function getReminderTime(
  date: CalendarDate,
  reminderHour: number,
): Date {
  return setHours(parseCalendarDate(date), reminderHour);
}

function listOccurrences({
  dueDate,
  remind3,
  remind7,
}: ReminderOptions): Occurrence[] {
  if (dueDate === null) {
    return [];
  }
  const offsets = [0, ...(remind3 ? [3] : []), ...(remind7 ? [7] : [])];
  return offsets.map(offsetDays => ({
    offsetDays,
    date: addCalendarDays(dueDate, offsetDays),
  }));
}

export function listUpcomingReminderDates(
  options: ReminderOptions,
  reminderHour: number,
  now: Date,
): CalendarDate[] {
  return listOccurrences(options)
    .map(occurrence => occurrence.date)
    .filter(date => getReminderTime(date, reminderHour) > now);
}

function groupOccurrencesByDate(
  groups: ReminderGroup[],
): Map<CalendarDate, GroupOccurrence[]> {
  const occurrencesByDate = new Map<CalendarDate, GroupOccurrence[]>();
  for (const group of groups) {
    for (const occurrence of listOccurrences(group)) {
      const others = occurrencesByDate.get(occurrence.date) ?? [];
      occurrencesByDate.set(occurrence.date, [
        ...others,
        { ...group, ...occurrence },
      ]);
    }
  }
  return occurrencesByDate;
}

function countItems(
  occurrences: GroupOccurrence[],
  direction: Direction,
): number {
  return occurrences
    .filter(occurrence => occurrence.direction === direction)
    .reduce((sum, occurrence) => sum + occurrence.itemIds.length, 0);
}

function planDay(
  date: CalendarDate,
  occurrences: GroupOccurrence[],
  reminderHour: number,
): Reminder[] {
  const time = getReminderTime(date, reminderHour);
  const lentCount = countItems(occurrences, 'lent');
  const borrowedCount = countItems(occurrences, 'borrowed');
  if (lentCount + borrowedCount > MAX_ITEM_REMINDERS_PER_DAY) {
    return [
      {
        type: 'summary',
        id: `summary:${date}`,
        time,
        lentCount,
        borrowedCount,
      },
    ];
  }
  return occurrences.flatMap(({ itemIds, offsetDays }) =>
    itemIds.map(itemId => ({
      type: 'item',
      id: `${itemId}:${offsetDays}`,
      time,
      itemId,
      offsetDays,
    })),
  );
}

/** Returns the earliest reminders after `startTime`, in time order. */
export function planReminders(
  groups: ReminderGroup[],
  reminderHour: number,
  startTime: Date,
): Reminder[] {
  const reminders = [...groupOccurrencesByDate(groups)]
    .flatMap(([date, occurrences]) => planDay(date, occurrences, reminderHour))
    .filter(reminder => reminder.time > startTime)
    .sort((first, second) => first.time.getTime() - second.time.getTime());

  const firstOmitted = reminders[MAX_PLANNED_REMINDERS];
  if (firstOmitted === undefined) {
    return reminders;
  }
  return [
    ...reminders.slice(0, MAX_PLANNED_REMINDERS),
    { type: 'refill', id: 'refill', time: firstOmitted.time },
  ];
}
