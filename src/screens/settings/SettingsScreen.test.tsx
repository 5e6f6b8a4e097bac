import { screen } from '@testing-library/react-native';
import { renderAppWithItems } from '../../../test/renderApp';
import {
  openItem,
  openTab,
  pressButton,
  selectOption,
} from '../../../test/screenActions';
import { getButton, getHeading } from '../../../test/screenQueries';
import { DARK_COLORS } from '../../constants/colors';

async function changeSetting(label: string, optionName: string) {
  await openTab('Settings');
  await pressButton(label);
  await selectOption(optionName);
}

test('moves pending reminders to the chosen hour', async () => {
  const { notifier } = await renderAppWithItems([{ dueDate: '2027-03-11' }]);

  await changeSetting('Reminder time', '18:00');

  expect(await notifier.getPendingNotifications()).toMatchObject([
    { triggerAt: '2027-03-11T18:00:00.000Z' },
  ]);
});

test('shows the reminder time in the 12-hour form of the phone', async () => {
  await renderAppWithItems([], { locale: { uses24HourClock: false } });

  await openTab('Settings');

  expect(screen.getByText('9:00 AM')).toBeOnTheScreen();
});

test('starts a request with the chosen tone and language', async () => {
  await renderAppWithItems([{ title: 'Drill' }]);
  await changeSetting('Message tone', 'Neutral');
  await changeSetting('Message language', 'Deutsch');

  await openTab('Lent');
  await openItem('Drill');
  await pressButton('Ask back');

  expect(screen.getByRole('radio', { name: 'Neutral' })).toBeChecked();
  expect(getButton('Message language: Deutsch')).toBeOnTheScreen();
});

test('applies the dark appearance to the app and the system UI', async () => {
  const { systemUi } = await renderAppWithItems([]);

  await changeSetting('Appearance', 'Dark');

  expect(getHeading('Settings')).toHaveStyle({ color: DARK_COLORS.text });
  expect(systemUi.state.appearance).toBe('dark');
});

test('keeps the old value and shows an error when the write fails', async () => {
  const { writeFaults } = await renderAppWithItems([]);
  writeFaults.failWritesFrom(0);

  await changeSetting('Message tone', 'Neutral');

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(getButton('Message tone')).toHaveTextContent(/Friendly/);
});

test('opens the privacy note', async () => {
  await renderAppWithItems([]);
  await openTab('Settings');

  await pressButton('Privacy');

  expect(screen.getByText(/^Backsoon has no account/)).toBeOnTheScreen();
});
