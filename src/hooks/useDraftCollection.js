import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from '../contexts/StoresContext';

/**
 * Returns the records that the draft store holds under `collectionName`, each keyed by its `id`.
 * `saveRecord` and `removeRecord` change `records` at once, and reject when the storage write fails.
 */
export function useDraftCollection(collectionName) {
  const { draftStore } = useStores();
  const keyPrefix = `${collectionName}/`;
  const records = useStore(
    draftStore,
    useShallow(({ drafts }) =>
      Object.keys(drafts)
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => drafts[key]),
    ),
  );
  const saveRecord = useCallback(
    (record) => draftStore.getState().saveDraft(keyPrefix + record.id, record),
    [draftStore, keyPrefix],
  );
  const removeRecord = useCallback(
    (id) => draftStore.getState().removeDraft(keyPrefix + id),
    [draftStore, keyPrefix],
  );
  return { records, saveRecord, removeRecord };
}
