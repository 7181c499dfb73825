import { toEpochMs } from './dateTime';

/**
 * Merges paged lists into one, newest first. It ends at the last loaded entry of any list that has more
 * pages, because that list's next page can belong before the older entries of the others.
 *
 * @param {{ entries: { instant: string }[], hasNextPage: boolean }[]} lists Each is newest first.
 */
export function mergeTimelines(lists) {
  const boundariesMs = lists
    .filter(({ entries, hasNextPage }) => hasNextPage && entries.length > 0)
    .map(({ entries }) => toEpochMs(entries[entries.length - 1].instant));
  const earliestMs = Math.max(...boundariesMs);

  return lists
    .flatMap(({ entries }) => entries)
    .filter(({ instant }) => toEpochMs(instant) >= earliestMs)
    .sort((first, second) => toEpochMs(second.instant) - toEpochMs(first.instant));
}
