import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createGoogleAuthorization, useConnectGoogleCalendar } from '../../api/googleCalendar';
import { useAdapters } from '../../store/AdaptersProvider';

/** A mutation that opens Google's consent page and connects. Cancelling there is not an error. */
export function useGoogleConsent() {
  const { t } = useTranslation();
  const { googleAuthorization } = useAdapters();
  const { mutateAsync: connectCalendar } = useConnectGoogleCalendar();

  return useMutation({
    async mutationFn() {
      const authorization = await createGoogleAuthorization();
      // The adapter rejects when the phone has no browser, with a message not meant for users.
      const result = await googleAuthorization
        .requestAuthorization(authorization)
        .catch(() => ({ status: 'failed' }));
      if (result.status === 'failed') throw new Error(t('settings.google.consentFailed'));
      if (result.status === 'authorized') await connectCalendar(result);
    },
  });
}
