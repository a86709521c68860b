import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useFormatters } from '../../utils/useFormatters';
import { Banner, FormActions, OfflineBanner, Sheet } from '../ui';
import { GrantSummary } from './GrantSummary';

/** An automatic grant, which is read-only until the user chooses Override. */
export function AutomaticGrantSheet({ grant, onOverride, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();

  return (
    <Sheet
      title={formatDate(grant.date, 'full')}
      subtitle={t(`grants.sources.${grant.source}`)}
      onClose={onClose}
      footer={
        <>
          <OfflineBanner />
          <FormActions
            submitLabel={t('grants.override.action')}
            disabled={!isOnline}
            onSubmit={onOverride}
            onCancel={onClose}
          />
        </>
      }
    >
      <GrantSummary grant={grant} />
      <Banner
        icon="lock-closed"
        message={t('grants.automatic.message')}
        detail={t('grants.automatic.detail')}
      />
    </Sheet>
  );
}
