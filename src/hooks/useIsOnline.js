import { useStore } from 'zustand';

import { useStores } from '../contexts/StoresContext';

export function useIsOnline() {
  return useStore(useStores().connectionStore, (state) => state.isOnline);
}
