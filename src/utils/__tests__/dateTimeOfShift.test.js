import { getMinutesBetween } from '../dateTime';
import { resolveShiftTimes } from '../shiftTimes';

const SYDNEY = 'Australia/Sydney';

function resolveTimes(date, startTime, endTime, savedShift) {
  return resolveShiftTimes({ date, startTime, endTime }, SYDNEY, savedShift);
}

test('converts times in the organisation’s zone', () => {
  expect(resolveTimes('2027-03-09', '09:00', '13:00')).toEqual({
    start: '2027-03-08T22:00:00.000Z',
    end: '2027-03-09T02:00:00.000Z',
  });
});

test.each([
  ['2027-03-08', 480],
  ['2027-04-03', 540],
  ['2027-10-02', 420],
])('22:00 to 06:00 starting %s lasts %i minutes', (date, expectedMinutes) => {
  const { start, end } = resolveTimes(date, '22:00', '06:00');

  expect(getMinutesBetween(start, end)).toBe(expectedMinutes);
});

test('equal start and end times make a 24 h shift', () => {
  const { start, end } = resolveTimes('2027-03-08', '09:00', '09:00');

  expect(getMinutesBetween(start, end)).toBe(1440);
});

test('refuses 09:00 to 09:00 across the end of daylight saving', () => {
  expect(resolveTimes('2027-04-03', '09:00', '09:00').errorMessage).toBe(
    'A shift can last up to 24 h. This one is 25\u00a0h, because the clocks go back.',
  );
});

test('refuses a start that daylight saving skips', () => {
  expect(resolveTimes('2027-10-03', '02:30', '07:00').errorMessage).toBe(
    '02:30 doesn’t exist on 3 October, because the clocks go forward.',
  );
});

test('refuses an overnight end that daylight saving skips', () => {
  expect(resolveTimes('2027-10-02', '22:00', '02:30').errorMessage).toMatch(
    '02:30 doesn’t exist on 3 October',
  );
});

test('a repeated time means its first occurrence', () => {
  expect(resolveTimes('2027-04-04', '02:30', '07:00').start).toBe('2027-04-03T15:30:00.000Z');
});

test.each([
  ['first', '2027-04-03T15:30:00Z', 330],
  ['second', '2027-04-03T16:30:00Z', 270],
])('editing only the end keeps a start at the %s 02:30', (_occurrence, savedStart, expectedMinutes) => {
  const { start, end } = resolveTimes('2027-04-04', '02:30', '07:00', {
    start: savedStart,
    end: '2027-04-03T20:00:00Z',
  });

  expect([start, getMinutesBetween(start, end)]).toEqual([savedStart, expectedMinutes]);
});

test('an unedited shift inside the repeated hour does not become an overnight shift', () => {
  const savedShift = { start: '2027-04-03T15:30:00Z', end: '2027-04-03T16:15:00Z' };

  expect(resolveTimes('2027-04-04', '02:30', '02:15', savedShift)).toEqual(savedShift);
});
