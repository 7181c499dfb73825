import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import {
  deleteCaseNote,
  getCaseNote,
  listCaseNotes,
  listRecentCaseNotes,
  updateCaseNote,
} from '../services/api/caseNotes';
import { flattenPages, PAGING_OPTIONS } from '../services/cache/paging';
import { matchesNoteFilters, mergePendingNotes } from '../utils/caseNotes';
import { useApiMutation } from './useApiMutation';
import { usePendingCaseNotes } from './useQueue';
import { useSession } from './useSession';

const caseNoteKeys = {
  lists: ['caseNotes', 'list'],
  getRecent: (participantId) => ['caseNotes', 'list', 'recent', participantId],
  getPages: (params) => ['caseNotes', 'list', 'pages', params],
  getDetail: (caseNoteId) => ['caseNotes', 'detail', caseNoteId],
};

export function getRecentCaseNotesQueryOptions(httpClient, participantId) {
  return {
    queryKey: caseNoteKeys.getRecent(participantId),
    queryFn: () => listRecentCaseNotes(httpClient, participantId),
    meta: { persist: true, participantId },
  };
}

/** Adds a sent note to the persisted recent notes, because the connection can drop before the refetch. */
export function writeNewNoteToCache(queryClient, caseNote) {
  queryClient.setQueryData(
    caseNoteKeys.getRecent(caseNote.participantId),
    (caseNotes) => caseNotes && [caseNote, ...caseNotes.filter(({ id }) => id !== caseNote.id)],
  );
}

/** Returns a participant's latest notes, which are kept for offline use, with the user's queued ones. */
export function useRecentCaseNotes(participantId) {
  const { httpClient } = useServices();
  const { user } = useSession();
  const query = useQuery(getRecentCaseNotesQueryOptions(httpClient, participantId));
  const pendingNotes = usePendingCaseNotes(participantId);
  return { query, caseNotes: mergePendingNotes(query.data ?? [], pendingNotes, user) };
}

/** Reports whether the user has a recent or queued note for `shift`. */
export function useHasCaseNote(shift) {
  const { user } = useSession();
  const { caseNotes } = useRecentCaseNotes(shift.participantId);
  return caseNotes.some(({ shiftId, authorId }) => shiftId === shift.id && authorId === user.id);
}

/** Returns the loaded pages of notes that match the filters, with the user's matching queued ones. */
export function usePagedCaseNotes({ participantId, category, search }) {
  const { httpClient } = useServices();
  const { user } = useSession();
  const params = { participantId, category, search };
  const query = useInfiniteQuery({
    queryKey: caseNoteKeys.getPages(params),
    queryFn: ({ pageParam }) => listCaseNotes(httpClient, { ...params, cursor: pageParam }),
    ...PAGING_OPTIONS,
  });
  const pendingNotes = usePendingCaseNotes(participantId).filter((note) => matchesNoteFilters(note, params));
  return { query, caseNotes: mergePendingNotes(flattenPages(query.data), pendingNotes, user) };
}

/** Starts from the note in a cached list, so that it opens offline. */
export function useCaseNote({ participantId, caseNoteId }) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const queryKey = caseNoteKeys.getDetail(caseNoteId);

  function findListedNote() {
    const recentNotes = queryClient.getQueryData(caseNoteKeys.getRecent(participantId)) ?? [];
    return queryClient
      .getQueriesData({ queryKey: caseNoteKeys.getPages({ participantId }), type: 'active' })
      .flatMap(([, data]) => flattenPages(data))
      .concat(recentNotes)
      .find(({ id }) => id === caseNoteId);
  }

  return useQuery({
    queryKey,
    queryFn: () => getCaseNote(httpClient, caseNoteId),
    // An existing query is not seeded again, which would restore a note that a 404 has erased.
    initialData: queryClient.getQueryState(queryKey) ? undefined : findListedNote,
    refetchOnMount: 'always',
  });
}

export function useUpdateCaseNote(caseNoteId) {
  const queryClient = useQueryClient();
  return useApiMutation((httpClient, values) => updateCaseNote(httpClient, caseNoteId, values), {
    changeType: 'case_note',
    waitsForRefetch: true,
    onSuccess: (caseNote) => queryClient.setQueryData(caseNoteKeys.getDetail(caseNoteId), caseNote),
  });
}

/** Refetches only the lists: the note's own 404 would replace the editor before it closes. */
export function useDeleteCaseNote(caseNoteId) {
  const queryClient = useQueryClient();
  return useApiMutation((httpClient) => deleteCaseNote(httpClient, caseNoteId), {
    onSuccess: () => queryClient.invalidateQueries({ queryKey: caseNoteKeys.lists }),
  });
}
