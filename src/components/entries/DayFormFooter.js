import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useFormatters } from '../../utils/useFormatters';
import { Banner, Button, ConfirmDialog, FormActions, OfflineBanner } from '../ui';
import { getNoteLength, NOTE_ONLY } from './dayFormValues';
import { NonWorkingDialog } from './NonWorkingDialog';

// Each shows that the records on the server differ from the ones that the form loaded.
const CONFLICT_CODES = ['date_conflict', 'id_conflict', 'not_found', 'stale_record'];

/** Cancel and Save, with the questions and errors that saving can raise. */
export function DayFormFooter({ dayForm, onCancel }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { values, range, failure, isSubmitting, updateValues, save } = dayForm;
  const [isSuggestionDialogOpen, setIsSuggestionDialogOpen] = useState(false);
  const rangeDayCount = range?.freeDates?.length ?? 0;
  const needsConfirmation = failure?.error.code === 'confirmation_required';

  async function handleSubmit() {
    // Someone who only wrote a note may not have noticed the suggested leave.
    if (values.isSuggested && getNoteLength(values.noteText) > 0) setIsSuggestionDialogOpen(true);
    else await save();
  }

  function saveWithChanges(changes) {
    setIsSuggestionDialogOpen(false);
    updateValues({ ...changes, isSuggested: false });
    return save();
  }

  return (
    <>
      <OfflineBanner />
      {failure && !needsConfirmation && <FailureBanner dayForm={dayForm} />}
      <FormActions
        submitLabel={
          rangeDayCount > 0 ? t('entries.range.submit', { count: rangeDayCount }) : undefined
        }
        pending={isSubmitting}
        disabled={!isOnline || (range !== null && rangeDayCount === 0)}
        onSubmit={handleSubmit}
        onCancel={onCancel}
      />
      {isSuggestionDialogOpen && (
        <SuggestionDialog
          onBook={() => saveWithChanges({})}
          onNoteOnly={() => saveWithChanges({ drafts: [{ ...values.drafts[0], type: NOTE_ONLY }] })}
          onCancel={() => setIsSuggestionDialogOpen(false)}
        />
      )}
      {needsConfirmation && (
        <NonWorkingDialog
          error={failure.error}
          onConfirm={() => saveWithChanges({ isNonWorkingConfirmed: true })}
          onCancel={dayForm.clearFailure}
        />
      )}
    </>
  );
}

function FailureBanner({ dayForm: { failure, range, isPartlySaved, save, loadLatest } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { code, message, details, isRetryable } = failure.error;
  const lines = [
    details.explanation,
    range && details.date && t('entries.range.refused', { date: formatDate(details.date) }),
    isPartlySaved && t(`entries.partlySaved.${failure.step}`),
  ];

  function getAction() {
    if (isRetryable) return { label: t('common.actions.retry'), onPress: save };
    // A range recounts its free dates from the refetched entries, so it can simply be saved again.
    if (range && code === 'date_conflict') return undefined;
    if (loadLatest && CONFLICT_CODES.includes(code))
      return { label: t('entries.loadLatest'), onPress: loadLatest };
    return undefined;
  }

  return (
    <Banner
      variant="error"
      message={message}
      detail={lines.filter(Boolean).join('\n')}
      action={getAction()}
    />
  );
}

function SuggestionDialog({ onBook, onNoteOnly, onCancel }) {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      icon="sunny"
      title={t('entries.suggestionDialog.title')}
      message={t('entries.suggestionDialog.message')}
      confirmLabel={t('entries.suggestionDialog.confirm')}
      onConfirm={onBook}
      onCancel={onCancel}
    >
      <Button
        variant="secondary"
        icon="document-text"
        label={t('entries.suggestionDialog.noteOnly')}
        onPress={onNoteOnly}
      />
    </ConfirmDialog>
  );
}
