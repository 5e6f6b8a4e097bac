import {
  addItem,
  fillNewItem,
  openTab,
  pressButton,
  pressRow,
} from '../appActions';
import { updatePreviewParameters } from '../previewPage';
import { test } from './fixtures';

const BUY_LABEL = 'Unlock Pro · $4.99';

test('purchase', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample' });
  await addItem(page, 'Ladder', 'Sam');
  await fillNewItem(page, 'Tent', 'Sam');
  await pressButton(page, 'Save');
  await captureScreen('free-limit');
  await pressButton(page, 'Restore purchase');
  await captureScreen('nothing-to-restore');
  for (const store of ['cancelled', 'refused', 'pending', 'purchased']) {
    await updatePreviewParameters(page, { store });
    await pressButton(page, BUY_LABEL);
    await captureScreen(store);
  }
});

test('store failures', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample', store: 'unreachable' });
  await openTab(page, 'Settings');
  await pressRow(page, 'Restore purchase');
  await captureScreen('restore-error-toast');
  await pressRow(page, 'Create backup');
  await captureScreen('unreachable');
  await updatePreviewParameters(page, { store: 'purchased' });
  await pressButton(page, 'Retry');
  await page.getByText(BUY_LABEL).waitFor();
  await updatePreviewParameters(page, { storeDelay: '60000' });
  await pressButton(page, BUY_LABEL);
  await captureScreen('waiting');
  await page.getByText('taking longer than usual').waitFor();
  await captureScreen('slow');
  await pressButton(page, 'Cancel');
  await captureScreen('stopped');
});
