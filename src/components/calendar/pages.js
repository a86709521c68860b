// A page is what one swipe shows: one month, two months or a year, for 1, 2 or 3 `columns`.
import { addMonths, getMaxDate, getMonth, getYear, MIN_DATE } from '../../utils/dates';

export const MONTH_VIEW = 1;
export const TWO_MONTH_VIEW = 2;
export const YEAR_VIEW = 3;

export const MONTHS_PER_PAGE = { [MONTH_VIEW]: 1, [TWO_MONTH_VIEW]: 2, [YEAR_VIEW]: 12 };

/** The translation key of each view under `calendar.views`. */
export const VIEW_NAMES = {
  [MONTH_VIEW]: 'month',
  [TWO_MONTH_VIEW]: 'twoMonths',
  [YEAR_VIEW]: 'year',
};

/** Returns the first month of the page that opens for `month`. */
export function getStartMonth(month, columns) {
  return columns === YEAR_VIEW ? `${getYear(month)}-01` : month;
}

/** Returns the months of the page that begins with `startMonth`. */
export function listPageMonths(startMonth, columns) {
  const length = MONTHS_PER_PAGE[columns];
  return Array.from({ length }, (_, index) => addMonths(startMonth, index));
}

/** Returns whether the API accepts a date in `month`. */
export function isMonthInRange(month, today) {
  return month >= getMonth(MIN_DATE) && month <= getMonth(getMaxDate(today));
}
