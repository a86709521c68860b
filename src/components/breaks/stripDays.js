import { SPACING } from '../../constants/spacing';
import { MAX_FONT_SCALE } from '../../constants/typography';
import { listDates } from '../../utils/dates';

// A full week fills a row, so the length of a strip shows the length of its break.
const STANDARD_COLUMN_COUNT = 9;
const MIN_COLUMN_WIDTH = 25;
// The side padding of the screen and of the card.
const HORIZONTAL_INSET = 4 * SPACING.lg;

/** Why a day of a break is off, in the order of the legend. */
export const DAY_KINDS = ['leave', 'booked', 'holiday', 'nonWorking'];

/** Returns `{ date, kind, holiday }` for each day of a Break. */
export function listStripDays(longBreak, { entries, holidays }) {
  function getKind(date, holiday) {
    if (longBreak.leave_dates.includes(date)) return 'leave';
    if (holiday) return 'holiday';
    return entries.some((entry) => entry.date === date) ? 'booked' : 'nonWorking';
  }

  return listDates(longBreak.start_date, longBreak.end_date).map((date) => {
    const holiday = holidays.find((other) => other.date === date);
    return { date, kind: getKind(date, holiday), holiday };
  });
}

/** Returns `{ fill, text, outline }` for one of `DAY_KINDS`. */
export function getDayKindColors(kind, { colors, tones: { leave, sunday } }) {
  return {
    leave: { fill: leave.fill, text: leave.onFill, outline: leave.graphic },
    booked: { fill: leave.tint, text: leave.text, outline: leave.graphic },
    holiday: { fill: sunday.tint, text: sunday.text, outline: sunday.tint },
    nonWorking: { fill: colors.control, text: colors.textSecondary, outline: colors.control },
  }[kind];
}

/** Returns the days in each row of a strip. They narrow when that keeps the break on one row. */
export function getColumnCount(dayCount, { width, fontScale }) {
  const minColumnWidth = MIN_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const maxColumnCount = Math.floor((width - HORIZONTAL_INSET) / minColumnWidth);
  const columnCount = Math.min(STANDARD_COLUMN_COUNT, maxColumnCount);
  return dayCount <= maxColumnCount ? Math.max(dayCount, columnCount) : columnCount;
}
