import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/chromium';
import {
  LAUNCH_TIMEOUT_MS,
  PHONE_VIEWPORT,
  PREVIEW_URL,
} from './e2e/previewPage';

const ACTION_TIMEOUT_MS = 15_000;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.e2e.ts',
  timeout: LAUNCH_TIMEOUT_MS,
  expect: { timeout: ACTION_TIMEOUT_MS },
  reporter: 'list',
  use: {
    actionTimeout: ACTION_TIMEOUT_MS,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
    viewport: PHONE_VIEWPORT,
  },
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: LAUNCH_TIMEOUT_MS,
  },
});
