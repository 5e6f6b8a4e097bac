import { expect } from '@playwright/test';
import {
  addItem,
  locateButton,
  locateItemRow,
  pressButton,
} from './appActions';
import { test } from './fixtures';
import {
  locatePanel,
  openPreview,
  reloadPreview,
  WIDE_VIEWPORT,
} from './previewPage';

test.use({ viewport: WIDE_VIEWPORT });

test('leaves one free slot with seed=sample', async ({ page }) => {
  await openPreview(page, { seed: 'sample' });

  await expect(page.getByText('4 of 5 free slots used')).toBeVisible();
});

test('neither deletes nor duplicates items when a seeded page reloads', async ({
  page,
}) => {
  await openPreview(page, { seed: 'sample' });
  await addItem(page, 'Ladder', 'Nora');

  await reloadPreview(page);

  await expect(page.getByText('5 of 5 free slots used')).toBeVisible();
});

test('keeps a change to a sample item when a seeded page reloads', async ({
  page,
}) => {
  await openPreview(page, { seed: 'sample' });
  await locateItemRow(page, 'Chess set').click();
  await pressButton(page, 'Returned');
  await locateButton(page, 'Undo').waitFor();

  await reloadPreview(page);

  await expect(page.getByText('3 of 5 free slots used')).toBeVisible();
});

test('replaces only sample items when the seed changes', async ({ page }) => {
  await openPreview(page, { seed: 'sample' });
  await addItem(page, 'Ladder', 'Sam');

  await openPreview(page, { seed: 'large', count: '1' });

  await expect(locateItemRow(page, 'Ladder')).toBeVisible();
  await expect(locateItemRow(page, 'World atlas')).toBeHidden();
});

test('shows an 80-character title with seed=longest', async ({ page }) => {
  await openPreview(page, { seed: 'longest' });

  await expect(page.getByText(/^The Complete.{68}$/).first()).toBeVisible();
});

test('loads sample data from the panel', async ({ page }) => {
  await openPreview(page);

  await locatePanel(page)
    .getByRole('button', { name: 'Load sample data' })
    .click();

  await expect(locateItemRow(page, 'World atlas')).toBeVisible();
});

test('returns to a fresh install on Reset', async ({ page }) => {
  await openPreview(page, { seed: 'sample', pro: '1' });

  await locatePanel(page).getByRole('button', { name: 'Reset' }).click();

  await expect(locateButton(page, 'Get started')).toBeVisible();
});
