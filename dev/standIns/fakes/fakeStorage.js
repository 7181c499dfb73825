/** The part of AsyncStorage's interface that the app uses, in memory. */
export function createFakeStorage() {
  const values = new Map();

  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** Rejects the keys that expo-secure-store rejects. */
export function createFakeSecureStorage() {
  const { getItem, setItem, removeItem } = createFakeStorage();

  return {
    getItem,
    removeItem,
    async setItem(key, value) {
      if (!/^[\w.-]+$/.test(key)) {
        throw new Error(`key=${key} has a character other than a letter, a digit, ".", "-" or "_"`);
      }
      await setItem(key, value);
    },
  };
}
