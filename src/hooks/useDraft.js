import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../contexts/StoresContext';

/**
 * Returns the user's draft stored under `key`, or undefined. Drafts are loaded before any screen renders.
 * `saveDraft` and `removeDraft` reject when the storage write fails.
 */
export function useDraft(key) {
  const { draftStore } = useStores();
  const draft = useStore(draftStore, (state) => state.drafts[key]);
  const saveDraft = useCallback((value) => draftStore.getState().saveDraft(key, value), [draftStore, key]);
  const removeDraft = useCallback(() => draftStore.getState().removeDraft(key), [draftStore, key]);
  return { draft, saveDraft, removeDraft };
}
