import { upsertItems } from '../src/db/itemRepository';
import { upsertPeople } from '../src/db/personRepository';
import type { LabeledItem } from '../src/domain/item';
import type { Dependencies } from '../src/types/dependencies';

const CREATED_AT = '2027-03-01T08:00:00.000Z';

/** By default, a drill lent to Sam on 1 March 2027. `personId` equals `personName`. */
export function buildItem({
  personName = 'Sam',
  ...values
}: Partial<LabeledItem> = {}): LabeledItem {
  return {
    id: 'item',
    direction: 'lent',
    title: 'Drill',
    personId: personName,
    personName,
    personPhone: null,
    categoryId: 'other',
    categoryName: 'Other',
    categoryIcon: 'package',
    note: null,
    photoPath: null,
    loanDate: '2027-03-01',
    dueDate: null,
    remind3: false,
    remind7: false,
    returnedAt: null,
    amountMinor: null,
    currency: null,
    quantity: null,
    partialReturns: [],
    lastAskedAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...values,
  };
}

/** Writes items with ids "item-<index>" and their people, without any service rule. */
export function insertItems(
  { database }: Dependencies,
  itemValues: Partial<LabeledItem>[],
): Promise<void> {
  const items = itemValues.map((values, index) =>
    buildItem({ id: `item-${index}`, ...values }),
  );
  const people = items.map(({ personId, personName, personPhone }) => ({
    id: personId,
    name: personName,
    phone: personPhone,
    contactId: null,
    createdAt: CREATED_AT,
  }));
  return database.runTransaction(async executor => {
    await upsertPeople(executor, people);
    await upsertItems(executor, items);
  });
}
