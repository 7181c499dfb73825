import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useStores } from '../contexts/StoresContext';
import { useOnForeground } from './useOnForeground';
import { shiftKeys, writeShiftToCache } from './useShifts';

/** Runs the offline queue while mounted, flushes it on foreground and reconnection, and updates the cache. */
export function useQueueSending() {
  const { queueStore, connectionStore } = useStores();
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
      onCaseNoteSent: () => queryClient.invalidateQueries({ queryKey: ['caseNotes'] }),
    });
    return stopSending;
  }, [queryClient, startSending, stopSending]);

  useEffect(
    () =>
      connectionStore.subscribe((state, previousState) => {
        if (state.isOnline && !previousState.isOnline) {
          flushEntries();
        }
      }),
    [connectionStore, flushEntries],
  );

  useOnForeground(flushEntries);
}
