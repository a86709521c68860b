import { storeUser } from './account';
import { apiClient } from './client';
import { useWriteMutation } from './mutations';
import { ROOT_KEYS } from './queryKeys';

/** Has the server verify `{ platform, receipt }` with its store, which sets `premium_until`. */
export function useSubmitReceipt() {
  return useWriteMutation({
    mutationFn: ({ platform, receipt }) =>
      apiClient.post('/billing/receipts', { platform, receipt }),
    updateCache: storeUser,
    invalidatedKeys: [ROOT_KEYS.googleConnection],
  });
}
