import { useCallback } from 'react';
import type { Item } from '../domain/item';
import {
  useMarkItemsReturnedMutation,
  useReopenItemsMutation,
} from '../store/api/itemsApi';
import { useActionRunner } from './useActionRunner';
import { useDependencies } from './useDependencies';
import { useFormatter } from './useFormatter';
import { useToast } from './useToast';

interface ReturnActions {
  /** Calls `onReturned` after the change is saved. */
  returnItems(itemIds: string[], onReturned?: () => void): Promise<void>;
  reopenItem(item: Item): Promise<void>;
  /** Confirms a saved return with a haptic and a toast that offers Undo. */
  announceReturn(items: Item[]): void;
}

export function useReturnActions(): ReturnActions {
  const { t } = useFormatter();
  const { systemUi } = useDependencies();
  const showToast = useToast();
  const runAction = useActionRunner();
  const [markItemsReturned] = useMarkItemsReturnedMutation();
  const [reopenItems] = useReopenItemsMutation();

  const announceReturn = useCallback(
    (items: Item[]) => {
      const [firstItem] = items;
      systemUi.playSuccessHaptic();
      showToast({
        text:
          firstItem !== undefined && items.length === 1
            ? t(`items:toast.returned.${firstItem.direction}`, {
                title: firstItem.title,
              })
            : t('items:toast.returnedMany', { count: items.length }),
        onUndo: () =>
          runAction(() => reopenItems(items.map(item => item.id)).unwrap()),
      });
    },
    [reopenItems, runAction, showToast, systemUi, t],
  );

  const returnItems = useCallback(
    (itemIds: string[], onReturned?: () => void) =>
      runAction(async () => {
        const returnedItems = await markItemsReturned(itemIds).unwrap();
        // The second tap of a double tap changes nothing.
        if (returnedItems.length > 0) {
          announceReturn(returnedItems);
          onReturned?.();
        }
      }),
    [announceReturn, markItemsReturned, runAction],
  );

  const reopenItem = useCallback(
    (item: Item) =>
      runAction(async () => {
        await reopenItems([item.id]).unwrap();
        showToast({ text: t('items:toast.reopened', { title: item.title }) });
      }),
    [reopenItems, runAction, showToast, t],
  );

  return { returnItems, reopenItem, announceReturn };
}
