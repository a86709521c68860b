import { getEntriesQuery } from '../../api/entries';
import { getWorkdaysQuery } from '../../api/workdays';
import { useYearlyRecords } from '../../api/yearlyRecords';
import { addDays, getMaxDate, getYear } from '../../utils/dates';
import { useEntryIds } from './useEntryIds';

// The size limit of a batch. It also keeps a range within two calendar years.
const MAX_RANGE_DAY_COUNT = 366;

/** Returns the `minimumDate` and `maximumDate` for the last date of a range. */
export function getLastDateLimits(firstDate, today) {
  const [maximumDate] = [addDays(firstDate, MAX_RANGE_DAY_COUNT - 1), getMaxDate(today)].sort();
  return { minimumDate: firstDate, maximumDate };
}

/**
 * The workdays from `firstDate` to `lastDate` that hold no entry, as `freeDates` (undefined while
 * loading), and the number of those that do. `storedIds` are the entries of an earlier attempt
 * that timed out but was stored. Returns null without a `lastDate`.
 */
export function useRange(firstDate, lastDate) {
  const years = [firstDate, lastDate ?? firstDate].map(getYear);
  const workdays = useYearlyRecords(getWorkdaysQuery, years);
  const entries = useYearlyRecords(getEntriesQuery, years);
  const { assignId, hasAssignedId } = useEntryIds();

  if (!lastDate) return null;
  if (!workdays.data || !entries.data) return { error: workdays.error ?? entries.error };

  const storedIds = entries.data.filter(hasAssignedId).map((entry) => entry.id);
  const otherEntries = entries.data.filter((entry) => !hasAssignedId(entry));
  const occupiedDates = new Set(otherEntries.map((entry) => entry.date));
  const dates = workdays.data.filter((date) => date >= firstDate && date <= lastDate);
  const freeDates = dates.filter((date) => !occupiedDates.has(date));
  return { freeDates, occupiedCount: dates.length - freeDates.length, storedIds, assignId };
}
