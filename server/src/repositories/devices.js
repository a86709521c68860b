/** Creates the repository of push tokens. Deleting a session deletes its device. */
export function createDeviceRepository(query) {
  return {
    listDevices(userId) {
      return query(
        `SELECT id, session_id, token, platform, refusal_count, last_seen
         FROM device_tokens WHERE user_id = $1 ORDER BY token`,
        [userId],
      );
    },

    /** Takes the token from whichever session had it. Does nothing if the session has ended. */
    async upsertDevice(userId, { id, session_id, token, platform, last_seen }) {
      await query(
        `INSERT INTO device_tokens (user_id, session_id, id, token, platform, last_seen)
         SELECT user_id, id, $3, $4, $5, $6 FROM sessions WHERE user_id = $1 AND id = $2
         ON CONFLICT (token) DO UPDATE
         SET user_id = $1, session_id = $2, platform = $5, last_seen = $6, refusal_count = 0`,
        [userId, session_id, id, token, platform, last_seen],
      );
    },

    /** Returns the new count, or 0 when the device no longer exists. */
    async incrementRefusalCount(token) {
      const [device] = await query(
        `UPDATE device_tokens SET refusal_count = refusal_count + 1 WHERE token = $1
         RETURNING refusal_count`,
        [token],
      );
      return device?.refusal_count ?? 0;
    },

    async resetRefusalCount(token) {
      await query('UPDATE device_tokens SET refusal_count = 0 WHERE token = $1', [token]);
    },

    async deleteDevice(token) {
      await query('DELETE FROM device_tokens WHERE token = $1', [token]);
    },
  };
}
