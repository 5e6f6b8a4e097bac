import { addItem, addItems } from '../../../test/builders';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../../test/testDependencies';
import { runLaunchMaintenance } from '../launch';
import { readItem } from '../reads';
import { enableReminders } from './notificationPermission';

let dependencies: TestDependencies;
let requestPermission: jest.SpyInstance;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  requestPermission = jest.spyOn(dependencies.notifier, 'requestPermission');
});

test('does not prompt at launch or for an item without a due date', async () => {
  await runLaunchMaintenance(dependencies);
  await addItem(dependencies, { dueDate: null });

  expect(requestPermission).not.toHaveBeenCalled();
});

test('prompts only at the first save with a due date', async () => {
  await addItems(dependencies, 2, () => ({ dueDate: '2027-03-11' }));

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('saves the item when the prompt fails', async () => {
  requestPermission.mockRejectedValue(new Error('no current activity'));

  const { id } = await addItem(dependencies, { dueDate: '2027-03-11' });

  expect((await readItem(dependencies, id)).dueDate).toBe('2027-03-11');
});

test('enableReminders shows only the prompt the first time', async () => {
  await enableReminders(dependencies);

  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(dependencies.linkOpener.settingsOpenCount).toBe(0);
});

test('enableReminders opens the settings instead of a second prompt', async () => {
  await enableReminders(dependencies);

  await enableReminders(dependencies);

  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(dependencies.linkOpener.settingsOpenCount).toBe(1);
});
