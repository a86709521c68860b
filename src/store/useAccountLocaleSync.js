import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useUpdateAccount } from '../api/account';
import { useIsOnline } from '../api/connectivity';

/** Keeps the account's `locale`, the language of reminders and mail, equal to the app's language. */
export function useAccountLocaleSync() {
  const { language } = useTranslation().i18n;
  const { data: user } = useAccount();
  const { mutate: updateAccount } = useUpdateAccount();
  const isOnline = useIsOnline();

  // `user` changes only with its content, so a failed update is not repeated in a loop.
  useEffect(() => {
    if (isOnline && user && user.locale !== language) updateAccount({ locale: language });
  }, [isOnline, user, language, updateAccount]);
}
