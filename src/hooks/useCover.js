import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import {
  getCoverBoard,
  getCoverCount,
  getCoverShift,
  listCandidates,
  reportUnavailability,
} from '../services/api/cover';
import { sendOffers } from '../services/api/offers';
import { updateShift } from '../services/api/shifts';
import { shiftKeys } from './useShifts';

export const COVER_KEY = ['cover'];

export function useCoverBoard() {
  const { httpClient } = useServices();
  return useQuery({ queryKey: [...COVER_KEY, 'board'], queryFn: () => getCoverBoard(httpClient) });
}

export function useCoverCount() {
  const { httpClient } = useServices();
  const { data } = useQuery({ queryKey: [...COVER_KEY, 'count'], queryFn: () => getCoverCount(httpClient) });
  return data?.count ?? 0;
}

export function useCoverShift(shiftId) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: [...COVER_KEY, 'shift', shiftId],
    queryFn: () => getCoverShift(httpClient, shiftId),
    enabled: Boolean(shiftId),
  });
}

export function useCandidates(shiftId) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: [...COVER_KEY, 'candidates', shiftId],
    queryFn: () => listCandidates(httpClient, shiftId),
  });
}

// These mutations take `onSuccess` here, not in `mutate`, which skips it once a live update has
// unmounted the caller.

export function useReportUnavailability(shift, { onSuccess }) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (values) =>
      reportUnavailability(httpClient, shift.id, { ...values, workerId: shift.workerId }),
    onSuccess,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: shiftKeys.all });
      queryClient.invalidateQueries({ queryKey: COVER_KEY });
    },
  });
}

export function useSendOffers(shift, { onSuccess }) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => sendOffers(httpClient, shift.id),
    onSuccess,
    onSettled: () => queryClient.invalidateQueries({ queryKey: COVER_KEY }),
  });
}

export function useAssignWorker(shift, { onSuccess }) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (workerId) => updateShift(httpClient, shift.id, { version: shift.version, workerId }),
    onSuccess,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: shiftKeys.all });
      queryClient.invalidateQueries({ queryKey: COVER_KEY });
    },
  });
}
