import { screen } from '@testing-library/react-native';

import {
  buildCorrectionRequest,
  buildEntryEvent,
  buildTimesheetEntry,
} from '../../../../jest/builders/timesheets';
import { toInstant } from '../../../../jest/fixtures';
import { enterText, pickTime, pressCheckbox, pressRadio } from '../../../../jest/formActions';
import { pressButton, renderCoordinatorApp } from '../../../../jest/renderApp';

function renderEntries(...entryFields) {
  return renderCoordinatorApp({
    timesheetEntries: entryFields.map((fields) => buildTimesheetEntry({ shiftId: 'shift-a', ...fields })),
    route: { name: 'TimesheetEntry', params: { shiftId: 'shift-a' } },
  });
}

async function correctClockOut(localTime) {
  await pressButton('Correct times');
  await pickTime('Clock-out time', localTime);
  await pressRadio('Flat battery');
  await pressButton('Save correction');
}

test('says so when the shift has no entry', async () => {
  await renderEntries();

  expect(screen.getByText('Not available')).toBeOnTheScreen();
});

test('adopts an off-site clock-in as the location of the address', async () => {
  const clockEvent = buildEntryEvent({ distanceMetres: 620, flags: ['off-site'] });
  await renderEntries({ flags: ['off-site'], clockEvents: [clockEvent] });

  await pressButton('Use as this address’s location');
  await pressButton('Use location');

  expect(screen.getByText('On site')).toBeOnTheScreen();
});

describe('correction', () => {
  test('gives an open entry its hours', async () => {
    await renderEntries({ clockOut: null, flags: ['no clock-out'] });

    await correctClockOut('13:10');

    expect(screen.getByText('09:00 – 13:10')).toBeOnTheScreen();
  });

  test('keeps the form and names the other hours when they overlap', async () => {
    const { server } = await renderEntries({});
    const details = {
      participantName: 'Ruby Nguyen',
      start: toInstant('2027-03-01 14:00'),
      end: toInstant('2027-03-01 16:00'),
    };
    server.refuse('POST /timesheets/:shiftId/corrections', { code: 'hours_overlap', details });

    await correctClockOut('14:30');

    expect(
      screen.getByText('These times overlap the hours with Ruby Nguyen: Mon 1 Mar, 14:00 – 16:00.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Flat battery');
  });

  test('sends the new version only after saying that the entry changed', async () => {
    const { server } = await renderEntries({ version: 2 });
    server.refuse('POST /timesheets/:shiftId/corrections', {
      code: 'entry_changed',
      details: { version: 3 },
    });
    await correctClockOut('13:10');

    await pressButton('Save correction');

    const corrections = server.requests.filter(({ path }) => path.endsWith('/corrections'));
    expect(corrections.map(({ body }) => body.version)).toEqual([2, 3]);
  });

  test('removes an overlap with one tap', async () => {
    const [start, overlapStart, overlapEnd] = ['09:00', '12:58', '15:00'].map((time) =>
      toInstant(`2027-03-01 ${time}`),
    );
    await renderEntries({
      hasOverlap: true,
      overlappingEntry: {
        shiftId: 'shift-b',
        participantName: 'Ruby Nguyen',
        start: overlapStart,
        end: overlapEnd,
      },
      suggestedTimes: { clockIn: start, clockOut: overlapStart },
    });

    await pressButton('End at 12:58');

    expect(screen.getByText('3 h 58 min')).toBeOnTheScreen();
  });
});

describe('correction request', () => {
  const renderRequest = () =>
    renderEntries({ correctionRequested: true, correctionRequest: buildCorrectionRequest() });

  test('sets the requested hours on Accept', async () => {
    await renderRequest();

    await pressButton('Accept');

    expect(screen.getByText('4 h 40 min')).toBeOnTheScreen();
  });

  test('says that approval keeps the clocked hours', async () => {
    await renderRequest();

    expect(screen.getByRole('button', { name: /^Approve/ })).toHaveAccessibleName('Approve as is');
  });

  test('needs a reason to decline', async () => {
    await renderRequest();
    await pressButton('Decline');

    await pressButton('Decline request');

    expect(screen.getByText('Enter a reason.')).toBeOnTheScreen();
  });
});

describe('clock events that need review', () => {
  function renderSharedShift() {
    const review = { isInEntry: false, isAwaitingReview: true, reviewReason: 'shift_reassigned' };
    const clockEvents = [
      buildEntryEvent({ ...review, id: 'event-in', time: '08:58' }),
      buildEntryEvent({ ...review, id: 'event-out', kind: 'out', time: '13:03' }),
    ];
    return renderEntries(
      { workerId: 'worker-jack', workerName: 'Jack Lee' },
      { clockIn: null, clockOut: null, needsReview: true, clockEvents },
    );
  }

  test('shows the accepted hours of the worker who sent the events', async () => {
    await renderSharedShift();

    await pressButton('Accept');

    expect(screen.getByText('08:58 – 13:03')).toBeOnTheScreen();
  });

  test('closes an entry that has nothing left after a dismissal', async () => {
    await renderSharedShift();
    await pressButton('Dismiss');
    await enterText('Reason', 'Tapped by mistake');

    await pressButton('Dismiss clock time');

    expect(screen.getByRole('heading', { name: 'Roster' })).toBeOnTheScreen();
  });

  test('dismisses only the checked events, with the reason', async () => {
    const { server } = await renderSharedShift();
    await pressCheckbox('Clock-out 13:03');

    await pressButton('Dismiss');
    await enterText('Reason', 'Tapped by mistake');
    await pressButton('Dismiss clock time');

    expect(server.requests.find(({ path }) => path.endsWith('/dismiss')).body).toMatchObject({
      clockEventIds: ['event-in'],
      reason: 'Tapped by mistake',
    });
  });
});
