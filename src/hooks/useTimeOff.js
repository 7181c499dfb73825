import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { createTimeOff, deleteTimeOff, listTimeOff, previewTimeOff } from '../services/api/timeOff';
import { useApiMutation } from './useApiMutation';

/** Without `workerId`, it lists every worker's time off. */
export function useTimeOff(workerId) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: ['timeOff', { workerId }],
    queryFn: () => listTimeOff(httpClient, { workerId }),
  });
}

export function usePreviewTimeOff() {
  return useApiMutation(previewTimeOff);
}

export function useCreateTimeOff({ onSuccess }) {
  return useApiMutation(createTimeOff, { changeType: 'time_off', onSuccess });
}

export function useDeleteTimeOff({ onSuccess }) {
  return useApiMutation(deleteTimeOff, { changeType: 'time_off', onSuccess });
}
