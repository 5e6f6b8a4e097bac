import { screen } from '@testing-library/react-native';
import { addItem } from '../../../test/builders';
import { renderApp, renderAppWithItems } from '../../../test/renderApp';
import {
  enterText,
  fillNewItem,
  openItem,
  openPerson,
  openTab,
  pressButton,
  searchItems,
  selectOption,
} from '../../../test/screenActions';
import {
  getButton,
  getHeading,
  listRowTitles,
} from '../../../test/screenQueries';
import { createTestDependencies } from '../../../test/testDependencies';
import * as itemRowText from '../../i18n/itemRowText';
import { saveCategory } from '../../services/categories';

const ITEMS = [
  {
    title: 'World atlas',
    categoryId: 'books',
    personName: 'Sam',
    dueDate: '2027-03-11',
  },
  {
    title: 'Novel',
    categoryId: 'books',
    personName: 'Ada',
    dueDate: '2027-03-12',
  },
  {
    title: 'Atlas drill',
    categoryId: 'tools',
    personName: 'Sam',
    dueDate: '2027-03-13',
  },
];

async function selectFilter(filterName: string, optionName: string) {
  await pressButton(filterName);
  await selectOption(optionName);
}

test('shows only the items that match both category and search', async () => {
  await renderAppWithItems(ITEMS);

  await selectFilter('Category', 'Books');
  await searchItems('atlas');

  expect(listRowTitles()).toEqual(['World atlas']);
});

test('shows the full list after the filters are cleared', async () => {
  await renderAppWithItems(ITEMS);
  await selectFilter('Category', 'Books');
  await searchItems('atlas');

  await pressButton('Clear filters');

  expect(listRowTitles()).toEqual(['World atlas', 'Novel', 'Atlas drill']);
});

test('filters by person', async () => {
  await renderAppWithItems(ITEMS);

  await selectFilter('Person', 'Ada');

  expect(listRowTitles()).toEqual(['Novel']);
});

test('sorts by title', async () => {
  await renderAppWithItems(ITEMS);

  await selectFilter('Sort: Due first', 'A to Z');

  expect(listRowTitles()).toEqual(['Atlas drill', 'Novel', 'World atlas']);
});

test('offers to clear a search without results', async () => {
  await renderAppWithItems(ITEMS);

  await searchItems('kayak');

  expect(getHeading('No matches')).toBeOnTheScreen();
  expect(getButton('Clear filters')).toBeOnTheScreen();
});

test('keeps the search input mounted while its results change', async () => {
  await renderAppWithItems(ITEMS);
  const input = screen.getByRole('searchbox');

  await searchItems('kayak');

  expect(input).toBeOnTheScreen();
});

test('clears a search that would hide a new item', async () => {
  await renderAppWithItems(ITEMS);
  await searchItems('atlas');

  await pressButton('Add item');
  await enterText('What is it?', 'Tent');
  await selectOption('Ada');
  await pressButton('Save');

  expect(listRowTitles()).toContain('Tent');
});

test('keeps the search after an edit', async () => {
  await renderAppWithItems(ITEMS);
  await searchItems('novel');

  await openItem('Novel');
  await pressButton('Edit');
  await pressButton('Save');
  await pressButton('Back');

  expect(listRowTitles()).toEqual(['Novel']);
});

test('shows the new name of a renamed person on the filter', async () => {
  await renderAppWithItems(ITEMS);
  await selectFilter('Person', 'Ada');

  await openPerson('Ada');
  await pressButton('Edit');
  await enterText('Name', 'Adele');
  await pressButton('Save');
  await pressButton('Back');
  await openTab('Lent');

  expect(getButton('Person: Adele')).toBeOnTheScreen();
});

test('drops the filter on a deleted person', async () => {
  await renderAppWithItems(ITEMS);
  await selectFilter('Person', 'Ada');

  await openPerson('Ada');
  await pressButton('Return all');
  await pressButton('Delete');
  await pressButton('Delete');
  await openTab('Lent');

  expect(listRowTitles()).toEqual(['World atlas', 'Atlas drill']);
});

test('drops the filter on a deleted category', async () => {
  const dependencies = await createTestDependencies({ isPro: true });
  await saveCategory(dependencies, {
    id: 'camping',
    name: 'Camping',
    icon: 'tent',
  });
  await addItem(dependencies);
  await renderApp(dependencies);
  await selectFilter('Category', 'Camping');

  await openTab('Settings');
  await pressButton('Categories');
  await pressButton('Camping');
  await pressButton('Delete');
  await pressButton('Back');
  await openTab('Lent');

  expect(listRowTitles()).toEqual(['Drill']);
});

describe('row renders', () => {
  // Each render of a row builds its label once.
  const describeItemRow = jest.spyOn(itemRowText, 'describeItemRow');

  beforeEach(async () => {
    await renderAppWithItems(ITEMS);
    describeItemRow.mockClear();
  });

  test('renders no unchanged row while typing a search', async () => {
    await searchItems('at');
    await searchItems('atlas');

    expect(listRowTitles()).toEqual(['World atlas', 'Atlas drill']);
    expect(describeItemRow).not.toHaveBeenCalled();
  });

  test('renders no row while typing in the editor', async () => {
    await fillNewItem('Tent', 'Sam');

    expect(describeItemRow).not.toHaveBeenCalled();
  });

  test('renders only the new row after a save', async () => {
    await pressButton('Add item');
    await enterText('What is it?', 'Tent');
    await selectOption('Ada');
    await pressButton('Save');

    expect(describeItemRow.mock.calls.map(([, item]) => item.title)).toEqual([
      'Tent',
    ]);
  });
});
