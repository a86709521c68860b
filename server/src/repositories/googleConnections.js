/** Creates the repository of Google Calendar connections, of which a user has at most one. */
export function createGoogleConnectionRepository(query) {
  return {
    async findConnection(userId) {
      const [connection] = await query(
        `SELECT encrypted_refresh_token, status, sync_request_id
         FROM google_connections WHERE user_id = $1`,
        [userId],
      );
      return connection;
    },

    async upsertConnection(userId, { encrypted_refresh_token, status, sync_request_id }) {
      await query(
        `INSERT INTO google_connections (user_id, encrypted_refresh_token, status, sync_request_id)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id) DO UPDATE
         SET encrypted_refresh_token = $2, status = $3, sync_request_id = $4`,
        [userId, encrypted_refresh_token, status, sync_request_id],
      );
    },

    /**
     * Records a request for a sync. A failed connection stays failed until a sync succeeds.
     * Returns false when the user has no connection that can sync.
     */
    async recordSyncRequest(userId, syncRequestId) {
      const rows = await query(
        `UPDATE google_connections
         SET sync_request_id = $2, status = CASE status WHEN 'failed' THEN status ELSE 'syncing' END
         WHERE user_id = $1 AND status <> 'reconnect_required'
         RETURNING user_id`,
        [userId, syncRequestId],
      );
      return rows.length === 1;
    },

    /** Sets the status, unless a later request has replaced `syncRequestId`. */
    async recordSyncResult(userId, syncRequestId, status) {
      await query(
        'UPDATE google_connections SET status = $3 WHERE user_id = $1 AND sync_request_id = $2',
        [userId, syncRequestId, status],
      );
    },

    async listUnsyncedUserIds() {
      const rows = await query(
        "SELECT user_id FROM google_connections WHERE status IN ('syncing', 'failed')",
      );
      return rows.map((row) => row.user_id);
    },

    async deleteConnection(userId) {
      await query('DELETE FROM google_connections WHERE user_id = $1', [userId]);
    },
  };
}
