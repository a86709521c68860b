import { useInfiniteQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { ROOT_KEYS } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['Event']} Event */
/** @typedef {import('./schema').components['schemas']['EventType']} EventType */

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.events);
}

/**
 * The timeline, newest first. `data` holds the events of every page loaded so far.
 * @param {EventType[]} [types] Every type by default.
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Event[]>}
 */
export function useEvents(types) {
  return useInfiniteQuery({
    queryKey: [...ROOT_KEYS.events, types ?? 'all'],
    queryFn: ({ pageParam }) =>
      apiClient.get('/events', { params: { types: types?.join(','), cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
  });
}
