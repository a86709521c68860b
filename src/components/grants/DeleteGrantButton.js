import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteGrant } from '../../api/grants';
import { useFormatters } from '../../utils/useFormatters';
import { ConfirmDialog, ErrorBanner, IconButton } from '../ui';
import { getRestorableGrant } from './grantFormValues';

/** Deletes a manual grant after a confirmation. `onDeleted` receives the message for the user. */
export function DeleteGrantButton({ grant, disabled, onDeleted }) {
  const { t } = useTranslation();
  const { formatDays } = useFormatters();
  const deleteGrant = useDeleteGrant();
  const [isConfirming, setIsConfirming] = useState(false);
  const restorableGrant = getRestorableGrant(grant);
  const kind = restorableGrant ? 'override' : 'extra';
  const amount = formatDays((restorableGrant ?? grant).days);

  function openDialog() {
    deleteGrant.reset();
    setIsConfirming(true);
  }

  function handleSuccess() {
    setIsConfirming(false);
    onDeleted(t(`grants.deletion.${kind}.done`));
  }

  return (
    <>
      <IconButton
        variant="danger"
        icon="trash-outline"
        label={t(`grants.deletion.${kind}.action`)}
        disabled={disabled}
        onPress={openDialog}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        icon="trash"
        title={t(`grants.deletion.${kind}.title`)}
        message={t(`grants.deletion.${kind}.message`, { amount })}
        confirmLabel={t(`grants.deletion.${kind}.confirm`)}
        pending={deleteGrant.isPending}
        onConfirm={() => deleteGrant.mutate(grant.id, { onSuccess: handleSuccess })}
        onCancel={() => setIsConfirming(false)}
      >
        <ErrorBanner error={deleteGrant.error} />
      </ConfirmDialog>
    </>
  );
}
