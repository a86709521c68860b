import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../store/TodayProvider';
import { useFormatters } from '../../utils/useFormatters';
import { EmptyState } from '../ui';
import { getShorterKind } from './criteria';
import { getMaxPeriodEnd, getYearPeriod } from './periods';

/** Says why a plan has no breaks, and offers the change that is most likely to give some. */
export function EmptyPlan({ planner: { emptyReason, balance, criteria, changeCriteria } }) {
  return emptyReason === 'no_leave' ? (
    <NoLeaveState nextGrant={balance.next_grant} onChange={changeCriteria} />
  ) : (
    <NoFitState criteria={criteria} onChange={changeCriteria} />
  );
}

function NoLeaveState({ nextGrant, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();

  function describeNextGrant({ date: from, days }) {
    const date = formatDate(from);
    return {
      message: t('breaks.noLeave.nextGrant', {
        date,
        amount: t('common.dayCount', { count: days }),
      }),
      action: {
        label: t('breaks.noLeave.planFromGrant', { date }),
        onPress: () => onChange({ period: { type: 'custom', from, to: getMaxPeriodEnd(from) } }),
      },
    };
  }

  return (
    <EmptyState
      icon="leaf"
      tone="success"
      title={t('breaks.noLeave.title')}
      message={t('breaks.noLeave.message')}
      action={{
        label: t('breaks.noLeave.addGrant'),
        onPress: () => navigation.navigate('GrantEditor'),
      }}
      {...(nextGrant && describeNextGrant(nextGrant))}
    />
  );
}

function NoFitState({ criteria: { kind, period }, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const shorterKind = getShorterKind(kind);

  function getAction() {
    if (shorterKind) {
      const label = t(`breaks.noFit.show.${shorterKind}`);
      return { label, onPress: () => onChange({ kind: shorterKind }) };
    }
    if (period.type === 'year') return undefined;
    const label = t('breaks.noFit.showYear');
    return { label, onPress: () => onChange({ period: getYearPeriod(today) }) };
  }

  return (
    <EmptyState
      icon="calendar-clear"
      title={t(`breaks.noFit.titles.${kind}`)}
      message={shorterKind ? t('breaks.noFit.message') : t('breaks.noFit.shortestMessage')}
      action={getAction()}
    />
  );
}
