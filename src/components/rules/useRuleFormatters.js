import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../utils/useFormatters';
import { splitHours } from './model/hoursInput';
import { detectScheme } from './model/presets';
import { hasAutomaticGrants } from './model/ruleSetList';

/** Weekday numbers in the order of a working week. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** A year in which every `MM-DD` exists. */
export const LEAP_YEAR = 2000;

const MIN_RANGE_LENGTH = 3;

/** The formatters for the fields of a RuleSet. */
export function useRuleFormatters() {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatWeekday } = useFormatters();

  /** "8 h" or "7 h 45 min" */
  function formatDuration(decimalHours) {
    return formatAmount({ days: 0, ...splitHours(decimalHours) });
  }

  /** "1 Apr", from `MM-DD`. */
  function formatMonthDay(monthDay) {
    return formatDate(`${LEAP_YEAR}-${monthDay}`, 'monthDay');
  }

  /** "Mon – Fri" or "Mon, Wed, Fri" */
  function formatWorkdays(workdays) {
    const weekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => workdays.includes(weekday));
    const names = weekdays.map((weekday) => formatWeekday(weekday));
    const isConsecutive = WEEKDAYS_FROM_MONDAY.join().includes(weekdays.join());
    return isConsecutive && names.length >= MIN_RANGE_LENGTH
      ? t('rules.range', { start: names[0], end: names.at(-1) })
      : names.join(t('rules.listSeparator'));
  }

  /** "23 d / 4 h" */
  function formatOpeningBalance({ opening_balance_days, opening_balance_hours }) {
    const amount = { days: opening_balance_days, ...splitHours(opening_balance_hours) };
    return formatAmount(amount, 'inline');
  }

  /** "Statutory · 8 h · Mon – Fri" */
  function formatSummary(ruleSet) {
    return [
      hasAutomaticGrants(ruleSet)
        ? t(`rules.schemes.${detectScheme(ruleSet)}.name`)
        : t('rules.preview.noGrants'),
      formatDuration(ruleSet.daily_hours),
      formatWorkdays(ruleSet.workdays),
    ].join(' · ');
  }

  return { formatDuration, formatMonthDay, formatOpeningBalance, formatSummary };
}
