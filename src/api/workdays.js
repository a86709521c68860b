import { queryOptions, useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { TRANSIENT_QUERY_OPTIONS } from './queryClient';
import { ROOT_KEYS } from './queryKeys';
import { getYearRange } from './yearlyCache';

async function fetchWorkdays(range) {
  return (await apiClient.get('/workdays', { params: range })).dates;
}

/** Returns the query options for the working dates of a calendar year. */
export function getWorkdaysQuery(year) {
  return queryOptions({
    queryKey: [...ROOT_KEYS.workdays, year],
    queryFn: () => fetchWorkdays(getYearRange(year)),
  });
}

/**
 * The working dates of a calendar year, oldest first.
 * @returns {import('@tanstack/react-query').UseQueryResult<string[]>}
 */
export function useWorkdays(year) {
  return useQuery(getWorkdaysQuery(year));
}

/**
 * The working dates of a range of at most 366 days.
 * @param {{ from: string, to: string } | null} range Null disables the query.
 */
export function useWorkdaysInRange(range) {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [...ROOT_KEYS.workdays, range],
    queryFn: () => fetchWorkdays(range),
    enabled: Boolean(range),
  });
}
