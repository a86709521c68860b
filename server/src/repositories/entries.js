const COLUMNS = 'id, date, type, unit, hours, start_time, gcal_event_id, updated_at';

/** Creates the repository that writes entries. The history repository reads them. */
export function createEntryRepository(query) {
  return {
    async insertEntries(userId, entries) {
      await query(
        `INSERT INTO entries (user_id, ${COLUMNS})
         SELECT $1, ${COLUMNS} FROM json_populate_recordset(NULL::entries, $2)`,
        [userId, JSON.stringify(entries)],
      );
    },

    /** Changes the fields that a user edits, and leaves `gcal_event_id` as it is. */
    async updateEntry(userId, { id, date, type, unit, hours, start_time, updated_at }) {
      await query(
        `UPDATE entries
         SET date = $3, type = $4, unit = $5, hours = $6, start_time = $7, updated_at = $8
         WHERE user_id = $1 AND id = $2`,
        [userId, id, date, type, unit, hours, start_time, updated_at],
      );
    },

    /** Leaves `updated_at` as it is, so that a phone's copy of the entry does not become stale. */
    async updateEventId(userId, entryId, eventId) {
      await query('UPDATE entries SET gcal_event_id = $3 WHERE user_id = $1 AND id = $2', [
        userId,
        entryId,
        eventId,
      ]);
    },

    async deleteEntries(userId, entryIds) {
      await query('DELETE FROM entries WHERE user_id = $1 AND id = ANY($2)', [userId, entryIds]);
    },
  };
}
