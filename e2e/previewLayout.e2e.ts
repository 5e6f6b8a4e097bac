import { expect, type Page } from '@playwright/test';
import { LANGUAGES } from '../src/domain/language';
import { test } from './fixtures';
import {
  locateApp,
  locatePanel,
  openPreview,
  SMALL_PHONE_VIEWPORT,
  WIDE_VIEWPORT,
} from './previewPage';

function getTitleBounds(page: Page) {
  return locateApp(page)
    .getByRole('heading')
    .first()
    .evaluate(title => {
      const range = document.createRange();
      range.selectNodeContents(title);
      return range.getBoundingClientRect();
    });
}

test('shows the app alone in a phone-sized window', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);

  await openPreview(page);

  expect(await locateApp(page).boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 320,
    height: 568,
  });
  await expect(locatePanel(page)).toBeHidden();
});

test('shows the app in a frame beside the controls in a wide window', async ({
  page,
}) => {
  await page.setViewportSize(WIDE_VIEWPORT);

  await openPreview(page);

  expect(await locateApp(page).boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
  await expect(locatePanel(page)).toBeVisible();
});

test('keeps the screen title below the status bar', async ({ page }) => {
  await openPreview(page, { seed: 'sample', systemBars: '1' });

  expect((await getTitleBounds(page)).top).toBeGreaterThanOrEqual(50);
});

test('starts the screen title at the right edge in Arabic', async ({
  page,
}) => {
  await openPreview(page, { seed: 'sample', language: 'ar' });

  expect((await getTitleBounds(page)).right).toBeGreaterThan(360);
});

for (const language of LANGUAGES) {
  test(`fits the tab labels on a small phone with language=${language}`, async ({
    page,
  }) => {
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await openPreview(page, { seed: 'sample', language });

    const clippedWidths = await page
      .getByRole('tab')
      .getByText(/./)
      .evaluateAll(labels =>
        labels.map(label => label.scrollWidth - label.clientWidth),
      );

    expect(clippedWidths).toEqual([0, 0, 0, 0]);
  });
}

test.describe('with mobile emulation', () => {
  test.use({ isMobile: true });

  test('doubles the 16-point row title with textScale=2', async ({ page }) => {
    await openPreview(page, { seed: 'sample', textScale: '2' });

    await expect(locateApp(page).getByText('World atlas')).toHaveCSS(
      'font-size',
      '32px',
    );
  });
});
