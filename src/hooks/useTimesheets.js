import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import * as timesheetsApi from '../services/api/timesheets';

function usePagedQuery(listName, listPage, filter, queryOptions) {
  const { httpClient } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['timesheets', listName, filter],
    queryFn: ({ pageParam }) => listPage(httpClient, { ...filter, cursor: pageParam }),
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

function useTimesheetMutation(sendChange) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  const refetchTimesheets = () => queryClient.invalidateQueries({ queryKey: ['timesheets'] });

  return useMutation({
    mutationFn: (variables) => sendChange(httpClient, variables),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: ['shifts'] });
      return refetchTimesheets();
    },
    // A refusal can mean that the entry changed, and the next attempt needs its new version.
    onError: (error) => error.status === 409 && refetchTimesheets(),
  });
}

export const useSetApproval = () => useTimesheetMutation(timesheetsApi.setApproval);
export const useApproveUnflagged = () => useTimesheetMutation(timesheetsApi.approveUnflagged);
export const useUndoApproval = () => useTimesheetMutation(timesheetsApi.undoApproval);
export const useCorrectTimes = () => useTimesheetMutation(timesheetsApi.correctTimes);
export const useRequestCorrection = () => useTimesheetMutation(timesheetsApi.requestCorrection);
export const useAcceptCorrectionRequest = () => useTimesheetMutation(timesheetsApi.acceptCorrectionRequest);
export const useDeclineCorrectionRequest = () => useTimesheetMutation(timesheetsApi.declineCorrectionRequest);
export const useAcceptClockEvents = () => useTimesheetMutation(timesheetsApi.acceptClockEvents);
export const useDismissClockEvents = () => useTimesheetMutation(timesheetsApi.dismissClockEvents);
export const useSetKilometres = () => useTimesheetMutation(timesheetsApi.setKilometres);
export const useAdoptLocation = () => useTimesheetMutation(timesheetsApi.adoptLocation);
