import {
  chooseFile,
  createTextFile,
  openTab,
  pressButton,
  pressRow,
  selectOption,
} from '../appActions';
import { updatePreviewParameters } from '../previewPage';
import { test } from './fixtures';

const LOANS_FILE = createTextFile(
  'loans.csv',
  `Item,Borrower,Lent on,Shelf
Jigsaw,Nora,03/04/2025,Garage
Picnic basket,Sam,05/06/2025,Attic
Sewing machine,,07/08/2025,Study
Badminton set,Maya,last week,Shed`,
);
const UNKNOWN_COLUMNS_FILE = createTextFile(
  'list.csv',
  'Jigsaw,Nora\nKite,Sam',
);
const HEADER_ONLY_FILE = createTextFile('empty.csv', 'Item,Borrower');

test('import', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample', pro: '1' });
  await openTab(page, 'Settings');
  await pressRow(page, 'Import CSV');
  await captureScreen('import-intro');
  await chooseFile(page, 'Choose a file', HEADER_ONLY_FILE);
  await captureScreen('import-error');
  await chooseFile(page, 'Choose another file', UNKNOWN_COLUMNS_FILE);
  await captureScreen('import-columns');
  await page.getByRole('button', { name: 'Jigsaw' }).click();
  await captureScreen('import-column-sheet');
  await pressButton(page, 'Close');
  await chooseFile(page, 'Choose another file', LOANS_FILE);
  await captureScreen('import-date-order');
  await page.getByRole('button', { name: 'Day first' }).click();
  await captureScreen('import-rejected-rows');
  await selectOption(page, 'To add');
  await captureScreen('import-new-rows');
  await updatePreviewParameters(page, { database: 'slow' });
  await pressButton(page, 'Import 2 items');
  await captureScreen('import-progress');
  await updatePreviewParameters(page, { database: 'working' });
  await page.getByText('2 items imported').waitFor();
  await captureScreen('import-summary');
});

test('export', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample', pro: '1' });
  await openTab(page, 'Settings');
  await updatePreviewParameters(page, { disk: 'full' });
  await pressRow(page, 'Export CSV');
  await captureScreen('export-error');
  await updatePreviewParameters(page, { disk: 'available', fileDelay: '3000' });
  await pressButton(page, 'Retry');
  await captureScreen('export-progress');
  await updatePreviewParameters(page, { fileDelay: '0' });
  await page.getByText('Your spreadsheet is ready').waitFor();
  await captureScreen('export-result');
});

test('export without items', async ({ page, openApp, captureScreen }) => {
  await openApp({ pro: '1' });
  await pressButton(page, 'Get started');
  await openTab(page, 'Settings');
  await pressRow(page, 'Export CSV');
  await captureScreen('export-empty');
});
