import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

function useOnAppState(expectedAppState, callback) {
  const handleAppState = useEffectEvent(callback);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === expectedAppState) {
        handleAppState();
      }
    });
    return () => subscription.remove();
  }, [expectedAppState]);
}

export function useOnForeground(callback) {
  useOnAppState('active', callback);
}

export function useOnBackground(callback) {
  useOnAppState('background', callback);
}
