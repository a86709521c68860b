import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ui';

/** Asks before leave is spent on a non-working date. `error` is the `confirmation_required`. */
export function NonWorkingDialog({ error, onConfirm, onCancel }) {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      icon="calendar"
      title={t('entries.nonWorkingDialog.title')}
      message={error.details.explanation}
      confirmLabel={t('entries.nonWorkingDialog.confirm')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
