/**
 * A store's current view of one of our subscriptions.
 *
 * @typedef {object} Subscription
 * @property {string} purchaseId Stable across renewals, and itself a valid receipt.
 * @property {string} productId
 * @property {Date | null} expiresAt When access ends or ended, grace period included. Null when
 *   the store has withdrawn access or has not been paid yet.
 * @property {string | null} replacedPurchaseId The subscription that this one replaces.
 * @property {boolean} needsAcknowledgement The store refunds it unless it is acknowledged.
 */

/**
 * Creates the server side of `Billing` over `verifiersByPlatform`, which holds the configured
 * stores only. Its methods reject with `ExternalServiceError` when a store gives no verdict.
 */
export function createReceiptVerifier(verifiersByPlatform) {
  return {
    platforms: Object.keys(verifiersByPlatform),

    /** @returns {Promise<Subscription | null>} Null when `receipt` names no subscription of ours. */
    verifyReceipt({ platform, receipt }) {
      return verifiersByPlatform[platform].verifyReceipt(receipt);
    },

    /** Confirms delivery of a subscription whose `needsAcknowledgement` is true. */
    acknowledgeSubscription({ platform, subscription }) {
      return verifiersByPlatform[platform].acknowledgeSubscription(subscription);
    },
  };
}
