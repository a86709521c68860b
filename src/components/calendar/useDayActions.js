import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { playHaptic } from '../../utils/haptics';
import { useFormatters } from '../../utils/useFormatters';
import { NonWorkingDialog } from '../entries/NonWorkingDialog';
import { useBookEntries } from '../entries/useBookEntries';
import { showErrorToast, showToast } from '../ui';

/**
 * What a press and a long press on a date do. `openDay(marking, entryId?)` and
 * `bookFullDay(marking)` keep their identity across a save. Render `confirmationDialog`.
 */
export function useDayActions() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { bookEntries } = useBookEntries();
  const [confirmation, setConfirmation] = useState(null);

  const { openDay, bookFullDay, saveEntry } = useMemo(() => {
    function openDay({ date, note }, entryId) {
      if (isOnline) {
        navigation.navigate('DayEditor', { date, entryId });
        return;
      }
      const message = t('calendar.offlineDay', { date: formatDate(date, 'weekdayMonthDay') });
      playHaptic('warning');
      // The editor stays closed, so the toast is where a cached note can be read.
      showToast({ variant: 'info', message, detail: note?.text });
    }

    async function saveEntry(entry) {
      try {
        await bookEntries([entry]);
      } catch (error) {
        if (error.code === 'confirmation_required') setConfirmation({ entry, error });
        else showErrorToast(error, () => saveEntry(entry));
      }
    }

    function bookFullDay(marking) {
      if (!isOnline || marking.entries.length > 0) {
        openDay(marking);
        return;
      }
      playHaptic('impact');
      saveEntry({ date: marking.date, type: 'paid', unit: 'full' });
    }

    return { openDay, bookFullDay, saveEntry };
  }, [bookEntries, formatDate, isOnline, navigation, t]);

  function confirmBooking() {
    setConfirmation(null);
    saveEntry({ ...confirmation.entry, confirm_non_working: true });
  }

  const confirmationDialog = confirmation && (
    <NonWorkingDialog
      error={confirmation.error}
      onConfirm={confirmBooking}
      onCancel={() => setConfirmation(null)}
    />
  );

  return { openDay, bookFullDay, confirmationDialog };
}
