import { useQueries } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getBalanceBreakdownQuery } from './balance';
import { getEntriesQuery } from './entries';
import { latestEventsQuery } from './events';
import { getHolidaysQuery } from './holidays';
import { getNotesQuery } from './notes';
import { statsQuery } from './stats';
import { getWorkdaysQuery } from './workdays';

// The first screen's own requests and rendering go first.
const START_DELAY_MS = 1000;

const CALENDAR_QUERY_FACTORIES = [
  getEntriesQuery,
  getNotesQuery,
  getHolidaysQuery,
  getWorkdaysQuery,
];

function listOfflineQueries(year) {
  return [
    getBalanceBreakdownQuery(),
    latestEventsQuery,
    statsQuery,
    ...CALENDAR_QUERY_FACTORIES.flatMap((getQuery) => [getQuery(year), getQuery(year + 1)]),
  ];
}

/**
 * Observes the queries of screens that may be opened offline, with the calendar of `year` and the
 * next. Observed queries refetch whenever the balance does, so every cached figure agrees with it.
 */
export function useOfflinePrefetch(year) {
  const [hasStarted, setHasStarted] = useState(false);
  const queries = hasStarted ? listOfflineQueries(year) : [];

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasStarted(true), START_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  useQueries({
    // A screen that already shows a query's error keeps it until the user presses Retry.
    queries: queries.map((query) => ({ ...query, notifyOnChangeProps: [], retryOnMount: false })),
  });
}
