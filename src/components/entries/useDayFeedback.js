import { useTranslation } from 'react-i18next';

import { playHaptic } from '../../utils/haptics';
import { showToast } from '../ui';
import { useEntryFeedback } from './useEntryFeedback';

function mergeEntryResults(results) {
  return {
    entries: results.flatMap((result) => result.entries),
    warnings: results.findLast((result) => result.warnings.length > 0)?.warnings ?? [],
    later_grant_year: results.findLast((result) => result.later_grant_year)?.later_grant_year,
  };
}

/** Returns the functions that confirm a save in the day editor, each with a single toast. */
export function useDayFeedback() {
  const { t } = useTranslation();
  const showEntryFeedback = useEntryFeedback();

  function confirmEntryWrites(results) {
    const canUndo = results.every((result) => result.isNew);
    const isSingleBooking = canUndo && results.length === 1;
    const message = isSingleBooking ? undefined : t('entries.feedback.changed');
    showEntryFeedback(mergeEntryResults(results), { message, canUndo });
  }

  function confirmNoteWrite(noteText) {
    const key = noteText.trim() ? 'entries.feedback.noteSaved' : 'entries.feedback.noteDeleted';
    playHaptic('success');
    showToast({ message: t(key) });
  }

  return { confirmEntryWrites, confirmNoteWrite };
}
