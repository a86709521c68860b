import { useTranslation } from 'react-i18next';

import { useBalance } from '../../api/balance';
import { useRefresh } from '../../api/refresh';
import { Banner, Skeleton, SkeletonGroup } from '../ui';
import { BalanceHeader } from './BalanceHeader';
import { ShortfallNotice } from './ShortfallNotice';

/** The balance header with its shortfall notice, or its skeleton or error. */
export function BalanceSection({ compact, onReviewShortfall }) {
  const { t } = useTranslation();
  const { data: balance, error } = useBalance();
  const refresh = useRefresh();

  if (balance) {
    return (
      <>
        <BalanceHeader balance={balance} compact={compact} />
        {balance.shortfall_count > 0 && (
          <ShortfallNotice count={balance.shortfall_count} onReview={onReviewShortfall} />
        )}
      </>
    );
  }

  if (error) {
    return (
      <Banner
        variant="error"
        message={t('calendar.header.loadFailed')}
        detail={error.message}
        action={{ label: t('common.actions.retry'), onPress: refresh }}
      />
    );
  }

  return (
    <SkeletonGroup>
      <Skeleton height={compact ? 52 : 138} radius="headerCard" />
    </SkeletonGroup>
  );
}
