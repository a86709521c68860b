import { useTranslation } from 'react-i18next';

import { getLastUsableDate } from '../../utils/dates';
import { Banner } from '../ui';
import { listLeaveDates } from './breakLists';
import { MAX_BUDGET } from './criteria';
import { useBreakFormatters } from './useBreakFormatters';

/** Says how many full days expire within the period despite the plan, and offers to spend them. */
export function ExpiringLeaveBanner({ planner }) {
  const { t } = useTranslation();
  const { formatLastUsableDate } = useBreakFormatters();
  const { balance, criteria, suggestedBreaks, changeCriteria } = planner;
  const { budget, period } = criteria;
  if (!balance.next_expiry) return null;

  const { expires_on: expiresOn, amount } = balance.next_expiry;
  const leaveDates = listLeaveDates(suggestedBreaks);
  const count = Math.floor(amount.days) - leaveDates.filter((date) => date < expiresOn).length;
  const expiresInPeriod = expiresOn > period.from && getLastUsableDate(expiresOn) <= period.to;
  if (count <= 0 || !expiresInPeriod) return null;

  const isLimitedByBudget = leaveDates.length === budget && budget < MAX_BUDGET;
  const raiseBudget = () => changeCriteria({ budget: Math.min(budget + count, MAX_BUDGET) });
  return (
    <Banner
      icon="hourglass"
      message={t('breaks.stillExpiring.message', { count, date: formatLastUsableDate(expiresOn) })}
      action={
        isLimitedByBudget && { label: t('breaks.stillExpiring.action'), onPress: raiseBudget }
      }
    />
  );
}
