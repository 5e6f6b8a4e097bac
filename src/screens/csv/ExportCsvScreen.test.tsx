import { screen } from '@testing-library/react-native';
import { addItems } from '../../../test/builders';
import { advanceTime } from '../../../test/fakeTimers';
import { renderApp } from '../../../test/renderApp';
import { buyPro, openTab, pressButton } from '../../../test/screenActions';
import { getButton } from '../../../test/screenQueries';
import { createTestDependencies } from '../../../test/testDependencies';

async function openSettings({ isPro = true, itemCount = 2 } = {}) {
  const dependencies = await createTestDependencies({ isPro });
  await addItems(dependencies, itemCount);
  await renderApp(dependencies);
  await openTab('Settings');
  return dependencies;
}

test('shares the file for a free user only after the purchase', async () => {
  const { shareSheet } = await openSettings({ isPro: false });
  await pressButton(/^Export CSV/);
  expect(shareSheet.sharedFiles).toEqual([]);

  await buyPro();

  expect(shareSheet.sharedFiles).toMatchObject([
    { fileName: 'backsoon-2027-03-10.csv', mimeType: 'text/csv' },
  ]);
});

test('shares one row per item', async () => {
  const { shareSheet } = await openSettings();

  await pressButton(/^Export CSV/);

  expect(shareSheet.sharedFiles[0].content.toString().split('\r\n')).toEqual([
    '\ufeffdirection,title,person,phone,category,loanDate,dueDate,returnedAt,note',
    'lent,Item 1,Sam,,Other,2027-03-01,,,',
    'lent,Item 2,Sam,,Other,2027-03-01,,,',
    '',
  ]);
});

test('shares the file again from the result', async () => {
  const { shareSheet } = await openSettings();
  await pressButton(/^Export CSV/);

  await pressButton('Share again');

  expect(shareSheet.sharedFiles).toHaveLength(2);
});

test('still offers the file after the share sheet was dismissed', async () => {
  const { shareSheet } = await openSettings();
  shareSheet.result = 'cancelled';

  await pressButton(/^Export CSV/);

  expect(getButton('Share file')).toBeOnTheScreen();
});

test('shares nothing when there are no items', async () => {
  const { shareSheet } = await openSettings({ itemCount: 0 });

  await pressButton(/^Export CSV/);

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  expect(shareSheet.sharedFiles).toEqual([]);
});

test('retries after a failed write', async () => {
  const { writeFaults } = await openSettings();
  writeFaults.failWritesFrom(0);
  await pressButton(/^Export CSV/);
  writeFaults.stopFailing();

  await pressButton('Retry');

  expect(screen.getByText('2 items')).toBeOnTheScreen();
});

test('shares nothing after Cancel', async () => {
  const { cacheFiles, shareSheet } = await openSettings();
  const { appendText } = cacheFiles;
  jest
    .spyOn(cacheFiles, 'appendText')
    .mockImplementationOnce(async (path, text) => {
      await new Promise(resolve => setTimeout(resolve, 1000));
      await appendText(path, text);
    });
  await pressButton(/^Export CSV/);

  await pressButton('Cancel');
  await advanceTime(2000);

  expect(shareSheet.sharedFiles).toEqual([]);
});

test('keeps Done after a second share is cancelled', async () => {
  const { shareSheet } = await openSettings();
  await pressButton(/^Export CSV/);
  shareSheet.result = 'cancelled';

  await pressButton('Share again');

  expect(getButton('Done')).toBeOnTheScreen();
});
