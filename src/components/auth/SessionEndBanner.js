import { useTranslation } from 'react-i18next';

import { useSession } from '../../store/SessionProvider';
import { Banner } from '../ui';

/** Says why the last session ended, unless the user simply signed out. */
export function SessionEndBanner() {
  const { t } = useTranslation();
  const { endReason } = useSession();

  if (!endReason) return null;
  const variant = endReason === 'expired' ? 'warning' : 'success';
  return <Banner variant={variant} message={t(`auth.endReasons.${endReason}`)} />;
}
