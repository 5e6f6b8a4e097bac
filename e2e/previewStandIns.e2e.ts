import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import {
  chooseFile,
  downloadFile,
  locateButton,
  locateItemRow,
  openTab,
  pressButton,
  pressRow,
} from './appActions';
import { test } from './fixtures';
import {
  locatePanel,
  openPreview,
  updatePreviewParameters,
  WIDE_VIEWPORT,
} from './previewPage';

test.use({ viewport: WIDE_VIEWPORT });

test('shows the last opened link in the panel', async ({ page }) => {
  await openPreview(page, { seed: 'sample' });
  await locateItemRow(page, 'World atlas').click();

  await pressButton(page, 'Ask back');
  await pressButton(page, 'Messages');

  await expect(locatePanel(page)).toContainText(
    'sms:+12025550123&body=Hi%20Priya',
  );
});

test('opens the item of a pending reminder', async ({ page }) => {
  await openPreview(page, { seed: 'sample' });

  await locatePanel(page)
    .getByRole('listitem')
    .filter({ hasText: 'Chess set' })
    .getByRole('button', { name: 'Open' })
    .click();

  await expect(page.getByRole('heading', { name: 'Chess set' })).toBeVisible();
});

test('applies a denied notification permission without a reload', async ({
  page,
}) => {
  await openPreview(page, { seed: 'sample' });

  await locatePanel(page).getByLabel('Notifications').selectOption('Denied');

  await expect(page.getByText('Reminders are off')).toBeVisible();
});

test('fills in the person from the contact chooser', async ({ page }) => {
  await openPreview(page, { seed: 'sample' });
  await pressButton(page, 'Add item');

  await pressButton(page, 'Pick from contacts');
  await page.getByRole('button', { name: 'Hana Sato' }).click();

  await expect(page.getByRole('textbox', { name: 'Who has it?' })).toHaveValue(
    'Hana Sato',
  );
});

test('downloads a shared item card as a PNG', async ({ page }) => {
  await openPreview(page, { seed: 'sample', pro: '1' });
  await locateItemRow(page, 'World atlas').click();
  await pressButton(page, 'Share as image');

  const path = await downloadFile(page, 'Share image');

  expect(readFileSync(path).toString('latin1', 0, 4)).toBe('\x89PNG');
});

test('launches on Retry once the database is available again', async ({
  page,
}) => {
  await openPreview(page, { database: 'unavailable' });

  await updatePreviewParameters(page, { database: 'working' });
  await pressButton(page, 'Retry');

  await expect(locateButton(page, 'Get started')).toBeVisible();
});

test('unlocks Pro when the panel approves a pending purchase', async ({
  page,
}) => {
  await openPreview(page, { seed: 'sample', store: 'pending' });
  await openTab(page, 'Settings');
  await pressButton(page, 'Buy Pro');
  await pressButton(page, 'Unlock Pro · $4.99');
  await page.getByText('waiting for approval').waitFor();

  await page.getByRole('button', { name: 'Approve the purchase' }).click();

  await expect(page.getByRole('switch', { name: 'Pro' })).toBeChecked();
});

test('returns to the free tier when the Pro switch is turned off', async ({
  page,
}) => {
  await openPreview(page, { seed: 'large', count: '3', pro: '1' });

  await page.getByRole('switch', { name: 'Pro', checked: true }).click();

  await expect(page.getByText('of 5 free slots used')).toBeVisible();
});

test('restores the photos of a downloaded backup after a reset', async ({
  page,
}) => {
  await openPreview(page, { seed: 'sample', pro: '1' });
  await openTab(page, 'Settings');
  await pressRow(page, 'Create backup');
  const backupPath = await downloadFile(page, 'Create backup');
  await openPreview(page, { reset: '1' });

  await pressButton(page, 'Restore backup');
  await chooseFile(page, 'Choose a file', backupPath);
  await pressButton(page, 'Restore');
  await pressButton(page, 'Done');

  await expect(
    locateItemRow(page, 'World atlas').locator('img'),
  ).toHaveJSProperty('naturalWidth', 1200);
});
