import { openTab, pressButton, pressRow, scrollToEnd } from '../appActions';
import { test } from './fixtures';

const SHEET_ROWS = {
  'reminder-time-sheet': 'Reminder time',
  'tone-sheet': 'Message tone',
  'language-sheet': 'Message language',
  'appearance-sheet': 'Appearance',
};

test('preferences', async ({ page, openApp, captureScreen }) => {
  await openApp({ pro: '1' });
  await pressButton(page, 'Get started');
  await openTab(page, 'Settings');
  await captureScreen('pro');
  for (const [name, rowLabel] of Object.entries(SHEET_ROWS)) {
    await pressRow(page, rowLabel);
    await captureScreen(name);
    await pressButton(page, 'Close');
  }
  await pressRow(page, 'Privacy');
  await captureScreen('privacy');
  await pressButton(page, 'Back');
  await scrollToEnd(page);
  await captureScreen('last-rows');
  await pressRow(page, 'Categories');
  await captureScreen('categories-empty');
});

test('categories', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample', pro: '1' });
  await openTab(page, 'Settings');
  await pressRow(page, 'Categories');
  await captureScreen('categories');
  await pressButton(page, 'Add category');
  await captureScreen('category-add-sheet');
  await pressRow(page, 'Icon');
  await captureScreen('category-icons');
  await pressButton(page, 'Close');
  await pressRow(page, 'Camping');
  await pressButton(page, 'Delete');
  await captureScreen('category-in-use-dialog');
  await pressButton(page, 'OK');
  await page.getByRole('textbox').fill('Books');
  await pressButton(page, 'Save');
  await captureScreen('category-name-error');
});
