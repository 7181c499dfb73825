import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { startLiveUpdates } from '../services/sync/liveUpdates';
import { useSession } from './useSession';

export function useLiveUpdates() {
  const { createSocket } = useServices();
  const { token } = useSession();
  const queryClient = useQueryClient();

  useEffect(() => startLiveUpdates({ createSocket, token, queryClient }), [createSocket, token, queryClient]);
}
