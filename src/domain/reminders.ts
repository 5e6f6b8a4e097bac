import { setHours } from 'date-fns/setHours';
import {
  addCalendarDays,
  parseCalendarDate,
  type CalendarDate,
} from './calendarDate';
import { addToGroup } from './collections';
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
  group: ReminderGroup;
  offsetDays: number;
}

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

function listOffsetDays({ remind3, remind7 }: ReminderOptions): number[] {
  return [0, ...(remind3 ? [3] : []), ...(remind7 ? [7] : [])];
}

export function listUpcomingReminderDates(
  options: ReminderOptions,
  reminderHour: number,
  now: Date,
): CalendarDate[] {
  const { dueDate } = options;
  if (dueDate === null) {
    return [];
  }
  return listOffsetDays(options)
    .map(offsetDays => addCalendarDays(dueDate, offsetDays))
    .filter(date => getReminderTime(date, reminderHour) > now);
}

function groupOccurrencesByDate(
  groups: ReminderGroup[],
): Map<CalendarDate, Occurrence[]> {
  const groupsByDueDate = new Map<CalendarDate, ReminderGroup[]>();
  for (const group of groups) {
    if (group.dueDate !== null) {
      addToGroup(groupsByDueDate, group.dueDate, group);
    }
  }

  // Date arithmetic is the main cost, so it runs for each due date, not each group.
  const occurrencesByDate = new Map<CalendarDate, Occurrence[]>();
  for (const [dueDate, dueGroups] of groupsByDueDate) {
    for (const offsetDays of new Set(dueGroups.flatMap(listOffsetDays))) {
      const date = addCalendarDays(dueDate, offsetDays);
      dueGroups
        .filter(group => listOffsetDays(group).includes(offsetDays))
        .forEach(group =>
          addToGroup(occurrencesByDate, date, { group, offsetDays }),
        );
    }
  }
  return occurrencesByDate;
}

function countItems(occurrences: Occurrence[], direction: Direction): number {
  return occurrences
    .filter(({ group }) => group.direction === direction)
    .reduce((sum, { group }) => sum + group.itemIds.length, 0);
}

function planDay(
  date: CalendarDate,
  occurrences: Occurrence[],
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
  return occurrences.flatMap(({ group, offsetDays }) =>
    group.itemIds.map(itemId => ({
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
