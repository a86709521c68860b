import { USER_COLUMNS } from './users.js';

/** Creates the repository of bearer-token sessions. */
export function createSessionRepository(query) {
  return {
    async insertSession(userId, session) {
      await query(
        'INSERT INTO sessions (user_id, id, token_hash, expires_at) VALUES ($1, $2, $3, $4)',
        [userId, session.id, session.token_hash, session.expires_at],
      );
    },

    /** Returns `{ id, expires_at, user }` for a session that is still valid at `now`. */
    async findSession(tokenHash, now) {
      const [row] = await query(
        `SELECT sessions.id AS session_id, sessions.expires_at, ${USER_COLUMNS}
         FROM sessions JOIN users ON users.id = sessions.user_id
         WHERE sessions.token_hash = $1 AND sessions.expires_at > $2`,
        [tokenHash, now],
      );
      if (!row) return undefined;
      const { session_id: id, expires_at, ...user } = row;
      return { id, expires_at, user };
    },

    async extendSession(sessionId, expiresAt) {
      await query('UPDATE sessions SET expires_at = $2 WHERE id = $1', [sessionId, expiresAt]);
    },

    async deleteSession(sessionId) {
      await query('DELETE FROM sessions WHERE id = $1', [sessionId]);
    },

    async deleteUserSessions(userId) {
      await query('DELETE FROM sessions WHERE user_id = $1', [userId]);
    },

    async deleteExpiredSessions(now) {
      await query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
    },
  };
}
