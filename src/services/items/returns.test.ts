import { insertItems } from '../../../test/itemRecords';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../../test/testDependencies';
import { setTimeZone } from '../../../test/timeZone';
import { readItem } from '../reads';
import { correctReturnDate, markItemsReturned, reopenItems } from './returns';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies({ now: '2027-03-10T08:00Z' });
  await insertItems(dependencies, [
    { id: 'active' },
    {
      id: 'returned',
      loanDate: '2027-03-01',
      returnedAt: '2027-03-08T08:00:00.000Z',
    },
  ]);
});

async function readReturnedAt(itemId: string) {
  return (await readItem(dependencies, itemId)).returnedAt;
}

test('marks only the active ones of the given items returned', async () => {
  const changedItems = await markItemsReturned(dependencies, [
    'active',
    'returned',
    'deleted',
  ]);

  expect(changedItems).toMatchObject([{ id: 'active' }]);
  expect(await readReturnedAt('active')).toBe('2027-03-10T08:00:00.000Z');
  expect(await readReturnedAt('returned')).toBe('2027-03-08T08:00:00.000Z');
});

test('reopening clears returnedAt and advances updatedAt', async () => {
  await reopenItems(dependencies, ['returned']);

  expect(await readItem(dependencies, 'returned')).toMatchObject({
    returnedAt: null,
    updatedAt: '2027-03-10T08:00:00.000Z',
  });
});

test.each([
  ['2027-03-05', 'Pacific/Tongatapu', '2027-03-04T23:00:00.000Z'],
  ['2027-03-05', 'America/Los_Angeles', '2027-03-05T20:00:00.000Z'],
  ['2027-03-10', 'UTC', '2027-03-10T08:00:00.000Z'],
])(
  'stores the corrected return date %s in %s as %s',
  async (date, timeZone, expected) => {
    setTimeZone(timeZone);

    await correctReturnDate(dependencies, { itemId: 'returned', date });

    expect(await readReturnedAt('returned')).toBe(expected);
  },
);

test.each(['2027-02-28', '2027-03-11'])(
  'refuses the return date %s, outside loan date to today',
  async date => {
    await expect(
      correctReturnDate(dependencies, { itemId: 'returned', date }),
    ).rejects.toMatchObject({ code: 'returnDateOutOfRange' });
  },
);

test('a date correction does not return an active item', async () => {
  await correctReturnDate(dependencies, {
    itemId: 'active',
    date: '2027-03-05',
  });

  expect(await readReturnedAt('active')).toBeNull();
});
