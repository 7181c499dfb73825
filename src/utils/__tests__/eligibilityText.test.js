import { describeAwardWarning, formatIneligibilityError } from '../eligibilityText';

test.each([
  [
    {
      code: 'shift_conflict',
      participantName: 'Oliver Tran',
      start: '2027-03-12T22:00:00Z',
      end: '2027-03-13T02:00:00Z',
    },
    'Mia already has a shift: Oliver Tran, Sat 09:00 – 13:00.',
  ],
  [{ code: 'time_off', fromDate: '2027-03-08', toDate: '2027-03-08' }, 'Mia has time off: 8 March.'],
  [
    { code: 'screening_expired', expiryDate: '2027-03-07' },
    'Mia’s worker screening expires before this shift: 7 March 2027.',
  ],
  [{ code: 'worker_inactive' }, 'Mia isn’t an active worker.'],
])('formats the refusal %j', (reason, expectedText) => {
  expect(formatIneligibilityError({ ...reason, workerName: 'Mia Rossi' }, 'Australia/Sydney')).toBe(
    expectedText,
  );
});

test.each([
  ['short_period', 90, 120, 'Under 2\u00a0h of work', 'A work period of 1\u00a0h 30\u00a0min'],
  ['daily_hours', 660, 600, 'Over 10\u00a0h that day', '11\u00a0h in one day'],
  ['weekly_hours', 2400, 2280, 'Goes over 38\u00a0h', '40\u00a0h in one week'],
  ['daily_span', 780, 720, 'Day spans over 12\u00a0h', '13\u00a0h from first start to last finish'],
  ['short_rest', 540, 600, 'Under 10\u00a0h of rest', '9\u00a0h between working days'],
])('describes the warning %s', (code, minutes, limitMinutes, label, detail) => {
  expect(describeAwardWarning({ code, minutes, limitMinutes })).toEqual({ label, detail });
});
