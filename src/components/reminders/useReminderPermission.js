import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCapabilities } from '../../api/capabilities';
import { replaceQueryData } from '../../api/mutations';
import { TRANSIENT_QUERY_OPTIONS } from '../../api/queryClient';
import { useAdapters } from '../../store/AdaptersProvider';
import { usePreferences } from '../../store/PreferencesProvider';

const PERMISSION_KEY = ['notificationPermission'];

/**
 * Whether this phone can receive reminders, and the function that shows the system prompt.
 * `status` is the notification permission, `unavailable` when the server has no push credentials
 * for this platform, or undefined while either is unknown.
 */
export function useReminderPermission() {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const { updatePreferences } = usePreferences();
  const queryClient = useQueryClient();
  const { data: capabilities } = useCapabilities();
  // As a query it is read again when the user returns from the system settings.
  const { data: permissionStatus } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermissionStatus(),
    ...TRANSIENT_QUERY_OPTIONS,
  });

  async function requestPermission() {
    await notifications.createReminderChannel(t('common.reminderChannel'));
    replaceQueryData(queryClient, PERMISSION_KEY, await notifications.requestPermission());
    // Android still reports `undetermined` after a first refusal.
    updatePreferences({ isReminderPromptAnswered: true });
  }

  const isSupported = capabilities?.push_platforms.includes(notifications.platform);
  const status = capabilities && (isSupported ? permissionStatus : 'unavailable');
  return { status, requestPermission };
}
