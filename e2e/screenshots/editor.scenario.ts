import {
  fillNewItem,
  pressButton,
  pressRow,
  scrollToEnd,
  selectOption,
} from '../appActions';
import { updatePreviewParameters } from '../previewPage';
import { test } from './fixtures';

test('new item', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample' });
  await pressButton(page, 'Add item');
  await pressButton(page, 'Save');
  await captureScreen('field-errors');
  await pressButton(page, 'Cancel');
  await fillNewItem(page, 'W', 'Sam');
  await captureScreen('suggestions');
  await page.getByRole('textbox', { name: 'What is it?' }).fill('Lunch');
  await selectOption(page, 'Money');
  await captureScreen('money');
  await pressButton(page, 'Currency: USD');
  await captureScreen('currency-sheet');
  await page.getByRole('searchbox').fill('QQ');
  await captureScreen('currency-no-results');
  await pressButton(page, 'Close');
  await pressButton(page, 'Cancel');
  await captureScreen('discard-dialog');
  await pressButton(page, 'Keep editing');
  await updatePreviewParameters(page, { writes: 'failing' });
  await pressButton(page, 'Save');
  await captureScreen('error-toast');
  await updatePreviewParameters(page, { writes: 'working' });
  await pressButton(page, 'Save and add another');
  await captureScreen('saved-toast');
});

test('existing item', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample', photos: 'denied', contacts: 'denied' });
  await pressRow(page, 'World atlas');
  await pressButton(page, 'Edit');
  await captureScreen('filled');
  await pressButton(page, 'Change photo');
  await captureScreen('photo-sheet');
  await pressButton(page, 'Take a photo');
  await captureScreen('camera-denied');
  await pressButton(page, 'Open settings');
  await updatePreviewParameters(page, { photos: 'unavailable' });
  await pressButton(page, 'Change photo');
  await pressButton(page, 'Take a photo');
  await captureScreen('camera-unavailable-toast');
  await pressButton(page, 'Pick from contacts');
  await captureScreen('contacts-denied');
  await pressButton(page, 'Type the name');
  await scrollToEnd(page);
  await captureScreen('last-fields');
  await pressRow(page, 'Lent on');
  await captureScreen('loan-date-sheet');
  await pressButton(page, 'Close');
  await updatePreviewParameters(page, { database: 'slow' });
  await pressButton(page, 'Save');
  await captureScreen('saving');
});
