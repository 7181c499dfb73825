import * as SecureStore from 'expo-secure-store';

// THIS_DEVICE_ONLY keeps the session token out of backups that are restored to another iPhone.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Strings in the iOS Keychain or the Android Keystore. A key holds only letters, digits, ".", "-" and "_". */
export const secureStorage = {
  /** @type {(key: string) => Promise<string | null>} */
  getItem: (key) => SecureStore.getItemAsync(key, STORE_OPTIONS),

  /** @type {(key: string, value: string) => Promise<void>} */
  setItem: (key, value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),

  /** @type {(key: string) => Promise<void>} */
  removeItem: (key) => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
};
