import { useQueryClient } from '@tanstack/react-query';

import { useQueue } from './useQueue';

/** Returns a pull-to-refresh handler that flushes the offline queue and refetches every query in use. */
export function useRefreshScreen() {
  const queryClient = useQueryClient();
  const flushEntries = useQueue((state) => state.flushEntries);

  return function refreshScreen() {
    flushEntries();
    return queryClient.refetchQueries({ type: 'active' });
  };
}
