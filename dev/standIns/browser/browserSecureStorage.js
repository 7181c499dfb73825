const KEY_PREFIX = 'secure:';

/** Unencrypted: a browser has no keychain. */
export const browserSecureStorage = {
  getItem: async (key) => window.localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => window.localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => window.localStorage.removeItem(KEY_PREFIX + key),
};
