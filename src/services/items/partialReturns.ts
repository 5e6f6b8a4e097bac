import { getItem, upsertItems } from '../../db/itemRepository';
import { getLatestDate } from '../../domain/calendarDate';
import { AppError } from '../../domain/errors';
import { isItemActive, type Item, type PartialReturn } from '../../domain/item';
import {
  findClosingEntry,
  getEarliestReturnDate,
  getOutstandingValue,
} from '../../domain/outstanding';
import type { Dependencies } from '../../types/dependencies';
import { commitChange } from '../commitChange';
import { assertActiveItemLimit } from '../pro/gates';
import { assertReturnDateAllowed, toReturnInstant } from './returns';
import { reviseItem } from './reviseItem';

/**
 * An entry that leaves nothing outstanding returns the item. A repeated `entry.id` is
 * ignored. A returned item accepts an entry too, so that a removal can be undone.
 */
export function recordPartialReturn(
  dependencies: Dependencies,
  { itemId, entry }: { itemId: string; entry: PartialReturn },
): Promise<Item> {
  return commitChange(dependencies, async executor => {
    const item = await getItem(executor, itemId);
    if (item.partialReturns.some(({ id }) => id === entry.id)) {
      return item;
    }
    const maxValue = getOutstandingValue(item) ?? 0;
    if (entry.value < 1 || entry.value > maxValue) {
      throw new AppError(
        'exceedsOutstanding',
        `entry.value is ${entry.value}, expected 1 to ${maxValue}`,
      );
    }
    assertReturnDateAllowed(dependencies, entry.date, item.loanDate);

    const lastEntryDate = getLatestDate(
      entry.date,
      getEarliestReturnDate(item),
    );
    const revisedItem = reviseItem(dependencies, item, {
      partialReturns: [...item.partialReturns, entry],
      returnedAt:
        isItemActive(item) && entry.value === maxValue
          ? toReturnInstant(dependencies, lastEntryDate)
          : item.returnedAt,
    });
    await upsertItems(executor, [revisedItem]);
    return revisedItem;
  });
}

/** An item that its partial returns had closed becomes active again. */
export function removePartialReturn(
  dependencies: Dependencies,
  { itemId, entryId }: { itemId: string; entryId: string },
): Promise<void> {
  return commitChange(dependencies, async executor => {
    const item = await getItem(executor, itemId);
    const partialReturns = item.partialReturns.filter(
      ({ id }) => id !== entryId,
    );
    if (partialReturns.length === item.partialReturns.length) {
      return;
    }
    const reopensItem = findClosingEntry(item) !== undefined;
    if (reopensItem) {
      await assertActiveItemLimit(executor, 1);
    }
    const returnedAt = reopensItem ? null : item.returnedAt;
    await upsertItems(executor, [
      reviseItem(dependencies, item, { partialReturns, returnedAt }),
    ]);
  });
}
