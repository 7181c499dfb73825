import { screen } from '@testing-library/react-native';

import { buildCaseNote } from '../../../../jest/builders/caseNotes';
import { buildParticipant } from '../../../../jest/builders/participants';
import { buildShift } from '../../../../jest/builders/shifts';
import { pressButton, renderWorkerApp } from '../../../../jest/renderApp';
import { announceMessage } from '../../../services/device/screenReader';

jest.mock('../../../services/device/screenReader');

const SHIFT = buildShift({ start: '2027-03-08 09:00', end: '2027-03-08 13:00' });
const OPEN_SHIFT = buildShift({ status: 'in_progress', clockedInAt: '2027-03-08 08:58' });
const PARTICIPANT = buildParticipant();

const getButton = (name) => screen.getByRole('button', { name });
const queryButton = (name) => screen.queryByRole('button', { name });

function renderHome(options) {
  return renderWorkerApp({
    now: '2027-03-08 08:52',
    shifts: [SHIFT],
    participants: [PARTICIPANT],
    ...options,
  });
}

function renderShiftDetail(shift, options) {
  return renderHome({
    shifts: [shift],
    route: { name: 'ShiftDetail', params: { shiftId: shift.id } },
    ...options,
  });
}

describe('Worker home', () => {
  test('says that no shifts are rostered', async () => {
    await renderHome({ shifts: [] });

    expect(screen.getByText('No shifts rostered yet')).toBeOnTheScreen();
  });

  test('loads the next shift on Retry after a failure', async () => {
    const app = await renderHome({
      arrange: ({ server }) => server.refuse('GET /shifts', { status: 500, code: 'internal_error' }),
    });
    await app.advanceTime(1000);
    app.server.stopRefusing();

    await pressButton('Retry');

    expect(getButton('Next shift: Oliver Tran, 09:00 – 13:00. Starts in 8 min')).toBeOnTheScreen();
  });

  test('lists shifts up to 14 days ahead', async () => {
    await renderHome({
      shifts: [SHIFT, buildShift({ start: '2027-03-22 09:00' }), buildShift({ start: '2027-03-23 09:00' })],
    });

    expect(getButton(/Monday 22 March/)).toBeOnTheScreen();
    expect(queryButton(/Tuesday 23 March/)).toBeNull();
  });

  test.each([
    ['8 Wattle Ave, Ashfield', '8 Wattle Ave'],
    ['Unit 4, 12 Smith St', 'Unit 4, 12 Smith St'],
  ])('lists the address "%s" as "%s"', async (address, expectedText) => {
    const laterShift = buildShift({ start: '2027-03-09 09:00', end: '2027-03-09 13:00', address });

    await renderHome({ shifts: [SHIFT, laterShift] });

    expect(screen.getByText(`09:00 – 13:00 · ${expectedText}`)).toBeOnTheScreen();
  });

  test("opens the shift's address in the maps app", async () => {
    const { services } = await renderHome();

    await pressButton('Directions');

    expect(services.links.openedLinks).toMatchObject([
      { type: 'directions', address: '14 Banksia St, Marrickville' },
    ]);
  });

  test('says that the clocks change during an overnight shift', async () => {
    const shift = buildShift({ start: '2027-04-03 22:00', end: '2027-04-04 06:00' });

    await renderHome({ now: '2027-04-03 21:00', shifts: [shift] });

    expect(screen.getByText('Clocks go back 1 h during this shift')).toBeOnTheScreen();
  });

  test('lists both shifts of a day in the week strip', async () => {
    await renderHome({ shifts: [SHIFT, buildShift({ start: '2027-03-08 14:00' })] });

    await pressButton('Today, Monday 8 March: 2 shifts, scheduled');

    expect(screen.getAllByRole('button', { name: /^Oliver Tran, Monday 8 March/ })).toHaveLength(2);
  });

  test('marks an ended shift as missed in the week strip before the server does', async () => {
    await renderHome({ now: '2027-03-08 13:00' });

    expect(getButton('Today, Monday 8 March: 1 shift, missed')).toBeOnTheScreen();
  });

  test('points out a shift whose clock-out window has closed', async () => {
    await renderHome({ now: '2027-03-09 01:01', shifts: [OPEN_SHIFT] });

    expect(screen.getByText('No clock-out on Mon 8 March')).toBeOnTheScreen();
  });
});

describe('the clock button', () => {
  test.each([
    ['2027-03-08 08:30', 'Clock in opens at 08:45'],
    ['2027-03-07 20:00', 'Clock in opens tomorrow at 08:45'],
    ['2027-03-05 09:00', 'Clock in opens Mon 8 Mar at 08:45'],
  ])('is disabled at %s and says "%s"', async (now, expectedName) => {
    await renderHome({ now });

    expect(getButton(expectedName)).toBeDisabled();
  });

  test('becomes enabled when the window opens', async () => {
    const app = await renderHome({ now: '2027-03-08 08:44' });

    await app.advanceTime(60_000);
    await app.advanceTime(15_000);

    expect(getButton('Clock in')).toBeEnabled();
  });

  test('changes without waiting for location or the server', async () => {
    const { server, services } = await renderHome();
    services.location.setPosition(new Promise(() => {}));

    await pressButton('Clock in');

    expect(getButton('Clock out')).toBeOnTheScreen();
    expect(server.getRecords('clockEvents')).toEqual([]);
  });

  test('confirms a clock-in by haptic and announcement', async () => {
    const { services } = await renderHome({ now: '2027-03-08 08:54' });

    await pressButton('Clock in');

    expect(services.haptics.playedEffects).toEqual(['success']);
    expect(announceMessage).toHaveBeenCalledWith('Clocked in at 08:54');
  });

  test('records one clock-in and no clock-out for three quick taps with a 3 s response', async () => {
    const app = await renderHome();
    app.server.setDelay(3000);

    await pressButton('Clock in');
    await pressButton('Clock out');
    await pressButton('Clock out');
    await app.advanceTime(10_000);

    expect(app.server.getRecords('clockEvents')).toMatchObject([{ kind: 'in' }]);
  });

  test('accepts the next tap after 2 s', async () => {
    const app = await renderHome();
    await pressButton('Clock in');

    await app.advanceTime(2000);
    await pressButton('Clock out');

    expect(app.server.getRecords('clockEvents')).toMatchObject([{ kind: 'in' }, { kind: 'out' }]);
  });

  test('shows a failed local write as a failure', async () => {
    const { services } = await renderHome();
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

    await pressButton('Clock in');

    expect(screen.getByRole('alert')).toHaveTextContent(/Your clock-in wasn’t saved/);
    expect(queryButton('Clock out')).toBeNull();
  });
});

describe("with last night's shift still open", () => {
  const overnightShift = buildShift({
    participantName: 'Grace Okafor',
    start: '2027-03-07 22:00',
    end: '2027-03-08 06:00',
    status: 'in_progress',
    clockedInAt: '2027-03-07 21:58',
  });

  test('the next shift can be clocked into', async () => {
    const { server } = await renderHome({ now: '2027-03-08 08:50', shifts: [overnightShift, SHIFT] });

    await pressButton('Clock in');

    expect(server.getRecords('clockEvents')).toMatchObject([{ shiftId: SHIFT.id, kind: 'in' }]);
  });

  test('the open shift has its own Clock out', async () => {
    const { server } = await renderHome({ now: '2027-03-08 08:50', shifts: [overnightShift, SHIFT] });

    await pressButton('Clock out, Grace Okafor');

    expect(server.getRecords('clockEvents')).toMatchObject([{ shiftId: overnightShift.id, kind: 'out' }]);
  });
});

describe('location access', () => {
  const renderWithAccess = (status) =>
    renderHome({ arrange: ({ services }) => services.location.setAccessStatus(status) });

  test('allowed from Home adds the position to a clock-in', async () => {
    const { server } = await renderWithAccess('undetermined');

    await pressButton('Allow location');
    await pressButton('Clock in');

    expect(server.getRecords('clockEvents')).toMatchObject([{ lat: -33.8688, lng: 151.2093 }]);
  });

  test('does not delay a clock-in while its prompt is unanswered', async () => {
    const { server, services } = await renderWithAccess('undetermined');
    services.location.setPromptResult(new Promise(() => {}));

    await pressButton('Clock in');

    expect(server.getRecords('clockEvents')).toMatchObject([{ kind: 'in', lat: null }]);
  });

  test('links to Settings once it is denied permanently', async () => {
    const { services } = await renderWithAccess('blocked');

    await pressButton('Open location settings');

    expect(services.links.openedLinks).toEqual([{ type: 'settings' }]);
  });
});

describe('after a clock-out', () => {
  test('a case note is offered for a shift that has none', async () => {
    await renderHome({ now: '2027-03-08 13:03', shifts: [OPEN_SHIFT] });

    await pressButton('Clock out');

    expect(getButton('Write a case note')).toBeOnTheScreen();
  });

  test('no case note is offered for a shift that has one', async () => {
    const caseNotes = [buildCaseNote({ participantId: PARTICIPANT.id, shiftId: OPEN_SHIFT.id })];
    await renderHome({ now: '2027-03-08 13:03', shifts: [OPEN_SHIFT], caseNotes });

    await pressButton('Clock out');

    expect(screen.getByText('4 h 5 min with Oliver Tran')).toBeOnTheScreen();
    expect(queryButton('Write a case note')).toBeNull();
  });
});

describe('Shift detail', () => {
  test('clocks in from its footer', async () => {
    await renderShiftDetail(SHIFT);

    await pressButton('Clock in');

    expect(screen.getByText('Clocked in 08:52')).toBeOnTheScreen();
  });

  test("shows the coordinator's notes", async () => {
    await renderShiftDetail({ ...SHIFT, notes: 'Bring swimmers.' });

    expect(screen.getByText('Bring swimmers.')).toBeOnTheScreen();
  });

  test('loads a shift that is beyond the cached roster', async () => {
    await renderShiftDetail(buildShift({ start: '2027-04-02 09:00' }));

    expect(screen.getByText('Fri 2 April, 09:00 – 13:00')).toBeOnTheScreen();
  });

  test('replaces the clock button of a cancelled shift with the reason', async () => {
    await renderShiftDetail({ ...SHIFT, status: 'cancelled' });

    expect(screen.getByText('This shift was cancelled')).toBeOnTheScreen();
    expect(queryButton(/^Clock in/)).toBeNull();
  });

  test('offers a correction once the shift has ended without a clock-in', async () => {
    await renderShiftDetail(SHIFT, { now: '2027-03-08 13:00' });

    expect(getButton('Fix times')).toBeOnTheScreen();
  });

  test('says when the shift has been given to another worker', async () => {
    const app = await renderShiftDetail(SHIFT);

    app.server.getRecords('shifts')[0].workerId = null;
    await app.setTime('2027-03-08 08:55');

    expect(screen.getByText('This shift is no longer on your roster')).toBeOnTheScreen();
  });
});
