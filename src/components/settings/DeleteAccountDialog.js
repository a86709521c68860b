import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '../../api/account';
import { useSession } from '../../store/SessionProvider';
import { normalizeInput } from '../../utils/textInput';
import { ConfirmDialog, ErrorBanner, TextField } from '../ui';

/** Deletes the account once the user has typed the confirmation word. */
export function DeleteAccountDialog({ hasSubscription, onCancel }) {
  const { t } = useTranslation();
  const { endSession } = useSession();
  const [typedText, setTypedText] = useState('');
  const deletion = useDeleteAccount({ onDeleted: () => endSession('accountDeleted') });
  const word = t('settings.deleteAccount.word');
  const paragraphs = [
    t('settings.deleteAccount.message'),
    hasSubscription && t('settings.deleteAccount.subscription'),
  ];

  return (
    <ConfirmDialog
      destructive
      icon="trash"
      title={t('settings.deleteAccount.title')}
      message={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel={t('common.actions.delete')}
      confirmDisabled={normalizeInput(typedText).toUpperCase() !== word}
      pending={deletion.isPending}
      onConfirm={deletion.mutate}
      onCancel={onCancel}
    >
      <TextField
        label={t('settings.deleteAccount.instruction', { word })}
        value={typedText}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="done"
        disabled={deletion.isPending}
        onChange={setTypedText}
      />
      <ErrorBanner error={deletion.error} />
    </ConfirmDialog>
  );
}
