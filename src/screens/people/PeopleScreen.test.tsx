import { screen } from '@testing-library/react-native';
import { renderAppWithItems } from '../../../test/renderApp';
import { enterText, openTab, pressButton } from '../../../test/screenActions';
import {
  getButton,
  getFocusedInputLabel,
  getHeading,
} from '../../../test/screenQueries';

async function openEmptyPersonForm() {
  const dependencies = await renderAppWithItems([{ personName: 'Sam' }]);
  await openTab('People');
  await pressButton('Add person');
  return dependencies;
}

test('is empty on a fresh install', async () => {
  await renderAppWithItems([]);

  await openTab('People');

  expect(getHeading('No people yet.')).toBeOnTheScreen();
});

test('shows the lent, borrowed and overdue counts', async () => {
  await renderAppWithItems([
    { dueDate: '2027-03-09' },
    { dueDate: null },
    { direction: 'borrowed' },
  ]);

  await openTab('People');

  expect(getButton('Sam, 2 lent · 1 borrowed, 1 overdue')).toBeOnTheScreen();
});

test('finds a person by search', async () => {
  await renderAppWithItems([{ personName: 'Sam' }, { personName: 'Łukasz' }]);
  await openTab('People');

  await enterText('Search people', 'lukasz');

  expect(getButton('Łukasz')).toBeOnTheScreen();
  expect(screen.queryByText('Sam')).toBeNull();
});

test('lists a typed person even after a search for another', async () => {
  await renderAppWithItems([{ personName: 'Sam' }]);
  await openTab('People');
  await enterText('Search people', 'sam');

  await pressButton('Add person');
  await enterText('Name', 'Ada');
  await pressButton('Save');

  expect(getButton('Ada, Nothing out')).toBeOnTheScreen();
});

test('shows a hint for a duplicate name', async () => {
  await openEmptyPersonForm();

  await enterText('Name', 'Sam');

  expect(
    screen.getByText('You already have another person with this name.'),
  ).toBeOnTheScreen();
});

test('lists a contact once when it is picked twice', async () => {
  const { contactPicker } = await openEmptyPersonForm();
  contactPicker.result = {
    status: 'picked',
    contact: { contactId: 'contact-1', name: 'Ada', phone: null },
  };

  await pressButton('Pick from contacts');
  await pressButton('Add person');
  await pressButton('Pick from contacts');

  expect(screen.getAllByText('Ada')).toHaveLength(1);
});

test('falls back to typing when contacts are denied', async () => {
  const { contactPicker } = await openEmptyPersonForm();
  contactPicker.result = { status: 'denied' };

  await pressButton('Pick from contacts');
  await pressButton('Type the name');

  expect(getFocusedInputLabel()).toBe('Name');
});

test('asks before discarding a typed name', async () => {
  await openEmptyPersonForm();
  await enterText('Name', 'Ada');

  await pressButton('Close');

  expect(getHeading('Discard changes?')).toBeOnTheScreen();
});
