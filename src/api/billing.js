import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { storeUser, useAccount } from './account';
import { apiClient } from './client';
import { useWriteMutation } from './mutations';
import { ROOT_KEYS } from './queryKeys';

// After any other error, sending the same receipt again may succeed.
const RECEIPT_REFUSAL_CODES = ['invalid_receipt', 'invalid_request', 'receipt_in_use'];

/**
 * Returns the `{ platform, receipt }` that the server has neither accepted nor refused, if any.
 * It is held in the persisted cache, so it survives a restart and is removed at sign-out.
 */
export function useUnconfirmedPurchase() {
  const premiumUntil = useAccount().data?.premium_until;
  const { data } = useQuery({ queryKey: ROOT_KEYS.unconfirmedPurchase, queryFn: skipToken });
  // If `premium_until` has changed since, the receipt arrived and only the response was lost.
  return data?.premiumUntil === premiumUntil ? data?.purchase : null;
}

/** Has the server verify `{ platform, receipt }` with its store, which sets `premium_until`. */
export function useSubmitReceipt() {
  const queryClient = useQueryClient();
  const premiumUntil = useAccount().data?.premium_until;

  function setUnconfirmedPurchase(purchase) {
    queryClient.setQueryData(ROOT_KEYS.unconfirmedPurchase, { purchase, premiumUntil });
  }

  return useWriteMutation({
    mutationFn: ({ platform, receipt }) =>
      apiClient.post('/billing/receipts', { platform, receipt }),
    onMutate: ({ platform, receipt }) => setUnconfirmedPurchase({ platform, receipt }),
    onSettled(_result, error) {
      if (!error || RECEIPT_REFUSAL_CODES.includes(error.code)) setUnconfirmedPurchase(null);
    },
    updateCache: storeUser,
    invalidatedKeys: [ROOT_KEYS.googleConnection],
  });
}
