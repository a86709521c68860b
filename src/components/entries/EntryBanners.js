import { useTranslation } from 'react-i18next';

import { useBalanceBreakdown } from '../../api/balance';
import { useStats } from '../../api/stats';
import { getLastUsableDate } from '../../utils/dates';
import { useFormatters } from '../../utils/useFormatters';
import { Banner } from '../ui';

/** Names each grant or opening balance that a saved entry drew from. */
export function DrawsBanner({ entry: { draws, shortfall } }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  if (draws.length === 0) return null;

  function formatDraw({ source: { kind, date, expires_on }, amount }) {
    const source = t(`entries.draws.${kind}`, {
      date: formatDate(date),
      lastDate: formatDate(getLastUsableDate(expires_on)),
    });
    const isWholeEntry = draws.length === 1 && !shortfall;
    if (isWholeEntry) return source;
    return t('entries.draws.withAmount', { source, amount: formatAmount(amount, 'inline') });
  }

  return <Banner message={draws.map(formatDraw).join('\n')} />;
}

/** Explains the Amount of a saved entry that no grant covers. */
export function ShortfallBanner({ shortfall }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  return (
    <Banner
      variant="warning"
      message={t('entries.shortfall.message', { amount: formatAmount(shortfall, 'inline') })}
      detail={t('entries.shortfall.explanation')}
    />
  );
}

/** Shows the hours left under the hourly cap in the grant year of `date`. */
export function HourlyCapBanner({ date }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const balance = useBalanceBreakdown(date).data?.balance;
  const grantYears = useStats().data;
  if (!balance || !grantYears) return null;

  // The balance on a past date ignores later entries, and the grant years end at the last record.
  const grantYear = grantYears.find((year) => year.start_date <= date && date <= year.end_date);
  const usedHours = grantYear?.hours_used ?? balance.hours_used_year;

  function formatCap(cap) {
    if (cap === null) return t('entries.hourlyCap.unlimited');
    if (cap === 0) return t('entries.hourlyCap.notAllowed');
    const remaining = formatDecimal(Math.max(cap - usedHours, 0));
    return t('entries.hourlyCap.remaining', { remaining, cap: formatDecimal(cap) });
  }

  return <Banner icon="timer" message={formatCap(balance.hours_cap)} />;
}
