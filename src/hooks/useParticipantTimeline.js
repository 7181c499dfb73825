import { CASE_NOTE_CATEGORY_DISPLAY } from '../constants/labels/caseNotes';
import { matchesNoteFilters } from '../utils/caseNotes';
import { mergeTimelines } from '../utils/participantTimeline';
import { matchesSearch } from '../utils/text';
import { usePagedCaseNotes, useRecentCaseNotes } from './useCaseNotes';
import { useIncidents } from './useIncidents';
import { useIsOnline } from './useIsOnline';

/** Offline, the notes come from the recent ones that the phone has stored. */
function useNoteSource(params) {
  const isOnline = useIsOnline();
  const pagedNotes = usePagedCaseNotes(params);
  const recentNotes = useRecentCaseNotes(params.participantId);
  const hasPages = pagedNotes.query.data !== undefined;
  const { query, caseNotes } = isOnline || hasPages ? pagedNotes : recentNotes;
  const entries = caseNotes
    .filter((caseNote) => hasPages || matchesNoteFilters(caseNote, params))
    .map((caseNote) => ({ id: caseNote.id, instant: caseNote.createdAt, caseNote }));
  return { query, entries, hasNextPage: query.hasNextPage };
}

function useIncidentSource(participantId, enabled) {
  const query = useIncidents({ participantId }, { enabled });
  const entries = (query.data ?? []).map((incident) => ({
    id: incident.id,
    instant: incident.occurredAt,
    incident,
  }));
  return { query, entries, hasNextPage: query.hasNextPage };
}

/** Presents infinite queries as one that has the state of the least successful and pages through all. */
function combineQueries(queries) {
  const pageableQueries = queries.filter((query) => query.hasNextPage);
  return {
    ...(queries.find((query) => query.data === undefined) ??
      queries.find((query) => query.isError) ??
      queries[0]),
    hasNextPage: pageableQueries.length > 0,
    isFetchingNextPage: queries.some((query) => query.isFetchingNextPage),
    fetchNextPage: () => Promise.all(pageableQueries.map((query) => query.fetchNextPage())),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

/**
 * Returns a query for QueryList, and `entries` of `{ id, caseNote }` or `{ id, incident }`, newest first.
 *
 * @param {object} options
 * @param {string} options.filter 'all', 'incidents' or a case note category.
 */
export function useParticipantTimeline({ participantId, includesIncidents, filter, search }) {
  const category = filter in CASE_NOTE_CATEGORY_DISPLAY ? filter : undefined;
  const noteSource = useNoteSource({ participantId, category, search });
  const incidentSource = useIncidentSource(participantId, includesIncidents);
  // Incidents are not stored on the phone, and waiting for them offline would hide the notes that are.
  const areIncidentsAvailable = useIsOnline() || incidentSource.query.data !== undefined;
  const sources = [filter === 'incidents' ? incidentSource : noteSource];
  if (filter === 'all' && includesIncidents && areIncidentsAvailable) {
    sources.push(incidentSource);
  }

  return {
    query: combineQueries(sources.map(({ query }) => query)),
    entries: mergeTimelines(sources).filter(
      ({ incident }) => !incident || matchesSearch(incident.description, search),
    ),
  };
}
