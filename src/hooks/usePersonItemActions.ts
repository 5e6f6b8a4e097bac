import { useState } from 'react';
import type { LabeledItem } from '../domain/item';
import { useLoadActiveItemsOfPersonMutation } from '../store/api/peopleApi';
import { useActionRunner } from './useActionRunner';
import { useReturnActions } from './useReturnActions';

interface PersonItemActions {
  /** The items of the open request; empty while there is none. */
  requestedItems: LabeledItem[];
  setRequestedItems: (items: LabeledItem[]) => void;
  returnItems: (itemIds: string[]) => Promise<void>;
  askForAll: () => Promise<void>;
  returnAll: () => Promise<void>;
}

/** The "all" actions cover every active item of the person, not only the loaded pages. */
export function usePersonItemActions(personId: string): PersonItemActions {
  const runAction = useActionRunner();
  const { returnItems } = useReturnActions();
  const [loadActiveItems] = useLoadActiveItemsOfPersonMutation();
  const [requestedItems, setRequestedItems] = useState<LabeledItem[]>([]);

  return {
    requestedItems,
    setRequestedItems,
    returnItems,
    askForAll: () =>
      runAction(async () => {
        const items = await loadActiveItems(personId).unwrap();
        setRequestedItems(items.filter(item => item.direction === 'lent'));
      }),
    returnAll: () =>
      runAction(async () => {
        const items = await loadActiveItems(personId).unwrap();
        await returnItems(items.map(item => item.id));
      }),
  };
}
