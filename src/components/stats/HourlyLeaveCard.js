import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../utils/useFormatters';
import { MeterCard } from './MeterCard';

/** The hours of leave used against `hoursCap`, which is null without a cap. */
export function HourlyLeaveCard({ hoursUsed, hoursCap }) {
  const { t } = useTranslation();
  const { formatDecimal, formatHours } = useFormatters();
  const isOverCap = hoursCap !== null && hoursUsed > hoursCap;

  function formatCaption() {
    if (hoursCap === null) return t('stats.hourly.noCap');
    if (hoursCap === 0) return t('stats.hourly.notAllowed');
    const amount = formatHours(Math.abs(hoursCap - hoursUsed));
    return isOverCap
      ? t('stats.hourly.overCap', { amount })
      : t('stats.hourly.underCap', { amount });
  }

  const figure = hoursCap
    ? t('stats.hourly.usedOfCap', { used: hoursUsed, cap: formatDecimal(hoursCap, 2) })
    : t('common.hourCount', { count: hoursUsed });

  return (
    <MeterCard
      title={t('stats.hourly.title')}
      figure={figure}
      icon={isOverCap ? 'alert-circle' : undefined}
      tone={isOverCap ? 'danger' : 'leave'}
      value={hoursUsed}
      max={hoursCap}
      captions={[formatCaption()]}
    />
  );
}
