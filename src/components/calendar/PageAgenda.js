import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../utils/useFormatters';
import { EntryRow } from '../entries/EntryRow';
import { ListRow, RowGroup, SectionHeader } from '../ui';
import { BADGE_STYLES, NoteDot } from './DayMarks';
import { flattenMarkings } from './markings';
import { VIEW_NAMES } from './pages';
import { useMarkings } from './useMarkings';

/**
 * Lists the holidays, entries, notes, grants and last usable days of a page by date.
 * `onDayPress` receives the row's marking and, for an entry, its id.
 */
export const PageAgenda = memo(function PageAgenda({ startMonth, columns, onDayPress }) {
  const { t } = useTranslation();
  // The rows of a year would otherwise delay its grid.
  const markings = useDeferredValue(useMarkings(startMonth, columns).markings, null);
  if (!markings) return null;

  return (
    <>
      <SectionHeader title={t(`calendar.views.${VIEW_NAMES[columns]}.agenda`)} />
      <AgendaRows markings={markings} onDayPress={onDayPress} />
    </>
  );
});

const AgendaRows = memo(function AgendaRows({ markings, onDayPress }) {
  const { t } = useTranslation();
  const { formatAmount, formatDays, formatHolidayName } = useFormatters();
  const navigation = useNavigation();
  const openBalance = () => navigation.navigate('Balance');

  function renderDayRows(marking) {
    const { date, holiday, grantedDays, entries, note, expiringAmounts } = marking;
    const openDay = () => onDayPress(marking);

    return [
      holiday && (
        <DateRow
          key={`${date}/holiday`}
          date={date}
          icon="flag"
          tone="sunday"
          title={formatHolidayName(holiday)}
          onPress={openDay}
        />
      ),
      grantedDays > 0 && (
        <DateRow
          key={`${date}/grant`}
          date={date}
          {...BADGE_STYLES.grant}
          title={t('calendar.agenda.grant', { amount: formatDays(grantedDays) })}
          onPress={openBalance}
        />
      ),
      ...entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} onPress={() => onDayPress(marking, entry.id)} />
      )),
      note && (
        <DateRow
          key={`${date}/note`}
          date={date}
          icon="document-text"
          tone="neutral"
          title={note.text}
          trailing={<NoteDot color={note.color} size={12} />}
          onPress={openDay}
        />
      ),
      ...expiringAmounts.map((amount, index) => (
        <DateRow
          key={`${date}/expiry/${index}`}
          date={date}
          {...BADGE_STYLES.expiry}
          title={t('calendar.agenda.expiry', { amount: formatAmount(amount, 'inline') })}
          onPress={openBalance}
        />
      )),
    ].filter(Boolean);
  }

  const rows = flattenMarkings(markings).flatMap(renderDayRows);

  return (
    <RowGroup>
      {rows}
      {rows.length === 0 && (
        <ListRow
          icon="calendar-clear"
          title={t('calendar.agenda.empty')}
          subtitle={t('calendar.hint')}
        />
      )}
    </RowGroup>
  );
});

function DateRow({ date, ...rowProps }) {
  const { formatDate } = useFormatters();
  return <ListRow subtitle={formatDate(date, 'weekdayMonthDay')} {...rowProps} />;
}
