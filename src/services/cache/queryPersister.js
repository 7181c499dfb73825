import { listStorageKeys } from '../storageKeys';

const KEY_PREFIX = 'queries/';

// AsyncStorage on Android holds 6 MB and cannot read back a value over 2 MB.
// The limits leave room for multi-byte text, the offline queue and drafts.
const MAX_QUERY_CHARACTER_COUNT = 600_000;
const MAX_TOTAL_CHARACTER_COUNT = 2_000_000;

/**
 * Creates a TanStack Query persister that keeps each query under its own storage key and writes only
 * those that changed. It writes nothing once `isSessionActive()` is false.
 */
export function createQueryPersister({ storage, crashReporter, userId, role, isSessionActive }) {
  const keyPrefix = `${KEY_PREFIX}${userId}/${role}/`;
  let storedEntries = new Map();

  function buildEntry(key, query) {
    const { data, dataUpdatedAt } = query.state;
    const storedEntry = storedEntries.get(key);
    const isUnchanged = storedEntry?.data === data && storedEntry.dataUpdatedAt === dataUpdatedAt;
    return isUnchanged ? storedEntry : { data, dataUpdatedAt, json: serialiseQuery(query) };
  }

  function selectNewestEntriesWithinLimits(queries) {
    const entries = new Map();
    let remainingCharacterCount = MAX_TOTAL_CHARACTER_COUNT;
    for (const query of [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
      const key = keyPrefix + query.queryHash;
      const entry = buildEntry(key, query);
      if (entry.json.length <= Math.min(MAX_QUERY_CHARACTER_COUNT, remainingCharacterCount)) {
        entries.set(key, entry);
        remainingCharacterCount -= entry.json.length;
      }
    }
    return entries;
  }

  return {
    async persistClient({ clientState }) {
      if (!isSessionActive()) {
        return;
      }
      const entries = selectNewestEntriesWithinLimits(clientState.queries);
      const removedKeys = [...storedEntries.keys()].filter((key) => !entries.has(key));
      const changedEntries = [...entries].filter(([key, entry]) => entry !== storedEntries.get(key));
      storedEntries = entries;
      await Promise.all([
        removeItems(storage, removedKeys),
        ...changedEntries.map(([key, { json }]) => storage.setItem(key, json)),
      ]).catch((error) => crashReporter.recordError(error, 'persistQueries'));
    },

    async restoreClient() {
      const keys = await listStorageKeys(storage, KEY_PREFIX);
      // After a change of role, the other keys hold data that the user may no longer read.
      await removeItems(
        storage,
        keys.filter((key) => !key.startsWith(keyPrefix)),
      );

      const queries = [];
      for (const [key, json] of await storage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)))) {
        const query = JSON.parse(json);
        queries.push(query);
        storedEntries.set(key, { data: query.state.data, dataUpdatedAt: query.state.dataUpdatedAt, json });
      }
      // Queries expire one by one when they are persisted, so the whole cache is always current.
      return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
    },

    removeClient: () => erasePersistedQueries(storage),
  };
}

export async function erasePersistedQueries(storage) {
  await removeItems(storage, await listStorageKeys(storage, KEY_PREFIX));
}

function removeItems(storage, keys) {
  return Promise.all(keys.map((key) => storage.removeItem(key)));
}

/** A restored query has its last data, no error, and is refetched when a screen uses it. */
function serialiseQuery(query) {
  const state = {
    ...query.state,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return JSON.stringify({ ...query, state });
}
