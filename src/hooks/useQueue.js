import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../contexts/StoresContext';
import { isUnsent } from '../utils/queueEntries';
import { useIncidentDrafts } from './useIncidentDrafts';
import { usePhotoUploads } from './usePhotoUploads';

export function useQueue(selector) {
  return useStore(useStores().queueStore, selector);
}

export function useQueueEntries() {
  return useQueue((state) => state.entries);
}

/** Counts the waiting and rejected entries, the incident drafts and the photos whose upload failed. */
export function useUnsentCount() {
  const entryCount = useQueue((state) => state.entries.filter(isUnsent).length);
  const { drafts } = useIncidentDrafts();
  const { uploads } = usePhotoUploads();
  return entryCount + drafts.length + uploads.filter(({ error }) => error).length;
}

export function useEnqueueCaseNote() {
  return useQueue((state) => state.enqueueCaseNote);
}

/** Returns a mutation that takes the id of a rejected or sent entry. */
export function useDiscardEntry() {
  return useMutation({ mutationFn: useQueue((state) => state.discardEntry) });
}

/**
 * Returns the queued notes about `participantId`, newest first, each with a `sendStatus` of 'waiting',
 * 'rejected' or 'sent'. A fetched list can already hold a note with the same id.
 */
export function usePendingCaseNotes(participantId) {
  const entries = useQueueEntries();
  return useMemo(
    () =>
      entries
        .filter(({ type, payload }) => type === 'caseNote' && payload.participantId === participantId)
        .map(({ payload, status }) => ({ ...payload, sendStatus: status }))
        .reverse(),
    [entries, participantId],
  );
}
