import { useEffect, useEffectEvent } from 'react';

import { useStores } from '../contexts/StoresContext';

/** Calls `callback` each time the connection changes from offline to online. */
export function useOnReconnect(callback) {
  const { connectionStore } = useStores();
  const handleReconnect = useEffectEvent(callback);

  useEffect(
    () =>
      connectionStore.subscribe((state, previousState) => {
        if (state.isOnline && !previousState.isOnline) {
          handleReconnect();
        }
      }),
    [connectionStore],
  );
}
