import { test as baseTest, expect } from '@playwright/test';
import { collectPageErrors } from './previewPage';

/** Fails a test on any console error or uncaught exception in its page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = collectPageErrors(page);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});
