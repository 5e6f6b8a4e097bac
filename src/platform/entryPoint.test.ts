import notifee from '@notifee/react-native';
import { addItem } from '../../test/builders';
import * as nativeDependencies from './nativeDependencies';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('./sqliteConnection', () => {
  const sqlJs = require('../../test/sqlJsConnection');
  return {
    openSqliteConnection: async () =>
      sqlJs.createSqlJsConnection(await sqlJs.createSqlJsDatabase()),
  };
});

// These need a native module on import, and the test does not call them.
jest.mock('../../App', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('expo-contacts/legacy', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

function loadEntryPoint() {
  const createDependencies = jest.spyOn(
    nativeDependencies,
    'createNativeDependencies',
  );
  require('../../index');
  return createDependencies.mock.results[0].value;
}

test('the Returned action returns the item although no component is mounted', async () => {
  jest.useFakeTimers({
    now: new Date('2027-03-01T12:00:00Z'),
    advanceTimers: true,
  });
  const dependencies = loadEntryPoint();
  await addItem(dependencies, {
    loanDate: '2027-02-20',
    dueDate: '2027-03-05',
  });
  const [notification] = notifee.createTriggerNotification.mock.lastCall;
  const [handleBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await handleBackgroundEvent({
    detail: { notification, pressAction: { id: 'returned' } },
  });

  const rows = await dependencies.database.runRead(executor =>
    executor.queryRows('SELECT date(returnedAt) AS returnDate FROM items'),
  );
  expect(rows).toEqual([{ returnDate: '2027-03-01' }]);
});
