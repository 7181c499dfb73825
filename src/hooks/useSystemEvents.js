import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';
import { useOnForeground } from './useOnForeground';

/** Passes connectivity and foreground changes to the connection store and to TanStack Query, which refetches. */
export function useSystemEvents() {
  const { network } = useServices();
  const { connectionStore } = useStores();

  useEffect(() => {
    return network.subscribe((isOnline) => {
      connectionStore.getState().recordNetworkReport(isOnline);
      onlineManager.setOnline(isOnline);
    });
  }, [network, connectionStore]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS reports 'inactive' behind a permission prompt, which is no reason to refetch.
      focusManager.setFocused(appState !== 'background');
    });
    return () => {
      subscription.remove();
      // Android can unmount the app in the background, and focusManager outlives it.
      focusManager.setFocused(undefined);
    };
  }, []);

  useOnForeground(() => network.refresh());
}
