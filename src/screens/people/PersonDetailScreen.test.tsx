import { screen } from '@testing-library/react-native';
import { renderAppWithItems } from '../../../test/renderApp';
import {
  doublePressButton,
  enterText,
  openPerson,
  pressButton,
} from '../../../test/screenActions';
import {
  getHeading,
  listRowLabels,
  listRowTitles,
} from '../../../test/screenQueries';
import * as deletedState from '../../components/common/DeletedState';

async function openPersonWithItems() {
  await renderAppWithItems([
    { title: 'Drill', direction: 'lent' },
    { title: 'Tent', direction: 'borrowed' },
  ]);
  await openPerson('Sam');
}

test('lists the items of both directions', async () => {
  await openPersonWithItems();

  expect(listRowLabels()).toEqual([
    'Drill, Lent to Sam, 9 days',
    'Tent, Borrowed from Sam, 9 days',
  ]);
});

test('explains an empty section', async () => {
  await openPersonWithItems();

  expect(screen.getByText('Nothing has been returned yet.')).toBeOnTheScreen();
});

test('asks for all lent items in one message to the saved number', async () => {
  const { linkOpener } = await renderAppWithItems([
    { title: 'Drill', loanDate: '2027-03-01' },
    { title: 'Ladder', loanDate: '2027-03-02' },
    { title: 'Atlas', loanDate: '2027-03-03' },
    { title: 'Tent', direction: 'borrowed' },
  ]);
  await openPerson('Sam');
  await pressButton('Edit');
  await enterText('Phone', '020 7946 0018');
  await pressButton('Save');

  await pressButton('Ask for all');
  await pressButton('Messages');

  expect(linkOpener.openedUrls.map(decodeURIComponent)).toEqual([
    [
      'sms:+442079460018&body=Hi Sam, hope all is well! Could I have these back?',
      '• Drill (lent 1 Mar)',
      '• Ladder (lent 2 Mar)',
      '• Atlas (lent 3 Mar)',
      'Thanks!',
    ].join('\n'),
  ]);
});

test('adds an item for the person and returns to them', async () => {
  await openPersonWithItems();

  await pressButton('Add item');
  await enterText('What is it?', 'Ladder');
  await pressButton('Save');

  expect(listRowTitles()).toEqual(['Drill', 'Ladder', 'Tent']);
});

describe('Return all', () => {
  test('marks the items of both directions returned', async () => {
    await openPersonWithItems();

    await pressButton('Return all');

    expect(screen.getByText('2 things marked returned')).toBeOnTheScreen();
    expect(screen.getAllByText('back 10 Mar')).toHaveLength(2);
  });

  test('is reversed by Undo, even after a double tap', async () => {
    await openPersonWithItems();
    await doublePressButton('Return all');

    await pressButton('Undo');

    expect(
      screen.getByText('Nothing has been returned yet.'),
    ).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('is blocked with an explanation while items are active', async () => {
    await openPersonWithItems();

    await pressButton('Delete');

    expect(
      screen.getByText(/^2 things are still out between you/),
    ).toBeOnTheScreen();
    await pressButton('OK');
    expect(getHeading('Sam')).toBeOnTheScreen();
  });

  test('names the number of history entries that it removes', async () => {
    await openPersonWithItems();
    await pressButton('Return all');

    await pressButton('Delete');

    expect(
      screen.getByText(/^This also deletes 2 history entries/),
    ).toBeOnTheScreen();
  });

  test('removes the person without rendering the deleted state', async () => {
    const renderDeletedState = jest.spyOn(deletedState, 'DeletedState');
    await openPersonWithItems();
    await pressButton('Return all');

    await pressButton('Delete');
    await pressButton('Delete');

    expect(getHeading('No people yet.')).toBeOnTheScreen();
    expect(renderDeletedState).not.toHaveBeenCalled();
  });
});
