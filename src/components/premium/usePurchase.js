import { useMutation, useQuery } from '@tanstack/react-query';

import { useSubmitReceipt, useUnconfirmedPurchase } from '../../api/billing';
import { TRANSIENT_QUERY_OPTIONS } from '../../api/queryClient';
import { useAdapters } from '../../store/AdaptersProvider';
import { playHaptic } from '../../utils/haptics';

/** The app store's `{ isAvailable, platform }`. */
export function useStoreStatus() {
  const { billing } = useAdapters();

  return useQuery({
    queryKey: ['storeStatus'],
    queryFn: () => billing.getStatus(),
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

/**
 * A mutation that obtains a receipt and has the server confirm it. Its variable is the operation:
 * `purchase`, `restore`, or `resubmit` for an unconfirmed purchase. It resolves to the store's
 * status, and rejects only when the server has not confirmed the receipt.
 */
export function usePurchase() {
  const { billing } = useAdapters();
  const { mutateAsync: submitReceipt } = useSubmitReceipt();
  const unconfirmedPurchase = useUnconfirmedPurchase();
  const operations = {
    purchase: () => billing.purchasePremium(),
    restore: () => billing.restorePurchases(),
    resubmit: async () => ({ status: 'purchased', ...unconfirmedPurchase }),
  };

  return useMutation({
    async mutationFn(operation) {
      const result = await operations[operation]().catch(() => ({ status: 'failed' }));
      if (result.status === 'purchased') {
        await submitReceipt(result);
        playHaptic('success');
      }
      return result.status;
    },
  });
}
