import { createStore } from 'zustand/vanilla';

import { listStorageKeys } from '../services/storageKeys';

/** Holds the unfinished forms of `userId` as JSON values, each under its own storage key. */
export function createDraftStore({ storage, userId }) {
  const keyPrefix = `drafts/${userId}/`;

  return createStore((set) => ({
    drafts: {},

    async loadDrafts() {
      const items = await storage.multiGet(await listStorageKeys(storage, keyPrefix));
      const entries = items.map(([key, json]) => [key.slice(keyPrefix.length), JSON.parse(json)]);
      set({ drafts: Object.fromEntries(entries) });
    },

    async saveDraft(key, value) {
      set(({ drafts }) => ({ drafts: { ...drafts, [key]: value } }));
      await storage.setItem(keyPrefix + key, JSON.stringify(value));
    },

    async removeDraft(key) {
      set(({ drafts: { [key]: removedDraft, ...drafts } }) => ({ drafts }));
      await storage.removeItem(keyPrefix + key);
    },
  }));
}
