import type { Direction } from '../domain/item';
import type { Unsubscribe } from './device';

/** The screen that a tap on the notification opens. */
export type NotificationTarget =
  { type: 'item'; itemId: string } | { type: 'list'; direction: Direction };

export interface ScheduledNotification {
  id: string;
  /** ISO UTC instant. */
  triggerAt: string;
  /** Plain text. */
  title: string;
  /** Plain text. */
  body: string;
  /** An 'item' target also adds the "Returned" action to the notification. */
  target: NotificationTarget;
}

export interface NotificationLabels {
  channelName: string;
  returnedAction: string;
}

export type NotificationEvent =
  | { type: 'opened'; target: NotificationTarget }
  | { type: 'returnedActionPressed'; itemId: string };

export interface Notifier {
  /** Registers the Android channel and the iOS action. Precedes any scheduling. */
  registerLabels(labels: NotificationLabels): Promise<void>;
  /** False when permission is missing or the Android channel is blocked. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt when the system still allows one. */
  requestPermission(): Promise<void>;
  /** Replaces a pending notification with the same id. Rejects for a past `triggerAt`. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** Removes the pending or displayed notification; does nothing for an unknown id. */
  cancelNotification(id: string): Promise<void>;
  getPendingNotifications(): Promise<ScheduledNotification[]>;
  /** Lists the delivered notifications that the user has not dismissed. */
  getDisplayedNotifications(): Promise<ScheduledNotification[]>;
  /**
   * Delivers each event once. The tap that launched the app goes to the first
   * listener that subscribes.
   */
  subscribeToEvents(
    listener: (event: NotificationEvent) => Promise<void>,
  ): Unsubscribe;
}
