import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { useTheme } from '../../store/AppearanceProvider';

/** Returns a list's `refreshControl`, which spins until the promise of `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      // Offline, a refetch is paused and its promise stays pending.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
