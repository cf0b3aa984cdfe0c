import notifee, {
  AlarmType,
  EventType,
  type Event,
} from '@notifee/react-native';
import type { PushMessage } from '../../domain/notifications/notification';
import { createLocalNotifications } from '../../src/platform/native/createLocalNotifications';

jest.mock('@notifee/react-native', () => ({
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  cancelDisplayedNotification: jest.fn(),
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getDisplayedNotifications: jest.fn(),
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const TARGET = { targetType: 'complaint', targetId: 'complaint-1' } as const;
const MESSAGE: PushMessage = {
  ...TARGET,
  notificationId: 'notification-1',
  userId: 'citizen-a',
  title: 'Complaint updated',
  body: 'In progress',
};
const PRESS_EVENT: Event = {
  type: EventType.PRESS,
  detail: { notification: { data: TARGET } },
};

function emitEvent(
  source: 'onForegroundEvent' | 'onBackgroundEvent',
  event: Event,
): void {
  (notifee[source] as jest.Mock).mock.lastCall[0](event);
}

test('shows an alert that opens the app with its target', async () => {
  await createLocalNotifications().showAlert(MESSAGE);

  expect(
    jest.mocked(notifee.displayNotification).mock.lastCall?.[0],
  ).toMatchObject({
    id: 'notification-1',
    data: TARGET,
    android: { pressAction: { id: 'default' } },
  });
});

test('dismisses the displayed alerts of one target', async () => {
  jest.mocked(notifee.getDisplayedNotifications).mockResolvedValue([
    { id: 'notification-1', notification: { data: TARGET } },
    { id: 'notification-2', notification: {} },
  ]);

  await createLocalNotifications().dismissAlerts(TARGET.targetId);

  expect(jest.mocked(notifee.cancelDisplayedNotification).mock.calls).toEqual([
    ['notification-1'],
  ]);
});

test('schedules an alert with an inexact alarm', async () => {
  const triggerAt = new Date('2030-01-01T08:00:00Z');

  await createLocalNotifications().scheduleAlert(MESSAGE, triggerAt);

  expect(
    jest.mocked(notifee.createTriggerNotification).mock.lastCall?.[1],
  ).toMatchObject({
    timestamp: triggerAt.getTime(),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'passes a press from %s to the listener',
  source => {
    const listener = jest.fn();
    createLocalNotifications().onAlertPress(listener);

    emitEvent(source, PRESS_EVENT);

    expect(listener).toHaveBeenCalledWith(TARGET);
  },
);

test.each([
  ['a dismissal', { ...PRESS_EVENT, type: EventType.DISMISSED }],
  ['a press without a target', { ...PRESS_EVENT, detail: {} }],
])('ignores %s', (_description, event) => {
  const listener = jest.fn();
  createLocalNotifications().onAlertPress(listener);

  emitEvent('onForegroundEvent', event);

  expect(listener).not.toHaveBeenCalled();
});

test('does not call a listener after it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createLocalNotifications().onAlertPress(listener);
  unsubscribe();

  emitEvent('onBackgroundEvent', PRESS_EVENT);

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  [PRESS_EVENT.detail, TARGET],
  [null, null],
])(
  'maps the initial notification %j to its target',
  async (initialNotification, expectedTarget) => {
    (notifee.getInitialNotification as jest.Mock).mockResolvedValue(
      initialNotification,
    );

    await expect(
      createLocalNotifications().getInitialTarget(),
    ).resolves.toEqual(expectedTarget);
  },
);

describe('without an initial notification', () => {
  beforeEach(() => {
    jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  });

  test('returns a press that had no listener as the initial target, once', async () => {
    const notifications = createLocalNotifications();

    emitEvent('onForegroundEvent', PRESS_EVENT);

    expect(await notifications.getInitialTarget()).toEqual(TARGET);
    expect(await notifications.getInitialTarget()).toBeNull();
  });

  test('does not repeat a delivered press as the initial target', async () => {
    const notifications = createLocalNotifications();
    notifications.onAlertPress(jest.fn());

    emitEvent('onForegroundEvent', PRESS_EVENT);

    expect(await notifications.getInitialTarget()).toBeNull();
  });
});
