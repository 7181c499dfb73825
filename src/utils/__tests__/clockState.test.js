import { buildShift } from '../../../jest/builders/shifts';
import { toInstant } from '../../../jest/fixtures';
import { applyClockEntries, getClockState, getShiftProgress } from '../clockState';

const SHIFT = buildShift({ start: '2027-03-08 09:00', end: '2027-03-08 13:00' });

function buildClockEntry(kind, time, fields) {
  const payload = { shiftId: SHIFT.id, kind, deviceTime: toInstant(`2027-03-08 ${time}`) };
  return { type: 'clockEvent', status: 'waiting', payload, ...fields };
}

test.each([
  ['scheduled', '2027-03-08 08:44', 'before_window'],
  ['scheduled', '2027-03-08 08:45', 'can_clock_in'],
  ['scheduled', '2027-03-08 12:59', 'can_clock_in'],
  ['scheduled', '2027-03-08 13:00', 'clock_in_closed'],
  ['in_progress', '2027-03-09 01:00', 'can_clock_out'],
  ['in_progress', '2027-03-09 01:01', 'clock_out_closed'],
  ['cancelled', '2027-03-08 09:00', 'none'],
])('a %s 09:00 to 13:00 shift at %s is in the state %s', (status, now, expectedState) => {
  expect(getClockState({ ...SHIFT, status }, toInstant(now))).toBe(expectedState);
});

test.each([
  ['08:50', 0],
  ['12:00', 0.75],
  ['14:00', 1],
])('the progress of a 09:00 to 13:00 shift at %s is %d', (time, expectedProgress) => {
  expect(getShiftProgress(SHIFT, toInstant(`2027-03-08 ${time}`))).toBe(expectedProgress);
});

describe('applyClockEntries', () => {
  test('completes a shift that the server marked missed', () => {
    const entries = [buildClockEntry('in', '08:58'), buildClockEntry('out', '13:03')];

    expect(applyClockEntries({ ...SHIFT, status: 'missed' }, entries)).toMatchObject({
      status: 'completed',
      clockedInAt: '2027-03-07T21:58:00.000Z',
      clockedOutAt: '2027-03-08T02:03:00.000Z',
      isWaitingToSend: true,
    });
  });

  test('applies a sent clock-in to a stale shift', () => {
    const entries = [buildClockEntry('in', '08:58', { status: 'sent' })];

    expect(applyClockEntries(SHIFT, entries)).toMatchObject({
      status: 'in_progress',
      isWaitingToSend: false,
    });
  });

  test("keeps the server's time once the shift reflects the event", () => {
    const shift = { ...SHIFT, status: 'in_progress', clockedInAt: '2027-03-07T22:00:00.000Z' };

    expect(applyClockEntries(shift, [buildClockEntry('in', '08:58')]).clockedInAt).toBe(
      '2027-03-07T22:00:00.000Z',
    );
  });

  test.each([
    ['was rejected', { status: 'rejected' }],
    ['went to review', { status: 'sent', needsReview: true }],
  ])('ignores a clock-in that %s', (_, fields) => {
    expect(applyClockEntries(SHIFT, [buildClockEntry('in', '08:58', fields)]).status).toBe('scheduled');
  });

  test('does not start a cancelled shift', () => {
    expect(
      applyClockEntries({ ...SHIFT, status: 'cancelled' }, [buildClockEntry('in', '08:58')]).status,
    ).toBe('cancelled');
  });
});
