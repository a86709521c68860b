import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../store/TodayProvider';
import { arePropsDeeplyEqual } from '../../utils/arePropsDeeplyEqual';
import { getYear } from '../../utils/dates';
import { useFormatters } from '../../utils/useFormatters';
import { EntryRow } from '../entries/EntryRow';
import { ListRow } from '../ui';
import { describeBalanceChange, describeEvent } from './eventDescriptions';

const DEDUCTED_ENTRY_TYPES = ['paid', 'planned'];

/**
 * An event with its signed amount and the balance after it. `onPress` receives the event, which is
 * compared by content because one added event gives the rest of its page new identities.
 */
export const EventRow = memo(function EventRow({ event, showsYear = false, onPress }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();

  const isUpcoming = event.date > today;
  const isInLaterYear = getYear(event.date) > getYear(today);
  const dateStyle = showsYear || isInLaterYear ? 'weekdayDate' : 'weekdayMonthDay';
  const formatSubtitle = (detail) =>
    [formatters.formatDate(event.date, dateStyle), detail].filter(Boolean).join('\n');
  const balanceAfter = formatters.formatAmount(event.balance_after, 'inline');
  const rowProps = {
    ...describeBalanceChange(event, formatters),
    valueCaption: t('events.balanceAfter', { amount: balanceAfter }),
    onPress: () => onPress(event),
  };

  if (event.type === 'entry') {
    const isUncounted = !event.amount && DEDUCTED_ENTRY_TYPES.includes(event.entry.type);
    const explanation = isUncounted && { subtitle: formatSubtitle(t('events.notCounted')) };
    return <EntryRow entry={event.entry} dateStyle={dateStyle} {...explanation} {...rowProps} />;
  }

  const { detail, ...appearance } = describeEvent(event, { ...formatters, t, isUpcoming });
  return <ListRow subtitle={formatSubtitle(detail)} {...appearance} {...rowProps} />;
}, arePropsDeeplyEqual);
