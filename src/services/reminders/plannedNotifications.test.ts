import { insertItems } from '../../../test/itemRecords';
import { createTestDependencies } from '../../../test/testDependencies';
import type { Item } from '../../domain/item';
import { listPlannedNotifications } from './plannedNotifications';

async function planItemsDueTomorrow(items: Partial<Item>[]) {
  const dependencies = await createTestDependencies({
    now: '2027-03-10T08:00',
  });
  await insertItems(
    dependencies,
    items.map(values => ({ dueDate: '2027-03-11', ...values })),
  );
  return listPlannedNotifications(dependencies);
}

test.each([
  ['lent', 'Drill is due back today', 'Sam has it. Tap to ask for it back.'],
  ['borrowed', 'Time to return Drill', 'You borrowed it from Sam.'],
] as const)(
  'the reminder of a %s item has its own wording and opens the item',
  async (direction, title, body) => {
    expect(await planItemsDueTomorrow([{ id: 'drill', direction }])).toEqual([
      {
        id: 'drill:0',
        triggerAt: '2027-03-11T09:00:00.000Z',
        title,
        body,
        target: { type: 'item', itemId: 'drill' },
      },
    ]);
  },
);

test('a follow-up names the outstanding figure and the days overdue', async () => {
  const [, followUp] = await planItemsDueTomorrow([
    {
      title: 'Taxi',
      remind7: true,
      amountMinor: 6000,
      currency: 'GBP',
      partialReturns: [{ id: 'entry', date: '2027-03-05', value: 2000 }],
    },
  ]);

  expect(followUp?.title).toBe('Taxi (£40.00) is 7 days overdue');
});

test('a summary counts both directions and opens the list with more reminders', async () => {
  const notifications = await planItemsDueTomorrow([
    { direction: 'lent' },
    ...Array(3).fill({ direction: 'borrowed' }),
  ]);

  expect(notifications).toMatchObject([
    {
      title: '4 reminders today',
      body: '1 thing to get back, 3 things to give back',
      target: { type: 'list', direction: 'borrowed' },
    },
  ]);
});
