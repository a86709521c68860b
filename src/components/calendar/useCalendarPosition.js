import { useCallback, useState } from 'react';

import { useToday } from '../../store/TodayProvider';
import { getMonth } from '../../utils/dates';
import { getStartMonth, listPageMonths } from './pages';

/**
 * The page that the calendar shows. It follows today until a month is chosen, and moves to the
 * `date` of `routeParams` each time that the screen is opened with one.
 */
export function useCalendarPosition(routeParams, columns) {
  const currentMonth = getMonth(useToday());
  const [selectedMonth, setSelectedMonth] = useState(null);
  const [appliedParams, setAppliedParams] = useState();

  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    if (routeParams?.date) setSelectedMonth(getMonth(routeParams.date));
  }

  // Returning to this year must not leave January selected for the other views.
  const showPage = useCallback(
    (month) => setSelectedMonth(month === getStartMonth(currentMonth, columns) ? null : month),
    [currentMonth, columns],
  );
  const startMonth = getStartMonth(selectedMonth ?? currentMonth, columns);

  return {
    startMonth,
    isTodayVisible: listPageMonths(startMonth, columns).includes(currentMonth),
    showPage,
    showDate: (date) => setSelectedMonth(getMonth(date)),
    showToday: () => setSelectedMonth(null),
  };
}
