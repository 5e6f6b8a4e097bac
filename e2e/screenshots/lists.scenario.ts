import {
  locateItemRow,
  openTab,
  pressButton,
  scrollToEnd,
  selectOption,
} from '../appActions';
import { dragWithMouse } from '../swipeActions';
import { test } from './fixtures';

test('empty lists', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await pressButton(page, 'Get started');
  await openTab(page, 'Borrowed');
  await captureScreen('borrowed-empty');
  await pressButton(page, 'History');
  await captureScreen('history-empty');
});

test('filters', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample', pro: '1' });
  await pressButton(page, 'Sort: Due first');
  await captureScreen('sort-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Person');
  await captureScreen('person-sheet');
  await selectOption(page, 'Priya');
  await captureScreen('filtered');
  await pressButton(page, 'Category');
  await captureScreen('category-sheet');
  await selectOption(page, 'Games');
  await captureScreen('no-results');
  await page.getByText('Clear filters', { exact: true }).click();
  await scrollToEnd(page);
  await captureScreen('last-row');
});

test('swipes and history', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample' });
  await dragWithMouse(locateItemRow(page, 'Chess set'), -120);
  await captureScreen('swipe-ask-back');
  await page.mouse.up();
  await pressButton(page, 'Close');
  await openTab(page, 'Borrowed');
  await dragWithMouse(locateItemRow(page, 'Film camera'), 120);
  await captureScreen('swipe-returned');
  await page.mouse.up();
  await captureScreen('all-returned');
  await pressButton(page, 'History');
  await pressButton(page, 'Undo returned: Film camera');
  await captureScreen('history-reopened-toast');
  await page.getByRole('searchbox').fill('piano');
  await captureScreen('history-no-results');
});

test('reminders off', async ({ openApp, captureScreen }) => {
  await openApp({ seed: 'sample', notifications: 'denied' });
  await captureScreen('reminders-off');
});

test('launch failure', async ({ openApp, captureScreen }) => {
  await openApp({ database: 'unavailable' });
  await captureScreen('launch-error');
});

test('above the free limit', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'large', count: '1000' });
  await captureScreen('over-limit');
  await pressButton(page, 'Person');
  await captureScreen('person-sheet-search');
});
