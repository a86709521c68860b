import { useMemo } from 'react';

import { getEntriesQuery } from '../../api/entries';
import { useGrants } from '../../api/grants';
import { getHolidaysQuery } from '../../api/holidays';
import { getNotesQuery } from '../../api/notes';
import { getWorkdaysQuery } from '../../api/workdays';
import { useYearlyRecords } from '../../api/yearlyRecords';
import { useToday } from '../../store/TodayProvider';
import { getYear } from '../../utils/dates';
import { buildMarkings } from './markings';
import { listPageMonths } from './pages';

/** Loads the markings of a page. `markings` is undefined until every record has loaded. */
export function useMarkings(startMonth, columns) {
  const today = useToday();
  const months = useMemo(() => listPageMonths(startMonth, columns), [startMonth, columns]);
  const years = months.map(getYear);
  const queries = [
    useYearlyRecords(getEntriesQuery, years),
    useYearlyRecords(getNotesQuery, years),
    useYearlyRecords(getHolidaysQuery, years),
    useYearlyRecords(getWorkdaysQuery, years),
    useGrants(),
  ];
  const [entries, notes, holidays, workdays, grantList] = queries.map((query) => query.data);

  const markings = useMemo(() => {
    const records = { entries, notes, holidays, workdays, grantList };
    const isLoaded = Object.values(records).every(Boolean);
    return isLoaded ? buildMarkings({ months, today, ...records }) : undefined;
  }, [months, today, entries, notes, holidays, workdays, grantList]);

  const error = queries.find((query) => !query.data && query.error)?.error;
  return { months, markings, error };
}
