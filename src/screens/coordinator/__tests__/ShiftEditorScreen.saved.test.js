import { screen } from '@testing-library/react-native';

import { buildCandidate } from '../../../../jest/builders/cover';
import { buildParticipant } from '../../../../jest/builders/participants';
import { buildShift } from '../../../../jest/builders/shifts';
import { buildTimesheetEntry } from '../../../../jest/builders/timesheets';
import { toInstant, WORKER } from '../../../../jest/fixtures';
import { enterText, pickDate, pickTime, pressRadio, selectOption } from '../../../../jest/formActions';
import { pressButton, renderCoordinatorApp } from '../../../../jest/renderApp';

function renderSavedShift(shift, options) {
  const route = { name: 'ShiftEditor', params: { shiftId: shift.id } };
  return renderCoordinatorApp({ participants: [buildParticipant()], shifts: [shift], route, ...options });
}

/** Opens the second of three weekly shifts. */
function renderSeriesShift() {
  const series = { id: 'series', intervalWeeks: 1, weekdays: [1], untilDate: '2027-03-22' };
  const shifts = ['08', '15', '22'].map((day) =>
    buildShift({ start: `2027-03-${day} 09:00`, seriesId: series.id, series }),
  );
  return renderSavedShift(shifts[1], { shifts });
}

function getLastPatchBody(server) {
  return server.requests.findLast(({ method }) => method === 'PATCH').body;
}

describe('editing', () => {
  test('only the edited field is sent, with the version', async () => {
    const { server } = await renderSavedShift(buildShift({ version: 3, lat: -33.8688123, lng: 151.2093456 }));
    await enterText('Notes', 'Bring swimmers');

    await pressButton('Save shift');

    expect(getLastPatchBody(server)).toEqual({ version: 3, notes: 'Bring swimmers' });
  });

  test('changing the address clears the coordinates', async () => {
    const { server } = await renderSavedShift(buildShift({ lat: -33.8688, lng: 151.2093 }));
    await enterText('Address', 'Ashfield Aquatic Centre');

    await pressButton('Save shift');

    expect(getLastPatchBody(server)).toMatchObject({ lat: null, lng: null });
  });

  test('No worker removes the worker', async () => {
    const { server } = await renderSavedShift(buildShift());
    await selectOption('Worker', 'No worker');

    await pressButton('Save shift');

    expect(getLastPatchBody(server)).toEqual({ version: 1, workerId: null });
  });
});

describe('a change by someone else', () => {
  async function renderStaleEdit(remoteChanges) {
    const app = await renderSavedShift(buildShift());
    await enterText('Notes', 'Bring swimmers');
    Object.assign(app.server.getRecords('shifts')[0], { version: 2, ...remoteChanges });
    app.server.refuse('PATCH /shifts/:shiftId', { status: 409, code: 'stale_version' });
    await pressButton('Save shift');
    app.server.stopRefusing();
    return app;
  }

  test('an unedited form shows it', async () => {
    const app = await renderSavedShift(buildShift());
    Object.assign(app.server.getRecords('shifts')[0], { version: 2, notes: 'Gate code 1234' });

    await app.setTime('2027-03-08 08:05');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Gate code 1234');
  });

  test('a refused save keeps the edit and says so beside Save', async () => {
    await renderStaleEdit({ end: toInstant('2027-03-08 14:00') });

    expect(screen.getByText('Not saved. See the message above.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring swimmers');
  });

  test('saving after Load latest sends the edit without undoing the change', async () => {
    const { server } = await renderStaleEdit({ end: toInstant('2027-03-08 14:00') });
    await pressButton('Load latest');

    await pressButton('Save shift');

    expect(getLastPatchBody(server)).toEqual({ version: 2, notes: 'Bring swimmers' });
  });

  test('a clock-in does not discard the edit', async () => {
    await renderStaleEdit({ status: 'in_progress' });

    expect(screen.getByText('It can no longer be edited.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring swimmers');
  });
});

describe('actions', () => {
  test('Delete removes a scheduled shift from the roster', async () => {
    await renderSavedShift(buildShift());
    await pressButton('Delete shift');

    await pressButton('Delete');

    expect(screen.getByText('No shifts rostered yet')).toBeOnTheScreen();
  });

  test('an unfilled shift offers Cancel instead of Delete', async () => {
    await renderSavedShift(buildShift({ workerId: null }));

    expect(screen.getByLabelText(/^(Cancel|Delete) shift$/)).toHaveAccessibleName('Cancel shift');
  });

  test('cancelling needs who asked', async () => {
    await renderSavedShift(buildShift());
    await pressButton('Cancel shift');

    await pressButton('Cancel shift');

    expect(screen.getByText('Choose who asked to cancel.')).toBeOnTheScreen();
  });

  test('cancelling records who asked', async () => {
    const { server } = await renderSavedShift(buildShift());
    await pressButton('Cancel shift');
    await pressRadio('Participant');

    await pressButton('Cancel shift');

    expect(server.getRecords('shifts')[0]).toMatchObject({
      status: 'cancelled',
      cancellationRequestedBy: 'participant',
    });
  });

  test('a cancelled shift shows the notice given', async () => {
    await renderSavedShift(buildShift({ status: 'cancelled', cancelledAt: toInstant('2027-03-06 07:00') }));

    expect(screen.getByText('2 days 2 h')).toBeOnTheScreen();
  });

  test('Duplicate saves a copy on the next day', async () => {
    const { server } = await renderSavedShift(buildShift({ notes: 'Bring swimmers' }));
    await pressButton('Duplicate');

    await pressButton('Save shift');

    expect(server.getRecords('shifts')[1]).toMatchObject({
      start: '2027-03-08T22:00:00.000Z',
      notes: 'Bring swimmers',
    });
  });

  test('Can’t attend opens the shift on the cover board with the reason', async () => {
    await renderSavedShift(buildShift());
    await pressButton('Can’t attend');
    await pressRadio('Illness');

    await pressButton('Mark as needing cover');

    expect(screen.getByText('Mia Rossi can’t attend · illness')).toBeOnTheScreen();
  });

  test('Find cover opens an unfilled shift ready to offer', async () => {
    await renderSavedShift(buildShift({ workerId: null }), { candidates: [buildCandidate(WORKER)] });

    await pressButton('Find cover');

    expect(screen.getByRole('button', { name: 'Offer to available (1)' })).toBeEnabled();
  });

  test('View timesheet opens the hours of a completed shift', async () => {
    const shift = buildShift({ status: 'completed', start: '2027-03-01 09:00' });
    await renderSavedShift(shift, {
      timesheetEntries: [buildTimesheetEntry({ shiftId: shift.id, clockOut: '13:10' })],
    });

    await pressButton('View timesheet');

    expect(screen.getByText('4 h 10 min')).toBeOnTheScreen();
  });

  test('a started shift offers its timesheet instead of Save', async () => {
    await renderSavedShift(buildShift({ status: 'in_progress', clockedInAt: '2027-03-08 08:58' }));

    expect(screen.getByLabelText(/View timesheet|Save shift/)).toHaveAccessibleName('View timesheet');
  });
});

describe('a repeating shift', () => {
  test.each([
    ['This shift', ['', 'Pool', '']],
    ['This and following', ['', 'Pool', 'Pool']],
  ])('"%s" gives the notes %j', async (scopeLabel, expectedNotes) => {
    const { server } = await renderSeriesShift();
    await enterText('Notes', 'Pool');
    await pressButton('Save shift');

    await pressButton(new RegExp(`^${scopeLabel}`));

    expect(server.getRecords('shifts').map(({ notes }) => notes)).toEqual(expectedNotes);
  });

  test('a move to another date is saved without asking for a scope', async () => {
    await renderSeriesShift();
    await pickDate('Date', '2027-03-16');

    await pressButton('Save shift');

    expect(screen.getByText('Shift saved')).toBeOnTheScreen();
  });

  test('a change of time asks for a scope', async () => {
    await renderSeriesShift();
    await pickTime('End', '14:00');

    await pressButton('Save shift');

    expect(screen.getByText('Change which shifts?')).toBeOnTheScreen();
  });

  test('this and following shifts can be cancelled together', async () => {
    await renderSeriesShift();
    await pressButton('Cancel shift');
    await pressRadio('Provider');
    await pressRadio('This and following');

    await pressButton('Cancel shifts');

    expect(screen.getByText('2 shifts cancelled')).toBeOnTheScreen();
  });

  test('opening a sheet hides the snackbar that would cover it', async () => {
    await renderSeriesShift();
    await pressButton('Extend');
    await pressButton('Add shifts');

    await pressButton('Cancel shift');

    expect(screen.queryByText('12 shifts added', { includeHiddenElements: true })).toBeNull();
  });

  test('Extend suggests 12 more weeks', async () => {
    await renderSeriesShift();
    await pressButton('Extend');

    await pressButton('Add shifts');

    expect(screen.getByText('12 shifts added')).toBeOnTheScreen();
  });
});
