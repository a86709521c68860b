/** The columns of a user record, which never includes the password hash. */
export const USER_COLUMNS = `users.id, users.email, users.tz, users.locale, users.trial_ends_at,
  users.premium_until, users.created_at, users.updated_at`;

/** Creates the repository of accounts. */
export function createUserRepository(query) {
  return {
    /** Returns false, and inserts nothing, when the e-mail address is taken. */
    async insertUser(user, passwordHash) {
      const rows = await query(
        `INSERT INTO users
           (id, email, tz, locale, trial_ends_at, premium_until, created_at, updated_at, password_hash)
         SELECT ${USER_COLUMNS}, $2 FROM json_populate_record(NULL::users, $1) AS users
         ON CONFLICT (email) DO NOTHING
         RETURNING id`,
        [JSON.stringify(user), passwordHash],
      );
      return rows.length === 1;
    },

    async findUser(userId) {
      const [user] = await query(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
      return user;
    },

    /** Returns the user, and blocks other lockers of that user until the transaction ends. */
    async lockUser(userId) {
      const [user] = await query(
        `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
        [userId],
      );
      return user;
    },

    async findCredentials(email) {
      const [credentials] = await query(
        'SELECT id AS user_id, password_hash FROM users WHERE email = $1',
        [email],
      );
      return credentials;
    },

    async updateUser(user) {
      await query(
        'UPDATE users SET tz = $2, locale = $3, premium_until = $4, updated_at = $5 WHERE id = $1',
        [user.id, user.tz, user.locale, user.premium_until, user.updated_at],
      );
    },

    async updatePasswordHash(userId, passwordHash) {
      await query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
    },

    /** Deletes the user and, by cascade, every row that references the user. */
    async deleteUser(userId) {
      await query('DELETE FROM users WHERE id = $1', [userId]);
    },
  };
}
