import { useToday } from '../../store/TodayProvider';
import { getLastUsableDate, getYear } from '../../utils/dates';
import { useFormatters } from '../../utils/useFormatters';

/** Returns date formatters that name the year only when it is not the current one. */
export function useBreakFormatters() {
  const { formatDate, formatDateRange } = useFormatters();
  const today = useToday();
  const getDateStyle = (date) => (getYear(date) === getYear(today) ? 'monthDay' : 'date');

  return {
    formatBreakRange: ({ start_date, end_date }) =>
      formatDateRange(start_date, end_date, getDateStyle(start_date)),
    formatLastUsableDate(expiresOn) {
      const date = getLastUsableDate(expiresOn);
      return formatDate(date, getDateStyle(date));
    },
  };
}
