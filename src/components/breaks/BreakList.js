import { useTranslation } from 'react-i18next';

import { showToast } from '../ui';
import { BreakCard } from './BreakCard';
import { getBreakKey, sortBreaks } from './breakLists';
import { listStripDays } from './stripDays';
import { StripLegend } from './StripLegend';
import { useBreakFormatters } from './useBreakFormatters';

/** The suggested breaks and those just booked, in date order. */
export function BreakList({ planner, booking }) {
  const { t } = useTranslation();
  const { formatBreakRange } = useBreakFormatters();
  const { bookedBreaks, suggestedBreaks, records } = planner;
  const breaks = sortBreaks([...bookedBreaks, ...suggestedBreaks]);
  const strips = breaks.map((longBreak) => listStripDays(longBreak, records));

  function dismissBreak(longBreak) {
    planner.dismissBreak(longBreak);
    showToast({
      variant: 'info',
      message: t('breaks.dismissed.message', { range: formatBreakRange(longBreak) }),
      action: { label: t('common.actions.undo'), onPress: () => planner.restoreBreak(longBreak) },
    });
  }

  return (
    <>
      {breaks.map((longBreak, index) => (
        <BreakCard
          key={getBreakKey(longBreak)}
          longBreak={longBreak}
          days={strips[index]}
          isBooked={bookedBreaks.includes(longBreak)}
          booking={booking}
          onDismiss={() => dismissBreak(longBreak)}
        />
      ))}
      <StripLegend days={strips.flat()} />
    </>
  );
}
