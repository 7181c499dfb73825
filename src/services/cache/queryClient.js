import { QueryCache, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;
const GC_TIME_MS = 30 * 60_000;
const MAX_PERSISTED_AGE_MS = 15 * 24 * 60 * 60_000;

/** Creates the cache of server data for one user, or for the sign-in screens. */
export function createQueryClient({ role } = {}) {
  return new QueryClient({
    queryCache: new QueryCache({ onError: eraseDeniedData }),
    defaultOptions: {
      // networkMode 'always' attempts every request, because the network service can be wrong.
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        // A worker's prefetched offline data has no observer, so it must never be collected.
        gcTime: role === 'worker' ? Infinity : GC_TIME_MS,
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
        retry: shouldRetryQuery,
      },
      mutations: { networkMode: 'always' },
      dehydrate: { shouldDehydrateQuery: shouldPersistQuery },
    },
  });
}

function shouldRetryQuery(failureCount, error) {
  return failureCount === 0 && error.isRetryable === true && error.kind !== 'timeout';
}

/** Data outlives a failed refetch, unless the API answered that the user may no longer read it. */
function eraseDeniedData(error, query) {
  if (error.isAccessDenied) {
    query.setState({ data: undefined });
  }
}

function shouldPersistQuery({ meta, state }) {
  const isExpired = Date.now() - state.dataUpdatedAt > MAX_PERSISTED_AGE_MS;
  return meta?.persist === true && state.data !== undefined && !isExpired;
}
