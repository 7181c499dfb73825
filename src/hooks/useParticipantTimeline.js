import { CASE_NOTE_CATEGORY_DISPLAY } from '../constants/labels/caseNotes';
import { matchesNoteFilters } from '../utils/caseNotes';
import { usePagedCaseNotes, useRecentCaseNotes } from './useCaseNotes';
import { useIsOnline } from './useIsOnline';

/** Offline, the notes come from the recent ones that the phone has stored. */
function useNoteEntries(params) {
  const isOnline = useIsOnline();
  const pagedNotes = usePagedCaseNotes(params);
  const recentNotes = useRecentCaseNotes(params.participantId);
  const hasPages = pagedNotes.query.data !== undefined;
  const { query, caseNotes } = isOnline || hasPages ? pagedNotes : recentNotes;
  const entries = caseNotes
    .filter((caseNote) => hasPages || matchesNoteFilters(caseNote, params))
    .map((caseNote) => ({ id: caseNote.id, instant: caseNote.createdAt, caseNote }));
  return { query, entries };
}

/**
 * Returns a participant's timeline, newest first, with a query for QueryList.
 *
 * @param {object} options
 * @param {string} options.filter 'all' or a case note category.
 */
export function useParticipantTimeline({ participantId, filter, search }) {
  const category = filter in CASE_NOTE_CATEGORY_DISPLAY ? filter : undefined;
  return useNoteEntries({ participantId, category, search });
}
