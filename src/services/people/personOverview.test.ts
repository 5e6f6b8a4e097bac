import { insertItems } from '../../../test/itemRecords';
import { createTestDependencies } from '../../../test/testDependencies';
import { getPersonOverview } from './personOverview';

test("counts and totals one person's items by direction and currency", async () => {
  const dependencies = await createTestDependencies();
  await insertItems(dependencies, [
    { amountMinor: 460, currency: 'EUR' },
    { amountMinor: 500, currency: 'JPY' },
    { amountMinor: 100, currency: 'EUR', direction: 'borrowed' },
    {
      amountMinor: 900,
      currency: 'EUR',
      returnedAt: '2027-03-05T08:00:00.000Z',
    },
    { amountMinor: 700, currency: 'EUR', personName: 'Mia' },
  ]);

  expect(await getPersonOverview(dependencies, 'Sam')).toMatchObject({
    lentCount: 2,
    borrowedCount: 1,
    returnedCount: 1,
    totals: {
      lent: [
        { amountMinor: 460, currency: 'EUR' },
        { amountMinor: 500, currency: 'JPY' },
      ],
      borrowed: [{ amountMinor: 100, currency: 'EUR' }],
    },
  });
});

test('reports a deleted person', async () => {
  const dependencies = await createTestDependencies();

  await expect(
    getPersonOverview(dependencies, 'deleted'),
  ).rejects.toMatchObject({ code: 'personNotFound' });
});
