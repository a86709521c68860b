import { getEntriesQuery } from '../../api/entries';
import { getHolidaysQuery } from '../../api/holidays';
import { useYearlyRecords } from '../../api/yearlyRecords';
import { addDays, getYear } from '../../utils/dates';

// A break includes the days off just outside its period.
const MARGIN_DAYS = 31;

function listYears({ from, to }) {
  const firstYear = getYear(addDays(from, -MARGIN_DAYS));
  const lastYear = getYear(addDays(to, MARGIN_DAYS));
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
}

/** Loads the entries and holidays that a break in `period` can include. */
export function usePeriodRecords(period) {
  const years = listYears(period);
  return {
    entriesQuery: useYearlyRecords(getEntriesQuery, years),
    holidaysQuery: useYearlyRecords(getHolidaysQuery, years),
  };
}
