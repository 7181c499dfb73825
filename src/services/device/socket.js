import { io } from 'socket.io-client';

/**
 * Opens the live-update connection, which reconnects by itself after a network failure.
 * @param {{ apiUrl: string, token: string }} options
 * @returns {import('socket.io-client').Socket}
 */
export function createSocket({ apiUrl, token }) {
  // Long polling would need sticky sessions at the reverse proxy.
  return io(apiUrl, { transports: ['websocket'], auth: { token } });
}
