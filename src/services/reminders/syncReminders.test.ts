import { addItem, type DraftValues } from '../../../test/builders';
import { insertItems } from '../../../test/itemRecords';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../../test/testDependencies';
import { setTimeZone } from '../../../test/timeZone';
import { queryValue } from '../../db/statements';
import { addCalendarDays } from '../../domain/calendarDate';
import { deleteItem } from '../items/deleteItem';
import { markItemsReturned, reopenItems } from '../items/returns';
import { runLaunchMaintenance } from '../launch';
import { savePerson } from '../people/savePerson';
import { updatePreferences } from '../preferences';
import { readItem } from '../reads';
import { getReminderStatus, syncReminders } from './syncReminders';

type Operation = () => Promise<unknown>;

let dependencies: TestDependencies;
let notifier: TestDependencies['notifier'];

beforeEach(async () => {
  dependencies = await createTestDependencies({
    now: '2027-03-10T08:00Z',
    isPro: true,
  });
  notifier = dependencies.notifier;
  notifier.setPermission('granted');
  await dependencies.flags.setFlag('notificationPermissionRequested');
});

/** Adds or edits one item, by default due tomorrow with the +3 follow-up. */
function saveDrill(values?: DraftValues) {
  return addItem(dependencies, {
    id: 'drill',
    person: { name: 'Sam', personId: 'sam', contact: null },
    dueDate: '2027-03-11',
    remind3: true,
    ...values,
  });
}

/** One item is due each day from 1 April, with both follow-ups. */
async function addDailyItems(length: number) {
  await insertItems(
    dependencies,
    Array.from({ length }, (_, index) => ({
      dueDate: addCalendarDays('2027-04-01', index),
      remind3: true,
      remind7: true,
    })),
  );
  await syncReminders(dependencies);
}

async function listPendingIds() {
  return (await notifier.getPendingNotifications()).map(({ id }) => id);
}

async function readDrillNotificationIds() {
  return JSON.parse(
    await dependencies.database.runRead(executor =>
      queryValue<string>(
        executor,
        "SELECT notificationIds FROM items WHERE id = 'drill'",
      ),
    ),
  );
}

describe('an item due tomorrow with the +3 follow-up', () => {
  beforeEach(() => saveDrill());

  test('has two reminders at the reminder hour', async () => {
    expect(await notifier.getPendingNotifications()).toMatchObject([
      { id: 'drill:0', triggerAt: '2027-03-11T09:00:00.000Z' },
      { id: 'drill:3', triggerAt: '2027-03-14T09:00:00.000Z' },
    ]);
  });

  test('has its notificationIds updated without a change of updatedAt', async () => {
    dependencies.clock.setNow('2027-03-12T08:00Z');

    await syncReminders(dependencies);

    expect(await readDrillNotificationIds()).toEqual(['drill:3']);
    expect((await readItem(dependencies, 'drill')).updatedAt).toBe(
      '2027-03-10T08:00:00.000Z',
    );
  });

  test.each<[string, Operation]>([
    ['a return', () => markItemsReturned(dependencies, ['drill'])],
    ['deletion', () => deleteItem(dependencies, 'drill')],
    ['removal of the due date', () => saveDrill({ dueDate: null })],
    ['a change to a past due date', () => saveDrill({ dueDate: '2027-03-02' })],
  ])('has no reminder after %s', async (_description, runOperation) => {
    await runOperation();

    expect(await listPendingIds()).toEqual([]);
  });

  test('has its reminders again after an undone return', async () => {
    await markItemsReturned(dependencies, ['drill']);

    await reopenItems(dependencies, ['drill']);

    expect(await listPendingIds()).toEqual(['drill:0', 'drill:3']);
  });

  test.each<[string, Operation, object]>([
    [
      'title',
      () => saveDrill({ title: 'Saw' }),
      { title: 'Saw is due back today' },
    ],
    [
      'person name',
      () => savePerson(dependencies, { id: 'sam', name: 'Samira', phone: '' }),
      { body: 'Samira has it. Tap to ask for it back.' },
    ],
    [
      'reminder hour',
      () => updatePreferences(dependencies, { reminderHour: 18 }),
      { triggerAt: '2027-03-11T18:00:00.000Z' },
    ],
  ])(
    'has updated reminders after a change of the %s',
    async (_description, runOperation, expected) => {
      await runOperation();

      expect(await notifier.getPendingNotifications()).toMatchObject([
        expected,
        { id: 'drill:3' },
      ]);
    },
  );

  test('keeps the local reminder hour after a time zone change', async () => {
    setTimeZone('America/New_York');

    await syncReminders(dependencies);

    expect(await notifier.getPendingNotifications()).toMatchObject([
      { triggerAt: '2027-03-11T14:00:00.000Z' },
      { triggerAt: '2027-03-14T13:00:00.000Z' },
    ]);
  });

  test('is scheduled again at launch although its reminders are listed as pending', async () => {
    const scheduleNotification = jest.spyOn(notifier, 'scheduleNotification');

    await runLaunchMaintenance(dependencies);

    expect(scheduleNotification).toHaveBeenCalledTimes(2);
  });

  test('has no reminder after a return during a slow sync', async () => {
    let returning: Promise<unknown> | undefined;
    jest.spyOn(notifier, 'registerLabels').mockImplementationOnce(() => {
      returning = markItemsReturned(dependencies, ['drill']);
      return new Promise(resolve => setTimeout(resolve, 0));
    });

    await runLaunchMaintenance(dependencies);
    await returning;

    expect(await listPendingIds()).toEqual([]);
  });
});

describe('an inexact alarm that is still pending after its time', () => {
  /** Resolves to a spy on `cancelNotification`. */
  async function addDelayedReminders(itemCount: number) {
    await insertItems(
      dependencies,
      Array(itemCount).fill({ dueDate: '2027-03-11' }),
    );
    await syncReminders(dependencies);
    const pending = await notifier.getPendingNotifications();
    jest.spyOn(notifier, 'getPendingNotifications').mockResolvedValue(pending);
    dependencies.clock.setNow('2027-03-11T09:10Z');
    return jest.spyOn(notifier, 'cancelNotification');
  }

  test('is neither cancelled nor scheduled again at launch', async () => {
    const cancelNotification = await addDelayedReminders(1);

    await runLaunchMaintenance(dependencies);

    expect(cancelNotification).not.toHaveBeenCalled();
    expect(await getReminderStatus(dependencies)).toBe('on');
  });

  test('is cancelled when its item is returned', async () => {
    const cancelNotification = await addDelayedReminders(2);

    await markItemsReturned(dependencies, ['item-0']);

    expect(cancelNotification.mock.calls).toEqual([['item-0:0']]);
  });

  test.each<[number, string, Operation]>([
    [4, 'one is returned', () => markItemsReturned(dependencies, ['item-0'])],
    [3, 'one is added', () => saveDrill()],
  ])(
    'is kept when %i items were due and %s',
    async (itemCount, _description, runOperation) => {
      const cancelNotification = await addDelayedReminders(itemCount);

      await runOperation();

      expect(cancelNotification).not.toHaveBeenCalled();
    },
  );
});

describe('30 items on different days with both follow-ups', () => {
  beforeEach(() => addDailyItems(30));

  test('fill the 50 slots with the earliest reminders and a refill request', async () => {
    const pending = await notifier.getPendingNotifications();

    // 3 days with one reminder, 4 with two and 13 with three end on 20 April.
    expect(pending).toHaveLength(50);
    expect(pending[0]).toMatchObject({ triggerAt: '2027-04-01T09:00:00.000Z' });
    expect(pending.at(-1)).toMatchObject({
      id: 'refill',
      triggerAt: '2027-04-20T09:00:00.000Z',
    });
  });

  test('get their later reminders as the earlier ones pass', async () => {
    dependencies.clock.setNow('2027-04-20T12:00Z');

    await syncReminders(dependencies);

    const pendingIds = await listPendingIds();
    expect(pendingIds).toHaveLength(40);
    expect(pendingIds.at(-1)).toBe('item-29:7');
  });

  test('refill an emptied scheduler at launch without duplicates', async () => {
    const expected = await notifier.getPendingNotifications();
    notifier.clearPending();

    await runLaunchMaintenance(dependencies);

    expect(await notifier.getPendingNotifications()).toEqual(expected);
  });
});

test.each([30, 600])(
  'a save among %i items touches only the reminders that change',
  async itemCount => {
    await addDailyItems(itemCount);
    const scheduleNotification = jest.spyOn(notifier, 'scheduleNotification');
    const cancelNotification = jest.spyOn(notifier, 'cancelNotification');
    const getPendingNotifications = jest.spyOn(
      notifier,
      'getPendingNotifications',
    );

    await saveDrill();

    expect(scheduleNotification).toHaveBeenCalledTimes(2);
    expect(cancelNotification).toHaveBeenCalledTimes(2);
    expect(getPendingNotifications).toHaveBeenCalledTimes(1);
  },
);

describe.each([
  [
    'denied permission',
    () => notifier.setPermission('denied'),
    () => notifier.setPermission('granted'),
  ],
  [
    'a failing scheduler',
    () => notifier.setSchedulingFails(true),
    () => notifier.setSchedulingFails(false),
  ],
])('with %s', (_description, blockReminders, unblockReminders) => {
  beforeEach(async () => {
    blockReminders();
    await saveDrill();
  });

  test('the item is saved without notificationIds and the status is off', async () => {
    expect(await readDrillNotificationIds()).toEqual([]);
    expect(await getReminderStatus(dependencies)).toBe('off');
  });

  test('the first sync after recovery schedules everything', async () => {
    unblockReminders();

    expect(await syncReminders(dependencies)).toBe('on');
    expect(await listPendingIds()).toEqual(['drill:0', 'drill:3']);
  });
});

test('one refused reminder does not prevent the later ones', async () => {
  jest
    .spyOn(notifier, 'scheduleNotification')
    .mockRejectedValueOnce(new Error('timestamp is in the past'));

  await saveDrill();

  expect(await listPendingIds()).toEqual(['drill:3']);
  expect(await readDrillNotificationIds()).toEqual(['drill:3']);
});

test('the status stays on when only notificationIds cannot be written', async () => {
  await saveDrill();
  dependencies.writeFaults.failWritesFrom(0);

  expect(await syncReminders(dependencies)).toBe('on');
});
