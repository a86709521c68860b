const RECEIPT_PREFIX = 'dev-receipt-';

/**
 * Creates a store in which a receipt that starts with `dev-receipt-` is a subscription for one year
 * from its first use. To renew or refund one, change it in `subscriptions`.
 */
export function createFakeReceiptVerifier(clock) {
  const subscriptions = new Map();

  function createSubscription(purchaseId) {
    const expiresAt = clock.getNow();
    expiresAt.setUTCFullYear(expiresAt.getUTCFullYear() + 1);
    return {
      purchaseId,
      productId: 'premium.yearly',
      expiresAt,
      replacedPurchaseId: null,
      needsAcknowledgement: true,
    };
  }

  return {
    platforms: ['ios', 'android'],
    subscriptions,

    async verifyReceipt({ receipt }) {
      if (!receipt.startsWith(RECEIPT_PREFIX)) return null;
      if (!subscriptions.has(receipt)) subscriptions.set(receipt, createSubscription(receipt));
      return { ...subscriptions.get(receipt) };
    },

    async acknowledgeSubscription({ subscription }) {
      subscriptions.get(subscription.purchaseId).needsAcknowledgement = false;
    },
  };
}
