import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { replaceQueryData, useLedgerMutation } from './mutations';
import { TRANSIENT_QUERY_OPTIONS } from './queryClient';
import { ROOT_KEYS } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['Rules']} Rules */
/** @typedef {import('./schema').components['schemas']['RuleSet']} RuleSet */

export const rulesQuery = queryOptions({
  queryKey: ROOT_KEYS.rules,
  queryFn: () => apiClient.get('/rules'),
});

/**
 * The RuleSets by `effective_from`. The list is empty before onboarding.
 * @param {object} [options] Options for `useQuery`.
 * @returns {import('@tanstack/react-query').UseQueryResult<Rules>}
 */
export function useRules(options) {
  return useQuery({ ...rulesQuery, ...options });
}

/**
 * The balance and grants that `ruleSets` would give. Nothing is stored.
 * @param {RuleSet[] | null} ruleSets Null disables the query.
 */
export function useRulesPreview(ruleSets) {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [...ROOT_KEYS.rulesPreview, ruleSets],
    queryFn: () => apiClient.post('/rules/preview', { rule_sets: ruleSets }),
    enabled: Boolean(ruleSets),
    // The previous result stays on screen while the user types.
    placeholderData: ruleSets ? keepPreviousData : undefined,
  });
}

/** Replaces the RuleSets. Takes {@link Rules}, with the `updated_at` that the form loaded. */
export function useReplaceRules() {
  return useLedgerMutation({
    mutationFn: ({ rule_sets, updated_at = null }) =>
      apiClient.put('/rules', { rule_sets, updated_at }),
    updateCache: (queryClient, { rule_sets, updated_at }) =>
      replaceQueryData(queryClient, ROOT_KEYS.rules, { rule_sets, updated_at }),
    invalidatedKeys: [ROOT_KEYS.workdays],
  });
}
