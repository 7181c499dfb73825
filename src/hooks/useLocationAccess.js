import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';

const QUERY_KEY = ['locationAccess'];

/** Returns the location service's `accessStatus`, which is read again on foreground, and `requestAccess`. */
export function useLocationAccess() {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data: accessStatus } = useQuery({ queryKey: QUERY_KEY, queryFn: () => location.getAccessStatus() });
  const { mutate } = useMutation({
    mutationFn: () => location.requestAccess(),
    onSuccess: (status) => queryClient.setQueryData(QUERY_KEY, status),
  });

  return { accessStatus, requestAccess: () => mutate() };
}
