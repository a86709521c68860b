import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { playHaptic } from '../../utils/haptics';
import { useFormatters } from '../../utils/useFormatters';
import { SaveErrorBanner } from '../rules/SaveErrorBanner';
import { FormActions, OfflineBanner, Sheet, showToast, useDiscardGuard } from '../ui';
import { DeleteGrantButton } from './DeleteGrantButton';
import { GrantFields } from './GrantFields';
import { getRestorableGrant } from './grantFormValues';
import { GrantSummary } from './GrantSummary';
import { useGrantForm } from './useGrantForm';

/** Changes a manual `grant`, overrides an automatic one or, without `grant`, adds one. */
export function ManualGrantSheet({ grant, grants, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const isStored = grant?.source === 'manual';
  const isOverride = Boolean(isStored ? getRestorableGrant(grant) : grant);
  const form = useGrantForm({
    grant,
    grants,
    hasFixedDate: isOverride,
    onSaved: () => finishEditing(t('grants.saved')),
  });
  const { discardDialog, disableGuard } = useDiscardGuard(form.isDirty);

  function finishEditing(message) {
    playHaptic('success');
    showToast({ message });
    disableGuard();
    onClose();
  }

  return (
    <Sheet
      title={grant ? formatDate(grant.date, 'full') : t('grants.add')}
      subtitle={t('grants.sources.manual')}
      onClose={onClose}
      action={
        isStored && (
          <DeleteGrantButton
            grant={grant}
            disabled={!isOnline || form.isSubmitting}
            onDeleted={finishEditing}
          />
        )
      }
      footer={
        <>
          <OfflineBanner />
          {isOnline && form.saveError && (
            <SaveErrorBanner
              error={form.saveError}
              onRetry={form.submitForm}
              onLoadLatest={form.loadLatestVersion}
            />
          )}
          <FormActions
            pending={form.isSubmitting}
            disabled={!isOnline}
            onSubmit={form.submitForm}
            onCancel={onClose}
          />
        </>
      }
    >
      {isStored && <GrantSummary grant={grant} />}
      <GrantFields
        control={form.control}
        hasFixedDate={isOverride}
        replacedGrant={form.replacedGrant}
      />
      {discardDialog}
    </Sheet>
  );
}
