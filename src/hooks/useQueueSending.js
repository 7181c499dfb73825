import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useStores } from '../contexts/StoresContext';
import { invalidateChange } from '../services/cache/invalidation';
import { writeNewNoteToCache } from './useCaseNotes';
import { useOnBackground, useOnForeground } from './useOnForeground';
import { useOnReconnect } from './useOnReconnect';
import { writeShiftToCache } from './useShifts';

/** Runs the offline queue while mounted, flushes it on foreground and reconnection, and updates the cache. */
export function useQueueSending() {
  const { queueStore } = useStores();
  const queryClient = useQueryClient();
  const { startSending, stopSending, flushEntries, cancelPositionWaits } = queueStore.getState();

  useEffect(() => {
    startSending({
      onClockEventSent({ shift }) {
        if (shift) {
          writeShiftToCache(queryClient, shift);
        }
        invalidateChange(queryClient, 'shift');
      },
      onCaseNoteSent(caseNote) {
        writeNewNoteToCache(queryClient, caseNote);
        return invalidateChange(queryClient, 'case_note');
      },
    });
    return stopSending;
  }, [queryClient, startSending, stopSending]);

  useOnReconnect(flushEntries);
  useOnForeground(flushEntries);
  // A worker often locks the phone right after Clock out, and a suspended app sends nothing until it is opened.
  useOnBackground(cancelPositionWaits);
}
