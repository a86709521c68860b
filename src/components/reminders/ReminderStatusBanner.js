import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useAdapters } from '../../store/AdaptersProvider';
import { Banner } from '../ui';
import { useHasRegistrationFailed, useRegisterDevice } from './useRegisterDevice';
import { useReminderPermission } from './useReminderPermission';

/** Says why reminders cannot reach this phone and what fixes it. Renders nothing when they can. */
export function ReminderStatusBanner() {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const { status, requestPermission } = useReminderPermission();
  const { mutate: registerDevice } = useRegisterDevice();
  const hasRegistrationFailed = useHasRegistrationFailed();
  const isOnline = useIsOnline();

  const isUnregistered = status === 'granted' && hasRegistrationFailed && isOnline;
  const reason = isUnregistered ? 'unregistered' : status;
  const bannerProps = {
    unavailable: { variant: 'info' },
    undetermined: {
      variant: 'info',
      action: { label: t('reminders.allow'), onPress: requestPermission },
    },
    denied: {
      variant: 'warning',
      action: {
        label: t('reminders.openSettings'),
        onPress: () => notifications.openSystemSettings(),
      },
    },
    unregistered: {
      variant: 'warning',
      action: { label: t('common.actions.retry'), onPress: registerDevice },
    },
  }[reason];

  if (!bannerProps) return null;
  return (
    <Banner
      icon="notifications-off"
      message={t(`reminders.status.${reason}.message`)}
      detail={t(`reminders.status.${reason}.detail`)}
      {...bannerProps}
    />
  );
}
