import { useEntries } from '../../api/entries';
import { useHolidays } from '../../api/holidays';
import { useNotes } from '../../api/notes';
import { useWorkdays } from '../../api/workdays';
import { getYear } from '../../utils/dates';

/** The cached records of one date. `day` is undefined while they load, or when `error` is set. */
export function useDay(date) {
  const year = getYear(date);
  const queries = [useEntries(year), useNotes(year), useHolidays(year), useWorkdays(year)];
  const queriesWithoutData = queries.filter((query) => !query.data);
  if (queriesWithoutData.length > 0) {
    return { error: queriesWithoutData.find((query) => query.error)?.error };
  }

  const [entries, notes, holidays, workdays] = queries.map((query) => query.data);
  const isOnDate = (record) => record.date === date;
  const day = {
    date,
    entries: entries.filter(isOnDate),
    note: notes.find(isOnDate),
    holiday: holidays.find(isOnDate),
    isWorkday: workdays.includes(date),
    isFetching: queries.some((query) => query.isFetching),
  };
  return { day };
}
