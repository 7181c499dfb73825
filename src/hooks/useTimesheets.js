import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import * as timesheetsApi from '../services/api/timesheets';

function usePagedQuery(listName, listPage, { from, to, workerId }, queryOptions) {
  const { httpClient } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['timesheets', listName, { from, to, workerId }],
    queryFn: ({ pageParam }) => listPage(httpClient, { from, to, workerId, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...queryOptions,
  });
  return { query, items: query.data?.pages.flatMap((page) => page.items) ?? [] };
}

/** Returns the loaded rows. `totals` and `unflaggedDigest` are undefined until the first page arrives. */
export function useTimesheets(filter, queryOptions) {
  const { query, items } = usePagedQuery('list', timesheetsApi.listTimesheets, filter, queryOptions);
  const { totals, unflaggedDigest } = query.data?.pages[0] ?? {};
  return { query, entries: items, totals, unflaggedDigest };
}

export function useCancellations(filter) {
  return usePagedQuery('cancellations', timesheetsApi.listCancellations, filter);
}

export function useShiftEntries(shiftId) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: ['timesheets', 'entries', shiftId],
    queryFn: () => timesheetsApi.listShiftEntries(httpClient, shiftId),
  });
}

export function useShiftHistory(shiftId) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: ['timesheets', 'history', shiftId],
    queryFn: () => timesheetsApi.listShiftHistory(httpClient, shiftId),
    refetchOnMount: 'always',
  });
}

/** `onSaved` runs after the refetch, even if that unmounts the caller. A callback of `mutate` would not. */
function useTimesheetMutation(sendChange, onSaved) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const refetchTimesheets = () => queryClient.invalidateQueries({ queryKey: ['timesheets'] });

  return useMutation({
    mutationFn: (variables) => sendChange(httpClient, variables),
    async onSuccess() {
      queryClient.invalidateQueries({ queryKey: ['shifts'] });
      await refetchTimesheets();
      onSaved?.();
    },
    // A refusal can mean that the entry changed, and the next attempt needs its new version.
    onError: (error) => error.status === 409 && refetchTimesheets(),
  });
}

export const useSetApproval = () => useTimesheetMutation(timesheetsApi.setApproval);
export const useApproveUnflagged = () => useTimesheetMutation(timesheetsApi.approveUnflagged);
export const useUndoApproval = () => useTimesheetMutation(timesheetsApi.undoApproval);
export const useCorrectTimes = (onSaved) => useTimesheetMutation(timesheetsApi.correctTimes, onSaved);
export const useRequestCorrection = (onSaved) =>
  useTimesheetMutation(timesheetsApi.requestCorrection, onSaved);
export const useAcceptCorrectionRequest = (onSaved) =>
  useTimesheetMutation(timesheetsApi.acceptCorrectionRequest, onSaved);
export const useDeclineCorrectionRequest = (onSaved) =>
  useTimesheetMutation(timesheetsApi.declineCorrectionRequest, onSaved);
export const useAcceptClockEvents = (onSaved) =>
  useTimesheetMutation(timesheetsApi.acceptClockEvents, onSaved);
export const useDismissClockEvents = (onSaved) =>
  useTimesheetMutation(timesheetsApi.dismissClockEvents, onSaved);
export const useSetKilometres = (onSaved) => useTimesheetMutation(timesheetsApi.setKilometres, onSaved);
export const useAdoptLocation = (onSaved) => useTimesheetMutation(timesheetsApi.adoptLocation, onSaved);
