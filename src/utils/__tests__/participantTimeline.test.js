import { mergeTimelines } from '../participantTimeline';

function buildList(days, hasNextPage) {
  return { entries: days.map((day) => ({ day, instant: `2027-03-0${day}T00:00:00Z` })), hasNextPage };
}

function listMergedDays(...lists) {
  return mergeTimelines(lists).map(({ day }) => day);
}

test('interleaves complete lists newest first', () => {
  expect(listMergedDays(buildList([8, 5], false), buildList([6, 1], false))).toEqual([8, 6, 5, 1]);
});

test('withholds entries older than the end of a list that has another page', () => {
  expect(listMergedDays(buildList([8, 5], true), buildList([6, 1], false))).toEqual([8, 6, 5]);
});
