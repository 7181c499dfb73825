import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createFakeDeviceServices } from '../../../../dev/standIns/fakes/createFakeDeviceServices';
import { createPushGateway } from '../pushGateway';
import { createReminders } from '../reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALERT_REFERENCE = { id: 'alert-1', kind: 'shift_assigned', refId: 'shift-1' };
const ALERT = { ...ALERT_REFERENCE, title: 'New shift', body: 'Tue 9 March, 09:00 – 13:00' };

let pushGateway;
let scheduledRequests;
let lastResponse;

function buildReminder(id) {
  return {
    id,
    shiftId: 'shift-1',
    date: new Date('2027-03-08T21:30:00Z'),
    title: 'Shift soon',
    body: '09:00',
  };
}

const buildResponse = (request) => ({ notification: { request } });

function subscribeHandler() {
  const handler = jest.fn();
  pushGateway.onReceive(handler);
  return handler;
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduledRequests = [];
  lastResponse = null;
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.push(request),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    scheduledRequests.splice(0),
  );
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  pushGateway = createPushGateway(createFakeDeviceServices());
});

describe('pushGateway', () => {
  test('register returns the same token every time', async () => {
    await pushGateway.register('user-1');

    expect(await pushGateway.register('user-1')).toBe('00000000-0000-4000-8000-000000000001');
  });

  test('register gives another user of the phone another token', async () => {
    await pushGateway.register('user-1');

    expect(await pushGateway.register('user-2')).toBe('00000000-0000-4000-8000-000000000002');
  });

  test('register returns no token when permission is refused', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await pushGateway.register('user-1')).toBeNull();
  });

  test('register creates a channel on Android only', async () => {
    await pushGateway.register('user-1');

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    expect(channelIds).toEqual(Platform.select({ android: ['alerts'], ios: [] }));
  });

  test('reports a permission that only Settings can grant', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

    expect(await pushGateway.getPermissionStatus()).toBe('blocked');
  });

  test("send presents the alert's title and body", async () => {
    await pushGateway.send('user-1', ALERT);

    expect(scheduledRequests).toMatchObject([
      { content: { title: 'New shift', body: 'Tue 9 March, 09:00 – 13:00' } },
    ]);
  });

  test('shows a banner while the app is in the foreground', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  test('onReceive reports a delivery', async () => {
    const handler = subscribeHandler();
    await pushGateway.send('user-1', ALERT);

    const [emitNotification] = Notifications.addNotificationReceivedListener.mock.lastCall;
    emitNotification({ request: scheduledRequests[0] });

    expect(handler).toHaveBeenCalledWith({ type: 'delivered', userId: 'user-1', alert: ALERT_REFERENCE });
  });

  test('onReceive reports a tap', async () => {
    const handler = subscribeHandler();
    await pushGateway.send('user-1', ALERT);

    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse(buildResponse(scheduledRequests[0]));

    expect(handler).toHaveBeenCalledWith({ type: 'tapped', userId: 'user-1', alert: ALERT_REFERENCE });
  });

  test('onReceive reports the tap that started the app', async () => {
    await pushGateway.send('user-1', ALERT);
    lastResponse = buildResponse(scheduledRequests[0]);

    expect(subscribeHandler()).toHaveBeenCalledWith({
      type: 'tapped',
      userId: 'user-1',
      alert: ALERT_REFERENCE,
    });
  });

  test('onReceive does not repeat that tap for the next subscriber', async () => {
    await pushGateway.send('user-1', ALERT);
    lastResponse = buildResponse(scheduledRequests[0]);
    subscribeHandler();

    expect(subscribeHandler()).not.toHaveBeenCalled();
  });
});

describe('reminders', () => {
  test('schedules a reminder for its date', async () => {
    await createReminders().replaceAll('user-1', [buildReminder('first')]);

    expect(scheduledRequests).toMatchObject([
      { trigger: { type: 'date', date: new Date('2027-03-08T21:30:00Z') } },
    ]);
  });

  test('replaces the earlier reminders', async () => {
    const reminders = createReminders();

    await reminders.replaceAll('user-1', [buildReminder('first')]);
    await reminders.replaceAll('user-1', [buildReminder('second')]);

    expect(scheduledRequests).toMatchObject([{ identifier: 'second' }]);
  });

  test('cancelAll also removes the reminders of an unfinished update', async () => {
    const reminders = createReminders();

    await Promise.all([reminders.replaceAll('user-1', [buildReminder('first')]), reminders.cancelAll()]);

    expect(scheduledRequests).toEqual([]);
  });

  test('a failed update does not block the next', async () => {
    const reminders = createReminders();
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));

    await Promise.allSettled([
      reminders.replaceAll('user-1', [buildReminder('first')]),
      reminders.replaceAll('user-1', [buildReminder('second')]),
    ]);

    expect(scheduledRequests).toMatchObject([{ identifier: 'second' }]);
  });

  test('a tapped reminder refers to its shift', async () => {
    await createReminders().replaceAll('user-1', [buildReminder('first')]);
    lastResponse = buildResponse(scheduledRequests[0]);

    expect(subscribeHandler()).toHaveBeenCalledWith({
      type: 'tapped',
      userId: 'user-1',
      alert: { kind: 'shift_reminder', refId: 'shift-1' },
    });
  });
});
