import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildAlert } from '../../../../jest/builders/alerts';
import { buildShift } from '../../../../jest/builders/shifts';
import { COORDINATOR } from '../../../../jest/fixtures';
import {
  flushUpdates,
  getTab,
  pressButton,
  renderCoordinatorApp,
  renderWorkerApp,
} from '../../../../jest/renderApp';

const ALERTS_ROUTE = { name: 'Alerts' };
const SERVER_ERROR = { status: 500, code: 'internal_error' };

const renderFeed = (options) => renderWorkerApp({ route: ALERTS_ROUTE, ...options });

describe('feed', () => {
  test('says when there are no alerts', async () => {
    await renderFeed();

    expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
  });

  test("groups alerts by the organisation's day, newest first", async () => {
    const times = ['2027-03-05 12:00', '2027-03-07 23:59', '2027-03-08 00:01', '2027-03-08 07:00'];
    await renderFeed({ alerts: times.map((createdAt) => buildAlert({ createdAt })) });

    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings).toEqual(['Alerts', 'Today', 'Yesterday', 'Fri 5 March']);
  });

  test('renames the day when the app returns after midnight', async () => {
    const app = await renderFeed({ alerts: [buildAlert()] });

    await app.setTime('2027-03-09 00:05');

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    const firstPage = Array.from({ length: 30 }, () => buildAlert());
    await renderFeed({
      alerts: [...firstPage, buildAlert({ title: 'Oldest', createdAt: '2027-03-01 09:00' })],
    });

    await flushUpdates(() => fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached'));

    expect(screen.UNSAFE_getByType(FlashList).props.data.at(-1).alert.title).toBe('Oldest');
  });

  test('shows skeletons while loading', async () => {
    await renderFeed({ arrange: ({ server }) => server.setDelay(3000) });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads on Retry after a failure', async () => {
    const app = await renderFeed({
      alerts: [buildAlert()],
      arrange: ({ server }) => server.refuse('GET /alerts', SERVER_ERROR),
    });
    await app.advanceTime(2000);

    app.server.stopRefusing();
    await pressButton('Retry');

    expect(screen.getByText('New shift')).toBeOnTheScreen();
  });

  test('shows the saved alerts after an offline restart', async () => {
    const app = await renderWorkerApp({ alerts: [buildAlert()] });
    await app.advanceTime(2000);

    await app.setOffline(true);
    await app.restart();
    await app.navigate('Alerts');

    expect(screen.getByText('New shift')).toBeOnTheScreen();
  });
});

describe('unread alerts', () => {
  test("the worker's tab counts them", async () => {
    await renderWorkerApp({ alerts: [buildAlert(), buildAlert(), buildAlert({ read: true })] });

    expect(getTab('Alerts')).toHaveAccessibleName('Alerts, 2 to check');
  });

  test("the coordinator's bell opens them", async () => {
    await renderCoordinatorApp({ alerts: [buildAlert({ userId: COORDINATOR.id, title: 'Late clock-in' })] });

    await pressButton('Alerts, 1 unread');

    expect(screen.getByRole('button', { name: /^Unread, Late clock-in/ })).toBeOnTheScreen();
  });

  test('Mark all read clears the badge', async () => {
    await renderFeed({ alerts: [buildAlert(), buildAlert()] });

    await pressButton('Mark all read');

    expect(getTab('Alerts')).toHaveAccessibleName('Alerts');
  });

  test('a failed Mark all read offers Retry', async () => {
    const app = await renderFeed({ alerts: [buildAlert()] });
    app.server.refuse('POST /alerts/read', SERVER_ERROR);

    await pressButton('Mark all read');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('Mark all read is disabled offline', async () => {
    const app = await renderFeed({ alerts: [buildAlert()] });

    await app.setOffline(true);

    expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
  });
});

describe('a tapped alert', () => {
  test('opens its shift', async () => {
    const shift = buildShift({
      start: '2027-03-09 09:00',
      end: '2027-03-09 13:00',
      participantName: 'Grace Okafor',
    });
    await renderFeed({ shifts: [shift], alerts: [buildAlert({ refId: shift.id })] });

    await pressButton(/New shift/);

    expect(screen.getByText('Grace Okafor')).toBeOnTheScreen();
  });

  test('is the only one marked read', async () => {
    const app = await renderFeed({ alerts: [buildAlert(), buildAlert({ title: 'Shift changed' })] });

    await pressButton(/New shift/);

    expect(app.server.getRecords('alerts')).toMatchObject([{ read: true }, { read: false }]);
  });

  test('opens the Offers tab for a cover offer', async () => {
    await renderFeed({ alerts: [buildAlert({ kind: 'cover_offer', title: 'Can you cover?' })] });

    await pressButton(/Can you cover/);

    expect(getTab('Offers')).toBeSelected();
  });

  test('tells a worker that its shift is no longer available', async () => {
    await renderFeed({ alerts: [buildAlert()] });

    await pressButton(/New shift/);

    expect(screen.getByText(/no longer/)).toBeOnTheScreen();
  });

  test.each([
    'late_clock_in',
    'cover_needed',
    'correction_requested',
    'incident_submitted',
    'activation_requested',
  ])('tells a coordinator that the record of %s is no longer available', async (kind) => {
    const alert = buildAlert({ userId: COORDINATOR.id, kind, title: 'Old alert' });
    await renderCoordinatorApp({ route: ALERTS_ROUTE, alerts: [alert] });

    await pressButton(/Old alert/);

    expect(screen.getByText(/no longer/)).toBeOnTheScreen();
  });

  test('asks for an update when its kind is unknown', async () => {
    await renderFeed({ alerts: [buildAlert({ kind: 'payslip_ready', title: 'Payslip ready' })] });

    await pressButton(/Payslip ready/);

    expect(screen.getByText('Update Rosella to open this alert.')).toBeOnTheScreen();
  });
});
