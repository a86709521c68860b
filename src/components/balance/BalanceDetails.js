import { useTranslation } from 'react-i18next';

import { useToday } from '../../store/TodayProvider';
import { useFormatters } from '../../utils/useFormatters';
import { EventRow } from '../events/EventRow';
import { useEditorNavigation } from '../events/useEditorNavigation';
import { AppText, RowGroup, SectionHeader } from '../ui';
import { EntryGroup } from './EntryGroup';
import { NoSourcesCard } from './NoSourcesCard';
import { ShortfallSection } from './ShortfallSection';
import { SourceCard } from './SourceCard';

/** The sections of a BalanceBreakdown: shortfalls, sources, bookings and what comes next. */
export function BalanceDetails({ breakdown, isToday }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { openEvent, openSource } = useEditorNavigation();
  const today = useToday();
  const { balance, sources, booked_entries: bookedEntries } = breakdown;
  // The forecast from a past date ignores later entries, so its expiry may never have happened.
  const events = isToday || balance.as_of > today ? breakdown.upcoming_events : [];

  return (
    <>
      {isToday && balance.shortfall_count > 0 && (
        <ShortfallSection count={balance.shortfall_count} />
      )}

      {sources.length > 0 ? (
        <SectionHeader title={t('balance.sections.sources')} />
      ) : (
        <NoSourcesCard balance={balance} isToday={isToday} />
      )}
      {sources.map((sourceBalance, index) => (
        <SourceCard
          // The parts of an opening balance share one id.
          key={`${sourceBalance.source.id}/${index}`}
          sourceBalance={sourceBalance}
          asOf={balance.as_of}
          isToday={isToday}
          onPress={() => openSource(sourceBalance.source)}
        />
      ))}

      {bookedEntries.length > 0 && (
        <>
          <SectionHeader
            title={t('balance.sections.booked')}
            trailing={
              <AppText variant="captionStrong" color="textSecondary">
                {formatAmount(balance.reserved_amount)}
              </AppText>
            }
          />
          <EntryGroup entries={bookedEntries} />
        </>
      )}

      {events.length > 0 && (
        <>
          <SectionHeader title={t('balance.sections.upcoming')} />
          <RowGroup>
            {events.map((event) => (
              <EventRow key={event.id} event={event} showsYear onPress={openEvent} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
