import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefresh } from '../api/refresh';
import { useStats } from '../api/stats';
import { GrantYearStats } from '../components/stats/GrantYearStats';
import { GrantYearStepper } from '../components/stats/GrantYearStepper';
import { QueryState, Screen, Skeleton, SkeletonRows } from '../components/ui';
import { useToday } from '../store/TodayProvider';

/** Returns the grant year that contains `date`, or the oldest if all of them start after it. */
function findGrantYear(grantYears, date) {
  return grantYears.find((grantYear) => grantYear.start_date <= date) ?? grantYears.at(-1);
}

/** The figures of one grant year at a time, starting with the current one. */
export function StatsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const refresh = useRefresh();
  const statsQuery = useStats();
  const [selectedDate, setSelectedDate] = useState(null);
  const grantYears = statsQuery.data ?? [];
  const grantYear = findGrantYear(grantYears, selectedDate ?? today);

  const stepper = grantYear && (
    <GrantYearStepper
      grantYears={grantYears}
      value={grantYear}
      onChange={(selectedYear) => setSelectedDate(selectedYear.start_date)}
    />
  );

  return (
    <Screen title={t('common.tabs.stats')} action={stepper} onRefresh={refresh}>
      <QueryState queries={[statsQuery]} skeleton={<StatsSkeleton />}>
        {() => <GrantYearStats grantYear={grantYear} />}
      </QueryState>
    </Screen>
  );
}

function StatsSkeleton() {
  return (
    <>
      <Skeleton height={150} radius="headerCard" />
      <Skeleton height={190} radius="card" />
      <Skeleton height={112} radius="card" />
      <SkeletonRows count={2} />
    </>
  );
}
