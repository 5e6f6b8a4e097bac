import { addItem } from '../../test/builders';
import { insertItems } from '../../test/itemRecords';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../test/testDependencies';
import { ITEM_SORTS, type ItemListQuery } from '../domain/itemList';
import { savePerson } from '../services/people/savePerson';
import { listItemPage, listTitleSuggestions } from './itemListQueries';

const LENT_QUERY = {
  list: 'active',
  direction: 'lent',
  sort: 'title',
  searchText: '',
  personId: null,
  categoryId: null,
} as const;
const HISTORY_QUERY = {
  list: 'history',
  direction: 'lent',
  searchText: '',
} as const;

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function listPage(query: ItemListQuery, pageIndex = 0) {
  return dependencies.database.runRead(executor =>
    listItemPage(executor, query, pageIndex),
  );
}

async function listTitles(query: ItemListQuery) {
  return (await listPage(query)).map(item => item.title);
}

test.each([
  ['echelle', 'Échelle'],
  ['e\u0301chelle', 'Échelle'],
  ['STRASSE', 'Straße'],
  ['дрель', 'Дрель'],
  ['lukasz', 'Łukasz'],
  ['soren', 'Søren'],
  ['isik', 'Işık'],
  ['istanbul', 'İstanbul'],
  ['احمد', 'أَحْمَـد'],
  ['3', 'جزء ٣'],
  ["kid's", 'Kid’s bike'],
  ["м'яч", 'Мʼяч'],
  ['bohrmaschine', 'Bohr\u00admaschine'],
  ['%', '100% wool'],
  ['_', 'cable_2'],
  ['\\', 'A\\B'],
  ['"); --', 'Sign "); --'],
])('the search %s finds only %s', async (searchText, title) => {
  await insertItems(dependencies, [{ title }, { title: 'Tent' }]);

  expect(await listTitles({ ...LENT_QUERY, searchText })).toEqual([title]);
});

describe('selection and order', () => {
  beforeEach(() =>
    insertItems(dependencies, [
      {
        title: 'Drill',
        categoryId: 'tools',
        loanDate: '2027-03-02',
        dueDate: '2027-03-20',
      },
      {
        title: 'drill bits',
        categoryId: 'tools',
        personName: 'Mia',
        loanDate: '2027-03-04',
      },
      {
        title: 'Échelle',
        note: 'Needs the atlas too',
        loanDate: '2027-03-03',
        dueDate: '2027-03-05',
      },
      {
        title: 'World atlas',
        categoryId: 'books',
        personName: 'Mia',
        loanDate: '2027-03-01',
      },
      { title: 'Tent', direction: 'borrowed', dueDate: '2027-03-02' },
      { title: 'Saw', returnedAt: '2027-03-05T08:00:00.000Z' },
      { title: 'Old drill', returnedAt: '2027-03-07T08:00:00.000Z' },
      {
        title: 'Pump',
        direction: 'borrowed',
        returnedAt: '2027-03-06T08:00:00.000Z',
      },
    ]),
  );

  test.each([
    [{ searchText: ' sam  drill ' }, ['Drill']],
    [{ searchText: 'atlas' }, ['Échelle', 'World atlas']],
    [{ searchText: 'atlas', categoryId: 'books' }, ['World atlas']],
    [{ searchText: 'drill tent' }, []],
    [{ personId: 'Mia' }, ['drill bits', 'World atlas']],
  ])('the filter %j lists %j', async (filter, expected) => {
    expect(await listTitles({ ...LENT_QUERY, ...filter })).toEqual(expected);
  });

  test.each([
    ['dueFirst', ['Échelle', 'Drill', 'World atlas', 'drill bits']],
    ['longestOut', ['World atlas', 'Drill', 'Échelle', 'drill bits']],
    ['newest', ['drill bits', 'Échelle', 'Drill', 'World atlas']],
    ['title', ['Drill', 'drill bits', 'Échelle', 'World atlas']],
  ] as const)('the sort %s lists %j', async (sort, expected) => {
    expect(await listTitles({ ...LENT_QUERY, sort })).toEqual(expected);
  });

  test('history lists the latest return first', async () => {
    expect(await listTitles(HISTORY_QUERY)).toEqual(['Old drill', 'Saw']);
  });

  test('a history search finds only returned items', async () => {
    expect(await listTitles({ ...HISTORY_QUERY, searchText: 'drill' })).toEqual(
      ['Old drill'],
    );
  });

  test("a person's list is lent, then borrowed, then returned", async () => {
    expect(await listTitles({ list: 'person', personId: 'Sam' })).toEqual([
      'Échelle',
      'Drill',
      'Tent',
      'Old drill',
      'Pump',
      'Saw',
    ]);
  });
});

test.each(ITEM_SORTS)(
  'pages sorted by %s hold each of 90 equal items once',
  async sort => {
    await insertItems(dependencies, Array(90).fill({}));

    const pages = await Promise.all(
      [0, 1, 2].map(pageIndex => listPage({ ...LENT_QUERY, sort }, pageIndex)),
    );

    expect(pages.map(page => page.length)).toEqual([40, 40, 10]);
    expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(90);
  },
);

test('suggests the newest item of each title with a word that starts with the typed text', async () => {
  await insertItems(dependencies, [
    {
      title: 'Drill',
      categoryId: 'tools',
      photoPath: 'photos/drill.jpg',
      createdAt: '2027-03-03T08:00:00.000Z',
    },
    { title: 'drill' },
    { title: 'Hammer drill', returnedAt: '2027-03-05T08:00:00.000Z' },
    { title: 'Madrid guide' },
  ]);

  const suggestions = await dependencies.database.runRead(executor =>
    listTitleSuggestions(executor, 'DRI'),
  );

  expect(suggestions).toMatchObject([
    { title: 'Drill', categoryId: 'tools', photoPath: 'photos/drill.jpg' },
    { title: 'Hammer drill' },
  ]);
});

test('lists items with equal sort keys in insertion order', async () => {
  await insertItems(dependencies, [{ id: 'c' }, { id: 'a' }, { id: 'b' }]);

  const items = await listPage(LENT_QUERY);

  expect(items.map(({ id }) => id)).toEqual(['c', 'a', 'b']);
});

test.each([
  ['maya', ['Drill']],
  ['sam', []],
])(
  'after Sam is renamed to Maya, "%s" finds %j',
  async (searchText, expected) => {
    const { personId } = await addItem(dependencies, { personName: 'Sam' });

    await savePerson(dependencies, { id: personId, name: 'Maya', phone: '' });

    expect(await listTitles({ ...LENT_QUERY, searchText })).toEqual(expected);
  },
);
