import { useQueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { getRecentCaseNotesQueryOptions } from './useCaseNotes';
import { getParticipantQueryOptions } from './useParticipants';
import { useWorkerRosterQuery } from './useWorkerRoster';

const PREFETCH_STALE_TIME_MS = 10 * millisecondsInMinute;

/** No screen requests these participants again, so no 404 would tell the cache that access has ended. */
function eraseUnrosteredParticipants(queryClient, shifts) {
  const rosteredIds = new Set(
    shifts.filter(({ status }) => status !== 'cancelled').map((shift) => shift.participantId),
  );
  queryClient.removeQueries({
    type: 'inactive',
    predicate: ({ meta }) => meta?.participantId !== undefined && !rosteredIds.has(meta.participantId),
  });
}

/**
 * After each roster fetch, caches the details and recent notes of every participant with a shift to come,
 * and erases those of participants who have left the roster.
 */
export function useParticipantPrefetch() {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const { data: shifts, dataUpdatedAt, isFetchedAfterMount, isSuccess } = useWorkerRosterQuery();
  const hasFetchedRoster = isFetchedAfterMount && isSuccess;

  useEffect(() => {
    if (!hasFetchedRoster) {
      return undefined;
    }
    eraseUnrosteredParticipants(queryClient, shifts);
    const unfinishedShifts = shifts.filter(({ status }) => ['scheduled', 'in_progress'].includes(status));
    let isCancelled = false;

    // One participant at a time, nearest shift first, leaves a weak connection free for clock events.
    async function prefetchParticipants() {
      for (const participantId of new Set(unfinishedShifts.map((shift) => shift.participantId))) {
        if (isCancelled) {
          return;
        }
        await Promise.all(
          [getParticipantQueryOptions, getRecentCaseNotesQueryOptions].map((getQueryOptions) =>
            queryClient.prefetchQuery({
              ...getQueryOptions(httpClient, participantId),
              staleTime: PREFETCH_STALE_TIME_MS,
            }),
          ),
        );
      }
    }

    prefetchParticipants();
    return () => {
      isCancelled = true;
    };
  }, [httpClient, queryClient, shifts, dataUpdatedAt, hasFetchedRoster]);
}
