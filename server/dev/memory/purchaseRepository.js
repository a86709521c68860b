import { pickFields } from '#src/services/records.js';
import { createTable, sortRows } from './table.js';

const getPurchaseKey = (purchase) => pickFields(purchase, ['platform', 'purchase_id']);

/** Creates the in-memory counterpart of the purchase repository. */
export function createPurchaseRepository(tables) {
  const table = createTable(tables, 'purchases');
  const isReplaced = ({ platform, purchase_id }) =>
    table.findRow({ platform, replaced_purchase_id: purchase_id }) !== undefined;

  return {
    async upsertPurchase(userId, purchase) {
      const storedRow = table.findRow(getPurchaseKey(purchase));
      if (storedRow && storedRow.user_id !== userId) return false;
      table.upsertRow(getPurchaseKey(purchase), {
        ...purchase,
        user_id: userId,
        replaced_purchase_id: purchase.replaced_purchase_id ?? storedRow?.replaced_purchase_id,
      });
      return true;
    },
    async getLatestExpiry(userId) {
      const rows = table.listRows(
        (row) => row.user_id === userId && row.expires_at !== null && !isReplaced(row),
      );
      return sortRows(rows, 'expires_at').at(-1)?.expires_at ?? null;
    },
    async claimDuePurchases({ platforms, now, retryAt, limit }) {
      const dueRows = table.listRows(
        (row) =>
          platforms.includes(row.platform) &&
          row.next_check_at !== null &&
          row.next_check_at <= now,
      );
      const claimedRows = sortRows(dueRows, 'next_check_at').slice(0, limit);
      table.updateRows((row) => claimedRows.includes(row), { next_check_at: retryAt });
      return claimedRows.map((row) =>
        pickFields(row, ['user_id', 'platform', 'purchase_id', 'expires_at']),
      );
    },
    stopChecks: async (purchase) =>
      table.updateRows(getPurchaseKey(purchase), { next_check_at: null }),
  };
}
