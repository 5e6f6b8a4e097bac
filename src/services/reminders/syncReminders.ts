import isEqual from 'fast-deep-equal';
import { replaceNotificationIds } from '../../db/reminderQueries';
import type { Dependencies } from '../../types/dependencies';
import type { Notifier, ScheduledNotification } from '../../types/notifier';
import { createDeviceFormatter } from '../environment';
import { listPlannedNotifications } from './plannedNotifications';

/** 'off' means that a planned reminder will not be delivered. */
export type ReminderStatus = 'on' | 'off';

type NeedsScheduling = (
  planned: ScheduledNotification,
  pending: ScheduledNotification[],
) => boolean;

const latestSyncs = new WeakMap<Notifier, Promise<ReminderStatus>>();

/** Resolves to the result of the latest sync, once that has ended. */
export async function getReminderStatus({
  notifier,
}: Dependencies): Promise<ReminderStatus> {
  return latestSyncs.get(notifier) ?? 'on';
}

async function scheduleNotifications(
  dependencies: Dependencies,
  notifications: ScheduledNotification[],
): Promise<void> {
  const { t } = createDeviceFormatter(dependencies);
  await dependencies.notifier.registerLabels({
    channelName: t('reminders:title'),
    returnedAction: t('items:actions.returned'),
  });
  for (const notification of notifications) {
    await dependencies.notifier.scheduleNotification(notification);
  }
}

function recordNotificationIds(
  { database }: Dependencies,
  notifications: ScheduledNotification[],
): Promise<void> {
  const itemNotifications = notifications.flatMap(({ id, target }) =>
    target.type === 'item' ? [{ id, itemId: target.itemId }] : [],
  );
  return database.runTransaction(executor =>
    replaceNotificationIds(executor, itemNotifications),
  );
}

async function applyPlan(
  dependencies: Dependencies,
  needsScheduling: NeedsScheduling,
): Promise<ReminderStatus> {
  const { clock, notifier } = dependencies;
  const planned = await listPlannedNotifications(dependencies);
  const pending = await notifier.getPendingNotifications();

  const plannedTimes = new Map(
    planned.map(({ id, triggerAt }) => [id, triggerAt]),
  );
  for (const { id, triggerAt } of pending) {
    if (plannedTimes.get(id) !== triggerAt) {
      await notifier.cancelNotification(id);
    }
  }

  const now = clock.getNow().toISOString();
  const upcoming = planned.filter(({ triggerAt }) => triggerAt > now);
  if (!(await notifier.hasPermission())) {
    await recordNotificationIds(dependencies, []);
    return upcoming.length === 0 ? 'on' : 'off';
  }
  await scheduleNotifications(
    dependencies,
    upcoming.filter(notification => needsScheduling(notification, pending)),
  );
  await recordNotificationIds(dependencies, upcoming);
  return 'on';
}

function enqueueSync(
  dependencies: Dependencies,
  needsScheduling: NeedsScheduling,
): Promise<ReminderStatus> {
  const sync = getReminderStatus(dependencies)
    .then(() => applyPlan(dependencies, needsScheduling))
    .catch((): ReminderStatus => 'off');
  latestSyncs.set(dependencies.notifier, sync);
  return sync;
}

/**
 * Makes the pending notifications match the stored items, touching only those that
 * differ. Never rejects: a failure resolves to 'off', which shows a banner.
 */
export function syncReminders(
  dependencies: Dependencies,
): Promise<ReminderStatus> {
  return enqueueSync(
    dependencies,
    (planned, pending) =>
      !pending.some(notification => isEqual(notification, planned)),
  );
}

/** Like `syncReminders`, but schedules all: Android still lists alarms that a force stop removed. */
export function rescheduleAllReminders(
  dependencies: Dependencies,
): Promise<ReminderStatus> {
  return enqueueSync(dependencies, () => true);
}
