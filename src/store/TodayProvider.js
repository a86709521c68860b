import { focusManager, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useSyncExternalStore,
} from 'react';

import { useAccount } from '../api/account';
import { getDateInTimeZone } from '../utils/dates';
import { useAdapters } from './AdaptersProvider';

const MINUTE_MS = 60_000;

const TodayContext = createContext(null);

/**
 * Calls `listener` at each full minute, which includes midnight in every time zone, and on return
 * to the foreground, because timers do not run in the background.
 */
function subscribeToClock(clock, listener) {
  let timeoutId;

  function scheduleTick() {
    const delay = MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS);
    timeoutId = setTimeout(() => {
      scheduleTick();
      listener();
    }, delay);
  }

  scheduleTick();
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromFocus();
  };
}

/** Provides the date in the user's time zone, and refetches every query when it changes. */
export function TodayProvider({ children }) {
  const { clock } = useAdapters();
  const queryClient = useQueryClient();
  const timeZone = useAccount().data?.tz;
  const subscribe = useCallback((listener) => subscribeToClock(clock, listener), [clock]);
  const today = useSyncExternalStore(subscribe, () => getDateInTimeZone(clock.getNow(), timeZone));
  const previousTodayRef = useRef(today);

  useEffect(() => {
    if (previousTodayRef.current !== today) queryClient.invalidateQueries();
    previousTodayRef.current = today;
  }, [today, queryClient]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns today's date, `YYYY-MM-DD`, in the signed-in user's time zone. */
export function useToday() {
  return useContext(TodayContext);
}
