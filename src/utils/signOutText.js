import { isUnsent } from './queueEntries';
import { formatCount } from './text';

/** Names the unsent queue `entries` and drafts, as in '1 clock-in, 2 case notes'. Empty if there are none. */
export function describeUnsentItems({ entries, draftCount }) {
  const unsentEntries = entries.filter(isUnsent);
  const countsByNoun = {
    'clock-in': unsentEntries.filter(({ payload }) => payload.kind === 'in').length,
    'clock-out': unsentEntries.filter(({ payload }) => payload.kind === 'out').length,
    'case note': unsentEntries.filter(({ type }) => type === 'caseNote').length,
    draft: draftCount,
  };
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}
