import { addItem } from '../../../test/builders';
import { createTestDependencies } from '../../../test/testDependencies';
import { deleteItem } from '../items/deleteItem';
import { markItemsReturned } from '../items/returns';
import { syncReminders } from './syncReminders';

async function deliverReminder() {
  const dependencies = await createTestDependencies({
    now: '2027-03-10T08:00',
  });
  const item = await addItem(dependencies, {
    id: 'drill',
    dueDate: '2027-03-10',
  });
  dependencies.clock.setNow('2027-03-11T08:00');
  return { dependencies, item };
}

test('keeps the delivered reminder of an active item', async () => {
  const { dependencies } = await deliverReminder();

  await syncReminders(dependencies);

  expect(await dependencies.notifier.getDisplayedNotifications()).toMatchObject(
    [{ id: 'drill:0' }],
  );
});

test('dismisses the delivered reminder when the item is returned', async () => {
  const { dependencies, item } = await deliverReminder();

  await markItemsReturned(dependencies, [item.id]);

  expect(await dependencies.notifier.getDisplayedNotifications()).toEqual([]);
});

test('dismisses the delivered reminder when the item is deleted', async () => {
  const { dependencies, item } = await deliverReminder();

  await deleteItem(dependencies, item.id);

  expect(await dependencies.notifier.getDisplayedNotifications()).toEqual([]);
});
