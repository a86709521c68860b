import { queryOptions, useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { ROOT_KEYS } from './queryKeys';
import { getYearRange } from './yearlyCache';

/** Returns the query options for the working dates of a calendar year. */
export function getWorkdaysQuery(year) {
  return queryOptions({
    queryKey: [...ROOT_KEYS.workdays, year],
    queryFn: async () => (await apiClient.get('/workdays', { params: getYearRange(year) })).dates,
  });
}

/**
 * The working dates of a calendar year, oldest first.
 * @returns {import('@tanstack/react-query').UseQueryResult<string[]>}
 */
export function useWorkdays(year) {
  return useQuery(getWorkdaysQuery(year));
}
