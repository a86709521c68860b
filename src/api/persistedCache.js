import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

export const CACHE_WRITE_INTERVAL_MS = 1000;

// Change it when a release can no longer read the responses that an earlier one stored.
const CACHE_VERSION = '1';

// Android cannot read a row over 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 650_000;

function shouldDehydrateQuery(query) {
  // The default, `status === 'success'`, would drop the data of a query whose refetch failed.
  return query.state.data !== undefined && !query.meta?.isTransient;
}

/** A restored query shows its data, without an earlier error, and refetches on first use. */
function toStoredQuery(query) {
  const state = {
    ...query.state,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state };
}

/** Orders queries without parameters, such as the balance, first, and then the newest. */
function compareByPriority(first, second) {
  return (
    first.queryKey.length - second.queryKey.length ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function serializeCache({ clientState, ...metadata }) {
  const queries = [];
  let totalLength = 0;
  for (const query of clientState.queries.map(toStoredQuery).sort(compareByPriority)) {
    const { length } = JSON.stringify(query);
    if (totalLength + length > MAX_CACHE_LENGTH) continue;
    queries.push(query);
    totalLength += length;
  }
  return JSON.stringify({ ...metadata, clientState: { queries, mutations: [] } });
}

/**
 * Restores the stored cache of `userId` into `queryClient`, and stores every later change.
 * `stop` ends the storing; `remove` also deletes the stored copy and discards throttled writes.
 */
export async function openPersistedCache(queryClient, userId) {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `nokori.cache.${userId}`,
    throttleTime: CACHE_WRITE_INTERVAL_MS,
    serialize: serializeCache,
  });
  const [stop, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  });
  // The library deletes an unreadable cache before it rejects. The session then starts empty.
  await restoration.catch(() => {});

  async function remove() {
    stop();
    await persister.removeClient();
  }

  return { stop, remove };
}
