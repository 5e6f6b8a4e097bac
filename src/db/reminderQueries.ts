import { addCalendarDays, type CalendarDate } from '../domain/calendarDate';
import type { Direction } from '../domain/item';
import {
  MAX_OFFSET_DAYS,
  MAX_PLANNED_REMINDERS,
  type ReminderGroup,
} from '../domain/reminders';
import type { SqlExecutor } from '../types/database';

interface ReminderGroupRow {
  dueDate: CalendarDate;
  direction: Direction;
  remind3: number;
  remind7: number;
  itemIds: string;
}

/** The combinations of `direction`, `remind3` and `remind7`. */
const MAX_GROUPS_PER_DUE_DATE = 8;
// Every due date after `startDate` yields a reminder, so later ones cannot enter
// the plan. The two extra dates are `startDate` and that of the 'refill' reminder.
const MAX_RELEVANT_DUE_DATES = MAX_OFFSET_DAYS + MAX_PLANNED_REMINDERS + 2;

/** Lists the groups that a plan starting on `startDate` can depend on. */
export async function listReminderGroups(
  executor: SqlExecutor,
  startDate: CalendarDate,
): Promise<ReminderGroup[]> {
  const rows = await executor.queryRows<ReminderGroupRow>(
    `SELECT dueDate, direction, remind3, remind7, json_group_array(id) AS itemIds
     FROM items WHERE returnedAt IS NULL AND dueDate >= ?
     GROUP BY dueDate, direction, remind3, remind7
     ORDER BY dueDate, direction, remind3, remind7 LIMIT ?`,
    [
      addCalendarDays(startDate, -MAX_OFFSET_DAYS),
      MAX_RELEVANT_DUE_DATES * MAX_GROUPS_PER_DUE_DATE,
    ],
  );
  return rows.map(row => ({
    ...row,
    remind3: row.remind3 === 1,
    remind7: row.remind7 === 1,
    itemIds: JSON.parse(row.itemIds) as string[],
  }));
}

/** Sets `notificationIds` of every item without changing `updatedAt`. */
export async function replaceNotificationIds(
  executor: SqlExecutor,
  notifications: { id: string; itemId: string }[],
): Promise<void> {
  await executor.runStatement(
    `UPDATE items SET notificationIds = '[]' WHERE notificationIds <> '[]'`,
  );
  await executor.runStatement(
    `UPDATE items SET notificationIds = scheduled.ids
     FROM (
       SELECT value ->> 'itemId' AS itemId, json_group_array(value ->> 'id') AS ids
       FROM json_each(?) GROUP BY itemId
     ) AS scheduled
     WHERE items.id = scheduled.itemId`,
    [JSON.stringify(notifications)],
  );
}
