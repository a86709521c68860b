import { queryOptions, useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { TRANSIENT_QUERY_OPTIONS } from './queryClient';
import { ROOT_KEYS } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['Balance']} Balance */
/** @typedef {import('./schema').components['schemas']['BalanceBreakdown']} BalanceBreakdown */

/**
 * Today's balance. Every write replaces it with the balance in its response.
 * @returns {import('@tanstack/react-query').UseQueryResult<Balance>}
 */
export function useBalance() {
  return useQuery({ queryKey: ROOT_KEYS.balance, queryFn: () => apiClient.get('/balance') });
}

/** Returns the query options for the breakdown on `asOf`, by default today. */
export function getBalanceBreakdownQuery(asOf) {
  return queryOptions({
    ...(asOf && TRANSIENT_QUERY_OPTIONS),
    queryKey: [...ROOT_KEYS.balanceBreakdown, asOf ?? 'today'],
    queryFn: () => apiClient.get('/balance/breakdown', { params: { as_of: asOf } }),
  });
}

/**
 * The balance with the grants and bookings behind it.
 * @param {string} [asOf] Today by default, which is the only date kept for offline use.
 * @returns {import('@tanstack/react-query').UseQueryResult<BalanceBreakdown>}
 */
export function useBalanceBreakdown(asOf) {
  return useQuery(getBalanceBreakdownQuery(asOf));
}
