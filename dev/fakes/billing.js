import { FAKE_PLATFORM } from './platform';

/**
 * Creates a store that issues the receipts which the dev server accepts.
 * @param {object} options
 * @param {() => string} options.createId
 * @param {boolean} [options.isAvailable]
 * @param {'purchased' | 'cancelled' | 'pending' | 'failed'} [options.purchaseOutcome]
 * @param {string} [options.ownedReceipt] An earlier purchase, such as `dev-receipt-1`.
 */
export function createFakeBilling({
  createId,
  isAvailable = true,
  purchaseOutcome = 'purchased',
  ownedReceipt,
}) {
  let receipt = ownedReceipt;

  return {
    async getStatus() {
      return { isAvailable, platform: FAKE_PLATFORM };
    },

    async purchasePremium() {
      if (!isAvailable) return { status: 'unavailable' };
      if (purchaseOutcome !== 'purchased') return { status: purchaseOutcome };
      receipt = `dev-receipt-${createId()}`;
      return { status: 'purchased', platform: FAKE_PLATFORM, receipt };
    },

    async restorePurchases() {
      if (!isAvailable) return { status: 'unavailable' };
      if (!receipt) return { status: 'nothing_to_restore' };
      return { status: 'purchased', platform: FAKE_PLATFORM, receipt };
    },
  };
}
