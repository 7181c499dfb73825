import { useQuery } from '@tanstack/react-query';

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
import { useApiMutation } from './useApiMutation';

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

export function useReportUnavailability({ id, workerId }, { onSuccess }) {
  return useApiMutation(
    (httpClient, values) => reportUnavailability(httpClient, id, { ...values, workerId }),
    {
      changeType: 'shift',
      onSuccess,
    },
  );
}

export function useSendOffers({ id }, { onSuccess }) {
  return useApiMutation((httpClient) => sendOffers(httpClient, id), {
    changeType: 'offer',
    waitsForRefetch: true,
    onSuccess,
  });
}

export function useAssignWorker({ id, version }, { onSuccess }) {
  return useApiMutation((httpClient, workerId) => updateShift(httpClient, id, { version, workerId }), {
    changeType: 'shift',
    onSuccess,
  });
}
