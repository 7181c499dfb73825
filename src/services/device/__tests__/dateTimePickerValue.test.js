import { toPickerProps, toWallClockValue } from '../dateTimePicker/wallClockValue';

test.each([
  ['date', '2027-03-08'],
  ['date', '2027-10-03'],
  ['date', '2026-12-31'],
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:59'],
])('an unchanged %s picker returns %s', (mode, value) => {
  expect(toWallClockValue(mode, toPickerProps({ mode, value }).value)).toBe(value);
});

test("the maximum date is the same day in the phone's zone", () => {
  const { maximumDate } = toPickerProps({ mode: 'date', value: '2027-03-01', maximumDate: '2027-03-08' });

  expect(maximumDate.toDateString()).toBe('Mon Mar 08 2027');
});
