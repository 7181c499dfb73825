import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createHttpClient } from './api/httpClient';
import { appearance } from './device/appearance';
import { dateTimePicker } from './device/dateTimePicker';
import { documentPicker } from './device/documentPicker';
import { files } from './device/files';
import { haptics } from './device/haptics';
import { imagePicker } from './device/imagePicker';
import { links } from './device/links';
import { location } from './device/location';
import { createNetwork } from './device/network';
import { secureStorage } from './device/secureStorage';
import { createSocket } from './device/socket';

/**
 * Builds the services that every entry point shares. The entry point adds `pushGateway`, `reminders` and
 * `crashReporter`, whose libraries have side effects on import.
 */
export function createPhoneServices({ apiUrl }) {
  return {
    apiUrl,
    httpClient: createHttpClient({ apiUrl }),
    createSocket: ({ token }) => createSocket({ apiUrl, token }),
    network: createNetwork({ apiUrl }),
    clock: { getCurrentTime: () => new Date() },
    createId: randomUUID,
    storage: AsyncStorage,
    secureStorage,
    location,
    files,
    dateTimePicker,
    imagePicker,
    documentPicker,
    links,
    haptics,
    appearance,
  };
}
