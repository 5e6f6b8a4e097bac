import { openTab, pressButton, pressRow, selectOption } from '../appActions';
import { test } from './fixtures';

test('first run', async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await captureScreen('welcome');
  await pressButton(page, t('common:welcome.start'));
  await captureScreen('lent-empty');
});

test('free tier', async ({ page, t, openApp, captureScreen }) => {
  await openApp({ seed: 'sample' });
  await captureScreen('lent');
  await pressButton(page, t('common:addItem'));
  await captureScreen('editor');
  await selectOption(page, t('editor:pickDueDate'));
  await captureScreen('calendar');
  await pressButton(page, t('common:exit.close'));
  await pressButton(page, t('common:exit.cancel'));
  await openTab(page, t('common:tabs.people'));
  await captureScreen('people');
  await pressRow(page, 'Priya');
  await captureScreen('person');
  await pressButton(page, t('people:askForAll'));
  await captureScreen('ask-back');
  await pressButton(page, t('common:exit.close'));
  await pressButton(page, t('common:exit.back'));
  await openTab(page, t('common:tabs.settings'));
  await captureScreen('settings');
  await pressButton(page, t('pro:buy'));
  await captureScreen('paywall');
});

test('Pro', async ({ page, t, openApp, captureScreen }) => {
  await openApp({ seed: 'sample', pro: '1' });
  await captureScreen('lent-pro');
  await pressRow(page, 'World atlas');
  await captureScreen('detail');
  await pressButton(page, t('common:delete'));
  await captureScreen('delete-dialog');
  await pressButton(page, t('common:exit.cancel'));
  await pressButton(page, t('items:actions.shareImage'));
  await captureScreen('share-item');
  await pressButton(page, t('common:exit.back'));
  await pressButton(page, t('common:exit.back'));
  await openTab(page, t('common:tabs.borrowed'));
  await captureScreen('borrowed');
  await pressButton(page, t('items:history.link'));
  await captureScreen('history');
});
