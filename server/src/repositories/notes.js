const COLUMNS = 'id, date, text, color, updated_at';

/** Creates the repository of calendar notes. */
export function createNoteRepository(query) {
  return {
    /** Returns the notes by date. Both bounds are optional and inclusive. */
    listNotes(userId, { from = '-infinity', to = 'infinity' } = {}) {
      return query(
        `SELECT ${COLUMNS} FROM notes WHERE user_id = $1 AND date BETWEEN $2 AND $3 ORDER BY date`,
        [userId, from, to],
      );
    },

    async findNote(userId, noteId) {
      const [note] = await query(`SELECT ${COLUMNS} FROM notes WHERE user_id = $1 AND id = $2`, [
        userId,
        noteId,
      ]);
      return note;
    },

    async countNotes(userId) {
      const [row] = await query('SELECT count(*)::integer FROM notes WHERE user_id = $1', [userId]);
      return row.count;
    },

    async insertNote(userId, note) {
      await query(`INSERT INTO notes (user_id, ${COLUMNS}) VALUES ($1, $2, $3, $4, $5, $6)`, [
        userId,
        note.id,
        note.date,
        note.text,
        note.color,
        note.updated_at,
      ]);
    },

    async updateNote(userId, note) {
      await query(
        `UPDATE notes SET date = $3, text = $4, color = $5, updated_at = $6
         WHERE user_id = $1 AND id = $2`,
        [userId, note.id, note.date, note.text, note.color, note.updated_at],
      );
    },

    async deleteNote(userId, noteId) {
      await query('DELETE FROM notes WHERE user_id = $1 AND id = $2', [userId, noteId]);
    },
  };
}
