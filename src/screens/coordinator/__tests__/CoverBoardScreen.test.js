import { screen } from '@testing-library/react-native';

import {
  buildCandidate,
  buildOffer,
  buildUnavailability,
  buildUncoveredShift,
} from '../../../../jest/builders/cover';
import { buildShift } from '../../../../jest/builders/shifts';
import { buildUser } from '../../../../jest/builders/users';
import { WORKER } from '../../../../jest/fixtures';
import { getTab, pressButton, renderCoordinatorApp } from '../../../../jest/renderApp';

const NOAH = buildUser({ name: 'Noah Patel', phone: '0491 570 157' });
const TIME_OFF_REASON = { code: 'time_off', fromDate: '2027-03-08', toDate: '2027-03-12' };

function renderBoard({ shiftId, ...options } = {}) {
  return renderCoordinatorApp({
    route: { name: 'Cover', params: { shiftId } },
    users: [NOAH],
    shifts: [buildUncoveredShift()],
    candidates: [buildCandidate(NOAH), buildCandidate(WORKER)],
    ...options,
  });
}

test('says that no shifts need cover', async () => {
  await renderBoard({ shifts: [] });

  expect(screen.getByText('No shifts need cover')).toBeOnTheScreen();
});

test('counts the shifts that need cover on the tab', async () => {
  await renderBoard({ shifts: [buildUncoveredShift(), buildUncoveredShift()] });

  expect(getTab('Cover')).toHaveAccessibleName(/2/);
});

test('shows who cannot attend the soonest shift', async () => {
  const shift = buildUncoveredShift();
  await renderBoard({ shifts: [shift], unavailabilities: [buildUnavailability(shift)] });

  expect(screen.getByText('Tom Walsh can’t attend · illness')).toBeOnTheScreen();
});

test('shows the figures and award warnings of a candidate', async () => {
  const warnings = [{ code: 'weekly_hours', clause: '25.1', minutes: 2400, limitMinutes: 2280 }];
  await renderBoard({
    candidates: [buildCandidate(NOAH, { completedShiftCount: 14, weekMinutes: 2160, warnings })],
  });

  expect(screen.getByText('14 shifts with Oliver · 36 h this week')).toBeOnTheScreen();
  expect(screen.getByText('Goes over 38 h')).toBeOnTheScreen();
});

test('shows who is waiting after Offer to available', async () => {
  await renderBoard();

  await pressButton('Offer to available (2)');

  expect(screen.getByText('Waiting for 2 workers')).toBeOnTheScreen();
  expect(screen.getByText('Noah Patel, Mia Rossi')).toBeOnTheScreen();
});

test('retries offers that failed to send', async () => {
  const { server } = await renderBoard();
  server.refuse('POST /shifts/:shiftId/offers', { status: 503, code: 'service_unavailable' });
  await pressButton('Offer to available (2)');
  server.stopRefusing();

  await pressButton('Retry');

  expect(screen.getByText('Offered to 2 workers')).toBeOnTheScreen();
});

test('shows who declined, with Offer again', async () => {
  const shift = buildUncoveredShift();
  await renderBoard({
    shifts: [shift],
    candidates: [buildCandidate(WORKER)],
    offers: [buildOffer(shift, { status: 'declined' })],
  });

  expect(screen.getByText(/Everyone declined/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Offer again (1)' })).toBeEnabled();
});

test('does not wait for a worker who can no longer accept', async () => {
  const shift = buildUncoveredShift();
  const candidate = buildCandidate(WORKER, {
    reasons: [{ code: 'screening_expired', expiryDate: '2027-03-07' }],
    isOfferable: false,
  });
  await renderBoard({ shifts: [shift], candidates: [candidate], offers: [buildOffer(shift)] });

  expect(screen.getByText('Nobody is available')).toBeOnTheScreen();
});

test('assigns a worker directly', async () => {
  const { server } = await renderBoard();

  await pressButton('Assign Noah Patel');
  await pressButton('Assign');

  expect(server.getRecords('shifts')).toMatchObject([{ workerId: NOAH.id }]);
  expect(screen.getByText('No shifts need cover')).toBeOnTheScreen();
});

test('says why an assignment was refused', async () => {
  const { server } = await renderBoard();
  server.refuse('PATCH /shifts/:shiftId', {
    code: 'time_off',
    details: { ...TIME_OFF_REASON, workerName: NOAH.name },
  });

  await pressButton('Assign Noah Patel');
  await pressButton('Assign');

  expect(screen.getByText('Noah has time off: 8 – 12 March.')).toBeOnTheScreen();
});

test('lists an ineligible worker with the reason instead of Assign', async () => {
  await renderBoard({
    candidates: [buildCandidate(NOAH, { reasons: [TIME_OFF_REASON], isOfferable: false })],
  });

  await pressButton('See all workers');

  expect(screen.getByText('Time off: 8 – 12 March')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Assign Noah Patel' })).toBeNull();
});

test('calls a candidate', async () => {
  const { services } = await renderBoard();

  await pressButton(/^Call Noah Patel/);

  expect(services.links.openedLinks).toEqual([{ type: 'call', phoneNumber: '0491 570 157' }]);
});

test('offers the linked shift rather than the soonest', async () => {
  const linkedShift = buildShift({ workerId: null, start: '2027-05-03 09:00' });
  const { server } = await renderBoard({
    shiftId: linkedShift.id,
    shifts: [buildUncoveredShift(), linkedShift],
  });

  await pressButton('Offer to available (2)');

  expect(server.getRecords('offers')[0].shiftId).toBe(linkedShift.id);
});

test('expands the next shift once the linked shift is covered', async () => {
  const coveredShift = buildShift();
  await renderBoard({ shiftId: coveredShift.id, shifts: [coveredShift, buildUncoveredShift()] });

  expect(screen.getByRole('button', { name: 'Offer to available (2)' })).toBeOnTheScreen();
});

test.each([
  ['Covered by Mia Rossi', {}],
  ['This shift was cancelled', { status: 'cancelled' }],
  ['This shift ended without cover', { workerId: null, start: '2027-03-07 09:00' }],
  ['This shift is no longer available', { id: 'other-shift' }],
])('reports a linked shift as "%s"', async (expectedText, fields) => {
  await renderBoard({ shiftId: 'linked-shift', shifts: [buildShift({ id: 'linked-shift', ...fields })] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('disables offering and assigning while offline', async () => {
  const app = await renderBoard();

  await app.setOffline(true);

  expect(screen.getByRole('button', { name: 'Offer to available (2)' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Assign Noah Patel' })).toBeDisabled();
});
