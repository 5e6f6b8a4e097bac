import { addItem } from '../../../test/builders';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../../test/testDependencies';
import { getOutstandingValue } from '../../domain/outstanding';
import { readItem } from '../reads';
import { recordPartialReturn, removePartialReturn } from './partialReturns';
import { correctReturnDate, markItemsReturned, reopenItems } from './returns';

const itemId = 'loan';
let dependencies: TestDependencies;

function recordEntry(id: string, value: number, date = '2027-03-05') {
  return recordPartialReturn(dependencies, {
    itemId,
    entry: { id, value, date },
  });
}

function removeEntry(entryId: string) {
  return removePartialReturn(dependencies, { itemId, entryId });
}

async function readState() {
  const item = await readItem(dependencies, itemId);
  return { ...item, outstandingValue: getOutstandingValue(item) };
}

describe('six chairs lent on 1 March, with four back on 5 March', () => {
  beforeEach(async () => {
    dependencies = await createTestDependencies({ now: '2027-03-10T08:00Z' });
    await addItem(dependencies, { id: itemId, quantityText: '6' });
    await recordEntry('first', 4);
  });

  test('leaves two outstanding and keeps the original quantity', async () => {
    expect(await readState()).toMatchObject({
      quantity: 6,
      outstandingValue: 2,
      returnedAt: null,
    });
  });

  test('reopens the item when its quantity is raised after the last entry', async () => {
    await recordEntry('second', 2);

    await addItem(dependencies, { id: itemId, quantityText: '8' });

    expect(await readState()).toMatchObject({
      outstandingValue: 2,
      returnedAt: null,
    });
  });

  test('records a double submission once', async () => {
    await Promise.all([recordEntry('second', 1), recordEntry('second', 1)]);

    expect((await readState()).outstandingValue).toBe(1);
  });

  test.each([
    [3, '2027-03-05', 'exceedsOutstanding'],
    [0, '2027-03-05', 'exceedsOutstanding'],
    [1, '2027-02-28', 'returnDateOutOfRange'],
    [1, '2027-03-11', 'returnDateOutOfRange'],
  ])('refuses %i on %s with %s', async (value, date, code) => {
    await expect(recordEntry('second', value, date)).rejects.toMatchObject({
      code,
    });
  });

  test.each([
    ['2027-03-07', '2027-03-07T12:00:00.000Z'],
    ['2027-03-03', '2027-03-05T12:00:00.000Z'],
  ])(
    'reaching zero on %s returns the item on the latest entry date',
    async (date, returnedAt) => {
      await recordEntry('second', 2, date);

      expect(await readState()).toMatchObject({
        outstandingValue: 0,
        returnedAt,
      });
    },
  );

  test('reopening removes the entry that reached zero', async () => {
    await recordEntry('second', 2);

    await reopenItems(dependencies, [itemId]);

    expect(await readState()).toMatchObject({
      partialReturns: [{ id: 'first' }],
      returnedAt: null,
    });
  });

  test('reopening after "Returned" keeps every entry', async () => {
    await markItemsReturned(dependencies, [itemId]);

    await reopenItems(dependencies, [itemId]);

    expect((await readState()).outstandingValue).toBe(2);
  });

  test('removing any entry reopens an item that had reached zero', async () => {
    await recordEntry('second', 2);

    await removeEntry('first');

    expect(await readState()).toMatchObject({
      outstandingValue: 4,
      returnedAt: null,
    });
  });

  test('removing an unknown entry does not reopen the item', async () => {
    await recordEntry('second', 2);

    await removeEntry('unknown');

    expect((await readState()).returnedAt).toBe('2027-03-05T12:00:00.000Z');
  });

  test('a removal after "Returned" can be undone, and the item stays returned', async () => {
    await markItemsReturned(dependencies, [itemId]);
    await removeEntry('first');

    await recordEntry('first', 4);

    expect(await readState()).toMatchObject({
      partialReturns: [{ id: 'first' }],
      returnedAt: '2027-03-10T08:00:00.000Z',
    });
  });

  test('a corrected return date moves the entry that reached zero', async () => {
    await recordEntry('second', 2, '2027-03-09');

    await correctReturnDate(dependencies, { itemId, date: '2027-03-06' });

    expect((await readState()).partialReturns).toMatchObject([
      { date: '2027-03-05' },
      { date: '2027-03-06' },
    ]);
  });

  test('refuses a return date before an entry', async () => {
    await markItemsReturned(dependencies, [itemId]);

    await expect(
      correctReturnDate(dependencies, { itemId, date: '2027-03-04' }),
    ).rejects.toMatchObject({ code: 'returnDateOutOfRange' });
  });
});

test('60 lent and 20 repaid leaves 40', async () => {
  dependencies = await createTestDependencies();
  await addItem(dependencies, {
    id: itemId,
    categoryId: 'money',
    amountText: '60',
  });

  await recordEntry('first', 2000);

  expect(await readState()).toMatchObject({
    amountMinor: 6000,
    outstandingValue: 4000,
  });
});
