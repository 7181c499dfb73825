import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useStores } from '../contexts/StoresContext';
import { useOnForeground } from './useOnForeground';
import { useOnReconnect } from './useOnReconnect';

export function useSignOut() {
  return useMutation({ mutationFn: useStores().sessionStore.getState().signOut });
}

/** Repeats a sign-out that did not reach the server on start, foreground and reconnection. */
export function useSignOutRetries() {
  const { sendPendingSignOuts } = useStores().sessionStore.getState();

  useEffect(() => {
    sendPendingSignOuts();
  }, [sendPendingSignOuts]);
  useOnForeground(sendPendingSignOuts);
  useOnReconnect(sendPendingSignOuts);
}
