import { buildReportableIncident } from '../../../jest/builders/incidents';
import { toInstant } from '../../../jest/fixtures';
import { formatCountdown, formatDeadlineInstruction, getNextDeadline } from '../incidentDeadlines';

const SENT_AT = toInstant('2027-03-08 09:00');

test.each([
  ['2027-03-08 07:40', null, '24\u00a0h left to notify'],
  ['2027-03-09 07:39', null, '1\u00a0min left to notify'],
  ['2027-03-09 07:40', null, 'Notification overdue'],
  ['2027-03-09 07:40', SENT_AT, '6 days left for the 5-day form'],
  ['2027-03-15 22:00', SENT_AT, '2\u00a0h left for the 5-day form'],
  ['2027-03-19 09:00', SENT_AT, '5-day form 3 days overdue'],
])('at %s with notifiedAt=%s the countdown is "%s"', (now, notifiedAt, expectedText) => {
  const deadline = getNextDeadline(buildReportableIncident({ notifiedAt }));

  expect(formatCountdown(deadline, toInstant(now))).toBe(expectedText);
});

test('an incident with both records has no next deadline', () => {
  expect(
    getNextDeadline(buildReportableIncident({ notifiedAt: SENT_AT, fiveDayFormSubmittedAt: SENT_AT })),
  ).toBeNull();
});

test('the instruction names both deadlines in the organisation’s time zone', () => {
  expect(
    formatDeadlineInstruction(buildReportableIncident(), toInstant('2027-03-09 06:00'), 'Australia/Sydney'),
  ).toBe('Tell the NDIS Commission through its portal by 07:40 today. The 5-day form is due Mon 15 March.');
});
