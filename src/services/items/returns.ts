import { getItem, listItemsByIds, upsertItems } from '../../db/itemRepository';
import {
  toNoonInstant,
  type CalendarDate,
  type Instant,
} from '../../domain/calendarDate';
import { AppError } from '../../domain/errors';
import { isItemActive, type Item } from '../../domain/item';
import {
  findClosingEntry,
  getEarliestReturnDate,
} from '../../domain/outstanding';
import type { Dependencies } from '../../types/dependencies';
import { commitChange } from '../commitChange';
import { getToday } from '../environment';
import { assertActiveItemLimit } from '../pro/gates';
import { reviseItem } from './reviseItem';

export function assertReturnDateAllowed(
  dependencies: Dependencies,
  date: CalendarDate,
  minDate: CalendarDate,
): void {
  const today = getToday(dependencies);
  if (date < minDate || date > today) {
    throw new AppError(
      'returnDateOutOfRange',
      `date is ${date}, expected ${minDate} to ${today}`,
    );
  }
}

export function toReturnInstant(
  dependencies: Dependencies,
  date: CalendarDate,
): Instant {
  return date === getToday(dependencies)
    ? dependencies.clock.getNow().toISOString()
    : toNoonInstant(date);
}

/** Resolves to the items that changed. Deleted and already returned items are skipped. */
export function markItemsReturned(
  dependencies: Dependencies,
  itemIds: string[],
): Promise<Item[]> {
  return commitChange(dependencies, async executor => {
    const returnedAt = dependencies.clock.getNow().toISOString();
    const items = await listItemsByIds(executor, itemIds);
    const returnedItems = items
      .filter(isItemActive)
      .map(item => reviseItem(dependencies, item, { returnedAt }));
    await upsertItems(executor, returnedItems);
    return returnedItems;
  });
}

/** Makes returned items active again, and removes a partial return that closed one. */
export function reopenItems(
  dependencies: Dependencies,
  itemIds: string[],
): Promise<void> {
  return commitChange(dependencies, async executor => {
    const items = await listItemsByIds(executor, itemIds);
    const reopenedItems = items
      .filter(item => !isItemActive(item))
      .map(item => {
        const closingEntry = findClosingEntry(item);
        return reviseItem(dependencies, item, {
          returnedAt: null,
          partialReturns: item.partialReturns.filter(
            entry => entry !== closingEntry,
          ),
        });
      });
    await assertActiveItemLimit(executor, reopenedItems.length);
    await upsertItems(executor, reopenedItems);
  });
}

/** Does nothing when the item was reopened in the meantime. */
export function correctReturnDate(
  dependencies: Dependencies,
  { itemId, date }: { itemId: string; date: CalendarDate },
): Promise<void> {
  return commitChange(dependencies, async executor => {
    const item = await getItem(executor, itemId);
    if (isItemActive(item)) {
      return;
    }
    assertReturnDateAllowed(dependencies, date, getEarliestReturnDate(item));
    const closingEntry = findClosingEntry(item);
    const correctedItem = reviseItem(dependencies, item, {
      returnedAt: toReturnInstant(dependencies, date),
      partialReturns: item.partialReturns.map(entry =>
        entry === closingEntry ? { ...entry, date } : entry,
      ),
    });
    await upsertItems(executor, [correctedItem]);
  });
}
