import { toEpochMs } from './dateTime';
import { matchesSearch } from './text';

const SUGGESTION_COUNT = 3;

function buildSection(heading, rows) {
  return rows.length > 0 ? [{ id: heading.title, type: 'heading', heading }, ...rows] : [];
}

export function isAwaitingWorker({ status, end }, now) {
  return ['needs_cover', 'unfilled'].includes(status) && toEpochMs(now) < toEpochMs(end);
}

function isCandidateAvailable({ reasons, hasReportedUnavailable }) {
  return reasons.length === 0 && !hasReportedUnavailable;
}

/** Returns the best available candidates. One who declined is suggested only when too few others remain. */
export function listSuggestedCandidates(candidates) {
  const available = candidates.filter(isCandidateAvailable);
  return [
    ...available.filter(({ offerStatus }) => offerStatus !== 'declined'),
    ...available.filter(({ offerStatus }) => offerStatus === 'declined'),
  ].slice(0, SUGGESTION_COUNT);
}

/** Returns the board's rows, without the shift of `linkedShiftId`, which is shown above them. */
export function buildBoardRows(shifts, { linkedShiftId, now }) {
  const rows = shifts
    .filter((shift) => shift.id !== linkedShiftId && isAwaitingWorker(shift, now))
    .map((shift) => ({ id: shift.id, type: 'shift', shift }));
  const unfilledRows = rows.filter(({ shift }) => shift.status === 'unfilled');
  return [
    ...rows.filter(({ shift }) => shift.status === 'needs_cover'),
    ...buildSection({ title: 'Unfilled', trailing: 'Next 14 days' }, unfilledRows),
  ];
}

export function buildCandidateRows(candidates, searchText) {
  const rows = candidates
    .filter(({ name }) => matchesSearch(name, searchText))
    .map((candidate) => ({ id: candidate.id, type: 'candidate', candidate }));
  const availableRows = rows.filter(({ candidate }) => isCandidateAvailable(candidate));
  const unavailableRows = rows.filter(({ candidate }) => !isCandidateAvailable(candidate));
  return [
    ...buildSection({ title: 'Available', trailing: String(availableRows.length) }, availableRows),
    ...buildSection({ title: 'Not available', trailing: String(unavailableRows.length) }, unavailableRows),
  ];
}
