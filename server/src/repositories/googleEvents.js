/** Creates the repository of the links between entries and their Google Calendar events. */
export function createGoogleEventRepository(query) {
  return {
    listLinks(userId) {
      return query(
        'SELECT entry_id, event_id, content_hash FROM google_events WHERE user_id = $1',
        [userId],
      );
    },

    async upsertLink(userId, { entry_id, event_id, content_hash }) {
      await query(
        `INSERT INTO google_events (user_id, entry_id, event_id, content_hash)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id, entry_id) DO UPDATE SET event_id = $3, content_hash = $4`,
        [userId, entry_id, event_id, content_hash],
      );
    },

    async deleteLink(userId, entryId) {
      await query('DELETE FROM google_events WHERE user_id = $1 AND entry_id = $2', [
        userId,
        entryId,
      ]);
    },

    async deleteUserLinks(userId) {
      await query('DELETE FROM google_events WHERE user_id = $1', [userId]);
    },
  };
}
