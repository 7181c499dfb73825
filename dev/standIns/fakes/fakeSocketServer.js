/** `createSocket` replaces the service of that name. `emitEvent` plays the server's side. */
export function createFakeSocketServer() {
  const openSockets = new Set();

  function createSocket({ token }) {
    const listeners = new Map();
    const socket = {
      auth: { token },
      listeners,
      /** As in socket.io-client: false once the socket no longer reconnects by itself. */
      get active() {
        return openSockets.has(socket);
      },
      on: (eventName, listener) => listeners.set(eventName, listener),
      connect: () => openSockets.add(socket),
      disconnect: () => openSockets.delete(socket),
    };
    socket.connect();
    return socket;
  }

  return {
    createSocket,
    getOpenSockets: () => [...openSockets],
    emitEvent(eventName, payload) {
      openSockets.forEach((socket) => socket.listeners.get(eventName)?.(payload));
    },
    disconnectAll() {
      for (const socket of [...openSockets]) {
        socket.disconnect();
        socket.listeners.get('disconnect')?.('io server disconnect');
      }
    },
  };
}
