import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../utils/useFormatters';

function getPremiumPeriod({
  premium_status: status,
  premium_until: paidUntil,
  trial_ends_at: trialUntil,
}) {
  if (status === 'trial') return { name: 'trial', lastDate: trialUntil };
  if (status === 'active') return { name: 'active', lastDate: paidUntil };
  if (paidUntil && paidUntil > trialUntil) return { name: 'expired', lastDate: paidUntil };
  return { name: 'trialEnded', lastDate: trialUntil };
}

/** Returns the `title` and `subtitle` that describe the user's trial or subscription. */
export function usePremiumSummary(user) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { name, lastDate } = getPremiumPeriod(user);

  return {
    title: t(`premium.status.${name}.title`),
    subtitle: t(`premium.status.${name}.subtitle`, { date: formatDate(lastDate) }),
  };
}
