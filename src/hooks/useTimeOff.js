import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { createTimeOff, deleteTimeOff, listTimeOff, previewTimeOff } from '../services/api/timeOff';

const AFFECTED_RESOURCES = ['timeOff', 'shifts', 'cover', 'offers'];

/** Without `workerId`, it lists every worker's time off. */
export function useTimeOff(workerId) {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: ['timeOff', { workerId }],
    queryFn: () => listTimeOff(httpClient, { workerId }),
  });
}

export function usePreviewTimeOff() {
  const { httpClient } = useServices();
  return useMutation({ mutationFn: (values) => previewTimeOff(httpClient, values) });
}

function useTimeOffMutation(sendChange, onSuccess) {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendChange(httpClient, variables),
    onSuccess,
    onSettled() {
      AFFECTED_RESOURCES.forEach((resource) => queryClient.invalidateQueries({ queryKey: [resource] }));
    },
  });
}

export function useCreateTimeOff({ onSuccess }) {
  return useTimeOffMutation(createTimeOff, onSuccess);
}

export function useDeleteTimeOff({ onSuccess }) {
  return useTimeOffMutation(deleteTimeOff, onSuccess);
}
