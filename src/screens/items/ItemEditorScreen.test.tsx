import { screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { buildJpegBytes } from '../../../test/builders';
import { triggerEvent } from '../../../test/fakeTimers';
import { renderAppWithItems } from '../../../test/renderApp';
import {
  doublePressButton,
  enterText,
  fillNewItem,
  openTab,
  pressButton,
  selectOption,
} from '../../../test/screenActions';
import {
  getFocusedInputLabel,
  getHeading,
  listRowLabels,
  listRowTitles,
} from '../../../test/screenQueries';
import { listPhotoFiles } from '../../../test/storedData';

describe('saving', () => {
  test('lists a new loan with its day count and due date', async () => {
    const dependencies = await renderAppWithItems([], {
      now: '2027-03-10T08:00',
    });
    dependencies.photoPicker.result = {
      status: 'picked',
      uri: dependencies.addTemporaryFile(buildJpegBytes()),
    };

    await fillNewItem('Drill', 'Sam');
    await pressButton('Add photo');
    await pressButton('Take a photo');
    await selectOption('Tools');
    await pressButton('Lent on');
    await selectOption('Monday 1 March 2027');
    await selectOption('Pick a due date');
    await selectOption('Saturday 13 March 2027');
    await pressButton('Save');

    expect(listRowLabels()).toEqual(['Drill, Lent to Sam, 9 days, due 13 Mar']);
    expect(await listPhotoFiles(dependencies)).toHaveLength(1);
  });

  test('presets the direction of the current list', async () => {
    await renderAppWithItems([]);
    await openTab('Borrowed');

    await pressButton('Add item');

    expect(screen.getByRole('radio', { name: 'I borrowed' })).toBeChecked();
  });

  test('opens the list of the saved direction', async () => {
    await renderAppWithItems([]);
    await fillNewItem('Tent', 'Ada');

    await selectOption('I borrowed');
    await pressButton('Save');

    expect(listRowLabels()).toEqual(['Tent, Borrowed from Ada, 0 days']);
  });

  test('saves once on a double tap', async () => {
    const { systemUi } = await renderAppWithItems([]);
    await fillNewItem('Drill', 'Sam');

    await doublePressButton('Save');

    expect(listRowTitles()).toEqual(['Drill']);
    expect(systemUi.state.hapticCount).toBe(1);
  });

  test('shows an error under each missing field', async () => {
    await renderAppWithItems([]);
    await pressButton('Add item');

    await pressButton('Save');

    expect(
      screen.getByRole('alert', { name: 'Enter what it is.' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('alert', { name: 'Enter a name.' }),
    ).toBeOnTheScreen();
  });

  test('blurs the current input and focuses the invalid one', async () => {
    await renderAppWithItems([]);
    await fillNewItem('Drill', '');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Save');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
    expect(getFocusedInputLabel()).toBe('Who has it?');
  });

  test('keeps the draft for another attempt after a failed save', async () => {
    const { writeFaults } = await renderAppWithItems([]);
    await fillNewItem('Drill', 'Sam');
    writeFaults.failWriteAt(0);
    await pressButton('Save');
    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();

    await pressButton('Save');

    expect(listRowLabels()).toEqual(['Drill, Lent to Sam, 0 days']);
  });
});

describe('"Save and add another"', () => {
  beforeEach(async () => {
    await renderAppWithItems([]);
    await fillNewItem('Drill', 'Sam');
    await selectOption('1 week');
    await pressButton('Save and add another');
  });

  test('keeps the person and dates for the next item', async () => {
    await enterText('What is it?', 'Tent');
    await pressButton('Save');

    expect(listRowLabels().sort()).toEqual([
      'Drill, Lent to Sam, 0 days, due 17 Mar',
      'Tent, Lent to Sam, 0 days, due 17 Mar',
    ]);
  });

  test('starts with an empty, focused title and no error', () => {
    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('');
    expect(screen.getByLabelText('What is it?')).toHaveProp('autoFocus', true);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('does not validate the next item before its own save', async () => {
    await enterText('Who has it?', '');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('closes the untouched next item without a confirmation', async () => {
    await pressButton('Cancel');

    expect(listRowTitles()).toEqual(['Drill']);
  });

  test('asks before discarding an edited next item', async () => {
    await enterText('What is it?', 'Tent');
    await pressButton('Cancel');

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('keeps the draft on "Keep editing"', async () => {
    await renderAppWithItems([]);
    await fillNewItem('Drill', 'Sam');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Drill');
  });

  test('saves nothing on "Discard"', async () => {
    await renderAppWithItems([]);
    await fillNewItem('Drill', 'Sam');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(getHeading('Nothing lent yet')).toBeOnTheScreen();
  });

  test('asks before Android Back discards the draft', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderAppWithItems([]);
    const [, handleNavigatorBack] = addBackListener.mock.calls[0]!;
    await fillNewItem('Drill', 'Sam');

    await triggerEvent(() =>
      handleNavigatorBack({ type: 'hardwareBackPress', timeStamp: 0 }),
    );

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });

  test('closes only the calendar on Android Back', async () => {
    const { device } = await renderAppWithItems([]);
    await fillNewItem('Drill', 'Sam');
    await selectOption('Pick a due date');

    await triggerEvent(device.pressBackButton);

    expect(screen.queryByText('March 2027')).toBeNull();
    expect(getHeading('New item')).toBeOnTheScreen();
  });
});
