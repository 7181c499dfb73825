import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import {
  addPublicHoliday,
  listPublicHolidays,
  removePublicHoliday,
  restorePublicHoliday,
} from '../services/api/publicHolidays';
import { useApiMutation } from './useApiMutation';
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
  return useApiMutation(sendChange, { changeType: 'organisation', waitsForRefetch: true });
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
