import { screen } from '@testing-library/react-native';

import { buildAlert } from '../../../jest/builders/alerts';
import { buildShift } from '../../../jest/builders/shifts';
import { COORDINATOR, WORKER } from '../../../jest/fixtures';
import { flushUpdates, getTab, pressButton, renderWorkerApp } from '../../../jest/renderApp';

const ALERTS_ROUTE = { name: 'Alerts' };

const buildMorningShift = (fields) =>
  buildShift({ start: '2027-03-08 09:00', end: '2027-03-08 13:00', ...fields });

async function emitChange(app, type) {
  app.services.socketServer.emitEvent('change', { type, id: 'record-1' });
  await app.advanceTime(1000);
}

function deliverAlerts(app, alerts) {
  app.server.getRecords('alerts').push(...alerts);
  return emitChange(app, 'alert');
}

function revokeSession(app) {
  app.server.refuse('GET /me', { status: 401, code: 'unauthenticated' });
  return flushUpdates(() => app.services.socketServer.disconnectAll());
}

describe('live updates', () => {
  test('a new alert appears in the open feed', async () => {
    const app = await renderWorkerApp({ route: ALERTS_ROUTE });

    await deliverAlerts(app, [buildAlert()]);

    expect(screen.getByText('New shift')).toBeOnTheScreen();
  });

  test('with the socket down, a new alert appears on foreground', async () => {
    const app = await renderWorkerApp({ route: ALERTS_ROUTE });
    app.server.getRecords('alerts').push(buildAlert());

    await app.setTime('2027-03-08 08:05');

    expect(screen.getByText('New shift')).toBeOnTheScreen();
  });

  test('a user whose session is revoked is signed out', async () => {
    const app = await renderWorkerApp();

    await revokeSession(app);

    expect(screen.getByText('Welcome to Rosella')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  const listSentTitles = (app) => app.services.pushGateway.sentAlerts.map(({ alert }) => alert.title);
  const buildTap = (userId, shift) => ({
    type: 'tapped',
    userId,
    alert: { kind: 'shift_reminder', refId: shift.id },
  });

  test('only an alert that arrives after the first load is sent', async () => {
    const app = await renderWorkerApp({ alerts: [buildAlert({ title: 'Earlier alert' })] });

    await deliverAlerts(app, [buildAlert({ title: 'New shift' })]);

    expect(listSentTitles(app)).toEqual(['New shift']);
  });

  test('only the newest three alerts of a backlog are sent', async () => {
    const app = await renderWorkerApp();
    const times = ['07:01', '07:02', '07:03', '07:04', '07:05'];

    await deliverAlerts(
      app,
      times.map((time) => buildAlert({ title: time, createdAt: `2027-03-08 ${time}` })),
    );

    expect(listSentTitles(app)).toEqual(['07:03', '07:04', '07:05']);
  });

  test('an alert is in the feed although sending fails', async () => {
    const app = await renderWorkerApp({ route: ALERTS_ROUTE });
    jest.spyOn(app.services.pushGateway, 'send').mockRejectedValue(new Error('Failed to schedule'));

    await deliverAlerts(app, [buildAlert()]);

    expect(screen.getByText('New shift')).toBeOnTheScreen();
  });

  test("the app's icon shows the unread count", async () => {
    const app = await renderWorkerApp({ alerts: [buildAlert(), buildAlert()] });

    expect(app.services.pushGateway.getBadgeCount()).toBe(2);
  });

  test('a tap opens the record', async () => {
    const shift = buildMorningShift();
    const app = await renderWorkerApp({ shifts: [shift] });

    await flushUpdates(() => app.services.pushGateway.emitEvent(buildTap(WORKER.id, shift)));

    expect(screen.getByRole('heading', { name: 'Shift' })).toBeOnTheScreen();
  });

  test('a tap that starts the app opens the record', async () => {
    const shift = buildMorningShift();

    await renderWorkerApp({
      shifts: [shift],
      arrange: ({ services }) => services.pushGateway.setLaunchEvent(buildTap(WORKER.id, shift)),
    });

    expect(screen.getByRole('heading', { name: 'Shift' })).toBeOnTheScreen();
  });

  test('a tap that starts the app selects a tab', async () => {
    const tap = { type: 'tapped', userId: WORKER.id, alert: buildAlert({ kind: 'cover_offer' }) };

    await renderWorkerApp({ arrange: ({ services }) => services.pushGateway.setLaunchEvent(tap) });

    expect(getTab('Offers')).toBeSelected();
  });

  test("a tap on another user's notification opens nothing", async () => {
    const shift = buildMorningShift();
    const app = await renderWorkerApp({ shifts: [shift] });

    await flushUpdates(() => app.services.pushGateway.emitEvent(buildTap(COORDINATOR.id, shift)));

    expect(getTab('Home')).toBeSelected();
  });
});

describe('permission', () => {
  const getStoredToken = (app) => app.server.getRecords('users').find(({ id }) => id === WORKER.id).pushToken;

  function renderWithPermission(status, options) {
    return renderWorkerApp({
      shifts: [buildMorningShift()],
      arrange: ({ services }) => services.pushGateway.setPermissionStatus(status),
      ...options,
    });
  }

  test('starting the app shows no system prompt', async () => {
    const app = await renderWithPermission('undetermined');

    expect(await app.services.pushGateway.getPermissionStatus()).toBe('undetermined');
  });

  test('turning reminders on from Home stores the token on the server', async () => {
    const app = await renderWithPermission('undetermined');

    await pressButton('Turn on shift reminders');

    expect(getStoredToken(app)).toBe(`fake-installation-${WORKER.id}`);
  });

  test('"Not now" is remembered after a restart', async () => {
    const app = await renderWithPermission('undetermined');

    await pressButton('Not now');
    await app.restart();

    expect(screen.queryByText('Turn on shift reminders')).not.toBeOnTheScreen();
  });

  test('turning notifications on from the feed removes its notice', async () => {
    await renderWithPermission('denied', { route: ALERTS_ROUTE });

    await pressButton('Turn on');

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  test('the feed links to Settings when the permission is blocked', async () => {
    const app = await renderWithPermission('blocked', { route: ALERTS_ROUTE });

    await pressButton('Open Settings');

    expect(app.services.links.openedLinks).toEqual([{ type: 'settings' }]);
  });
});

describe('shift reminders', () => {
  const listReminderTitles = (app) =>
    app.services.reminders.getScheduledReminders().map(({ title }) => title);

  test('follow a change to the roster', async () => {
    const app = await renderWorkerApp({ shifts: [buildMorningShift()] });
    const [shift] = app.server.getRecords('shifts');

    Object.assign(shift, buildMorningShift({ id: shift.id, start: '2027-03-08 10:00' }));
    await emitChange(app, 'shift');

    expect(listReminderTitles(app)).toEqual(['Your shift starts at 10:00', 'Your shift ends at 13:00']);
  });

  test('are cleared when the session ends', async () => {
    const app = await renderWorkerApp({ shifts: [buildMorningShift()] });
    expect(listReminderTitles(app)).toHaveLength(2);

    await revokeSession(app);

    expect(listReminderTitles(app)).toEqual([]);
  });

  test('stay scheduled when the app is closed', async () => {
    const app = await renderWorkerApp({ shifts: [buildMorningShift()] });

    screen.unmount();

    expect(listReminderTitles(app)).toEqual(['Your shift starts at 09:00', 'Your shift ends at 13:00']);
  });
});
