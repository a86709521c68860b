/** Creates the repository of store subscriptions. A purchase's key is `{ platform, purchase_id }`. */
export function createPurchaseRepository(query) {
  return {
    /** Returns false, and changes nothing, when the purchase belongs to another user. */
    async upsertPurchase(userId, purchase) {
      const { platform, purchase_id, expires_at, replaced_purchase_id, next_check_at } = purchase;
      const rows = await query(
        `INSERT INTO purchases
           (user_id, platform, purchase_id, expires_at, replaced_purchase_id, next_check_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (platform, purchase_id) DO UPDATE
         SET expires_at = $4, next_check_at = $6,
           replaced_purchase_id = coalesce($5, purchases.replaced_purchase_id)
         WHERE purchases.user_id = $1
         RETURNING user_id`,
        [userId, platform, purchase_id, expires_at, replaced_purchase_id, next_check_at],
      );
      return rows.length === 1;
    },

    /** Returns the latest expiry among the user's purchases that no other replaces, or null. */
    async getLatestExpiry(userId) {
      const [row] = await query(
        `SELECT max(expires_at) AS expires_at FROM purchases
         WHERE user_id = $1 AND NOT EXISTS (
           SELECT FROM purchases AS successor
           WHERE successor.platform = purchases.platform
             AND successor.replaced_purchase_id = purchases.purchase_id
         )`,
        [userId],
      );
      return row.expires_at;
    },

    /** Returns up to `limit` purchases that are due, which are then not due before `retryAt`. */
    claimDuePurchases({ platforms, now, retryAt, limit }) {
      return query(
        `WITH due AS (
           SELECT platform, purchase_id FROM purchases
           WHERE platform = ANY($1) AND next_check_at <= $2
           ORDER BY next_check_at LIMIT $4 FOR UPDATE SKIP LOCKED
         )
         UPDATE purchases SET next_check_at = $3
         WHERE (platform, purchase_id) IN (SELECT platform, purchase_id FROM due)
         RETURNING user_id, platform, purchase_id, expires_at`,
        [platforms, now, retryAt, limit],
      );
    },

    async stopChecks({ platform, purchase_id }) {
      await query(
        'UPDATE purchases SET next_check_at = NULL WHERE platform = $1 AND purchase_id = $2',
        [platform, purchase_id],
      );
    },
  };
}
