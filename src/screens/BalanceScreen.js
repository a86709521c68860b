import { useTranslation } from 'react-i18next';

import { useBalanceBreakdown } from '../api/balance';
import { useIsOnline } from '../api/connectivity';
import { useRefresh } from '../api/refresh';
import { BalanceDetails } from '../components/balance/BalanceDetails';
import { BalanceSummaryCard } from '../components/balance/BalanceSummaryCard';
import { OtherDateRow } from '../components/balance/OtherDateRow';
import { DateField, QueryState, Screen, Skeleton, SkeletonRows } from '../components/ui';
import { useToday } from '../store/TodayProvider';
import { getMaxDate, MIN_DATE } from '../utils/dates';

/** The balance and everything behind it, today or on the date in the `asOf` route param. */
export function BalanceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const isOnline = useIsOnline();
  const refresh = useRefresh();
  const asOf = route.params?.asOf;
  const isToday = !asOf || asOf === today;
  const breakdownQuery = useBalanceBreakdown(asOf);

  return (
    <Screen title={t('balance.title')} onBack={navigation.goBack} onRefresh={refresh}>
      {asOf ? (
        <DateField
          label={t('balance.dateLabel')}
          value={asOf}
          minimumDate={MIN_DATE}
          maximumDate={getMaxDate(today)}
          onChange={(date) => navigation.setParams({ asOf: date })}
        />
      ) : null}
      <QueryState queries={[breakdownQuery]} skeleton={<BalanceSkeleton />}>
        {(breakdown) => (
          <>
            <BalanceSummaryCard
              breakdown={breakdown}
              isToday={isToday}
              isStale={breakdownQuery.isFetching || !isOnline}
            />
            <BalanceDetails breakdown={breakdown} isToday={isToday} />
            {!asOf && (
              <OtherDateRow onSelect={(date) => navigation.push('Balance', { asOf: date })} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function BalanceSkeleton() {
  return (
    <>
      <Skeleton height={108} radius="headerCard" />
      <Skeleton width={140} height={12} />
      <Skeleton height={98} radius="card" />
      <Skeleton height={98} radius="card" />
      <SkeletonRows count={2} />
    </>
  );
}
