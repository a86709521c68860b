/** Creates the repository of hashed password reset codes. */
export function createResetCodeRepository(query) {
  return {
    async insertResetCode(userId, { code_hash, expires_at }) {
      await query('INSERT INTO reset_codes (user_id, code_hash, expires_at) VALUES ($1, $2, $3)', [
        userId,
        code_hash,
        expires_at,
      ]);
    },

    /** Returns the id of the user whose code is still valid at `now`. */
    async findUserId(codeHash, now) {
      const [row] = await query(
        'SELECT user_id FROM reset_codes WHERE code_hash = $1 AND expires_at > $2',
        [codeHash, now],
      );
      return row?.user_id;
    },

    async deleteUserResetCodes(userId) {
      await query('DELETE FROM reset_codes WHERE user_id = $1', [userId]);
    },

    async deleteExpiredResetCodes(now) {
      await query('DELETE FROM reset_codes WHERE expires_at <= $1', [now]);
    },
  };
}
