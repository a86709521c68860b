import { listDates } from '../../utils/dates';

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
