import {
  chooseFile,
  createTextFile,
  downloadFile,
  openTab,
  pressButton,
  pressRow,
} from '../appActions';
import { reloadPreview, updatePreviewParameters } from '../previewPage';
import { test } from './fixtures';

const BACKUP_PATH = require.resolve('../../test/fixtures/version1/backup.json');

test('create a backup', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample', pro: '1', share: 'cancelled' });
  await openTab(page, 'Settings');
  await pressRow(page, 'Create backup');
  await captureScreen('create-intro');
  await updatePreviewParameters(page, { disk: 'full' });
  await pressButton(page, 'Create backup');
  await captureScreen('create-error');
  await updatePreviewParameters(page, { disk: 'available', fileDelay: '600' });
  await pressButton(page, 'Retry');
  await captureScreen('create-progress');
  await updatePreviewParameters(page, { fileDelay: '0' });
  await page.getByText('One step left').waitFor();
  await captureScreen('create-unshared');
  await updatePreviewParameters(page, { share: 'shared' });
  await downloadFile(page, 'Choose where it goes');
  await page.getByRole('heading', { name: 'Backup created' }).waitFor();
  await captureScreen('create-shared');
});

test('missing photo files', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample', pro: '1' });
  // The preview's document files are in the default database of idb-keyval.
  await page.evaluate(() => indexedDB.deleteDatabase('keyval-store'));
  await reloadPreview(page);
  await captureScreen('missing-photos-list');
  await openTab(page, 'Settings');
  await pressRow(page, 'Create backup');
  await downloadFile(page, 'Create backup');
  await page.getByRole('heading', { name: 'Backup created' }).waitFor();
  await captureScreen('missing-photos-result');
});

test('restore over existing data', async ({ page, openApp, captureScreen }) => {
  await openApp({ seed: 'sample' });
  await openTab(page, 'Settings');
  await pressRow(page, 'Restore backup');
  await captureScreen('restore-intro');
  await chooseFile(
    page,
    'Choose a file',
    createTextFile('backup.json', '{"version": 1,'),
  );
  await captureScreen('restore-error');
  await updatePreviewParameters(page, { fileDelay: '3000' });
  await chooseFile(page, 'Choose another file', BACKUP_PATH);
  await captureScreen('restore-validating');
  await updatePreviewParameters(page, { fileDelay: '0' });
  await pressButton(page, 'Replace');
  await captureScreen('restore-replace-dialog');
  await pressButton(page, 'Cancel');
  await captureScreen('restore-preview');
  await updatePreviewParameters(page, { database: 'slow' });
  await pressButton(page, 'Merge');
  await captureScreen('restore-progress');
  await updatePreviewParameters(page, { database: 'working' });
  await page.getByText('Backup restored').waitFor();
  await captureScreen('restore-summary');
});

test('backups on a new phone', async ({ page, openApp, captureScreen }) => {
  await openApp({ pro: '1' });
  await pressButton(page, 'Restore backup');
  await chooseFile(page, 'Choose a file', BACKUP_PATH);
  await page.getByText('Ready to restore').waitFor();
  await captureScreen('restore-preview-new-phone');
  await pressButton(page, 'Back');
  await pressButton(page, 'Get started');
  await openTab(page, 'Settings');
  await pressRow(page, 'Create backup');
  await captureScreen('create-empty');
});
