import { getRemainingAmount } from './amounts';

/** Rounds `value` and drops trailing zeros: "2.9", "10". */
function formatDecimal(value, maxFractionDigits = 3) {
  return String(Number(value.toFixed(maxFractionDigits)));
}

/** Creates the formatters for amounts, entries and holidays in `language`. */
export function createLeaveFormatters(t, language) {
  /** "7.5 d" */
  function formatDays(days) {
    return t('common.amount.days', { value: formatDecimal(days) });
  }

  /** "7.75 h" */
  function formatHours(hours) {
    return t('common.amount.hours', { value: formatDecimal(hours) });
  }

  function formatTime({ hours, minutes }) {
    if (minutes === 0) return formatHours(hours);
    if (hours === 0) return t('common.amount.minutes', { value: minutes });
    return t('common.amount.hoursAndMinutes', { hours, minutes });
  }

  function formatDaysAndTime(amount, style) {
    const days = formatDays(amount.days);
    if (!hasTime(amount)) return days;
    const parts = { days, time: formatTime(amount) };
    return style === 'inline'
      ? t('common.amount.daysAndTimeInline', parts)
      : t('common.amount.daysAndTime', parts);
  }

  /**
   * "10 d", "7.5 d / 5 h", "19 d / 4 h 45 min" or "3 h".
   * @param {'figure' | 'inline'} [style] `inline` suits a sentence: Japanese drops the slash.
   */
  function formatAmount(amount, style = 'figure') {
    const isTimeOnly = amount.days === 0 && hasTime(amount);
    return isTimeOnly ? formatTime(amount) : formatDaysAndTime(amount, style);
  }

  /** What remains in a Balance, always with its days: "0 d / 3 h". */
  function formatBalance(balance) {
    return formatDaysAndTime(getRemainingAmount(balance), 'figure');
  }

  /** "Paid leave" */
  function formatEntryType(type) {
    return t(`common.entryTypes.${type}`);
  }

  /** "Full day", "AM half" or "3 hours"; without `hours`, the name of the unit. */
  function formatEntryUnit({ type, unit, hours }) {
    if (unit === 'hours' && hours) return t('common.hourCount', { count: hours });
    // The Japanese names of the leave units say "off", which is wrong for time worked.
    return type === 'holiday_work' ? t(`common.workUnits.${unit}`) : t(`common.entryUnits.${unit}`);
  }

  function formatHolidayName(holiday) {
    return language === 'ja' ? holiday.name_ja : holiday.name;
  }

  return {
    formatAmount,
    formatBalance,
    formatDays,
    formatDecimal,
    formatEntryType,
    formatEntryUnit,
    formatHolidayName,
    formatHours,
  };
}

function hasTime({ hours, minutes }) {
  return hours > 0 || minutes > 0;
}
