import { insertItems } from '../../test/itemRecords';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../test/testDependencies';
import { listPersonSummaries, listRecentPeople } from './personListQueries';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await insertItems(dependencies, [
    {
      personName: 'Ada',
      dueDate: '2027-03-02',
      returnedAt: '2027-03-05T08:00:00.000Z',
    },
    {
      personName: 'Łukasz Nowak',
      dueDate: '2027-03-10',
      createdAt: '2027-03-09T08:00:00.000Z',
    },
    { personName: 'Sam', dueDate: '2027-03-09' },
    { personName: 'Sam', createdAt: '2027-03-08T08:00:00.000Z' },
    { personName: 'Sam', direction: 'borrowed' },
  ]);
});

function listSummaries(searchText: string) {
  return dependencies.database.runRead(executor =>
    listPersonSummaries(executor, searchText, '2027-03-10'),
  );
}

test('lists people with their counts: overdue first, then active, then the rest', async () => {
  expect(await listSummaries('')).toMatchObject([
    { name: 'Sam', lentCount: 2, borrowedCount: 1, overdueCount: 1 },
    { name: 'Łukasz Nowak', lentCount: 1, borrowedCount: 0, overdueCount: 0 },
    { name: 'Ada', lentCount: 0, borrowedCount: 0, overdueCount: 0 },
  ]);
});

test('reads the list with one query', async () => {
  const prepareStatement = jest.spyOn(dependencies.sqlite, 'prepare');

  await listSummaries('');

  expect(prepareStatement).toHaveBeenCalledTimes(1);
});

test('matches normalized words of a name in any order', async () => {
  expect(await listSummaries('NOWAK luk')).toMatchObject([
    { name: 'Łukasz Nowak' },
  ]);
});

test('orders recent people by their newest item', async () => {
  const people = await dependencies.database.runRead(executor =>
    listRecentPeople(executor, ''),
  );

  expect(people.map(({ name }) => name)).toEqual([
    'Łukasz Nowak',
    'Sam',
    'Ada',
  ]);
});
