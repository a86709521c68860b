import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Returns the pull-to-refresh handler. It resolves when every query in use has refetched. */
export function useRefresh() {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries(), [queryClient]);
}
