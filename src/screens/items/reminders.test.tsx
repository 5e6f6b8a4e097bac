import { screen } from '@testing-library/react-native';
import { addItem } from '../../../test/builders';
import { triggerEvent } from '../../../test/fakeTimers';
import { renderApp, renderAppWithItems } from '../../../test/renderApp';
import {
  fillNewItem,
  openItem,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../test/screenActions';
import { listRowTitles } from '../../../test/screenQueries';
import { createTestDependencies } from '../../../test/testDependencies';

const OFF_BANNER = /^Reminders are off/;

async function saveLoanDueTomorrow() {
  await fillNewItem('Drill', 'Sam');
  await selectOption('Pick a due date');
  await selectOption('Thursday 11 March 2027');
  await toggleSwitch('Remind again after 3 days');
  await pressButton('Save');
}

async function renderWithRemindersOff() {
  const dependencies = await createTestDependencies();
  dependencies.notifier.setPermission('denied');
  await addItem(dependencies, { dueDate: '2027-03-11' });
  await renderApp(dependencies);
  return dependencies;
}

test('does not ask for permission at launch', async () => {
  const { notifier } = await renderAppWithItems([]);

  expect(notifier.getPermission()).toBe('undetermined');
});

test('schedules the due date and the follow-up at the reminder hour', async () => {
  const { notifier } = await renderAppWithItems([]);

  await saveLoanDueTomorrow();

  expect(await notifier.getPendingNotifications()).toMatchObject([
    { triggerAt: '2027-03-11T09:00:00.000Z' },
    { triggerAt: '2027-03-14T09:00:00.000Z' },
  ]);
});

test('removes both reminders when the item is marked returned', async () => {
  const { notifier } = await renderAppWithItems([
    { dueDate: '2027-03-11', remind3: true },
  ]);
  expect(await notifier.getPendingNotifications()).toHaveLength(2);

  await openItem('Drill');
  await pressButton('Returned');

  expect(await notifier.getPendingNotifications()).toEqual([]);
});

test('shows the upcoming reminders on the item', async () => {
  await renderAppWithItems([{ dueDate: '2027-03-11', remind3: true }]);

  await openItem('Drill');

  expect(screen.getByText('11 Mar, 14 Mar at 9:00')).toBeOnTheScreen();
});

describe('reminders-off banner', () => {
  test('appears above the saved item when permission is denied', async () => {
    const { notifier } = await renderAppWithItems([]);
    notifier.setPermission('denied');

    await saveLoanDueTomorrow();

    expect(listRowTitles()).toEqual(['Drill']);
    expect(screen.getByText(OFF_BANNER)).toBeOnTheScreen();
  });

  test('appears when scheduling fails', async () => {
    const { notifier } = await renderAppWithItems([]);
    notifier.setSchedulingFails(true);

    await saveLoanDueTomorrow();

    expect(screen.getByText(OFF_BANNER)).toBeOnTheScreen();
  });

  test('links to the settings of the phone', async () => {
    const { linkOpener } = await renderWithRemindersOff();

    await pressButton('Open settings');

    expect(linkOpener.settingsOpenCount).toBe(1);
  });

  test('clears, with reminders scheduled, once permission is granted', async () => {
    const { device, notifier } = await renderWithRemindersOff();

    notifier.setPermission('granted');
    await triggerEvent(device.enterForeground);

    expect(screen.queryByText(OFF_BANNER)).toBeNull();
    expect(await notifier.getPendingNotifications()).toHaveLength(1);
  });
});
