import { expect, type Page } from '@playwright/test';
import { locateButton, pressButton, selectOption } from './appActions';
import { test } from './fixtures';
import { openPreview } from './previewPage';

const CLOSE_ACTIONS = {
  'its Close button': (page: Page) => pressButton(page, 'Close'),
  'a press on the backdrop': (page: Page) => page.mouse.click(195, 100),
  'the Back button': (page: Page) => page.keyboard.press('Escape'),
  'a downward drag': async (page: Page) => {
    await page.mouse.down();
    await page.mouse.move(195, 840, { steps: 10 });
    await page.mouse.up();
  },
};

for (const [name, closeSheet] of Object.entries(CLOSE_ACTIONS)) {
  test(`reopens a sheet that was closed by ${name}`, async ({ page }) => {
    await openPreview(page, { seed: 'sample' });
    await pressButton(page, 'Sort: Due first');
    await page.getByRole('heading', { name: 'Sort' }).hover();

    await closeSheet(page);
    await pressButton(page, 'Sort: Due first');
    await selectOption(page, 'A to Z');

    await expect(locateButton(page, 'Sort: A to Z')).toBeVisible();
  });
}
