import { useOfflinePrefetch } from '../api/offlinePrefetch';
import { useToday } from '../store/TodayProvider';
import { getYear } from '../utils/dates';

/** Keeps the data of unopened screens cached. As a component of its own, it redraws no screen. */
export function OfflinePrefetcher() {
  useOfflinePrefetch(getYear(useToday()));
  return null;
}
