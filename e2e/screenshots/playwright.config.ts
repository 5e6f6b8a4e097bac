// To capture one area of one project: npm run screenshots -- editor --project phone
import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { SMALL_PHONE_VIEWPORT } from '../previewPage';
import type { VariantOptions } from './fixtures';

/** Each variant captures only the main screens, in the light theme. */
const VARIANTS = {
  small: { viewport: SMALL_PHONE_VIEWPORT },
  german: { language: 'de' },
  arabic: { language: 'ar' },
  'small-german': { viewport: SMALL_PHONE_VIEWPORT, language: 'de' },
  // Chromium scales text only with mobile emulation.
  'large-text': { textScale: 2, isMobile: true },
  'small-large-text': {
    viewport: SMALL_PHONE_VIEWPORT,
    textScale: 2,
    isMobile: true,
  },
} as const;

export default defineConfig<VariantOptions>({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  projects: [
    {
      name: 'phone',
      testMatch: '*.scenario.ts',
      use: { colorSchemes: ['light', 'dark'] },
    },
    ...Object.entries(VARIANTS).map(([name, use]) => ({
      name,
      testMatch: 'main.scenario.ts',
      use,
    })),
  ],
});
