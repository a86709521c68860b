import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from './client';
import { replaceQueryData, useWriteMutation } from './mutations';
import { TRANSIENT_QUERY_OPTIONS } from './queryClient';
import { ROOT_KEYS } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['User']} User */

const accountQuery = {
  queryKey: ROOT_KEYS.account,
  queryFn: async () => (await apiClient.get('/account')).user,
};

/**
 * The signed-in user.
 * @returns {import('@tanstack/react-query').UseQueryResult<User>}
 */
export function useAccount() {
  return useQuery(accountQuery);
}

/** Returns whether the trial and any subscription have ended. */
export function useIsPremiumLocked() {
  return useAccount().data?.premium_status === 'ended';
}

/** The time zones that an account can have, with their names in `language`. */
export function useTimeZones(language) {
  return useQuery({
    queryKey: [...ROOT_KEYS.timeZones, language],
    queryFn: async () => (await apiClient.get('/time-zones')).time_zones,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

/** Caches the `user` of a response. */
export function storeUser(queryClient, { user }) {
  replaceQueryData(queryClient, ROOT_KEYS.account, user);
}

/** Changes the account's `tz` or `locale`. */
export function useUpdateAccount() {
  const queryClient = useQueryClient();

  return useWriteMutation({
    async mutationFn(changes) {
      const { updated_at } = await queryClient.ensureQueryData(accountQuery);
      return apiClient.put('/account', { ...changes, updated_at });
    },
    updateCache: storeUser,
  });
}

/** Deletes the account on the server, then calls `onDeleted`. */
export function useDeleteAccount({ onDeleted }) {
  return useMutation({ mutationFn: () => apiClient.delete('/account'), onSuccess: onDeleted });
}
