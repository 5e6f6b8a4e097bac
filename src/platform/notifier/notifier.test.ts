const LABELS = { channelName: 'Reminders', returnedAction: 'Returned' };
const REMINDER = {
  id: 'item-1:0',
  triggerAt: '2027-03-02T09:00:00.000Z',
  title: '<b>Salt</b> & pepper',
  body: 'Sam <3\nsince 1 Mar',
  target: { type: 'item', itemId: 'item-1' },
};

let nativeModule;
let pendingEntries;

/** Notifee reads Platform.OS on import. Only its native module is mocked, so its validators run. */
function loadNotifier(platform) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  return require('./notifier').createNotifier(jest.fn());
}

async function scheduleReminder(platform, reminder = REMINDER) {
  const notifier = loadNotifier(platform);
  await notifier.registerLabels(LABELS);
  await notifier.scheduleNotification(reminder);
  return { notifier, ...pendingEntries.get(reminder.id) };
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-01T08:00:00Z'));
  pendingEntries = new Map();
  nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(),
    setNotificationCategories: jest.fn(),
    getNotificationSettings: jest
      .fn()
      .mockResolvedValue({ authorizationStatus: 1 }),
    requestPermission: jest.fn().mockResolvedValue({ authorizationStatus: 0 }),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    createTriggerNotification: async (notification, trigger) => {
      pendingEntries.set(notification.id, { notification, trigger });
    },
    cancelNotification: async id => pendingEntries.delete(id),
    getDisplayedNotifications: jest.fn(),
    getTriggerNotifications: async () => [...pendingEntries.values()],
  };
});

describe('on Android', () => {
  test('creates a named channel with a sound', async () => {
    await loadNotifier('android').registerLabels(LABELS);

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({
        id: 'reminders',
        name: 'Reminders',
        sound: 'default',
      }),
    );
  });

  test('schedules an inexact alarm that fires while idle', async () => {
    const { trigger } = await scheduleReminder('android');

    const { AlarmType } = require('@notifee/react-native');
    expect(trigger).toMatchObject({
      timestamp: Date.parse('2027-03-02T09:00:00Z'),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('escapes the text that Notifee parses as HTML', async () => {
    const { notification } = await scheduleReminder('android');

    expect(notification).toMatchObject({
      title: '&lt;b&gt;Salt&lt;/b&gt; &amp; pepper',
      body: 'Sam &lt;3<br>since 1 Mar',
      android: { style: { text: 'Sam &lt;3<br>since 1 Mar' } },
    });
  });

  test('launches the app on a tap', async () => {
    const { notification } = await scheduleReminder('android');

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test('adds a Returned action that does not launch the app', async () => {
    const { notification } = await scheduleReminder('android');

    expect(notification.android.actions).toEqual([
      { title: 'Returned', pressAction: { id: 'returned' } },
    ]);
  });

  test('adds no action to a summary', async () => {
    const target = { type: 'list', direction: 'lent' };

    const { notification } = await scheduleReminder('android', {
      ...REMINDER,
      target,
    });

    expect(notification.android.actions).toBeUndefined();
  });

  test('has no permission while the channel is blocked', async () => {
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await loadNotifier('android').hasPermission()).toBe(false);
  });
});

describe('on iOS', () => {
  test('leaves the text unescaped', async () => {
    const { notification } = await scheduleReminder('ios');

    expect(notification).toMatchObject({
      title: '<b>Salt</b> & pepper',
      body: 'Sam <3\nsince 1 Mar',
    });
  });

  test('assigns the category that holds the Returned action', async () => {
    const { notification } = await scheduleReminder('ios');

    const [categories] = nativeModule.setNotificationCategories.mock.lastCall;
    expect(notification.ios.categoryId).toBe('item');
    expect(categories).toMatchObject([
      {
        id: 'item',
        actions: [{ id: 'returned', title: 'Returned', foreground: false }],
      },
    ]);
  });
});

test.each(['android', 'ios'])(
  'lists a pending notification with its original values on %s',
  async platform => {
    const { notifier } = await scheduleReminder(platform);

    expect(await notifier.getPendingNotifications()).toEqual([REMINDER]);
  },
);

test('cancels a pending notification', async () => {
  const { notifier } = await scheduleReminder('ios');

  await notifier.cancelNotification('item-1:0');

  expect(await notifier.getPendingNotifications()).toEqual([]);
});

test('rejects a trigger time in the past', async () => {
  const reminder = { ...REMINDER, triggerAt: '2027-03-01T07:59:00.000Z' };

  await expect(scheduleReminder('ios', reminder)).rejects.toThrow(
    'must be in the future',
  );
});

test('rejects scheduling before the labels are registered', async () => {
  await expect(
    loadNotifier('android').scheduleNotification(REMINDER),
  ).rejects.toThrow('registerLabels() must precede');
});

test.each([
  ['not determined', -1, false],
  ['denied', 0, false],
  ['authorized', 1, true],
])(
  'maps the authorization status "%s"',
  async (_, authorizationStatus, expected) => {
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
    });

    expect(await loadNotifier('ios').hasPermission()).toBe(expected);
  },
);

test('resolves when the user denies the permission prompt', async () => {
  await expect(
    loadNotifier('ios').requestPermission(),
  ).resolves.toBeUndefined();
  expect(nativeModule.requestPermission).toHaveBeenCalledTimes(1);
});

test('lists a displayed notification with its original values', async () => {
  const { notifier, notification } = await scheduleReminder('android');
  nativeModule.getDisplayedNotifications.mockResolvedValue([{ notification }]);

  expect(await notifier.getDisplayedNotifications()).toEqual([REMINDER]);
});
