import { screen } from '@testing-library/react-native';
import { addItems } from '../../../test/builders';
import { triggerEvent } from '../../../test/fakeTimers';
import { renderApp, renderAppWithItems } from '../../../test/renderApp';
import {
  buyPro,
  doublePressButton,
  enterText,
  openItem,
  pressButton,
  selectOption,
} from '../../../test/screenActions';
import {
  getButton,
  getHeading,
  listRowTitles,
} from '../../../test/screenQueries';
import { readStoredData } from '../../../test/storedData';
import { createTestDependencies } from '../../../test/testDependencies';
import { setProStatus } from '../../db/settingsRepository';

const LIMIT_REASON = /^The free version holds 5 active items/;

/** More than five items give the state after a free user restores a large backup. */
async function renderFreeApp(itemCount: number) {
  const dependencies = await createTestDependencies({ isPro: true });
  await addItems(dependencies, itemCount, index => ({ id: `item-${index}` }));
  await dependencies.database.runTransaction(executor =>
    setProStatus(executor, false),
  );
  await renderApp(dependencies);
  return dependencies;
}

async function saveTent() {
  await pressButton('Add item');
  await enterText('What is it?', 'Tent');
  await selectOption('Sam');
  await pressButton('Save');
}

async function returnFirstItem() {
  await openItem('Item 1');
  await pressButton('Returned');
}

describe('summary card', () => {
  test('counts the slots of both directions', async () => {
    await renderAppWithItems([
      { direction: 'lent' },
      { direction: 'borrowed' },
    ]);

    expect(screen.getByText('2 of 5 free slots used')).toBeOnTheScreen();
  });

  test('explains a count above the limit', async () => {
    await renderFreeApp(6);

    expect(
      screen.getByText(/over the free limit \(6 of 5\)/),
    ).toBeOnTheScreen();
  });

  test('shows no slots with Pro', async () => {
    await renderAppWithItems([{ title: 'Drill' }], { isPro: true });

    expect(screen.queryByText(/free slots/)).toBeNull();
  });
});

describe('a sixth item', () => {
  test('opens the paywall and is not saved', async () => {
    const dependencies = await renderFreeApp(5);

    await saveTent();

    expect(screen.getByText(LIMIT_REASON)).toBeOnTheScreen();
    expect((await readStoredData(dependencies)).items).toHaveLength(5);
  });

  test('stays in the editor when the paywall is closed', async () => {
    await renderFreeApp(5);
    await saveTent();

    await pressButton('Close');

    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Tent');
    expect(getButton('Save')).not.toBeBusy();
  });

  test('is saved after the purchase', async () => {
    await renderFreeApp(5);
    await saveTent();

    await buyPro();

    expect(listRowTitles()).toContain('Tent');
  });

  test('is saved after another item is marked returned', async () => {
    await renderFreeApp(5);
    await returnFirstItem();

    await saveTent();

    expect(listRowTitles()).toContain('Tent');
  });
});

describe('above the limit', () => {
  beforeEach(() => renderFreeApp(6));

  test('saves an edit', async () => {
    await openItem('Item 1');
    await pressButton('Edit');

    await enterText('What is it?', 'Tent');
    await pressButton('Save');

    expect(getHeading('Tent')).toBeOnTheScreen();
  });

  test('completes the Undo of a closed screen after the purchase', async () => {
    await returnFirstItem();
    await pressButton('Undo');

    await buyPro();

    expect(listRowTitles()).toContain('Item 1');
  });

  test('removes a toast that would cover the price', async () => {
    await returnFirstItem();

    await saveTent();

    expect(screen.queryByText('You got Item 1 back')).toBeNull();
  });

  test('opens one paywall on a double tap on "Undo returned"', async () => {
    await returnFirstItem();
    await pressButton('History');

    await doublePressButton('Undo returned: Item 1');
    await pressButton('Close');

    expect(listRowTitles()).toEqual(['Item 1']);
  });
});

test('closes a sheet that would cover the paywall', async () => {
  const { notifier } = await renderFreeApp(6);
  await pressButton('Category');
  await triggerEvent(() =>
    notifier.emitEvent({ type: 'returnedActionPressed', itemId: 'item-0' }),
  );

  await pressButton('Undo');

  expect(screen.getByText(LIMIT_REASON)).toBeOnTheScreen();
});
