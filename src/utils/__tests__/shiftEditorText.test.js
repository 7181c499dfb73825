import { formatNoticeGiven, formatRecurrence, formatShiftResult } from '../shiftEditorText';

test.each([
  ['2027-03-08T09:30:00Z', 'None'],
  ['2027-03-08T03:30:00Z', '5\u00a0h 30\u00a0min'],
  ['2027-03-07T09:00:00Z', '1 day'],
  ['2027-03-01T07:00:00Z', '7 days 2\u00a0h'],
])('cancelling a 09:00 shift on 8 March at %s gives the notice "%s"', (cancelledAt, expectedText) => {
  expect(formatNoticeGiven(cancelledAt, '2027-03-08T09:00:00Z')).toBe(expectedText);
});

test('a recurrence lists its weekdays from Monday', () => {
  expect(formatRecurrence({ intervalWeeks: 2, weekdays: [7, 1] })).toBe('Fortnightly on Mon, Sun');
});

test('a series result names every exception', () => {
  const seriesResult = {
    shiftCount: 12,
    keptCount: 3,
    unfilledOccurrences: [{}, {}],
    movedOccurrences: [{}],
  };

  expect(formatShiftResult({ seriesResult }, 'saved')).toBe(
    '12 shifts saved · 2 unfilled · 1 moved for daylight saving · 3 left unchanged',
  );
});
