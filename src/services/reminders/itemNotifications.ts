import type { ScheduledNotification } from '../../types/notifier';

export function selectItemNotifications(
  notifications: ScheduledNotification[],
): { id: string; itemId: string }[] {
  return notifications.flatMap(({ id, target }) =>
    target.type === 'item' ? [{ id, itemId: target.itemId }] : [],
  );
}
