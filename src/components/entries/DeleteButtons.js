import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useDeleteEntry } from '../../api/entries';
import { useDeleteNote } from '../../api/notes';
import { playHaptic } from '../../utils/haptics';
import { useFormatters } from '../../utils/useFormatters';
import { ConfirmDialog, ErrorBanner, IconButton, showToast } from '../ui';
import { formatEntryTitle } from './entryText';

/** Deletes `entry` after a confirmation, and then passes it to `onDeleted`. */
export function DeleteEntryButton({ entry, hasNote, onDeleted }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const mutation = useDeleteEntry();
  const messageKey = hasNote ? 'entryMessageWithNote' : 'entryMessage';

  return (
    <DeleteButton
      record={entry}
      mutation={mutation}
      label={t('entries.deleteDialog.entryButton')}
      title={t('entries.deleteDialog.entryTitle')}
      message={t(`entries.deleteDialog.${messageKey}`, {
        title: formatEntryTitle(entry, formatters),
        date: formatters.formatDate(entry.date, 'monthDay'),
      })}
      successMessage={t('entries.feedback.entryDeleted')}
      onDeleted={onDeleted}
    />
  );
}

/** Deletes `note` after a confirmation, and then passes it to `onDeleted`. */
export function DeleteNoteButton({ note, onDeleted }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const mutation = useDeleteNote();

  return (
    <DeleteButton
      record={note}
      mutation={mutation}
      label={t('entries.deleteDialog.noteButton')}
      title={t('entries.deleteDialog.noteTitle')}
      message={t('entries.deleteDialog.noteMessage', { date: formatDate(note.date, 'monthDay') })}
      successMessage={t('entries.feedback.noteDeleted')}
      onDeleted={onDeleted}
    />
  );
}

function DeleteButton({ record, mutation, label, title, message, successMessage, onDeleted }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openDialog() {
    mutation.reset();
    setIsDialogOpen(true);
  }

  function handleSuccess() {
    setIsDialogOpen(false);
    playHaptic('success');
    showToast({ message: successMessage });
    onDeleted(record);
  }

  function deleteRecord() {
    mutation.mutate(record.id, { onSuccess: handleSuccess });
  }

  return (
    <>
      <IconButton
        variant="danger"
        icon="trash-outline"
        label={label}
        disabled={!isOnline}
        onPress={openDialog}
      />
      <ConfirmDialog
        visible={isDialogOpen}
        destructive
        icon="trash"
        title={title}
        message={message}
        confirmLabel={t('common.actions.delete')}
        pending={mutation.isPending}
        onConfirm={deleteRecord}
        onCancel={() => setIsDialogOpen(false)}
      >
        <ErrorBanner error={mutation.error} onRetry={deleteRecord} />
      </ConfirmDialog>
    </>
  );
}
