import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useBreakPlan } from '../../api/breaks';
import { useToday } from '../../store/TodayProvider';
import { ListRow, RowGroup } from '../ui';
import { findBestBreak } from './breakLists';
import { buildPlanQuery, getDefaultCriteria } from './criteria';
import { useBreakFormatters } from './useBreakFormatters';

/** Opens the planner, and names the best break of its first plan when there is one. */
export const BestBreakCard = memo(function BestBreakCard() {
  const { t } = useTranslation();
  const { formatBreakRange } = useBreakFormatters();
  const navigation = useNavigation();
  const { data: plan } = useBreakPlan(buildPlanQuery(getDefaultCriteria(useToday())));
  const bestBreak = plan && findBestBreak(plan.breaks);

  const texts = bestBreak
    ? {
        title: t('breaks.best.title', {
          count: bestBreak.leave_dates.length,
          dayCount: bestBreak.day_count,
        }),
        subtitle: t('breaks.best.subtitle', { range: formatBreakRange(bestBreak) }),
      }
    : { title: t('breaks.best.fallbackTitle'), subtitle: t('breaks.best.fallbackSubtitle') };

  return (
    <RowGroup>
      <ListRow icon="airplane" {...texts} onPress={() => navigation.navigate('Breaks')} />
    </RowGroup>
  );
});
