import { insertItems } from '../../test/itemRecords';
import { createTestDependencies } from '../../test/testDependencies';
import type { Item } from '../domain/item';
import { getDirectionSummary } from './itemSummaryQueries';

const RETURNED_AT = '2027-03-05T08:00:00.000Z';

async function summarizeLentItems(items: Partial<Item>[]) {
  const dependencies = await createTestDependencies();
  await insertItems(dependencies, items);
  return dependencies.database.runRead(executor =>
    getDirectionSummary(executor, 'lent', '2027-03-10'),
  );
}

test('counts the active items of one direction and the slots of both', async () => {
  const summary = await summarizeLentItems([
    { dueDate: '2027-03-09' },
    { dueDate: '2027-03-10' },
    { dueDate: null },
    { dueDate: '2027-03-02', direction: 'borrowed' },
    { dueDate: '2027-03-02', returnedAt: RETURNED_AT },
  ]);

  expect(summary).toEqual({
    activeCount: 3,
    overdueCount: 1,
    nextDueDate: '2027-03-10',
    totals: [],
    hasHistory: true,
    usedSlotCount: 4,
  });
});

test('totals the outstanding amounts of each currency separately', async () => {
  const { totals } = await summarizeLentItems([
    {
      amountMinor: 6000,
      currency: 'EUR',
      partialReturns: [{ id: 'entry', date: '2027-03-02', value: 2000 }],
    },
    { amountMinor: 460, currency: 'EUR' },
    { amountMinor: 500, currency: 'JPY' },
    { amountMinor: 100, currency: 'EUR', direction: 'borrowed' },
    { amountMinor: 100, currency: 'USD', returnedAt: RETURNED_AT },
  ]);

  expect(totals).toEqual([
    { amountMinor: 4460, currency: 'EUR' },
    { amountMinor: 500, currency: 'JPY' },
  ]);
});
