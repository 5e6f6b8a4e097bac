import { screen } from '@testing-library/react-native';
import {
  renderAppWithItems,
  renderAppWithPhotoItem,
} from '../../../test/renderApp';
import {
  doublePressButton,
  enterText,
  fillNewItem,
  openItem,
  openPerson,
  pressButton,
  selectOption,
} from '../../../test/screenActions';
import {
  getButton,
  getFocusedInputLabel,
  getHeading,
  listRowTitles,
} from '../../../test/screenQueries';
import { listPhotoFiles } from '../../../test/storedData';
import * as choiceGrid from '../../components/common/ChoiceGrid';

describe('title suggestions', () => {
  test('copies the category and photo of an earlier item', async () => {
    await renderAppWithPhotoItem({ title: 'Drill', categoryId: 'tools' });
    await pressButton('Add item');

    await enterText('What is it?', 'dr');
    await pressButton('Use Drill');

    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Drill');
    expect(screen.getByRole('radio', { name: 'Tools' })).toBeChecked();
    expect(getButton('Change photo')).toBeOnTheScreen();
  });

  test('offers none while editing a saved item', async () => {
    await renderAppWithItems([{ title: 'Drill' }]);
    await openItem('Drill');
    await pressButton('Edit');

    await enterText('What is it?', 'dr');

    expect(screen.queryByRole('button', { name: 'Use Drill' })).toBeNull();
  });
});

describe('person', () => {
  async function openEditorWithKnownPerson() {
    const dependencies = await renderAppWithItems([{ personName: 'Sam' }]);
    await pressButton('Add item');
    await enterText('What is it?', 'Tent');
    return dependencies;
  }

  test('selects the existing person whose name is typed', async () => {
    await openEditorWithKnownPerson();

    await enterText('Who has it?', 'sam');

    expect(screen.getByRole('radio', { name: 'Sam' })).toBeChecked();
  });

  test('numbers the chips of two people with the same name', async () => {
    await openEditorWithKnownPerson();

    await enterText('Who has it?', 'Sam');
    await selectOption('Another Sam');
    await pressButton('Save');
    await pressButton('Add item');

    expect(screen.getByRole('radio', { name: 'Sam · 1' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Sam · 2' })).toBeOnTheScreen();
  });

  test('saves the name and number of a picked contact', async () => {
    const { contactPicker } = await openEditorWithKnownPerson();
    contactPicker.result = {
      status: 'picked',
      contact: { contactId: 'contact-1', name: 'Ada', phone: '020 7946 0018' },
    };

    await pressButton('Pick from contacts');
    await pressButton('Save');
    await openPerson('Ada');

    expect(screen.getByText('+44 20 7946 0018')).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(['Tent']);
  });

  test('opens one contact picker on a double tap', async () => {
    const { contactPicker } = await openEditorWithKnownPerson();
    const pickContact = jest.spyOn(contactPicker, 'pickContact');

    await doublePressButton('Pick from contacts');

    expect(pickContact).toHaveBeenCalledTimes(1);
  });

  test('falls back to typing when contacts are denied', async () => {
    const { contactPicker } = await openEditorWithKnownPerson();
    contactPicker.result = { status: 'denied' };

    await pressButton('Pick from contacts');
    await pressButton('Type the name');

    expect(getFocusedInputLabel()).toBe('Who has it?');
  });
});

describe('photo', () => {
  test('links to the settings when the camera is denied', async () => {
    const { linkOpener, photoPicker } = await renderAppWithItems([]);
    photoPicker.result = { status: 'denied' };
    await pressButton('Add item');
    await pressButton('Add photo');
    await pressButton('Take a photo');
    expect(getHeading('Camera access is off')).toBeOnTheScreen();

    await pressButton('Open settings');

    expect(linkOpener.settingsOpenCount).toBe(1);
  });

  test('removes the photo of a saved item', async () => {
    const dependencies = await renderAppWithPhotoItem({ title: 'Drill' });
    await openItem('Drill');
    await pressButton('Edit');

    await pressButton('Change photo');
    await pressButton('Remove photo');
    await pressButton('Save');

    expect(await listPhotoFiles(dependencies)).toEqual([]);
  });
});

describe('dates', () => {
  beforeEach(async () => {
    await renderAppWithItems([], { now: '2027-03-10T12:00' });
    await pressButton('Add item');
  });

  test('disables due dates before the loan date', async () => {
    await selectOption('Pick a due date');

    expect(
      screen.getByRole('radio', { name: 'Tuesday 9 March 2027' }),
    ).toBeDisabled();
  });

  test('disables loan dates in the future', async () => {
    await pressButton('Lent on');

    expect(
      screen.getByRole('radio', { name: 'Thursday 11 March 2027' }),
    ).toBeDisabled();
  });

  test('shows a hint when the reminder of the due date has passed', async () => {
    await selectOption('Pick a due date');
    await selectOption('Wednesday 10 March 2027');

    expect(
      screen.getByText('The 9:00 reminder for this day has already passed.'),
    ).toBeOnTheScreen();
  });
});

test('renders no category tile while typing continues', async () => {
  const renderGrid = jest.spyOn(choiceGrid, 'ChoiceGrid');
  await renderAppWithItems([]);
  await fillNewItem('T', 'S');
  renderGrid.mockClear();

  await enterText('What is it?', 'Te');
  await enterText('Who has it?', 'Sa');

  expect(renderGrid).not.toHaveBeenCalled();
});
