/** Creates the repository that writes manual grants. The history repository reads them. */
export function createGrantRepository(query) {
  return {
    async insertGrant(userId, { id, date, days, note, replaces_grant_id, updated_at }) {
      await query(
        `INSERT INTO manual_grants (user_id, id, date, days, note, replaces_grant_id, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)`,
        [userId, id, date, days, note, replaces_grant_id, updated_at],
      );
    },

    async updateGrant(userId, { id, date, days, note, replaces_grant_id, updated_at }) {
      await query(
        `UPDATE manual_grants
         SET date = $3, days = $4, note = $5, replaces_grant_id = $6, updated_at = $7
         WHERE user_id = $1 AND id = $2`,
        [userId, id, date, days, note, replaces_grant_id, updated_at],
      );
    },

    async deleteGrant(userId, grantId) {
      await query('DELETE FROM manual_grants WHERE user_id = $1 AND id = $2', [userId, grantId]);
    },
  };
}
