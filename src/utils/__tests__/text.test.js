import { countCodePoints, formatCount, getInitials, matchesSearch } from '../text';

test('an emoji counts as one code point', () => {
  expect(countCodePoints('a😀')).toBe(2);
});

test.each([
  ['Mia Rossi', 'MR'],
  [' anna  van der Berg ', 'AB'],
  ['Cher', 'C'],
  ['𠮷田 太郎', '𠮷太'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  [0, '0 shifts'],
  [1, '1 shift'],
  [1200, '1,200 shifts'],
])('formats a count of %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'shift')).toBe(expectedText);
});

test.each(['zoe', 'OBRIEN', "o'brien zoë ", ''])('the search "%s" matches Zoë O’Brien', (searchText) => {
  expect(matchesSearch('Zoë O’Brien', searchText)).toBe(true);
});

test('a search does not match when one of its words is absent', () => {
  expect(matchesSearch('Zoë O’Brien', 'zoe smith')).toBe(false);
});
