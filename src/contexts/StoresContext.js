import { createContext, useContext } from 'react';

export const StoresContext = createContext(null);

/**
 * Returns the zustand stores: `sessionStore`, `preferencesStore` and `connectionStore`,
 * and, while signed in, that user's `queueStore` and `draftStore`.
 */
export function useStores() {
  return useContext(StoresContext);
}
