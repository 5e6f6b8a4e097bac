import isEqual from 'fast-deep-equal';
import { replaceNotificationIds } from '../../db/reminderQueries';
import type { Instant } from '../../domain/calendarDate';
import type { Dependencies } from '../../types/dependencies';
import type { Notifier, ScheduledNotification } from '../../types/notifier';
import { createDeviceFormatter } from '../environment';
import { dismissStaleNotifications } from './dismissStaleNotifications';
import { selectItemNotifications } from './itemNotifications';
import { listPlannedNotifications } from './plannedNotifications';

/** 'off' means that a planned reminder will not be delivered. */
type ReminderStatus = 'on' | 'off';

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

/** Resolves to the ids that the notifier refused. A refusal does not stop later notifications. */
async function scheduleNotifications(
  dependencies: Dependencies,
  notifications: ScheduledNotification[],
): Promise<string[]> {
  const { notifier } = dependencies;
  const { t } = createDeviceFormatter(dependencies);
  await notifier.registerLabels({
    channelName: t('reminders:title'),
    returnedAction: t('items:actions.returned'),
  });
  const refusedIds: string[] = [];
  for (const notification of notifications) {
    try {
      await notifier.scheduleNotification(notification);
    } catch {
      refusedIds.push(notification.id);
    }
  }
  return refusedIds;
}

/** Never rejects: delivery does not depend on the ids, and the next sync rewrites them. */
async function recordNotificationIds(
  { database }: Dependencies,
  notifications: ScheduledNotification[],
): Promise<void> {
  await Promise.allSettled([
    database.runTransaction(executor =>
      replaceNotificationIds(executor, selectItemNotifications(notifications)),
    ),
  ]);
}

/**
 * A past notification cannot be replaced. It therefore stays when the plan for its
 * time has only changed between item reminders and their summary.
 */
function isStillPlanned(
  pending: ScheduledNotification,
  planned: ScheduledNotification[],
  now: Instant,
): boolean {
  const isPast = pending.triggerAt <= now;
  return planned
    .filter(({ triggerAt }) => triggerAt === pending.triggerAt)
    .some(
      ({ id, target }) =>
        id === pending.id || (isPast && target.type !== pending.target.type),
    );
}

async function applyPlan(
  dependencies: Dependencies,
  needsScheduling: NeedsScheduling,
): Promise<ReminderStatus> {
  const { clock, notifier } = dependencies;
  const planned = await listPlannedNotifications(dependencies);
  const pending = await notifier.getPendingNotifications();

  const now = clock.getNow().toISOString();
  for (const notification of pending) {
    if (!isStillPlanned(notification, planned, now)) {
      await notifier.cancelNotification(notification.id);
    }
  }
  await dismissStaleNotifications(dependencies);

  const upcoming = planned.filter(({ triggerAt }) => triggerAt > now);
  if (!(await notifier.hasPermission())) {
    await recordNotificationIds(dependencies, []);
    return upcoming.length === 0 ? 'on' : 'off';
  }
  const refusedIds = await scheduleNotifications(
    dependencies,
    upcoming.filter(notification => needsScheduling(notification, pending)),
  );
  await recordNotificationIds(
    dependencies,
    upcoming.filter(({ id }) => !refusedIds.includes(id)),
  );
  return refusedIds.length === 0 ? 'on' : 'off';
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
