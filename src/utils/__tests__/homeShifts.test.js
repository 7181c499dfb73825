import { buildShift } from '../../../jest/builders/shifts';
import { ORGANISATION, toInstant } from '../../../jest/fixtures';
import { groupHomeShifts } from '../homeShifts';

const MORNING_SHIFT = buildShift({
  start: '2027-03-08 09:00',
  end: '2027-03-08 13:00',
  status: 'in_progress',
});
const AFTERNOON_SHIFT = buildShift({ start: '2027-03-08 13:00', end: '2027-03-08 15:00' });
const COMPLETED_SHIFT = buildShift({ status: 'completed', clockedOutAt: '2027-03-08 13:00' });

function groupShiftsAt(time, shifts) {
  return groupHomeShifts(shifts, toInstant(`2027-03-08 ${time}`), ORGANISATION.timeZone);
}

test('a running shift stays featured while the next one can already be clocked into', () => {
  expect(groupShiftsAt('12:50', [MORNING_SHIFT, AFTERNOON_SHIFT])).toMatchObject({
    featuredShift: MORNING_SHIFT,
    otherClockableShifts: [AFTERNOON_SHIFT],
  });
});

test('the next shift is featured once the open one has ended', () => {
  expect(groupShiftsAt('13:00', [MORNING_SHIFT, AFTERNOON_SHIFT])).toMatchObject({
    featuredShift: AFTERNOON_SHIFT,
    otherClockableShifts: [MORNING_SHIFT],
  });
});

test('an open shift that has ended is featured ahead of one whose window has not opened', () => {
  const eveningShift = buildShift({ start: '2027-03-08 18:00' });

  expect(groupShiftsAt('13:30', [MORNING_SHIFT, eveningShift]).featuredShift).toBe(MORNING_SHIFT);
});

test('a sent clock-out is no longer shown after an hour', () => {
  expect(groupShiftsAt('14:00', [COMPLETED_SHIFT]).finishedShift).toBeUndefined();
});

test('a clock-out is shown for as long as it is waiting to send', () => {
  const waitingShift = { ...COMPLETED_SHIFT, isWaitingToSend: true };

  expect(groupShiftsAt('23:00', [waitingShift]).finishedShift).toBe(waitingShift);
});
