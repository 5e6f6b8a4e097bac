import notifee, { type EventDetail } from '@notifee/react-native';
import type { Unsubscribe } from '../../types/device';
import type {
  NotificationEvent,
  NotificationTarget,
  Notifier,
} from '../../types/notifier';
import {
  OPEN_ACTION_ID,
  parseNotifeeNotification,
  RETURNED_ACTION_ID,
} from './notifeeNotification';

type Listener = (event: NotificationEvent) => Promise<void>;

export type ReturnItemHandler = (itemId: string) => Promise<void>;

function logEventError(error: unknown): void {
  console.error('Handling a notification event failed', error);
}

/**
 * Registers Notifee's event handlers. `returnItemWhileClosed` receives the
 * "Returned" action while no listener is subscribed.
 */
export function registerEventHandlers(
  returnItemWhileClosed: ReturnItemHandler,
): Pick<Notifier, 'subscribeToEvents'> {
  const listeners = new Set<Listener>();
  const handledPressKeys = new Set<string>();
  let undeliveredTarget: NotificationTarget | null = null;

  async function emitEvent(event: NotificationEvent): Promise<void> {
    await Promise.all([...listeners].map(listener => listener(event)));
  }

  async function openTarget(target: NotificationTarget): Promise<void> {
    undeliveredTarget = listeners.size === 0 ? target : null;
    await emitEvent({ type: 'opened', target });
  }

  function returnItem(itemId: string): Promise<void> {
    return listeners.size === 0
      ? returnItemWhileClosed(itemId)
      : emitEvent({ type: 'returnedActionPressed', itemId });
  }

  async function handleEvent(detail: EventDetail): Promise<void> {
    const notification = parseNotifeeNotification(detail.notification);
    // Only the PRESS and ACTION_PRESS events have a pressAction.
    if (!notification || !detail.pressAction) {
      return;
    }
    // A launch tap can arrive both as an event and as the initial notification.
    // A rescheduled reminder reuses its id, so the key includes triggerAt.
    const { id, triggerAt, target } = notification;
    const pressKey = `${id}@${triggerAt}`;
    if (handledPressKeys.has(pressKey)) {
      return;
    }
    handledPressKeys.add(pressKey);

    if (
      detail.pressAction.id === RETURNED_ACTION_ID &&
      target.type === 'item'
    ) {
      await returnItem(target.itemId);
    } else {
      await openTarget(target);
    }
  }

  async function deliverLaunchTap(): Promise<void> {
    if (undeliveredTarget) {
      await openTarget(undeliveredTarget);
    }
    const initial = await notifee.getInitialNotification();
    // Android also returns an earlier "Returned" press here and, without a
    // pressAction, the old intent of a task that is reopened from Recents.
    if (initial?.pressAction?.id === OPEN_ACTION_ID) {
      await handleEvent(initial);
    }
  }

  notifee.onBackgroundEvent(({ detail }) => handleEvent(detail));
  notifee.onForegroundEvent(({ detail }) =>
    handleEvent(detail).catch(logEventError),
  );

  return {
    subscribeToEvents(listener: Listener): Unsubscribe {
      listeners.add(listener);
      deliverLaunchTap().catch(logEventError);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
