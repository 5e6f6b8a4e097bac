import { join } from 'node:path';
import { expect } from '@playwright/test';
import {
  chooseFile,
  fillNewItem,
  locateItemRow,
  pressButton,
} from './appActions';
import { test } from './fixtures';
import { openPreview, reloadPreview } from './previewPage';

const PHOTO_PATH = join(__dirname, '../dev/public/pictures/drill.svg');

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Get started');
  await fillNewItem(page, 'Drill', 'Sam');
  await pressButton(page, 'Add photo');
  await chooseFile(page, 'Choose from gallery', PHOTO_PATH);
  await pressButton(page, 'Save');
  await locateItemRow(page, 'Drill').waitFor();
});

test('keeps an item and its photo across a reload', async ({ page }) => {
  await reloadPreview(page);

  await expect(locateItemRow(page, 'Drill').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});

test('moves an item found by search to History when it is returned', async ({
  page,
}) => {
  await page.getByRole('searchbox').fill('sam drill');
  await locateItemRow(page, 'Drill').click();

  await pressButton(page, 'Returned');
  await pressButton(page, 'History');

  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(locateItemRow(page, 'Drill')).toBeVisible();
});
