import { screen } from '@testing-library/react-native';
import { addItem } from '../../test/builders';
import { triggerEvent } from '../../test/fakeTimers';
import { renderApp, renderAppWithItems } from '../../test/renderApp';
import {
  enterText,
  openItem,
  openTab,
  pressButton,
  searchItems,
} from '../../test/screenActions';
import { getHeading, listRowTitles } from '../../test/screenQueries';
import { createTestDependencies } from '../../test/testDependencies';
import type { NotificationEvent } from '../types/notifier';

const ITEM_TAP: NotificationEvent = {
  type: 'opened',
  target: { type: 'item', itemId: 'tent' },
};
const SUMMARY_TAP: NotificationEvent = {
  type: 'opened',
  target: { type: 'list', direction: 'lent' },
};

/** Launches the app with a drill and a tent, and returns a function that delivers an event. */
async function renderWithNotifier() {
  const { notifier } = await renderAppWithItems([
    { title: 'Drill', dueDate: '2027-03-10' },
    { id: 'tent', title: 'Tent', dueDate: '2027-03-11' },
  ]);
  return (event: NotificationEvent) =>
    triggerEvent(() => notifier.emitEvent(event));
}

describe('a tap on a reminder', () => {
  test('opens its item above the list from a cold start', async () => {
    const dependencies = await createTestDependencies();
    await addItem(dependencies, { id: 'tent', title: 'Tent' });
    await dependencies.notifier.emitEvent(ITEM_TAP);

    await renderApp(dependencies);

    expect(getHeading('Tent')).toBeOnTheScreen();
    await pressButton('Back');
    expect(listRowTitles()).toEqual(['Tent']);
  });

  test('explains that the item has been deleted, with a way back', async () => {
    const { notifier } = await renderAppWithItems([]);

    await triggerEvent(() => notifier.emitEvent(ITEM_TAP));

    expect(screen.getByText('This item has been deleted.')).toBeOnTheScreen();
    await pressButton('Back to the list');
    expect(getHeading('Nothing lent yet')).toBeOnTheScreen();
  });

  test('does not stack the item on itself', async () => {
    const deliverEvent = await renderWithNotifier();
    await openItem('Tent');

    await deliverEvent(ITEM_TAP);
    await pressButton('Back');

    expect(getHeading('Lent')).toBeOnTheScreen();
  });

  test('closes an open sheet', async () => {
    const deliverEvent = await renderWithNotifier();
    await pressButton('Category');

    await deliverEvent(ITEM_TAP);

    expect(getHeading('Tent')).toBeOnTheScreen();
  });

  test('cancels an open dialog', async () => {
    const deliverEvent = await renderWithNotifier();
    await openItem('Drill');
    await pressButton('Delete');

    await deliverEvent(ITEM_TAP);

    expect(getHeading('Tent')).toBeOnTheScreen();
    await pressButton('Back');
    expect(getHeading('Drill')).toBeOnTheScreen();
  });

  test.each([
    ['Keep editing', 'Ask Sam for it back'],
    ['Discard', 'Tent'],
  ])(
    'asks about an edited sheet, and "%s" leads to "%s"',
    async (answer, expectedHeading) => {
      const deliverEvent = await renderWithNotifier();
      await openItem('Drill');
      await pressButton('Ask back');
      await enterText('Message', 'Drill please');

      await deliverEvent(ITEM_TAP);
      await pressButton(answer);

      expect(getHeading(expectedHeading)).toBeOnTheScreen();
    },
  );

  test('keeps a draft in the editor below the item', async () => {
    const deliverEvent = await renderWithNotifier();
    await pressButton('Add item');
    await enterText('What is it?', 'Ladder');

    await deliverEvent(ITEM_TAP);
    await pressButton('Edit');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Ladder');
  });
});

describe('a tap on a summary', () => {
  test('opens the list of its direction from a cold start', async () => {
    const dependencies = await createTestDependencies();
    await dependencies.notifier.emitEvent({
      type: 'opened',
      target: { type: 'list', direction: 'borrowed' },
    });

    await renderApp(dependencies);

    expect(getHeading('Borrowed')).toBeOnTheScreen();
  });

  test('opens the unfiltered list from another tab', async () => {
    const deliverEvent = await renderWithNotifier();
    await searchItems('tent');
    await openTab('People');

    await deliverEvent(SUMMARY_TAP);

    expect(listRowTitles()).toEqual(['Drill', 'Tent']);
  });

  test('asks before closing an edited form', async () => {
    const deliverEvent = await renderWithNotifier();
    await pressButton('Add item');
    await enterText('What is it?', 'Ladder');

    await deliverEvent(SUMMARY_TAP);
    await pressButton('Discard');

    expect(getHeading('Lent')).toBeOnTheScreen();
  });
});

test('the Returned action updates the open list', async () => {
  const deliverEvent = await renderWithNotifier();

  await deliverEvent({ type: 'returnedActionPressed', itemId: 'tent' });

  expect(listRowTitles()).toEqual(['Drill']);
});
