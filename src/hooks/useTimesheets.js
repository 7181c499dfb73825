import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import {
  acceptClockEvents,
  acceptCorrectionRequest,
  adoptLocation,
  approveUnflagged,
  correctTimes,
  declineCorrectionRequest,
  dismissClockEvents,
  listCancellations,
  listShiftEntries,
  listShiftHistory,
  listTimesheets,
  requestCorrection,
  setApproval,
  setKilometres,
  undoApproval,
} from '../services/api/timesheets';
import { flattenPages, PAGING_OPTIONS } from '../services/cache/paging';
import { useApiMutation } from './useApiMutation';

const getEntriesKey = (shiftId) => ['timesheets', 'entries', shiftId];

function usePagedQuery(listName, listPage, { from, to, workerId }, queryOptions) {
  const { httpClient } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['timesheets', listName, { from, to, workerId }],
    queryFn: ({ pageParam }) => listPage(httpClient, { from, to, workerId, cursor: pageParam }),
    ...PAGING_OPTIONS,
    ...queryOptions,
  });
  return { query, items: flattenPages(query.data) };
}

/** Returns the loaded rows. `totals` and `unflaggedDigest` are undefined until the first page arrives. */
export function useTimesheets(filter, queryOptions) {
  const { query, items } = usePagedQuery('list', listTimesheets, filter, queryOptions);
  const { totals, unflaggedDigest } = query.data?.pages[0] ?? {};
  return { query, entries: items, totals, unflaggedDigest };
}

export function useCancellations(filter) {
  return usePagedQuery('cancellations', listCancellations, filter);
}

export function useShiftEntries(shiftId) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: getEntriesKey(shiftId),
    queryFn: () => listShiftEntries(httpClient, shiftId),
  });
}

export function useShiftHistory(shiftId) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: ['timesheets', 'history', shiftId],
    queryFn: () => listShiftHistory(httpClient, shiftId),
    refetchOnMount: 'always',
  });
}

function useTimesheetMutation(sendChange, onSuccess) {
  return useApiMutation(sendChange, { changeType: 'timesheet', waitsForRefetch: true, onSuccess });
}

/** Caches the returned entry first, so a form that is opened before the refetch starts from its new version. */
function useEntryMutation(sendChange, { onSuccess }) {
  const queryClient = useQueryClient();
  return useTimesheetMutation(sendChange, (savedEntry) => {
    queryClient.setQueryData(getEntriesKey(savedEntry.shiftId), (entries) =>
      entries?.map((entry) => (entry.workerId === savedEntry.workerId ? savedEntry : entry)),
    );
    onSuccess();
  });
}

export function useSetApproval() {
  return useTimesheetMutation(setApproval);
}

export function useApproveUnflagged() {
  return useTimesheetMutation(approveUnflagged);
}

export function useUndoApproval() {
  return useTimesheetMutation(undoApproval);
}

export function useCorrectTimes(callbacks) {
  return useEntryMutation(correctTimes, callbacks);
}

export function useRequestCorrection(callbacks) {
  return useEntryMutation(requestCorrection, callbacks);
}

export function useAcceptCorrectionRequest(callbacks) {
  return useEntryMutation(acceptCorrectionRequest, callbacks);
}

export function useDeclineCorrectionRequest(callbacks) {
  return useEntryMutation(declineCorrectionRequest, callbacks);
}

export function useAcceptClockEvents(callbacks) {
  return useEntryMutation(acceptClockEvents, callbacks);
}

export function useDismissClockEvents(callbacks) {
  return useEntryMutation(dismissClockEvents, callbacks);
}

export function useSetKilometres(callbacks) {
  return useEntryMutation(setKilometres, callbacks);
}

export function useAdoptLocation(callbacks) {
  return useEntryMutation(adoptLocation, callbacks);
}
