import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { TRANSIENT_QUERY_OPTIONS } from './queryClient';
import { ROOT_KEYS } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['BreakPlan']} BreakPlan */
/** @typedef {import('./schema').operations['planBreaks']['parameters']['query']} BreakQuery */

/**
 * The best long breaks for `query`. While a changed `query` loads, the previous plan is
 * placeholder data.
 * @param {BreakQuery} query
 * @returns {import('@tanstack/react-query').UseQueryResult<BreakPlan>}
 */
export function useBreakPlan(query, { enabled = true } = {}) {
  const params = { ...query, excluded_dates: query.excluded_dates?.join(',') || undefined };

  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [...ROOT_KEYS.breaks, params],
    queryFn: () => apiClient.get('/breaks', { params }),
    placeholderData: keepPreviousData,
    enabled,
  });
}
