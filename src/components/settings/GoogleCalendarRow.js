import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsPremiumLocked } from '../../api/account';
import { useGoogleConnection } from '../../api/googleCalendar';
import { ListRow } from '../ui';
import { GOOGLE_STATUSES } from './googleStatus';

/** The status of Google Calendar sync. Without Premium, a connection can still be disconnected. */
export function GoogleCalendarRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useGoogleConnection().data?.status;
  const isLocked = useIsPremiumLocked() && status === 'disconnected';
  const { icon, tone } = GOOGLE_STATUSES[status ?? 'disconnected'];

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t('settings.google.title')}
      subtitle={status && t(`settings.google.status.${status}`)}
      locked={isLocked}
      onPress={() => navigation.navigate(isLocked ? 'Premium' : 'GoogleCalendar')}
    />
  );
}
