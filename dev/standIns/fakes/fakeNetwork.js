export function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;

  function notifyListeners() {
    listeners.forEach((listener) => listener(isOnline));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    refresh: async () => notifyListeners(),

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      notifyListeners();
    },
  };
}
