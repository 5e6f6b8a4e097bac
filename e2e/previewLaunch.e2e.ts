import { expect } from '@playwright/test';
import { test } from './fixtures';
import { loadPreview, locateApp, openPreview } from './previewPage';

test('names an invalid URL parameter', async ({ page }) => {
  await loadPreview(page, { seed: 'huge' });

  await expect(page.getByRole('status')).toContainText(
    'seed has the invalid value "huge"',
  );
});

test('blocks a second tab until the first one closes', async ({
  context,
  page,
}) => {
  await openPreview(page, { seed: 'sample' });
  const secondPage = await context.newPage();

  await loadPreview(secondPage);
  await expect(secondPage.getByText('open in another tab')).toBeVisible();
  await page.close();

  await expect(locateApp(secondPage).getByText('World atlas')).toBeVisible();
});
