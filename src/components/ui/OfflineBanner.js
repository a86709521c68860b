import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { Banner } from './Banner';

/** Tells the user that editing is disabled. Renders nothing while online. */
export function OfflineBanner({ style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return <Banner variant="warning" icon="cloud-offline" message={t('ui.offline')} style={style} />;
}
