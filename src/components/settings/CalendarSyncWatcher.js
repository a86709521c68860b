import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoogleConnection } from '../../api/googleCalendar';
import { useHasRecentLedgerWrite } from '../../api/mutations';
import { stackToast } from '../ui';

/**
 * Reports revoked access to Google Calendar, and a sync that failed after a save, on any screen.
 * Each is reported once, until sync has recovered or been disconnected. Renders nothing.
 */
export function CalendarSyncWatcher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, isSuccess, isFetching } = useGoogleConnection();
  const hasSaved = useHasRecentLedgerWrite();
  const reportedStatusRef = useRef(null);
  // A cached status that is being refetched may no longer be true.
  const status = isSuccess && !isFetching ? data.status : undefined;

  useEffect(() => {
    if (status === 'synced' || status === 'disconnected') reportedStatusRef.current = null;
    const isRevoked = status === 'reconnect_required';
    const isReportable = isRevoked || (status === 'failed' && hasSaved);
    if (!isReportable || status === reportedStatusRef.current) return;

    reportedStatusRef.current = status;
    const reconnectAction = {
      label: t('settings.google.start.reconnect_required'),
      onPress: () => navigation.navigate('GoogleCalendar'),
    };
    stackToast({
      variant: 'warning',
      message: isRevoked ? t('settings.google.revoked') : t('settings.google.syncFailed'),
      action: isRevoked ? reconnectAction : undefined,
    });
  }, [status, hasSaved, navigation, t]);

  return null;
}
