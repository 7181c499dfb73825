import { buildTimesheetEntry } from '../../../jest/builders/timesheets';
import { toInstant } from '../../../jest/fixtures';
import {
  buildCorrectionValues,
  createCorrectionResolver,
  getInitialTimes,
  kilometresResolver,
  readCorrectionTimes,
} from '../timesheetForms';

const SYDNEY = 'Australia/Sydney';

function resolveValues(resolver, values) {
  return resolver(values, undefined, { fields: {} });
}

test('an open entry starts with a clock-out that is not in the future', () => {
  const times = getInitialTimes(buildTimesheetEntry({ clockOut: null }), toInstant('2027-03-01 11:20'));

  expect(buildCorrectionValues(times, SYDNEY).clockOutTime).toBe('11:20');
});

test('an unedited clock-out in the repeated hour keeps its second occurrence', () => {
  const times = { clockIn: '2027-04-03T11:00:00Z', clockOut: '2027-04-03T16:30:00Z' };
  const values = { ...buildCorrectionValues(times, SYDNEY), clockInTime: '21:45' };

  expect(readCorrectionTimes(values, times, SYDNEY).clockOut).toEqual(new Date('2027-04-03T16:30:00Z'));
});

test.each([
  ['02:30', 'Daylight saving skips this time.'],
  ['01:00', 'Choose a time after the clock-in.'],
])('a clock-out at %s is refused at its field', async (clockOutTime, expectedMessage) => {
  const times = { clockIn: toInstant('2027-10-03 01:00'), clockOut: toInstant('2027-10-03 06:00') };
  const values = { ...buildCorrectionValues(times, SYDNEY), clockOutTime };

  const { errors } = await resolveValues(createCorrectionResolver(times, SYDNEY), values);

  expect(errors.clockOutTime.message).toBe(expectedMessage);
});

test.each([
  [' 12 ', 12],
  ['12,5', 12.5],
  ['0', 0],
])('the distance %j is read as %d', async (kilometres, expected) => {
  const { values } = await resolveValues(kilometresResolver, { kilometres });

  expect(values.kilometres).toBe(expected);
});

test.each([
  ['', 'Enter a distance such as 12 or 12.5.'],
  ['1,200', 'Enter a distance such as 12 or 12.5.'],
  ['2001', 'Enter 2000 km or less.'],
])('the distance %j is refused', async (kilometres, expectedMessage) => {
  const { errors } = await resolveValues(kilometresResolver, { kilometres });

  expect(errors.kilometres.message).toBe(expectedMessage);
});
