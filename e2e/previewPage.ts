import type { Locator, Page } from '@playwright/test';

export const PREVIEW_URL = `http://localhost:${process.env.PREVIEW_PORT ?? 8090}`;
export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
export const WIDE_VIEWPORT = { width: 1280, height: 920 };

/** Covers the first bundling with an empty Metro cache. */
export const LAUNCH_TIMEOUT_MS = 300_000;
const BUNDLING_ERROR_STATUS = 500;

/** The URL parameters that dev/previewOptions.ts declares. */
export type PreviewParameters = Record<string, string>;

async function waitForLaunch(page: Page): Promise<void> {
  const launchError = page.getByText('The preview could not start');
  await page
    .locator('#launch-screen[hidden]')
    .or(launchError)
    .first()
    .waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS });
  if (await launchError.isVisible()) {
    throw new Error(await launchError.innerText());
  }
}

/** Loads the preview with hot reload stubbed, without waiting for the app. */
export async function loadPreview(
  page: Page,
  parameters: PreviewParameters = {},
): Promise<void> {
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  const url = `${PREVIEW_URL}/?${new URLSearchParams(parameters)}`;
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/index\.tsx\.bundle/, { timeout: LAUNCH_TIMEOUT_MS }),
    page.goto(url, { timeout: LAUNCH_TIMEOUT_MS }),
  ]);
  if (bundleResponse.status() === BUNDLING_ERROR_STATUS) {
    throw new Error(
      `Bundling failed: ${(await bundleResponse.json()).message}`,
    );
  }
}

export async function openPreview(
  page: Page,
  parameters: PreviewParameters = {},
): Promise<void> {
  await loadPreview(page, parameters);
  await waitForLaunch(page);
}

export async function reloadPreview(page: Page): Promise<void> {
  await page.reload();
  await waitForLaunch(page);
}

/** Changes parameters without a reload. The app receives a foreground event. */
export function updatePreviewParameters(
  page: Page,
  parameters: PreviewParameters,
): Promise<void> {
  const url = new URL(page.url());
  Object.entries(parameters).forEach(([name, value]) =>
    url.searchParams.set(name, value),
  );
  return page.evaluate(href => {
    history.replaceState(null, '', href);
    window.dispatchEvent(new Event('previewoptionschange'));
  }, url.href);
}

/** Excludes the control panel, which repeats item titles. */
export function locateApp(page: Page): Locator {
  return page.locator('#root');
}

export function locatePanel(page: Page): Locator {
  return page.getByRole('complementary', { name: 'Preview controls' });
}

/** The returned array receives each later console error and uncaught exception. */
export function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  return errors;
}
