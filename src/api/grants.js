import { useQuery } from '@tanstack/react-query';

import { compareByDate } from '../utils/dates';
import { apiClient } from './client';
import { putRecord, useLedgerMutation } from './mutations';
import { ROOT_KEYS } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['GrantInput']} GrantInput */
/** @typedef {import('./schema').components['schemas']['GrantList']} GrantList */

/**
 * Every grant, oldest first, and the parts of each opening balance.
 * @returns {import('@tanstack/react-query').UseQueryResult<GrantList>}
 */
export function useGrants() {
  return useQuery({ queryKey: ROOT_KEYS.grants, queryFn: () => apiClient.get('/grants') });
}

function updateCachedGrants(queryClient, updateGrants) {
  queryClient.setQueryData(
    ROOT_KEYS.grants,
    (grantList) => grantList && { ...grantList, grants: updateGrants(grantList.grants) },
  );
}

function storeGrant(queryClient, { grant }) {
  const replacedIds = [grant.id, grant.replaces?.id];
  updateCachedGrants(queryClient, (grants) =>
    [...grants.filter(({ id }) => !replacedIds.includes(id)), grant].sort(compareByDate),
  );
}

/** Creates a manual grant from a {@link GrantInput}, whose `id` the caller keeps across retries. */
export function useCreateGrant() {
  return useLedgerMutation({
    mutationFn: (grant) => apiClient.post('/grants', grant),
    updateCache: storeGrant,
  });
}

/** Changes a manual grant. The {@link GrantInput} has the `id` and `updated_at` that the form loaded. */
export function useUpdateGrant() {
  return useLedgerMutation({
    mutationFn: (grant) => putRecord('/grants', grant),
    updateCache: storeGrant,
  });
}

/** Deletes a manual grant by id. */
export function useDeleteGrant() {
  return useLedgerMutation({
    mutationFn: (id) => apiClient.delete(`/grants/${id}`),
    updateCache: (queryClient, _result, id) =>
      updateCachedGrants(queryClient, (grants) => grants.filter((grant) => grant.id !== id)),
  });
}
