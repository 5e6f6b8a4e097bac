import type { Clock } from '../../src/types/dependencies';
import type {
  NotificationEvent,
  Notifier,
  ScheduledNotification,
} from '../../src/types/notifier';

type NotificationPermission = 'undetermined' | 'granted' | 'denied';

type EventListener = (event: NotificationEvent) => Promise<void>;

export interface RecordingNotifier extends Notifier {
  getPermission(): NotificationPermission;
  setPermission(permission: NotificationPermission): void;
  setSchedulingFails(schedulingFails: boolean): void;
  /** Drops every pending notification, as Android does on a force stop. */
  clearPending(): void;
  /** Without a subscriber, `event` is queued for the first one. */
  emitEvent(event: NotificationEvent): Promise<void>;
}

/** Creates an in-memory `Notifier` that records notifications and displays none. */
export function createRecordingNotifier(clock: Clock): RecordingNotifier {
  const notificationsById = new Map<string, ScheduledNotification>();
  const listeners = new Set<EventListener>();
  const queuedEvents: NotificationEvent[] = [];
  let permission: NotificationPermission = 'undetermined';
  let schedulingFails = false;

  function isInFuture({ triggerAt }: ScheduledNotification): boolean {
    return Date.parse(triggerAt) > clock.getNow().getTime();
  }

  return {
    registerLabels: () => Promise.resolve(),
    async hasPermission() {
      return permission === 'granted';
    },
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = 'granted';
      }
    },
    async scheduleNotification(notification) {
      if (schedulingFails) {
        throw new Error(`Scheduling of ${notification.id} is set to fail.`);
      }
      if (!isInFuture(notification)) {
        throw new Error(
          `triggerAt ${notification.triggerAt} is not in the future.`,
        );
      }
      notificationsById.set(notification.id, notification);
    },
    async cancelNotification(id) {
      notificationsById.delete(id);
    },
    async getPendingNotifications() {
      return [...notificationsById.values()]
        .filter(isInFuture)
        .sort(
          (first, second) =>
            Date.parse(first.triggerAt) - Date.parse(second.triggerAt),
        );
    },
    async getDisplayedNotifications() {
      return [...notificationsById.values()].filter(
        notification => !isInFuture(notification),
      );
    },
    subscribeToEvents(listener) {
      listeners.add(listener);
      queuedEvents.splice(0).forEach(event => listener(event));
      return () => {
        listeners.delete(listener);
      };
    },
    getPermission: () => permission,
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setSchedulingFails(nextSchedulingFails) {
      schedulingFails = nextSchedulingFails;
    },
    clearPending() {
      notificationsById.clear();
    },
    async emitEvent(event) {
      if (listeners.size === 0) {
        queuedEvents.push(event);
      }
      await Promise.all([...listeners].map(listener => listener(event)));
    },
  };
}
