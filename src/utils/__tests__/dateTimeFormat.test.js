import {
  formatClockChange,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDuration,
  formatHours,
  formatShiftTimes,
  formatTimeSince,
  formatTimestamp,
  formatTimeUntil,
} from '../dateTimeFormat';

const SYDNEY = 'Australia/Sydney';
const NOW = '2027-03-10T08:52:30+11:00';

test.each([
  ['short', 'Tue 9 Mar'],
  ['medium', 'Tue 9 March'],
  ['long', 'Tuesday 9 March'],
])('formatDate in the %s style returns "%s"', (style, expectedText) => {
  expect(formatDate('2027-03-09', style)).toBe(expectedText);
});

test.each([
  ['2027-03-08', '2027-03-08', '8 March'],
  ['2027-03-08', '2027-03-14', '8 – 14 March'],
  ['2027-02-22', '2027-03-07', '22 Feb – 7 Mar'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('formatDateRange from %s to %s returns "%s"', (from, to, expectedText) => {
  expect(formatDateRange(from, to)).toBe(expectedText);
});

test("formatDateTime uses the organisation's time zone", () => {
  expect(formatDateTime('2027-03-09T06:15:00Z', SYDNEY)).toBe('Tue 9 March, 17:15');
});

test.each([
  ['2027-03-10T09:00:00+11:00', '2027-03-10T13:00:00+11:00', 'Today, 09:00 – 13:00'],
  ['2027-03-09T22:00:00+11:00', '2027-03-10T06:00:00+11:00', 'Yesterday, 22:00 – 06:00'],
  ['2027-03-11T00:00:00+11:00', '2027-03-11T06:00:00+11:00', 'Tomorrow, 00:00 – 06:00'],
  ['2027-03-12T07:00:00+11:00', '2027-03-12T10:00:00+11:00', 'Fri 12 March, 07:00 – 10:00'],
])('formatShiftTimes from %s to %s returns "%s"', (start, end, expectedText) => {
  expect(formatShiftTimes({ start, end }, NOW, SYDNEY)).toBe(expectedText);
});

test.each([
  ['2027-03-10T07:05:00+11:00', 'today 07:05'],
  ['2027-03-09T12:40:00+11:00', 'yesterday 12:40'],
  ['2027-03-04T12:55:00+11:00', 'Thu 12:55'],
  ['2027-03-03T12:55:00+11:00', '3 Mar 12:55'],
  ['2026-12-24T12:55:00+11:00', '24 Dec 2026 12:55'],
])('formatTimestamp of %s returns "%s"', (instant, expectedText) => {
  expect(formatTimestamp(instant, NOW, SYDNEY)).toBe(expectedText);
});

test.each([
  [0, '0\u00a0min'],
  [45, '45\u00a0min'],
  [240, '4\u00a0h'],
  [270, '4\u00a0h 30\u00a0min'],
])('formatDuration of %i minutes returns "%s"', (totalMinutes, expectedText) => {
  expect(formatDuration(totalMinutes)).toBe(expectedText);
});

test.each([
  [1560, '26\u00a0h'],
  [2250, '37.5\u00a0h'],
])('formatHours of %i minutes returns "%s"', (totalMinutes, expectedText) => {
  expect(formatHours(totalMinutes)).toBe(expectedText);
});

test.each([
  ['2027-03-10T08:00:00+11:00', 'Now'],
  ['2027-03-10T09:00:00+11:00', 'In 8\u00a0min'],
  ['2027-03-10T14:36:00+11:00', 'In 5\u00a0h 44\u00a0min'],
  ['2027-03-11T14:00:00+11:00', 'In 1 day'],
  ['2027-03-12T07:00:00+11:00', 'In 2 days'],
])('formatTimeUntil %s returns "%s"', (instant, expectedText) => {
  expect(formatTimeUntil(instant, NOW, SYDNEY)).toBe(expectedText);
});

test.each([
  ['2027-03-10T08:52:00+11:00', 'just now'],
  ['2027-03-10T08:40:00+11:00', '12\u00a0min ago'],
  ['2027-03-07T20:00:00+11:00', '3 days ago'],
])('formatTimeSince %s returns "%s"', (instant, expectedText) => {
  expect(formatTimeSince(instant, NOW, SYDNEY)).toBe(expectedText);
});

test.each([
  ['2027-04-03T22:00:00+11:00', '2027-04-04T06:00:00+10:00', 'Clocks go back 1\u00a0h during this shift'],
  ['2027-10-02T22:00:00+10:00', '2027-10-03T06:00:00+11:00', 'Clocks go forward 1\u00a0h during this shift'],
  ['2027-03-08T22:00:00+11:00', '2027-03-09T06:00:00+11:00', null],
])('formatClockChange from %s to %s returns %p', (start, end, expectedText) => {
  expect(formatClockChange({ start, end }, SYDNEY)).toBe(expectedText);
});
