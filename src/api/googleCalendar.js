import { useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { replaceQueryData, useWriteMutation } from './mutations';
import { ROOT_KEYS } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['GoogleConnection']} GoogleConnection */

const CONNECTION_PATH = '/google-calendar/connection';

// A background job ends these states, so only polling shows the change.
const POLL_INTERVALS_MS = { syncing: 2000, failed: 30_000 };

/**
 * The state of Google Calendar sync.
 * @returns {import('@tanstack/react-query').UseQueryResult<GoogleConnection>}
 */
export function useGoogleConnection() {
  return useQuery({
    queryKey: ROOT_KEYS.googleConnection,
    queryFn: () => apiClient.get(CONNECTION_PATH),
    refetchInterval: (query) => POLL_INTERVALS_MS[query.state.data?.status] ?? false,
  });
}

/** Starts connecting. Resolves to the argument of `googleAuthorization.requestAuthorization`. */
export function createGoogleAuthorization() {
  return apiClient.post('/google-calendar/authorizations');
}

function useConnectionMutation(mutationFn) {
  return useWriteMutation({
    mutationFn,
    updateCache: (queryClient, connection) =>
      replaceQueryData(queryClient, ROOT_KEYS.googleConnection, connection),
    invalidatedKeys: [ROOT_KEYS.settings],
  });
}

/** Finishes connecting with the `{ code, state }` of Google's consent page. */
export function useConnectGoogleCalendar() {
  return useConnectionMutation(({ code, state }) =>
    apiClient.post(CONNECTION_PATH, { code, state }),
  );
}

/** Stops sync and revokes the server's access. */
export function useDisconnectGoogleCalendar() {
  return useConnectionMutation(() => apiClient.delete(CONNECTION_PATH));
}
