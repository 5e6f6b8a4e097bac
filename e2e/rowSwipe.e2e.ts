import { expect } from '@playwright/test';
import { locateItemRow, pressButton, pressRow } from './appActions';
import { test } from './fixtures';
import { openPreview } from './previewPage';
import { swipeWithMouse, swipeWithTouch } from './swipeActions';

test.use({ hasTouch: true });

test.beforeEach(({ page }) => openPreview(page, { seed: 'sample' }));

test('returns the item on a touch swipe to the right', async ({ page }) => {
  await swipeWithTouch(locateItemRow(page, 'Chess set'), 120);

  await expect(page.getByText('You got Chess set back')).toBeVisible();
  await expect(locateItemRow(page, 'Chess set')).toBeHidden();
});

test('opens the ask-back sheet on a touch swipe to the left', async ({
  page,
}) => {
  await swipeWithTouch(locateItemRow(page, 'Chess set'), -120);

  await expect(
    page.getByRole('dialog', { name: 'Ask Jonas for it back' }),
  ).toBeInViewport();
});

test('keeps the item active after a short swipe', async ({ page }) => {
  await swipeWithTouch(locateItemRow(page, 'Chess set'), 50);

  await pressRow(page, 'Chess set');

  await expect(page.getByText('Jonas has it', { exact: true })).toBeVisible();
});

test('stays on the list when a mouse swipe is released', async ({ page }) => {
  await swipeWithMouse(locateItemRow(page, 'Chess set'), -120);

  await pressButton(page, 'Close');

  await expect(page.getByRole('heading', { name: 'Lent' })).toBeVisible();
});
