import { isUnsent } from './queueEntries';
import { formatCount } from './text';

/** Names the unsent queue `entries` and `drafts`, as in '1 clock-in, 2 case notes'. Empty if there are none. */
export function describeUnsentItems({ entries, drafts }) {
  const unsentEntries = entries.filter(isUnsent);
  const countDrafts = (keyPrefix) => Object.keys(drafts).filter((key) => key.startsWith(keyPrefix)).length;
  const countsByNoun = {
    'clock-in': unsentEntries.filter(({ payload }) => payload.kind === 'in').length,
    'clock-out': unsentEntries.filter(({ payload }) => payload.kind === 'out').length,
    'case note': unsentEntries.filter(({ type }) => type === 'caseNote').length,
    'draft note': countDrafts('caseNote/'),
    'incident report': countDrafts('incident/'),
    'incident photo': countDrafts('incidentPhoto/'),
  };
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}
