import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { useAdapters } from '../../store/AdaptersProvider';
import { useRegisterDevice } from './useRegisterDevice';
import { useReminderPermission } from './useReminderPermission';

/**
 * Keeps this phone's push token registered while notifications are permitted: on start, on
 * reconnecting, on return to the foreground and when the token changes. Renders nothing.
 */
export function DeviceRegistration() {
  const { notifications } = useAdapters();
  const { status } = useReminderPermission();
  const { mutate: registerDevice } = useRegisterDevice();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (status !== 'granted' || !isOnline) return undefined;
    registerDevice();
    const unsubscribeFromToken = notifications.subscribeToDeviceToken(registerDevice);
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) registerDevice();
    });
    return () => {
      unsubscribeFromToken();
      unsubscribeFromFocus();
    };
  }, [status, isOnline, notifications, registerDevice]);

  return null;
}
