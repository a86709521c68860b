import { useMutation, useMutationState } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { registerDevice } from '../../api/devices';
import { useAdapters } from '../../store/AdaptersProvider';

const MUTATION_KEY = ['deviceRegistration'];

/** Registers the given `{ token, platform }`, or else the phone's current token, with the server. */
export function useRegisterDevice() {
  const { t } = useTranslation();
  const { notifications } = useAdapters();

  return useMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn(deviceToken) {
      // Before Android 13 the permission needs no prompt, so the channel may not exist yet.
      await notifications.createReminderChannel(t('common.reminderChannel'));
      const { token, platform } = deviceToken ?? (await notifications.getDeviceToken());
      await registerDevice(token, platform);
    },
  });
}

/** Returns whether the latest registration failed, whichever component started it. */
export function useHasRegistrationFailed() {
  const statuses = useMutationState({
    filters: { mutationKey: MUTATION_KEY },
    select: (mutation) => mutation.state.status,
  });
  return statuses.at(-1) === 'error';
}
