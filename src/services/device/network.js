import NetInfo from '@react-native-community/netinfo';

/** Reports whether the Rosella server at `apiUrl` can be reached. */
export function createNetwork({ apiUrl }) {
  // NetInfo polls a Google address by default, and configure() drops earlier listeners.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // A captive portal also answers 200, but with HTML.
    reachabilityTest: async ({ status, headers }) =>
      status === 200 && /^application\/json/.test(headers.get('content-type')),
    useNativeReachability: false,
  });

  return {
    /**
     * Calls `listener` with the current state and after every change.
     * A connection whose reachability check is still pending counts as online.
     * @param {(isOnline: boolean) => void} listener
     * @returns {() => void} Removes the listener.
     */
    subscribe(listener) {
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
    },

    /** Repeats the check now. iOS reports no change that happens while the app is in the background. */
    async refresh() {
      await NetInfo.refresh();
    },
  };
}
