import { addLocalDays, getDaysBetween, getWeekRange, listWeekDates } from '../dateTimeCalendar';

test.each([
  ['2026-12-21', 7, '2026-12-28'],
  ['2026-12-28', 7, '2027-01-04'],
  ['2027-03-29', 7, '2027-04-05'],
  ['2027-10-04', -1, '2027-10-03'],
  ['2028-02-28', 1, '2028-02-29'],
])('addLocalDays moves %s by %i days to %s', (localDate, dayCount, expectedDate) => {
  expect(addLocalDays(localDate, dayCount)).toBe(expectedDate);
});

test('getDaysBetween counts a 23-hour day as one day', () => {
  expect(getDaysBetween('2027-10-03', '2027-10-04')).toBe(1);
});

test.each(['2027-03-08', '2027-03-10', '2027-03-14'])('the week of %s is Monday to Sunday', (localDate) => {
  expect(getWeekRange(localDate)).toEqual({ from: '2027-03-08', to: '2027-03-14' });
});

test('listWeekDates crosses a year boundary', () => {
  expect(listWeekDates('2027-01-01')).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});
