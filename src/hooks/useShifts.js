import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { getShift, listShifts } from '../services/api/shifts';

export const shiftKeys = {
  lists: ['shifts', 'list'],
  // The key holds no dates, so a cold start on a later day finds the persisted list.
  workerRoster: ['shifts', 'list', 'workerRoster'],
  getList: (params) => ['shifts', 'list', params],
  getDetail: (shiftId) => ['shifts', 'detail', shiftId],
};

export function getShiftListQueryOptions(httpClient, params) {
  return { queryKey: shiftKeys.getList(params), queryFn: () => listShifts(httpClient, params) };
}

export function useShifts(params) {
  const { httpClient } = useServices();
  return useQuery(getShiftListQueryOptions(httpClient, params));
}

export function useShift(shiftId, queryOptions) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: shiftKeys.getDetail(shiftId),
    queryFn: () => getShift(httpClient, shiftId),
    enabled: Boolean(shiftId),
    ...queryOptions,
  });
}

/** Replaces `shift` in every cached query that holds it. Only a refetch adds it to a list or removes it. */
export function writeShiftToCache(queryClient, shift) {
  const mergeShift = (cachedShift) =>
    cachedShift?.id === shift.id ? { ...cachedShift, ...shift } : cachedShift;

  queryClient.setQueryData(shiftKeys.getDetail(shift.id), mergeShift);
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: shiftKeys.lists })) {
    if (state.data?.some(({ id }) => id === shift.id)) {
      // The list's other shifts are no newer than before, so it keeps its age.
      queryClient.setQueryData(queryKey, state.data.map(mergeShift), { updatedAt: state.dataUpdatedAt });
    }
  }
}
