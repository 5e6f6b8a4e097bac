import { fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { addItems } from '../../../test/builders';
import {
  advanceTime,
  triggerEvent,
  waitUntilSettled,
} from '../../../test/fakeTimers';
import { renderApp, renderAppWithItems } from '../../../test/renderApp';
import {
  openItem,
  openTab,
  pressButton,
  selectOption,
} from '../../../test/screenActions';
import {
  getButton,
  getHeading,
  listRowLabels,
  listRowTitles,
} from '../../../test/screenQueries';
import { createTestDependencies } from '../../../test/testDependencies';
import { setTimeZone } from '../../../test/timeZone';
import { LIGHT_COLORS } from '../../constants/colors';

describe('states', () => {
  test('shows both lists as empty on a fresh install', async () => {
    await renderAppWithItems([]);
    expect(getHeading('Nothing lent yet')).toBeOnTheScreen();

    await openTab('Borrowed');

    expect(getHeading('Nothing borrowed yet')).toBeOnTheScreen();
  });

  test('shows a skeleton, not the empty state, while loading', async () => {
    const { database } = await renderAppWithItems([]);
    jest.spyOn(database, 'runRead').mockReturnValue(new Promise(() => {}));

    await openTab('Borrowed');

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Nothing borrowed yet')).toBeNull();
  });

  test('loads the list on Retry after a failed read', async () => {
    const { database } = await renderAppWithItems([{ direction: 'borrowed' }]);
    const runRead = jest
      .spyOn(database, 'runRead')
      .mockRejectedValue(new Error('read failed'));
    await openTab('Borrowed');
    runRead.mockRestore();

    await pressButton('Retry');

    expect(listRowLabels()).toEqual(['Drill, Borrowed from Sam, 9 days']);
  });
});

test('loads the second page when the list is scrolled to its end', async () => {
  const dependencies = await createTestDependencies({ isPro: true });
  await addItems(dependencies, 41, index => ({
    loanDate: index < 40 ? '2027-03-01' : '2027-03-02',
  }));
  await renderApp(dependencies);

  // Each row measures 100 points in tests.
  fireEvent.scroll(screen.getByRole('searchbox'), {
    nativeEvent: { contentOffset: { x: 0, y: 3500 } },
  });
  await waitUntilSettled();

  expect(listRowTitles().at(-1)).toBe('Item 41');
});

describe('dates', () => {
  test('highlights only the row whose due date is set to yesterday', async () => {
    await renderAppWithItems([
      { title: 'Drill' },
      { title: 'Tent', dueDate: '2027-03-13' },
    ]);
    await openItem('Drill');
    await pressButton('Edit');
    await selectOption('Pick a due date');
    await selectOption('Tuesday 9 March 2027');
    await pressButton('Save');
    await pressButton('Back');

    expect(within(getButton('Drill')).getByText('overdue')).toBeOnTheScreen();
    expect(within(getButton('Tent')).queryByText('overdue')).toBeNull();
    expect(screen.getByText('due 9 Mar')).toHaveStyle({
      color: LIGHT_COLORS.error,
    });
    expect(screen.getByText('due 13 Mar')).toHaveStyle({
      color: LIGHT_COLORS.secondaryText,
    });
  });

  test('keeps an item due today on time in Los Angeles at 17:00', async () => {
    setTimeZone('America/Los_Angeles');

    await renderAppWithItems(
      [{ loanDate: '2027-06-10', dueDate: '2027-06-15' }],
      { now: '2027-06-15T17:00' },
    );

    expect(listRowLabels()).toEqual(['Drill, Lent to Sam, 5 days, due 15 Jun']);
  });

  test('uses the singular for one day', async () => {
    await renderAppWithItems([{ loanDate: '2027-03-09' }]);

    expect(screen.getByText('1 day')).toBeOnTheScreen();
  });

  test('updates a list that is left open over midnight', async () => {
    const { clock } = await renderAppWithItems([{ dueDate: '2027-03-10' }], {
      now: '2027-03-10T23:59:58',
    });

    clock.setNow('2027-03-11T00:00');
    await advanceTime(2000);
    await waitUntilSettled();

    expect(listRowLabels()).toEqual([
      'Drill, Lent to Sam, 10 days, due 10 Mar, overdue',
    ]);
  });

  test('updates the day count on return to the foreground', async () => {
    const { clock, device } = await renderAppWithItems([{ title: 'Drill' }]);

    clock.setNow('2027-03-15T08:00');
    await triggerEvent(device.enterForeground);

    expect(listRowLabels()).toEqual(['Drill, Lent to Sam, 14 days']);
  });
});

describe('row actions', () => {
  async function renderAndSwipeRow(translationX: number) {
    await renderAppWithItems([{ id: 'drill' }]);
    await triggerEvent(() =>
      fireGestureHandler(getByGestureTestId('swipe:drill'), [
        { state: State.ACTIVE, translationX },
        { state: State.END, translationX },
      ]),
    );
  }

  async function renderAndRunAccessibilityAction(actionName: string) {
    await renderAppWithItems([{ title: 'Drill' }]);
    fireEvent(getButton('Drill'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await waitUntilSettled();
  }

  test('marks the item returned on a swipe towards the end', async () => {
    await renderAndSwipeRow(100);

    expect(getHeading('Everything is back')).toBeOnTheScreen();
  });

  test('opens the request on a swipe towards the start', async () => {
    await renderAndSwipeRow(-100);

    expect(getHeading('Ask Sam for it back')).toBeOnTheScreen();
  });

  test('ignores a short swipe', async () => {
    await renderAndSwipeRow(40);

    expect(listRowTitles()).toEqual(['Drill']);
  });

  test('restores a swiped row on Undo', async () => {
    await renderAndSwipeRow(100);

    await pressButton('Undo');

    expect(listRowTitles()).toEqual(['Drill']);
  });

  test.each([
    ['Returned', 'Everything is back'],
    ['Ask back', 'Ask Sam for it back'],
  ])(
    'offers "%s" as an accessibility action',
    async (actionName, expectedHeading) => {
      await renderAndRunAccessibilityAction(actionName);

      expect(getHeading(expectedHeading)).toBeOnTheScreen();
    },
  );

  test('offers no request on a borrowed row', async () => {
    await renderAppWithItems([{ direction: 'borrowed' }]);

    await openTab('Borrowed');

    expect(getButton('Drill')).toHaveProp('accessibilityActions', [
      { name: 'Returned', label: 'Returned' },
    ]);
  });
});
