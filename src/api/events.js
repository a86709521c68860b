// Each page is a query of its own. An infinite query would refetch every loaded page in sequence
// after a write; here only the pages around the viewport do, and the others when they are reached.
import { queryOptions, useQueries, useQueryClient } from '@tanstack/react-query';

import { apiClient } from './client';
import { TRANSIENT_QUERY_OPTIONS } from './queryClient';
import { ROOT_KEYS } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['Event']} Event */
/** @typedef {import('./schema').components['schemas']['EventType']} EventType */

const PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 200;

/** Identifies an event at its position in the timeline. `id` alone stays the same after a move. */
export function getEventKey({ id, date, entry }) {
  return [date, entry?.unit, id].join('/');
}

function getPageKey(types, cursor) {
  return [...ROOT_KEYS.events, { types, cursor }];
}

function requestPage(types, cursor, limit) {
  return apiClient.get('/events', { params: { types: types?.join(','), cursor, limit } });
}

/** A refetched page keeps its `next_cursor` if it can, so that the pages after it stay loaded. */
async function fetchPage(queryClient, types, cursor) {
  const nextCursor = queryClient.getQueryData(getPageKey(types, cursor))?.next_cursor;
  const nextPage = nextCursor && queryClient.getQueryData(getPageKey(types, nextCursor));
  if (!nextPage) return requestPage(types, cursor, PAGE_SIZE);

  const page = await requestPage(types, cursor, MAX_PAGE_SIZE);
  const nextPageKeys = new Set(nextPage.events.map(getEventKey));
  const endIndex = page.events.findIndex((event) => nextPageKeys.has(getEventKey(event)));
  if (endIndex === -1) return page;
  return { events: page.events.slice(0, endIndex), next_cursor: nextCursor };
}

function getPageQuery(types, cursor) {
  return queryOptions({
    ...(cursor && TRANSIENT_QUERY_OPTIONS),
    queryKey: getPageKey(types, cursor),
    queryFn: ({ client }) => fetchPage(client, types, cursor),
  });
}

/** The first page of the unfiltered timeline, which is the only one kept for offline use. */
export const latestEventsQuery = getPageQuery(undefined, null);

/** A filter's first page starts from the unfiltered one each time, so it is never older than it. */
function getFilterOptions(queryClient, types) {
  function filterLatestEvents() {
    const page = queryClient.getQueryData(latestEventsQuery.queryKey);
    if (!page) return undefined;
    const events = page.events.filter((event) => types.includes(event.type));
    // No match on one page of several does not show that the filtered list is empty.
    return events.length === 0 && page.next_cursor ? undefined : { ...page, events };
  }

  return {
    ...TRANSIENT_QUERY_OPTIONS,
    gcTime: 0,
    initialData: filterLatestEvents,
    initialDataUpdatedAt: 0,
  };
}

/** Lists the cursors of the cached pages, and then that of the first page still to load. */
function listCursors(queryClient, types, cursor = null) {
  const nextCursor = queryClient.getQueryData(getPageKey(types, cursor))?.next_cursor;
  return nextCursor ? [cursor, ...listCursors(queryClient, types, nextCursor)] : [cursor];
}

function combinePageQueries(pageQueries) {
  const pages = pageQueries.filter((query) => query.data).map((query) => query.data.events);
  const lastQuery = pageQueries.at(-1);
  return {
    data: pages.length > 0 ? pages : undefined,
    hasNextPage: !lastQuery.data,
    error: lastQuery.error,
    refetch: lastQuery.refetch,
  };
}

/**
 * The timeline in pages, newest first. Only the page at `visiblePageIndex` and its two neighbours
 * are fetched. `error` and `refetch` belong to the first page that has not loaded.
 * @param {EventType[] | undefined} types Every type if undefined.
 * @param {number} visiblePageIndex
 * @returns {{ data?: Event[][], hasNextPage: boolean, error: ?Error, refetch: Function }}
 */
export function useEventPages(types, visiblePageIndex) {
  const queryClient = useQueryClient();
  return useQueries({
    queries: listCursors(queryClient, types).map((cursor, pageIndex) => ({
      ...getPageQuery(types, cursor),
      ...(types && !cursor && getFilterOptions(queryClient, types)),
      enabled: Math.abs(pageIndex - visiblePageIndex) <= 1,
    })),
    combine: combinePageQueries,
  });
}
