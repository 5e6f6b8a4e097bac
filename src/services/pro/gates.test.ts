import { addItem, buildItemDraft } from '../../../test/builders';
import { insertItems } from '../../../test/itemRecords';
import {
  createTestDependencies,
  type TestDependencies,
  type TestOptions,
} from '../../../test/testDependencies';
import { countActiveItems } from '../../db/itemRepository';
import { deleteItem } from '../items/deleteItem';
import { removePartialReturn } from '../items/partialReturns';
import { markItemsReturned, reopenItems } from '../items/returns';
import { saveItem } from '../items/saveItem';

type Operation = () => Promise<unknown>;

const LIMIT_ERROR = {
  code: 'proRequired',
  details: { feature: 'unlimitedItems' },
};
const RETURNED_AT = '2027-03-05T12:00:00.000Z';

let dependencies: TestDependencies;

/** The active items alternate between the two directions. */
async function setUpItems(activeCount: number, options?: TestOptions) {
  dependencies = await createTestDependencies(options);
  await insertItems(
    dependencies,
    Array.from({ length: activeCount }, (_, index) => ({
      direction: index % 2 === 0 ? 'lent' : 'borrowed',
    })),
  );
  await insertItems(dependencies, [
    { id: 'returned', returnedAt: RETURNED_AT },
    {
      id: 'repaid',
      returnedAt: RETURNED_AT,
      quantity: 2,
      partialReturns: [{ id: 'entry', date: '2027-03-05', value: 2 }],
    },
  ]);
}

function readActiveCount() {
  return dependencies.database.runRead(countActiveItems);
}

describe.each<[string, Operation]>([
  ['adding an item', () => addItem(dependencies)],
  ['undoing a return', () => reopenItems(dependencies, ['returned'])],
  [
    'removing the entry that reached zero',
    () =>
      removePartialReturn(dependencies, { itemId: 'repaid', entryId: 'entry' }),
  ],
])('%s', (_description, activateItem) => {
  test('takes the fifth slot', async () => {
    await setUpItems(4);

    await activateItem();

    expect(await readActiveCount()).toBe(5);
  });

  test('is refused at five active items', async () => {
    await setUpItems(5);

    await expect(activateItem()).rejects.toMatchObject(LIMIT_ERROR);
    expect(await readActiveCount()).toBe(5);
  });

  test('is unlimited with Pro', async () => {
    await setUpItems(5, { isPro: true });

    await activateItem();

    expect(await readActiveCount()).toBe(6);
  });
});

test('undoing "Return all" reopens no item when only some fit', async () => {
  await setUpItems(4);

  await expect(
    reopenItems(dependencies, ['returned', 'repaid']),
  ).rejects.toMatchObject(LIMIT_ERROR);
  expect(await readActiveCount()).toBe(4);
});

test.each<[string, Operation]>([
  ['returning', () => markItemsReturned(dependencies, ['item-0'])],
  ['deleting', () => deleteItem(dependencies, 'item-0')],
])('%s an item frees a slot', async (_description, freeSlot) => {
  await setUpItems(5);

  await freeSlot();
  await addItem(dependencies);

  expect(await readActiveCount()).toBe(5);
});

test.each<[string, Operation]>([
  [
    'changing the direction of an active item',
    () =>
      saveItem(
        dependencies,
        buildItemDraft({ id: 'item-0', direction: 'borrowed' }),
      ),
  ],
  [
    'editing a returned item',
    () => saveItem(dependencies, buildItemDraft({ id: 'returned' })),
  ],
  ['repeating an undo', () => reopenItems(dependencies, ['item-0'])],
])('%s is allowed above the limit', async (_description, runOperation) => {
  await setUpItems(8);

  await runOperation();

  expect(await readActiveCount()).toBe(8);
});

test('two simultaneous saves at four active items leave five', async () => {
  await setUpItems(4);

  const results = await Promise.allSettled([
    addItem(dependencies),
    addItem(dependencies),
  ]);

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { reason: LIMIT_ERROR },
  ]);
  expect(await readActiveCount()).toBe(5);
});

test('a double save of the fifth item is not refused', async () => {
  await setUpItems(4);
  const draft = buildItemDraft();

  await Promise.all([
    saveItem(dependencies, draft),
    saveItem(dependencies, draft),
  ]);

  expect(await readActiveCount()).toBe(5);
});
