import notifee from '@notifee/react-native';
import { buildNotifeeNotification } from './notifeeNotification';
import { registerEventHandlers } from './notificationEvents';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const REMINDER = {
  id: 'item-1:0',
  triggerAt: '2027-03-02T09:00:00.000Z',
  title: 'Drill is due back',
  body: 'Sam has it.',
  target: { type: 'item', itemId: 'item-1' },
};
const OPENED_EVENT = {
  type: 'opened',
  target: { type: 'item', itemId: 'item-1' },
};

const listener = jest.fn();
const returnItemWhileClosed = jest.fn();
let events;

function buildDetail(actionId, reminder = REMINDER) {
  return {
    notification: buildNotifeeNotification(reminder, 'Returned'),
    pressAction: actionId && { id: actionId },
  };
}

function emitBackgroundEvent(detail) {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ detail });
}

function emitForegroundEvent(detail) {
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  return handleEvent({ detail });
}

async function subscribeListener() {
  const unsubscribe = events.subscribeToEvents(listener);
  await new Promise(setImmediate);
  return unsubscribe;
}

beforeEach(() => {
  jest.resetAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  events = registerEventHandlers(returnItemWhileClosed);
});

describe('a tap', () => {
  test('goes to the subscribed listener', async () => {
    await subscribeListener();

    await emitForegroundEvent(buildDetail('default'));

    expect(listener.mock.calls).toEqual([[OPENED_EVENT]]);
  });

  test('is kept for the first subscriber only', async () => {
    await emitBackgroundEvent(buildDetail('default'));

    const unsubscribe = await subscribeListener();
    unsubscribe();
    await subscribeListener();

    expect(listener.mock.calls).toEqual([[OPENED_EVENT]]);
  });

  test('is read from the initial notification after a cold start', async () => {
    notifee.getInitialNotification.mockResolvedValue(buildDetail('default'));

    await subscribeListener();

    expect(listener.mock.calls).toEqual([[OPENED_EVENT]]);
  });

  test('is delivered once when it is also the initial notification', async () => {
    notifee.getInitialNotification.mockResolvedValue(buildDetail('default'));
    await subscribeListener();

    await emitForegroundEvent(buildDetail('default'));

    expect(listener.mock.calls).toEqual([[OPENED_EVENT]]);
  });

  test('is delivered for a rescheduled reminder with the same id', async () => {
    const rescheduled = { ...REMINDER, triggerAt: '2027-03-09T09:00:00.000Z' };
    await subscribeListener();

    await emitForegroundEvent(buildDetail('default'));
    await emitForegroundEvent(buildDetail('default', rescheduled));

    expect(listener.mock.calls).toEqual([[OPENED_EVENT], [OPENED_EVENT]]);
  });

  test('is not repeated when Android reopens the task from Recents', async () => {
    notifee.getInitialNotification.mockResolvedValue(buildDetail(undefined));

    await subscribeListener();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('the Returned action', () => {
  test('goes only to the listener while the app is running', async () => {
    await subscribeListener();

    await emitBackgroundEvent(buildDetail('returned'));

    expect(listener.mock.calls).toEqual([
      [{ type: 'returnedActionPressed', itemId: 'item-1' }],
    ]);
    expect(returnItemWhileClosed).not.toHaveBeenCalled();
  });

  test('returns the item while the app is closed', async () => {
    await emitBackgroundEvent(buildDetail('returned'));

    expect(returnItemWhileClosed.mock.calls).toEqual([['item-1']]);
  });

  test('returns the item after the listener unsubscribed', async () => {
    const unsubscribe = await subscribeListener();
    unsubscribe();

    await emitBackgroundEvent(buildDetail('returned'));

    expect(returnItemWhileClosed.mock.calls).toEqual([['item-1']]);
  });

  test('rejects the background task when the write fails', async () => {
    returnItemWhileClosed.mockRejectedValue(new Error('disk is full'));

    await expect(emitBackgroundEvent(buildDetail('returned'))).rejects.toThrow(
      'disk is full',
    );
  });

  test('is not repeated from the initial notification', async () => {
    notifee.getInitialNotification.mockResolvedValue(buildDetail('returned'));

    await subscribeListener();

    expect(listener).not.toHaveBeenCalled();
  });
});

test('ignores the delivery and the dismissal of a notification', async () => {
  await subscribeListener();

  await emitForegroundEvent(buildDetail(undefined));

  expect(listener).not.toHaveBeenCalled();
});
