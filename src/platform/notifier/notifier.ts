import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import type {
  NotificationLabels,
  Notifier,
  ScheduledNotification,
} from '../../types/notifier';
import {
  buildNotifeeNotification,
  CHANNEL_ID,
  ITEM_CATEGORY_ID,
  parseNotifeeNotification,
  RETURNED_ACTION_ID,
} from './notifeeNotification';
import {
  registerEventHandlers,
  type ReturnItemHandler,
} from './notificationEvents';

function parseEntries(
  entries: { notification: Notification }[],
): ScheduledNotification[] {
  return entries
    .map(entry => parseNotifeeNotification(entry.notification))
    .filter(notification => notification !== null);
}

/**
 * Call this once, while the entry file loads: Android runs the background event
 * handler without mounting a component.
 */
export function createNotifier(
  returnItemWhileClosed: ReturnItemHandler,
): Notifier {
  // Android has no action categories, so each notification carries this label.
  let returnedActionLabel: string | null = null;

  return {
    ...registerEventHandlers(returnItemWhileClosed),

    async registerLabels(labels: NotificationLabels): Promise<void> {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: labels.channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.setNotificationCategories([
        {
          id: ITEM_CATEGORY_ID,
          actions: [
            {
              id: RETURNED_ACTION_ID,
              title: labels.returnedAction,
              foreground: false,
            },
          ],
        },
      ]);
      returnedActionLabel = labels.returnedAction;
    },

    async hasPermission(): Promise<boolean> {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return (
        authorizationStatus === AuthorizationStatus.AUTHORIZED &&
        !(await notifee.isChannelBlocked(CHANNEL_ID))
      );
    },

    async requestPermission(): Promise<void> {
      await notifee.requestPermission({ badge: false, carPlay: false });
    },

    async scheduleNotification(
      notification: ScheduledNotification,
    ): Promise<void> {
      if (returnedActionLabel === null) {
        throw new Error(
          `registerLabels() must precede scheduling notification.id ${notification.id}`,
        );
      }
      await notifee.createTriggerNotification(
        buildNotifeeNotification(notification, returnedActionLabel),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.parse(notification.triggerAt),
          // Fires in Doze mode and needs no exact-alarm permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    async cancelNotification(id: string): Promise<void> {
      await notifee.cancelNotification(id);
    },

    async getPendingNotifications(): Promise<ScheduledNotification[]> {
      return parseEntries(await notifee.getTriggerNotifications());
    },

    async getDisplayedNotifications(): Promise<ScheduledNotification[]> {
      return parseEntries(await notifee.getDisplayedNotifications());
    },
  };
}
