import { AxiosError, getAdapter } from 'axios';
import { createStore } from 'zustand/vanilla';

export const SLOW_DELAY_MS = 3000;

function createRefusalError(config) {
  const response = {
    status: 409,
    headers: { 'content-type': 'application/json' },
    data: { code: 'refused', message: 'The refusing switch is on', details: {} },
    config,
  };
  return new AxiosError(response.data.message, AxiosError.ERR_BAD_REQUEST, config, null, response);
}

function createSwitchedAdapter(adapter, faultStore) {
  return async function sendSwitchedRequest(config) {
    const { isSlow, isOffline, isRefusing } = faultStore.getState();
    if (isOffline) {
      throw new AxiosError('The offline switch is on', AxiosError.ERR_NETWORK, config);
    }
    if (isSlow) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    }
    if (isRefusing) {
      throw createRefusalError(config);
    }
    return adapter(config);
  };
}

function subscribeToOfflineSwitch(faultStore, listener) {
  return faultStore.subscribe(({ isOffline }, previousState) => {
    if (isOffline !== previousState.isOffline) {
      listener(isOffline);
    }
  });
}

function createSwitchedNetwork(network, faultStore) {
  return {
    ...network,
    subscribe(listener) {
      let isReachable = true;
      const notifyListener = () => listener(isReachable && !faultStore.getState().isOffline);
      const unsubscribeFromSwitch = subscribeToOfflineSwitch(faultStore, notifyListener);
      const unsubscribeFromNetwork = network.subscribe((isOnline) => {
        isReachable = isOnline;
        notifyListener();
      });
      return () => {
        unsubscribeFromSwitch();
        unsubscribeFromNetwork();
      };
    },
  };
}

/**
 * Returns `services` with a `faultStore` whose switches make the app's requests slow, offline or refused,
 * and a `devHttpClient` that ignores them. The socket stays open: its events only start requests.
 */
export function addFaultSwitches(services) {
  const { httpClient, network } = services;
  const faultStore = createStore(() => ({ isSlow: false, isOffline: false, isRefusing: false }));
  const adapter = createSwitchedAdapter(getAdapter(httpClient.defaults.adapter), faultStore);

  return {
    ...services,
    faultStore,
    devHttpClient: httpClient,
    httpClient: httpClient.create({ adapter }),
    network: createSwitchedNetwork(network, faultStore),
  };
}
