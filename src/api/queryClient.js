import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;
const TRANSIENT_GC_TIME_MS = 5 * 60_000;

/** Options for a query whose keys are unbounded, such as a preview: it is not kept for long. */
export const TRANSIENT_QUERY_OPTIONS = {
  gcTime: TRANSIENT_GC_TIME_MS,
  meta: { isTransient: true },
};

/** Creates the cache of one session. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the persisted cache, and be unreadable offline.
        gcTime: Infinity,
        // Offline, a query fails with `connection_required` and keeps its data. It never pauses.
        networkMode: 'always',
        // A retry would multiply the request timeout. Reconnecting refetches instead.
        retry: false,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      // Offline, a write fails at once instead of waiting in a queue.
      mutations: { networkMode: 'always' },
    },
  });
}
