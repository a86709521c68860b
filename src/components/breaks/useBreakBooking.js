import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useIsRecalculating } from '../../api/mutations';
import { useRefresh } from '../../api/refresh';
import { useBookEntries } from '../entries/useBookEntries';
import { showErrorToast } from '../ui';
import { countDaysOff, listLeaveDates } from './breakLists';

/**
 * Books breaks of `planner` as paid leave. `canBook` is false while the plan on screen may be out
 * of date, and `pendingBreaks` are those being saved.
 */
export function useBreakBooking({ isUpdating, updateError, trackBooking, unpinPlan }) {
  const { t } = useTranslation();
  const { bookEntries } = useBookEntries();
  const refresh = useRefresh();
  const isOnline = useIsOnline();
  const isRecalculating = useIsRecalculating();
  const [pendingBreaks, setPendingBreaks] = useState([]);

  async function bookBreaks(breaks) {
    const entries = listLeaveDates(breaks).map((date) => ({ date, type: 'paid', unit: 'full' }));
    const message = t('breaks.booking.confirmation', {
      count: breaks.length,
      dayCount: countDaysOff(breaks),
    });
    trackBooking(breaks);
    setPendingBreaks(breaks);
    try {
      await bookEntries(entries, { message });
    } catch (error) {
      showErrorToast(error, () => bookBreaks(breaks));
      if (error.isRetryable) return;
      // The server suggests only what it would accept, so a refusal means the records changed.
      unpinPlan();
      refresh();
    } finally {
      setPendingBreaks([]);
    }
  }

  const canBook = isOnline && !isRecalculating && !isUpdating && !updateError;
  return { bookBreaks, canBook, pendingBreaks };
}
