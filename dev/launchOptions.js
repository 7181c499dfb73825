import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? 5057;

/** Reads a query parameter, and keeps it for later page loads in the same tab. */
function readQueryParameter(name) {
  const value = new URLSearchParams(window.location.search).get(name);
  if (value) {
    window.sessionStorage.setItem(name, value);
  }
  return window.sessionStorage.getItem(name);
}

/**
 * The dev server runs on the machine that serves the bundle. In a browser, `?api=` names another address
 * and `?devMenu=off` hides the dev menu.
 */
export function readLaunchOptions() {
  if (Platform.OS === 'web') {
    return {
      apiUrl: readQueryParameter('api') ?? `http://${window.location.hostname}:${API_PORT}`,
      isDevMenuVisible: readQueryParameter('devMenu') !== 'off',
    };
  }
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return { apiUrl: `http://${hostname}:${API_PORT}`, isDevMenuVisible: true };
}
