import * as Linking from 'expo-linking';
import { useCallback, useEffect, useState } from 'react';

const RESET_PATH = 'reset-password';

/**
 * Returns the last `nokori://reset-password?code=…` link that opened the app, as `{ code }`,
 * until `clearResetLink` is called.
 */
export function useResetLink() {
  const [resetLink, setResetLink] = useState(null);

  useEffect(() => {
    function handleUrl(url) {
      if (!url) return;
      // The first segment is the hostname under the app's own scheme, and the path in Expo Go.
      const { hostname, path, queryParams } = Linking.parse(url);
      if ([hostname, path].includes(RESET_PATH)) setResetLink({ code: queryParams.code });
    }

    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  const clearResetLink = useCallback(() => setResetLink(null), []);
  return { resetLink, clearResetLink };
}
