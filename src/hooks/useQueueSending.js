import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';
import { getRecentCaseNotesQueryOptions } from './useCaseNotes';
import { useOnForeground } from './useOnForeground';
import { useOnReconnect } from './useOnReconnect';
import { shiftKeys, writeShiftToCache } from './useShifts';

/** Runs the offline queue while mounted, flushes it on foreground and reconnection, and updates the cache. */
export function useQueueSending() {
  const { queueStore } = useStores();
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const { startSending, stopSending, flushEntries } = queueStore.getState();

  useEffect(() => {
    startSending({
      onClockEventSent({ shift }) {
        if (shift) {
          writeShiftToCache(queryClient, shift);
        }
        queryClient.invalidateQueries({ queryKey: shiftKeys.all });
        queryClient.invalidateQueries({ queryKey: ['timesheets'] });
      },
      onCaseNoteSent(caseNote) {
        // The connection can drop before the refetch, and the note must stay readable offline.
        queryClient.setQueryData(
          getRecentCaseNotesQueryOptions(httpClient, caseNote.participantId).queryKey,
          (caseNotes) => caseNotes && [caseNote, ...caseNotes.filter(({ id }) => id !== caseNote.id)],
        );
        return queryClient.invalidateQueries({ queryKey: ['caseNotes'] });
      },
    });
    return stopSending;
  }, [httpClient, queryClient, startSending, stopSending]);

  useOnReconnect(flushEntries);
  useOnForeground(flushEntries);
}
