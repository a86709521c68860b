import { useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { ROOT_KEYS } from './queryKeys';

/** The platforms for which the server has credentials: `{ push_platforms, billing_platforms }`. */
export function useCapabilities() {
  return useQuery({
    queryKey: ROOT_KEYS.capabilities,
    queryFn: () => apiClient.get('/capabilities'),
  });
}
