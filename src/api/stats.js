import { queryOptions, useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { ROOT_KEYS } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['GrantYear']} GrantYear */

export const statsQuery = queryOptions({
  queryKey: ROOT_KEYS.stats,
  queryFn: async () => (await apiClient.get('/stats')).grant_years,
});

/**
 * The grant years, newest first.
 * @returns {import('@tanstack/react-query').UseQueryResult<GrantYear[]>}
 */
export function useStats() {
  return useQuery(statsQuery);
}
