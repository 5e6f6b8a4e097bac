import { addItem } from '../../../test/builders';
import { renderApp, renderAppWithItems } from '../../../test/renderApp';
import {
  openItem,
  pressButton,
  searchItems,
  selectOption,
} from '../../../test/screenActions';
import {
  getHeading,
  listRowLabels,
  listRowTitles,
} from '../../../test/screenQueries';
import { createTestDependencies } from '../../../test/testDependencies';
import { markItemsReturned } from '../../services/items/returns';

async function openHistory() {
  const dependencies = await createTestDependencies();
  const drill = await addItem(dependencies, {
    title: 'Drill',
    dueDate: '2027-03-08',
  });
  const tent = await addItem(dependencies, { title: 'Tent' });
  await markItemsReturned(dependencies, [drill.id, tent.id]);
  await renderApp(dependencies);
  await pressButton('History');
}

test('is empty while every item is active', async () => {
  await renderAppWithItems([{ title: 'Drill' }]);

  await pressButton('History');

  expect(getHeading('Nothing returned yet')).toBeOnTheScreen();
});

test('finds a returned item by search', async () => {
  await openHistory();

  await searchItems('tent');

  expect(listRowLabels()).toEqual(['Tent, Lent to Sam, 9 days, back 10 Mar']);
});

test('moves an item back to the list on "Undo returned"', async () => {
  await openHistory();

  await pressButton('Undo returned: Drill');

  expect(listRowTitles()).toEqual(['Tent']);
  await pressButton('Back');
  expect(listRowTitles()).toEqual(['Drill']);
});

test('lends a returned item again in two taps', async () => {
  await openHistory();
  await openItem('Drill');

  await pressButton('Lend again');
  await pressButton('Save');

  expect(listRowLabels()).toEqual(['Drill, Lent to Sam, 0 days, due 17 Mar']);
});

test('corrects the date of a return', async () => {
  await openHistory();
  await openItem('Drill');

  await pressButton('Returned on');
  await selectOption('Friday 5 March 2027');
  await pressButton('Back');

  expect(listRowLabels()).toContain('Drill, Lent to Sam, 4 days, back 5 Mar');
});
