import { queryOptions, useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { ROOT_KEYS } from './queryKeys';
import { getYearRange } from './yearlyCache';

/** @typedef {import('./schema').components['schemas']['Holiday']} Holiday */

const STALE_TIME_MS = 24 * 60 * 60_000;

/** Returns the query options for the public holidays of a calendar year. */
export function getHolidaysQuery(year) {
  return queryOptions({
    queryKey: [...ROOT_KEYS.holidays, year],
    queryFn: async () =>
      (await apiClient.get('/holidays', { params: getYearRange(year) })).holidays,
    // Holidays change only with a server release, so they refetch only when stale.
    staleTime: STALE_TIME_MS,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
  });
}

/**
 * The public holidays of a calendar year, oldest first.
 * @returns {import('@tanstack/react-query').UseQueryResult<Holiday[]>}
 */
export function useHolidays(year) {
  return useQuery(getHolidaysQuery(year));
}
