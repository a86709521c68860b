import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useRefresh } from '../../api/refresh';
import { Banner, EmptyState, ErrorState } from '../ui';
import { BreakList } from './BreakList';
import { EmptyPlan } from './EmptyPlan';
import { ExpiringLeaveBanner } from './ExpiringLeaveBanner';
import { PlanSkeleton } from './PlanSkeleton';

/** The breaks of a plan, or its loading, error or empty state. */
export function PlanResults({ planner, booking }) {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const isOnline = useIsOnline();

  // The same request would exceed the limit again, so there is no Retry.
  if (planner.loadError?.code === 'limit_exceeded') {
    return (
      <EmptyState
        icon="options"
        title={t('breaks.limitExceeded')}
        message={planner.loadError.message}
      />
    );
  }
  if (planner.loadError) return <ErrorState error={planner.loadError} onRetry={refresh} />;
  if (!planner.isLoaded) return <PlanSkeleton includesControls={!planner.hasCriteria} />;
  // Without a reason, the only break was just dismissed and the next best is loading.
  if (!planner.hasBreaks) {
    return planner.emptyReason ? <EmptyPlan planner={planner} /> : <PlanSkeleton />;
  }

  return (
    <>
      {planner.updateError && isOnline && (
        <Banner
          variant="warning"
          message={t('breaks.booking.outOfDate')}
          detail={planner.updateError.message}
          action={{ label: t('common.actions.retry'), onPress: refresh }}
        />
      )}
      <BreakList planner={planner} booking={booking} />
      <ExpiringLeaveBanner planner={planner} />
    </>
  );
}
