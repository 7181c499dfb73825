import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { createInMemoryServer } from '../dev/inMemoryServer/createInMemoryServer';
import { buildToken } from '../dev/inMemoryServer/tokens';
import { createFakeDeviceServices } from '../dev/standIns/fakes/createFakeDeviceServices';
import { App } from '../src/App';
import { TAB_ROLE } from '../src/navigation/TabBar';
import { createHttpClient } from '../src/services/api/httpClient';
import { createSessionStore } from '../src/stores/sessionStore';
import { COORDINATOR, ORGANISATION, toInstant, WORKER } from './fixtures';
import { validateTextNodes } from './validateTextNodes';

const API_URL = 'https://api.example.org';
const FRAME_MS = 16;
const FLUSHED_FRAME_COUNT = 8;

export function renderWorkerApp(options) {
  return renderApp({ user: WORKER, ...options });
}

export function renderCoordinatorApp(options) {
  return renderApp({ user: COORDINATOR, ...options });
}

/**
 * Renders the whole app with fake timers, fake device services and the in-memory server.
 * Every other option is a collection of the server's initial records, such as `shifts`.
 *
 * @param {object} [options]
 * @param {object} [options.user] The signed-in user. Signed out when omitted.
 * @param {string} [options.now] A time in Sydney.
 * @param {object} [options.organisation]
 * @param {object[]} [options.users] Added to WORKER and COORDINATOR, or replacing them by id.
 * @param {{ name: string, params?: object }} [options.route] The screen or tab to open.
 * @param {Function} [options.arrange] Receives `{ server, services }` before the first render.
 */
export async function renderApp({
  user,
  now = '2027-03-08 08:00',
  organisation = ORGANISATION,
  users = [],
  route,
  arrange,
  ...collections
} = {}) {
  jest.useFakeTimers({ now: new Date(toInstant(now)) });
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  const emitAppState = mockAppState();
  const usersById = new Map(
    [COORDINATOR, WORKER, user, ...users].filter(Boolean).map((item) => [item.id, item]),
  );
  const { server, services } = createServices({
    organisations: [organisation],
    users: [...usersById.values()],
    ...collections,
  });
  const navigationRef = createRef();

  async function startApp() {
    render(
      <App services={services}>
        <NavigationHandle ref={navigationRef} />
      </App>,
    );
    await flushUpdates();
  }

  function navigateTo(name, params) {
    const isStackScreen = navigationRef.current.getRootState().routeNames.includes(name);
    const target = isStackScreen ? [name, params] : ['Tabs', { screen: name, params }, { pop: true }];
    return flushUpdates(() => navigationRef.current.navigate(...target));
  }

  if (user) {
    await createSessionStore(services)
      .getState()
      .startSession({ token: buildToken(user.id), user, organisation });
  }
  await arrange?.({ server, services });
  await startApp();
  if (route) {
    await navigateTo(route.name, route.params);
  }

  return {
    server,
    services,
    navigate: navigateTo,
    advanceTime: (durationMs) => flushUpdates(() => jest.advanceTimersByTimeAsync(durationMs)),

    setOffline: (isOffline) =>
      flushUpdates(() => {
        server.setOffline(isOffline);
        services.network.setOnline(!isOffline);
      }),

    sendToBackground: () => flushUpdates(() => emitAppState('background')),

    /** Sends the app to the background and brings it back at `localDateTime`. */
    setTime: (localDateTime) =>
      flushUpdates(() => {
        emitAppState('background');
        jest.setSystemTime(new Date(toInstant(localDateTime)));
        emitAppState('active');
      }),

    /** Kills the app and starts it again with the same storage. */
    async restart() {
      screen.unmount();
      await startApp();
    },
  };
}

/** Returns the bottom tab whose accessible name starts with `label`. */
export function getTab(label) {
  return within(screen.getByLabelText('Main')).getByRole(TAB_ROLE, { name: new RegExp(`^${label}`) });
}

export function openTab(label) {
  return flushUpdates(() => fireEvent.press(getTab(label)));
}

export function pressButton(name) {
  return flushUpdates(() => fireEvent.press(screen.getByRole('button', { name })));
}

/**
 * Runs `action`, then the effects, requests and transitions that follow from it.
 * The clock is set back afterwards, so that a test can assert an exact time.
 */
export async function flushUpdates(action) {
  await act(async () => action?.());
  const currentTime = Date.now();
  for (let index = 0; index < FLUSHED_FRAME_COUNT; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
  jest.setSystemTime(currentTime);
  validateTextNodes(screen.toJSON());
}

function createServices(records) {
  const clock = { getCurrentTime: () => new Date() };
  const server = createInMemoryServer({ clock, records });
  const httpClient = createHttpClient({ apiUrl: API_URL, adapter: server.adapter });
  return { server, services: { ...createFakeDeviceServices(), apiUrl: API_URL, clock, httpClient } };
}

function mockAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return function emitAppState(appState) {
    AppState.currentState = appState;
    listeners.forEach((listener) => listener(appState));
  };
}

function NavigationHandle({ ref }) {
  const navigation = useNavigation();
  useImperativeHandle(ref, () => navigation);
  return null;
}
