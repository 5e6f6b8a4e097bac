import type { Page } from '@playwright/test';
import { pressButton, pressRow, selectOption } from '../appActions';
import { test } from './fixtures';

async function deleteOpenItem(page: Page): Promise<void> {
  await pressButton(page, 'Delete');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .click();
}

test('amount', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample', pro: '1' });
  await pressRow(page, 'Concert tickets');
  await captureScreen('amount');
  await pressButton(page, 'More time');
  await captureScreen('more-time-sheet');
  await pressRow(page, '1 week');
  await captureScreen('more-time-toast');
  await pressButton(page, 'Part returned');
  await captureScreen('part-returned-sheet');
  await page.getByRole('textbox').fill('90');
  await pressButton(page, 'Save');
  await captureScreen('part-returned-error');
  await page.getByRole('textbox').fill('40');
  await pressButton(page, 'Save');
  await captureScreen('returned');
});

test('partial returns', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample', pro: '1' });
  await pressRow(page, 'Concert tickets');
  await page.getByRole('button', { name: /^Remove / }).click();
  await captureScreen('remove-entry-dialog');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Amount' }).fill('10');
  await pressButton(page, 'Save');
  await captureScreen('amount-conflict');
});

test('photo', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample', notifications: 'denied' });
  await pressRow(page, 'Cordless drill');
  await captureScreen('free-tier');
  await pressButton(page, 'View photo');
  await captureScreen('photo');
  await pressButton(page, 'Close');
  await deleteOpenItem(page);
  await captureScreen('deleted-toast');
});

test('ask back', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample', pro: '1', messengers: 'none' });
  await pressRow(page, 'Folding chairs');
  await captureScreen('quantity');
  await pressButton(page, 'Ask back');
  await pressButton(page, 'Message language: English');
  await captureScreen('ask-back-languages');
  await page.getByRole('textbox').fill('Could you bring the chairs?');
  await selectOption(page, 'Neutral');
  await captureScreen('replace-edits-dialog');
  await pressButton(page, 'Replace');
  await pressButton(page, 'Messages');
  await captureScreen('messenger-missing-toast');
  await pressButton(page, 'Ask back');
  await pressButton(page, 'Copy');
  await captureScreen('copied-toast');
});

test('deleted item', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample', pro: '1' });
  await pressRow(page, 'Pasta maker');
  await captureScreen('no-due-date');
  await pressButton(page, 'Set a due date');
  await pressButton(page, 'Pick a due date');
  await captureScreen('due-date-calendar');
  await pressButton(page, 'Close');
  await pressButton(page, 'Priya has it');
  await pressRow(page, 'Pasta maker');
  await deleteOpenItem(page);
  await page.getByText('Pasta maker deleted').waitFor();
  await pressButton(page, 'Back');
  await captureScreen('deleted');
});
