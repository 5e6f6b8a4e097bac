import { listItemsByIds } from '../../db/itemRepository';
import { isItemActive } from '../../domain/item';
import type { Dependencies } from '../../types/dependencies';
import { selectItemNotifications } from './itemNotifications';

/** Removes the delivered reminders of items that have since been returned or deleted. */
export async function dismissStaleNotifications({
  database,
  notifier,
}: Dependencies): Promise<void> {
  const displayed = selectItemNotifications(
    await notifier.getDisplayedNotifications(),
  );
  const items = await database.runRead(executor =>
    listItemsByIds(
      executor,
      displayed.map(({ itemId }) => itemId),
    ),
  );
  const activeItemIds = new Set(items.filter(isItemActive).map(({ id }) => id));

  for (const { id, itemId } of displayed) {
    if (!activeItemIds.has(itemId)) {
      await notifier.cancelNotification(id);
    }
  }
}
