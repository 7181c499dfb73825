/** Records alerts in `sentAlerts` instead of presenting them. `emitEvent` calls the `onReceive` handlers. */
export function createFakePushGateway() {
  const sentAlerts = [];
  const handlers = new Set();
  let permissionStatus = 'granted';
  let promptResult = 'granted';
  let launchEvent = null;
  let badgeCount = 0;

  function emitEvent(event) {
    handlers.forEach((handler) => handler(event));
  }

  return {
    getPermissionStatus: async () => permissionStatus,
    async register(userId) {
      if (permissionStatus === 'undetermined' || permissionStatus === 'denied') {
        permissionStatus = promptResult;
      }
      return permissionStatus === 'granted' ? `fake-installation-${userId}` : null;
    },
    async send(userId, alert) {
      sentAlerts.push({ userId, alert });
      emitEvent({ type: 'delivered', userId, alert });
    },
    onReceive(handler) {
      handlers.add(handler);
      if (launchEvent) {
        handler(launchEvent);
        launchEvent = null;
      }
      return () => {
        handlers.delete(handler);
      };
    },
    async setBadgeCount(count) {
      badgeCount = count;
    },
    async dismissAll() {
      sentAlerts.length = 0;
    },

    sentAlerts,
    emitEvent,
    getBadgeCount: () => badgeCount,
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    setPromptResult(status) {
      promptResult = status;
    },
    /** Sets the tap that started the app. The next `onReceive` handler gets it. */
    setLaunchEvent(event) {
      launchEvent = event;
    },
  };
}
