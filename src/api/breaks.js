import { useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { TRANSIENT_QUERY_OPTIONS } from './queryClient';
import { ROOT_KEYS } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['BreakPlan']} BreakPlan */
/** @typedef {import('./schema').operations['planBreaks']['parameters']['query']} BreakCriteria */

/**
 * The best long breaks for `criteria`.
 * @param {BreakCriteria} [criteria]
 * @returns {import('@tanstack/react-query').UseQueryResult<BreakPlan>}
 */
export function useBreakPlan(criteria = {}) {
  const params = { ...criteria, excluded_dates: criteria.excluded_dates?.join(',') || undefined };

  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [...ROOT_KEYS.breaks, params],
    queryFn: () => apiClient.get('/breaks', { params }),
  });
}
