import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import {
  addPublicHoliday,
  listPublicHolidays,
  removePublicHoliday,
  restorePublicHoliday,
} from '../services/api/publicHolidays';
import { useSession } from './useSession';

export function usePublicHolidays(year) {
  const { httpClient } = useServices();
  const { state } = useSession().organisation;
  return useQuery({
    queryKey: ['publicHolidays', state, year],
    queryFn: () => listPublicHolidays(httpClient, year),
  });
}

function usePublicHolidayMutation(sendChange) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendChange(httpClient, variables),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: ['incidents'] });
      return queryClient.invalidateQueries({ queryKey: ['publicHolidays'] });
    },
  });
}

export function useAddPublicHoliday() {
  return usePublicHolidayMutation(addPublicHoliday);
}

export function useRemovePublicHoliday() {
  return usePublicHolidayMutation(removePublicHoliday);
}

export function useRestorePublicHoliday() {
  return usePublicHolidayMutation(restorePublicHoliday);
}
