import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { DraftValues } from '../../../test/builders';
import { advanceTime, triggerEvent } from '../../../test/fakeTimers';
import {
  renderAppWithItems,
  renderAppWithPhotoItem,
} from '../../../test/renderApp';
import {
  doublePressButton,
  openItem,
  openPerson,
  pressButton,
  selectOption,
} from '../../../test/screenActions';
import {
  getButton,
  getHeading,
  listRowTitles,
} from '../../../test/screenQueries';
import * as deletedState from '../../components/common/DeletedState';

async function openDrill(values: DraftValues = {}) {
  const dependencies = await renderAppWithItems([
    { title: 'Drill', ...values },
  ]);
  await openItem('Drill');
  return dependencies;
}

test('opens the photo full screen', async () => {
  await renderAppWithPhotoItem({ title: 'Drill' });
  await openItem('Drill');

  await pressButton('View photo');

  expect(screen.getByLabelText('Photo of Drill')).toBeOnTheScreen();
});

describe('Returned', () => {
  test('navigates back to the list', async () => {
    await openDrill();

    await pressButton('Returned');

    expect(getHeading('Everything is back')).toBeOnTheScreen();
  });

  test('announces its toast to screen readers', async () => {
    await openDrill();

    await pressButton('Returned');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'You got Drill back',
    );
  });

  test('is reversed by Undo after the screen has closed', async () => {
    await openDrill();
    await pressButton('Returned');

    await pressButton('Undo');

    expect(listRowTitles()).toEqual(['Drill']);
  });

  test('offers Undo for seven seconds', async () => {
    await openDrill();
    await pressButton('Returned');

    await advanceTime(6000);
    expect(getButton('Undo')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('closes one screen on a double tap', async () => {
    await renderAppWithItems([{ title: 'Drill' }]);
    await openPerson('Sam');
    await openItem('Drill');

    await doublePressButton('Returned');

    expect(getHeading('Sam')).toBeOnTheScreen();
  });

  test('closes no other screen when the user leaves during the write', async () => {
    await renderAppWithItems([{ title: 'Drill' }]);
    await openPerson('Sam');
    await openItem('Drill');

    fireEvent.press(getButton('Returned'));
    await pressButton('Back');

    expect(getHeading('Sam')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('removes the item without rendering the deleted state', async () => {
    const renderDeletedState = jest.spyOn(deletedState, 'DeletedState');
    await openDrill();
    await pressButton('Delete');
    expect(getHeading('Delete Drill?')).toBeOnTheScreen();

    await pressButton('Delete');

    expect(getHeading('Nothing lent yet')).toBeOnTheScreen();
    expect(renderDeletedState).not.toHaveBeenCalled();
  });

  test('keeps the item when Android Back closes the confirmation', async () => {
    const { device } = await openDrill();
    await pressButton('Delete');

    await triggerEvent(device.pressBackButton);

    expect(getHeading('Drill')).toBeOnTheScreen();
  });
});

describe('More time', () => {
  test('moves the due date by a preset', async () => {
    await openDrill({ dueDate: '2027-03-13' });

    await pressButton('More time');
    await pressButton('1 week');

    expect(screen.getByText('Due 20 Mar')).toBeOnTheScreen();
  });

  test('restores the due date on Undo', async () => {
    await openDrill({ dueDate: '2027-03-13' });
    await pressButton('More time');
    await pressButton('1 week');

    await pressButton('Undo');

    expect(screen.getByText('Due 13 Mar')).toBeOnTheScreen();
  });

  test('sets a first due date from the calendar', async () => {
    await openDrill({ dueDate: null });

    await pressButton('Set a due date');
    await pressButton('Pick a due date');
    await selectOption('Friday 12 March 2027');

    expect(screen.getByText('due in 2 days')).toBeOnTheScreen();
  });
});
