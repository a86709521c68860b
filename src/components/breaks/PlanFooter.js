import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui';
import { listLeaveDates, sortBreaks } from './breakLists';

function formatBookingLabel(breakCount, t) {
  if (breakCount === 1) return t('breaks.booking.single');
  return breakCount === 2 ? t('breaks.booking.both') : t('breaks.booking.all', { breakCount });
}

/** Books every suggested break, or leads to the calendar once all are booked. */
export function PlanFooter({ planner: { suggestedBreaks, bookedBreaks }, booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function showCalendar() {
    const [date] = listLeaveDates(sortBreaks(bookedBreaks));
    navigation.popTo('Tabs', { screen: 'Calendar', params: { date } });
  }

  if (suggestedBreaks.length === 0) {
    const label = t('breaks.booking.showCalendar');
    return <Button variant="secondary" icon="calendar" label={label} onPress={showCalendar} />;
  }
  return (
    <Button
      label={formatBookingLabel(suggestedBreaks.length, t)}
      pending={booking.pendingBreaks.length === suggestedBreaks.length}
      disabled={!booking.canBook}
      onPress={() => booking.bookBreaks(suggestedBreaks)}
    />
  );
}
