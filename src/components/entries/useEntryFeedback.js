import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteEntries } from '../../api/entries';
import { playHaptic } from '../../utils/haptics';
import { useFormatters } from '../../utils/useFormatters';
import { showErrorToast, showToast } from '../ui';

function formatBookingMessage(entries, t, formatters) {
  const [firstEntry] = entries;
  const type = formatters.formatEntryType(firstEntry.type);
  if (entries.length > 1) return t('entries.feedback.addedDays', { type, count: entries.length });
  const date = formatters.formatDate(firstEntry.date, 'monthDay');
  return t('entries.feedback.added', { type, date });
}

function formatDetail({ warnings, later_grant_year: grantYear }, t, formatters) {
  const lines = warnings.map((warning) => warning.message);
  if (grantYear) {
    const date = formatters.formatDate(grantYear.start_date);
    const amount = formatters.formatAmount(grantYear.remaining, 'inline');
    lines.push(t('entries.feedback.laterGrantYear', { date, amount }));
  }
  return lines.join('\n');
}

/**
 * Returns the stable function `showEntryFeedback(result, { message?, canUndo? })`, which confirms
 * a write with a haptic and a toast. `result` is `{ entries, warnings, later_grant_year }`, and
 * Undo deletes its entries.
 */
export function useEntryFeedback() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { mutateAsync: deleteEntries } = useDeleteEntries();

  return useCallback(
    (result, { message, canUndo = true } = {}) => {
      async function undoBooking() {
        try {
          await deleteEntries(result.entries.map((entry) => entry.id));
          showToast({ variant: 'info', message: t('entries.feedback.undone') });
        } catch (error) {
          showErrorToast(error, undoBooking);
        }
      }

      const variant = result.warnings.length > 0 ? 'warning' : 'success';
      playHaptic(variant);
      showToast({
        variant,
        message: message ?? formatBookingMessage(result.entries, t, formatters),
        detail: formatDetail(result, t, formatters),
        action: canUndo ? { label: t('common.actions.undo'), onPress: undoBooking } : undefined,
      });
    },
    [deleteEntries, formatters, t],
  );
}
