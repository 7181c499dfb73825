import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

beforeEach(() => secureStorage.setItem('sessionToken', 'token-1'));

test('reads a stored value', async () => {
  expect(await secureStorage.getItem('sessionToken')).toBe('token-1');
});

test('removes a value', async () => {
  await secureStorage.removeItem('sessionToken');

  expect(await secureStorage.getItem('sessionToken')).toBeNull();
});

test('stores a value that cannot be restored to another phone', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('sessionToken', 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
