import { createRecordingNotifier } from './recordingNotifier';

const clock = { getNow: () => new Date('2027-03-01T08:00:00.000Z') };
const target = { type: 'item', itemId: 'drill' } as const;

function buildNotification(id: string, triggerAt: string) {
  return { id, triggerAt, title: 'Drill', body: 'Due today', target };
}

test('lists pending notifications by triggerAt', async () => {
  const notifier = createRecordingNotifier(clock);

  await notifier.scheduleNotification(
    buildNotification('later', '2027-03-05T09:00:00.000Z'),
  );
  await notifier.scheduleNotification(
    buildNotification('earlier', '2027-03-02T09:00:00.000Z'),
  );

  expect(await notifier.getPendingNotifications()).toMatchObject([
    { id: 'earlier' },
    { id: 'later' },
  ]);
});

test('replaces a pending notification with the same id', async () => {
  const notifier = createRecordingNotifier(clock);
  await notifier.scheduleNotification(
    buildNotification('drill:0', '2027-03-02T09:00:00.000Z'),
  );

  await notifier.scheduleNotification(
    buildNotification('drill:0', '2027-03-05T09:00:00.000Z'),
  );

  expect(await notifier.getPendingNotifications()).toMatchObject([
    { triggerAt: '2027-03-05T09:00:00.000Z' },
  ]);
});

test('rejects a triggerAt that equals the current time', async () => {
  const notifier = createRecordingNotifier(clock);

  await expect(
    notifier.scheduleNotification(
      buildNotification('drill:0', '2027-03-01T08:00:00.000Z'),
    ),
  ).rejects.toThrow('is not in the future');
});

test('delivers an event emitted before any subscription to the first subscriber only', async () => {
  const notifier = createRecordingNotifier(clock);
  const firstListener = jest.fn();
  const secondListener = jest.fn();
  await notifier.emitEvent({ type: 'opened', target });

  notifier.subscribeToEvents(firstListener);
  notifier.subscribeToEvents(secondListener);

  expect(firstListener.mock.calls).toEqual([[{ type: 'opened', target }]]);
  expect(secondListener).not.toHaveBeenCalled();
});
