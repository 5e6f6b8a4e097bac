import { screen } from '@testing-library/react-native';
import { addItems } from '../../../test/builders';
import { listStoredItems } from '../../../test/csvFiles';
import { advanceTime } from '../../../test/fakeTimers';
import { renderApp } from '../../../test/renderApp';
import {
  buyPro,
  openTab,
  pressButton,
  searchItems,
  selectOption,
  toggleSwitch,
} from '../../../test/screenActions';
import { getButton, listRowTitles } from '../../../test/screenQueries';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../../test/testDependencies';

const TWO_ITEMS = 'Item,Who\nSaw,Sam\nTent,Maya';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function openImport() {
  await renderApp(dependencies);
  await openTab('Settings');
  await pressButton('Import CSV');
}

async function openFile(content: string | Uint8Array) {
  await openImport();
  dependencies.documentPicker.selectDocument('loans.csv', content);
  await pressButton('Choose a file');
}

async function assignColumn(columnName: RegExp, fieldName: string) {
  await pressButton(columnName);
  await selectOption(fieldName);
}

test('stays on the introduction when the picker is dismissed', async () => {
  await openImport();

  await pressButton('Choose a file');

  expect(screen.getByText('Two columns are enough')).toBeOnTheScreen();
});

test('returns to the introduction when reading is cancelled', async () => {
  jest
    .spyOn(dependencies.cacheFiles, 'readBytes')
    .mockImplementationOnce(async () => {
      await new Promise(resolve => setTimeout(resolve, 1000));
      return Buffer.from(TWO_ITEMS);
    });
  await openFile(TWO_ITEMS);

  await pressButton('Cancel');
  await advanceTime(2000);

  expect(screen.getByText('Two columns are enough')).toBeOnTheScreen();
});

test.each([
  ['a workbook', Buffer.from('504b03041400', 'hex'), /pick “CSV UTF-8”/],
  ['a header-only file', 'Item,Who\n', /nothing to import/],
])('explains why %s cannot be imported', async (_, content, message) => {
  await openFile(content);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('writes nothing during the preview', async () => {
  await openFile(TWO_ITEMS);

  expect(screen.getByText('Lent to Maya · 10 Mar')).toBeOnTheScreen();
  expect(await listStoredItems(dependencies)).toEqual([]);
});

test('shows a summary after the import', async () => {
  await openFile(TWO_ITEMS);

  await pressButton('Import 2 items');

  expect(screen.getByText('2 items imported')).toBeOnTheScreen();
});

test('lists the imported items', async () => {
  await openFile(TWO_ITEMS);
  await pressButton('Import 2 items');

  await pressButton('Done');
  await openTab('Lent');

  expect(screen.getByText('Tent')).toBeOnTheScreen();
});

test('lists a rejected row with its line number and reason', async () => {
  await openFile('Item,Who,Due\nSaw,Sam,\n\nTent,Maya,soon');

  expect(screen.getByText('Line 4')).toBeOnTheScreen();
  expect(
    screen.getByText(/^Due back: “soon” isn’t a full date/),
  ).toBeOnTheScreen();
});

test('lists the rows that match existing items', async () => {
  await addItems(dependencies, 1);
  await openFile('Item,Who\nItem 1,Sam\nTent,Maya');

  await selectOption('Already there');

  expect(screen.getByText('Item 1')).toBeOnTheScreen();
  expect(screen.queryByText('Tent')).toBeNull();
});

test('offers no import when nothing is new', async () => {
  await addItems(dependencies, 1);

  await openFile('Item,Who\nItem 1,Sam');

  expect(screen.getByText(/nothing new to add/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test.each([
  ['Shelf', 'A', 'Columns left out: “Shelf”.'],
  [
    'Category',
    'Camping',
    'Your own categories need Pro, so items in “Camping” go in Other.',
  ],
  ['Amount', '20', '1 item has an amount, so it goes in Money.'],
  [
    'Returned',
    'yes',
    '1 returned item has no return date. It’s recorded as returned today.',
  ],
])(
  'shows a notice for the column %s with the value %s',
  async (header, cell, notice) => {
    await openFile(`Item,Who,${header}\nTent,Sam,${cell}`);

    expect(screen.getByText(notice)).toBeOnTheScreen();
  },
);

test.each([
  [/^4 March 2027/, '2027-03-04'],
  [/^3 April 2027/, '2027-04-03'],
])(
  'asks what 4.3.2027 means and applies the answer %s',
  async (answer, dueDate) => {
    await openFile('Item,Who,Due\nSaw,Sam,4.3.2027');
    expect(
      screen.getByText(/Line 2 has the date “4.3.2027”/),
    ).toBeOnTheScreen();

    await pressButton(answer);
    await pressButton('Import 1 item');

    expect(await listStoredItems(dependencies)).toMatchObject([{ dueDate }]);
  },
);

test('says that a Money row with a quantity goes in Other', async () => {
  await openFile('Item,Who,Category,Qty\nCoins,Sam,Money,3');

  expect(
    screen.getByText(
      'Money holds amounts, so items with a quantity go in Other.',
    ),
  ).toBeOnTheScreen();
});

test('requires a person column before the preview', async () => {
  await openFile('Item,Pal\nSaw,Sam');

  expect(getButton('Show preview')).toBeDisabled();
});

test('imports a file without a header once its columns are assigned', async () => {
  await openFile('Saw,Sam\nTent,Maya');

  await toggleSwitch('Line 1 holds column names');
  await assignColumn(/^Column 1/, 'Item');
  await assignColumn(/^Column 2/, 'Person');
  await pressButton('Show preview');
  await pressButton('Import 2 items');

  expect(await listStoredItems(dependencies)).toMatchObject([
    { title: 'Saw', personName: 'Sam' },
    { title: 'Tent', personName: 'Maya' },
  ]);
});

test('reassigns a column from the preview', async () => {
  await openFile('Item,Who,Due\nSaw,Sam,soon');

  await pressButton(/^Columns/);
  await assignColumn(/^Due/, 'Note');
  await pressButton('Show preview');
  await pressButton('Import 1 item');

  expect(await listStoredItems(dependencies)).toMatchObject([
    { note: 'soon', dueDate: null },
  ]);
});

test('goes back from the columns to the preview', async () => {
  await openFile(TWO_ITEMS);
  await pressButton(/^Columns/);

  await pressButton('Back');

  expect(screen.getByText('loans.csv')).toBeOnTheScreen();
});

test('changes the direction of rows that state none', async () => {
  await openFile(TWO_ITEMS);

  await pressButton(/^Lent or borrowed/);
  await selectOption('I borrowed');

  expect(screen.getByText(/^Borrowed from Maya/)).toBeOnTheScreen();
});

test('imports past the free limit only after the purchase', async () => {
  await addItems(dependencies, 4);
  await openFile(TWO_ITEMS);

  await pressButton('Import 2 items');
  expect(await listStoredItems(dependencies)).toHaveLength(4);
  await buyPro();

  expect(screen.getByText('2 items imported')).toBeOnTheScreen();
});

test('keeps the preview after a failed write', async () => {
  await openFile(TWO_ITEMS);
  dependencies.writeFaults.failWriteAt(0);

  await pressButton('Import 2 items');

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(getButton('Import 2 items')).toBeOnTheScreen();
});

test('clears a search that would hide the imported items', async () => {
  await addItems(dependencies, 1, () => ({ title: 'Drill' }));
  dependencies.documentPicker.selectDocument('loans.csv', TWO_ITEMS);
  await renderApp(dependencies);
  await searchItems('drill');
  await openTab('Settings');
  await pressButton('Import CSV');
  await pressButton('Choose a file');

  await pressButton('Import 2 items');
  await pressButton('Done');
  await openTab('Lent');

  expect(listRowTitles().sort()).toEqual(['Drill', 'Saw', 'Tent']);
});
