import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import * as timesheetsApi from '../services/api/timesheets';
import { flattenPages, PAGING_OPTIONS } from '../services/cache/paging';
import { useApiMutation } from './useApiMutation';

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

function useTimesheetMutation(sendChange, onSuccess) {
  return useApiMutation(sendChange, { changeType: 'timesheet', waitsForRefetch: true, onSuccess });
}

export const useSetApproval = () => useTimesheetMutation(timesheetsApi.setApproval);
export const useApproveUnflagged = () => useTimesheetMutation(timesheetsApi.approveUnflagged);
export const useUndoApproval = () => useTimesheetMutation(timesheetsApi.undoApproval);
export const useCorrectTimes = (onSuccess) => useTimesheetMutation(timesheetsApi.correctTimes, onSuccess);
export const useRequestCorrection = (onSuccess) =>
  useTimesheetMutation(timesheetsApi.requestCorrection, onSuccess);
export const useAcceptCorrectionRequest = (onSuccess) =>
  useTimesheetMutation(timesheetsApi.acceptCorrectionRequest, onSuccess);
export const useDeclineCorrectionRequest = (onSuccess) =>
  useTimesheetMutation(timesheetsApi.declineCorrectionRequest, onSuccess);
export const useAcceptClockEvents = (onSuccess) =>
  useTimesheetMutation(timesheetsApi.acceptClockEvents, onSuccess);
export const useDismissClockEvents = (onSuccess) =>
  useTimesheetMutation(timesheetsApi.dismissClockEvents, onSuccess);
export const useSetKilometres = (onSuccess) => useTimesheetMutation(timesheetsApi.setKilometres, onSuccess);
export const useAdoptLocation = (onSuccess) => useTimesheetMutation(timesheetsApi.adoptLocation, onSuccess);
