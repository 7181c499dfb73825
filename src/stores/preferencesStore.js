import { createStore } from 'zustand/vanilla';

const APPEARANCE_KEY = 'preferences/appearance';

/** Holds this phone's preferences. `appearance` is 'system', 'light' or 'dark'. */
export function createPreferencesStore({ storage }) {
  return createStore((set) => ({
    appearance: 'system',

    async loadPreferences() {
      set({ appearance: (await storage.getItem(APPEARANCE_KEY)) ?? 'system' });
    },

    async setAppearance(appearance) {
      set({ appearance });
      await storage.setItem(APPEARANCE_KEY, appearance);
    },
  }));
}
