import { RESOURCES_BY_CHANGE_TYPE } from '../cache/invalidation';

const BATCH_DELAY_MS = 250;
const REJECTED_RETRY_DELAY_MS = 30_000;
const ALL_RESOURCES = Object.values(RESOURCES_BY_CHANGE_TYPE).flat();

/** Collects resources and refetches them together. A batch waits for the previous one instead of cancelling it. */
function createRefetchBatcher(queryClient) {
  const pendingResources = new Set();
  let timerId = null;

  async function refetchPendingResources() {
    const resources = new Set(pendingResources);
    pendingResources.clear();
    await queryClient.invalidateQueries({ predicate: ({ queryKey }) => resources.has(queryKey[0]) });
    timerId = pendingResources.size > 0 ? setTimeout(refetchPendingResources, BATCH_DELAY_MS) : null;
  }

  return {
    addResources(resources) {
      resources.forEach((resource) => pendingResources.add(resource));
      timerId ??= setTimeout(refetchPendingResources, BATCH_DELAY_MS);
    },
    cancelBatch() {
      pendingResources.clear();
      clearTimeout(timerId);
    },
  };
}

/**
 * Refetches queries when the server reports a change.
 * @returns {() => void} Closes the socket.
 */
export function startLiveUpdates({ createSocket, token, queryClient }) {
  const batcher = createRefetchBatcher(queryClient);
  const socket = createSocket({ token });
  let retryTimerId;

  // Socket.IO retries after a network failure. `active` is false when the server closed or refused the socket.
  function handleConnectionLoss(reason) {
    if (!socket.active && reason !== 'io client disconnect') {
      // GET /me answers 401 for a revoked session, which signs the user out.
      queryClient.invalidateQueries({ queryKey: ['me'] });
      retryTimerId = setTimeout(() => socket.connect(), REJECTED_RETRY_DELAY_MS);
    }
  }

  // The server does not replay the events that were emitted before a connection.
  socket.on('connect', () => batcher.addResources(ALL_RESOURCES));
  socket.on('change', ({ type }) => batcher.addResources(RESOURCES_BY_CHANGE_TYPE[type] ?? []));
  socket.on('disconnect', handleConnectionLoss);
  socket.on('connect_error', handleConnectionLoss);

  return function stopLiveUpdates() {
    socket.disconnect();
    clearTimeout(retryTimerId);
    batcher.cancelBatch();
  };
}
