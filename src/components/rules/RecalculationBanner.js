import { useTranslation } from 'react-i18next';

import { useBalance } from '../../api/balance';
import { useFormatters } from '../../utils/useFormatters';
import { Banner, ErrorBanner } from '../ui';

/** Compares the stored balance with the one in `previewQuery`, a `useRulesPreview`. */
export function RecalculationBanner({ previewQuery }) {
  const { t } = useTranslation();
  const { formatBalance } = useFormatters();
  const balanceQuery = useBalance();
  const failedQuery = [previewQuery, balanceQuery].find((query) => query.error && !query.data);
  if (failedQuery) return <ErrorBanner error={failedQuery.error} onRetry={failedQuery.refetch} />;

  const newBalance = previewQuery.isPlaceholderData ? undefined : previewQuery.data?.balance;
  const shortfallCount = newBalance?.shortfall_count ?? 0;

  function formatResult() {
    if (!previewQuery.isEnabled) return t('rules.recalculation.incomplete');
    if (!newBalance || !balanceQuery.data) return t('rules.recalculation.pending');
    const change = t('rules.recalculation.change', {
      before: formatBalance(balanceQuery.data),
      after: formatBalance(newBalance),
    });
    if (shortfallCount === 0) return change;
    return `${change}\n${t('rules.recalculation.shortfalls', { count: shortfallCount })}`;
  }

  return (
    <Banner
      variant={shortfallCount > 0 ? 'warning' : 'info'}
      message={t('rules.recalculation.title')}
      detail={formatResult()}
    />
  );
}
