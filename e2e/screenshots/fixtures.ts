import { basename, join } from 'node:path';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Language } from '../../src/domain/language';
import { getTranslator } from '../../src/i18n';
import { test as baseTest } from '../fixtures';
import {
  locateApp,
  openPreview,
  PHONE_VIEWPORT,
  type PreviewParameters,
} from '../previewPage';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const IDLE_DURATION_MS = 250;

export interface VariantOptions {
  colorSchemes: ('light' | 'dark')[];
  language: Language;
  textScale: number;
}

interface ScenarioFixtures {
  t: TFunction;
  openApp: (parameters?: PreviewParameters) => Promise<void>;
  /** Returns screenshots/<project>/<area>-<name>.png. */
  getOutputPath: (name: string) => string;
  /** Writes one screenshot for each of `colorSchemes`. */
  captureScreen: (name: string) => Promise<void>;
}

/** Sheets animate through inline styles, so an unchanged DOM means that they are at rest. */
function waitUntilIdle(page: Page): Promise<void> {
  return locateApp(page).evaluate(
    (root, idleDurationMs) =>
      new Promise<void>(resolve => {
        let timer = setTimeout(stopObserving, idleDurationMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(stopObserving, idleDurationMs);
        });
        function stopObserving(): void {
          observer.disconnect();
          resolve();
        }
        observer.observe(root, {
          attributes: true,
          childList: true,
          subtree: true,
        });
      }),
    IDLE_DURATION_MS,
  );
}

export const test = baseTest.extend<VariantOptions & ScenarioFixtures>({
  colorSchemes: [['light'], { option: true }],
  language: ['en', { option: true }],
  textScale: [1, { option: true }],

  t: ({ language }, provide) => provide(getTranslator(language)),

  openApp: ({ page, language, textScale, viewport }, provide) =>
    provide(parameters =>
      openPreview(page, {
        language,
        textScale: String(textScale),
        // A small phone has neither a camera cutout nor a home indicator.
        systemBars: viewport?.width === PHONE_VIEWPORT.width ? '1' : '0',
        ...parameters,
      }),
    ),

  getOutputPath: ({}, provide, { file, project }) => {
    const area = basename(file, '.scenario.ts');
    return provide(name =>
      join(OUTPUT_DIRECTORY, project.name, `${area}-${name}.png`),
    );
  },

  captureScreen: ({ page, colorSchemes, getOutputPath }, provide) =>
    provide(async name => {
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await waitUntilIdle(page);
        await page.screenshot({
          path: getOutputPath(`${name}.${colorScheme}`),
        });
      }
      await page.emulateMedia({ colorScheme: colorSchemes[0] });
      // A render before the next frame would make the app miss the change event.
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }),
});
