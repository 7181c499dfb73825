import { buildShift } from '../../../jest/builders/shifts';
import { toInstant } from '../../../jest/fixtures';
import { addLocalDays } from '../dateTimeCalendar';
import { buildShiftReminders } from '../shiftReminders';

const MORNING_TIMES = { start: '2027-03-08 09:00', end: '2027-03-08 13:00' };

function buildRemindersAt(localTime, shifts) {
  return buildShiftReminders(shifts, new Date(toInstant(localTime)), 'Australia/Sydney');
}

test('a scheduled shift has reminders 30 minutes before its start and at its end', () => {
  expect(buildRemindersAt('2027-03-08 08:00', [buildShift(MORNING_TIMES)])).toMatchObject([
    { date: new Date('2027-03-07T21:30:00Z'), title: 'Your shift starts at 09:00' },
    { date: new Date('2027-03-08T02:00:00Z'), title: 'Your shift ends at 13:00' },
  ]);
});

test('a reminder whose time has passed is left out', () => {
  expect(buildRemindersAt('2027-03-08 08:31', [buildShift(MORNING_TIMES)])).toMatchObject([
    { title: 'Your shift ends at 13:00' },
  ]);
});

test.each(['cancelled', 'completed', 'missed'])('a %s shift has no reminder', (status) => {
  expect(buildRemindersAt('2027-03-08 08:00', [buildShift({ ...MORNING_TIMES, status })])).toEqual([]);
});

test('a reminder holds no participant name or address', () => {
  const shift = buildShift({ ...MORNING_TIMES, participantName: 'Oliver Tran', address: '14 Banksia St' });

  expect(JSON.stringify(buildRemindersAt('2027-03-08 08:00', [shift]))).not.toMatch(/Oliver|Banksia/);
});

test('only the 60 soonest reminders are kept', () => {
  const latestFirstDates = Array.from({ length: 40 }, (_, index) => addLocalDays('2027-04-16', -index));
  const shifts = latestFirstDates.map((date) =>
    buildShift({ id: date, start: `${date} 09:00`, end: `${date} 13:00` }),
  );

  const reminders = buildRemindersAt('2027-03-08 08:00', shifts);

  expect([reminders.length, reminders.at(-1).id]).toEqual([60, '2027-04-06/end']);
});
