/**
 * @typedef {{ status: 'purchased', platform: 'ios' | 'android', receipt: string }
 *   | { status: 'cancelled' | 'pending' | 'failed' | 'nothing_to_restore' | 'unavailable' }
 * } PurchaseResult
 */

/** The app store. The app links no billing library, so every operation reports it unavailable. */
export const billing = {
  /** @returns {Promise<{ isAvailable: false } | { isAvailable: true, platform: 'ios' | 'android' }>} */
  async getStatus() {
    return { isAvailable: false };
  },

  /** @returns {Promise<PurchaseResult>} */
  async purchasePremium() {
    return { status: 'unavailable' };
  },

  /** @returns {Promise<PurchaseResult>} */
  async restorePurchases() {
    return { status: 'unavailable' };
  },
};
