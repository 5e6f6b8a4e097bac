import { AndroidStyle, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { ScheduledNotification } from '../../types/notifier';

export const CHANNEL_ID = 'reminders';
export const ITEM_CATEGORY_ID = 'item';
/** Notifee launches the app only for a press action with this id. */
export const OPEN_ACTION_ID = 'default';
export const RETURNED_ACTION_ID = 'returned';

const ANDROID_ICON_DRAWABLE = 'ic_notification';

/** Notifee parses every displayed string as HTML on Android. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

export function buildNotifeeNotification(
  notification: ScheduledNotification,
  returnedActionLabel: string,
): Notification {
  const hasItemTarget = notification.target.type === 'item';
  const body = escapeText(notification.body);
  const returnedAction = {
    title: escapeText(returnedActionLabel),
    pressAction: { id: RETURNED_ACTION_ID },
  };
  return {
    id: notification.id,
    title: escapeText(notification.title),
    body,
    data: { scheduledNotification: JSON.stringify(notification) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: ANDROID_ICON_DRAWABLE,
      // Android 7 has no channels and takes the sound from the notification.
      sound: 'default',
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: OPEN_ACTION_ID },
      ...(hasItemTarget && { actions: [returnedAction] }),
    },
    ios: {
      sound: 'default',
      ...(hasItemTarget && { categoryId: ITEM_CATEGORY_ID }),
    },
  };
}

/** Returns the unescaped input of `buildNotifeeNotification`, or null without one. */
export function parseNotifeeNotification(
  notification: Notification | undefined,
): ScheduledNotification | null {
  const json = notification?.data?.scheduledNotification;
  return typeof json === 'string' ? JSON.parse(json) : null;
}
