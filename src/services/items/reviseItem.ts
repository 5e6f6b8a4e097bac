import type { Item } from '../../domain/item';
import type { Dependencies } from '../../types/dependencies';

/** Applies `changes`. Merge relies on `updatedAt`, so it advances even when the clock was set back. */
export function reviseItem(
  { clock }: Dependencies,
  item: Item,
  changes: Partial<Item>,
): Item {
  const updateTime = Math.max(
    clock.getNow().getTime(),
    Date.parse(item.updatedAt) + 1,
  );
  return { ...item, ...changes, updatedAt: new Date(updateTime).toISOString() };
}
