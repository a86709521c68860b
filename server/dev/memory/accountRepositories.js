import { createTable, omitUserId } from './table.js';

/** Creates the in-memory counterpart of the user repository. */
export function createUserRepository(tables) {
  const users = createTable(tables, 'users');
  const credentials = createTable(tables, 'credentials');
  return {
    async insertUser(user, passwordHash) {
      if (users.findRow({ email: user.email })) return false;
      users.insertRows([user]);
      credentials.insertRows([{ user_id: user.id, password_hash: passwordHash }]);
      return true;
    },
    findUser: async (userId) => users.findRow({ id: userId }),
    lockUser: async (userId) => users.findRow({ id: userId }),
    findCredentials: async (email) =>
      credentials.findRow({ user_id: users.findRow({ email })?.id }),
    async updateUser({ id, tz, locale, premium_until, updated_at }) {
      users.updateRows({ id }, { tz, locale, premium_until, updated_at });
    },
    async updatePasswordHash(userId, passwordHash) {
      credentials.updateRows({ user_id: userId }, { password_hash: passwordHash });
    },
    async deleteUser(userId) {
      users.deleteRows({ id: userId });
      Object.keys(tables).forEach((name) =>
        createTable(tables, name).deleteRows({ user_id: userId }),
      );
    },
  };
}

/** Creates the in-memory counterpart of the session repository. */
export function createSessionRepository(tables) {
  const users = createTable(tables, 'users');
  const sessions = createTable(tables, 'sessions');
  const devices = createTable(tables, 'device_tokens');

  function deleteSessions(filter) {
    sessions.listRows(filter).forEach(({ id }) => devices.deleteRows({ session_id: id }));
    sessions.deleteRows(filter);
  }

  return {
    insertSession: async (userId, session) =>
      sessions.insertRows([{ ...session, user_id: userId }]),
    async findSession(tokenHash, now) {
      const session = sessions.findRow(
        (row) => row.token_hash === tokenHash && row.expires_at > now,
      );
      if (!session) return undefined;
      const user = users.findRow({ id: session.user_id });
      return { id: session.id, expires_at: session.expires_at, user };
    },
    extendSession: async (id, expiresAt) => sessions.updateRows({ id }, { expires_at: expiresAt }),
    deleteSession: async (id) => deleteSessions({ id }),
    deleteUserSessions: async (userId) => deleteSessions({ user_id: userId }),
    deleteExpiredSessions: async (now) => deleteSessions((row) => row.expires_at <= now),
  };
}

/** Creates the in-memory counterpart of the reset code repository. */
export function createResetCodeRepository(tables) {
  const codes = createTable(tables, 'reset_codes');
  return {
    insertResetCode: async (userId, code) => codes.insertRows([{ ...code, user_id: userId }]),
    findUserId: async (codeHash, now) =>
      codes.findRow((row) => row.code_hash === codeHash && row.expires_at > now)?.user_id,
    deleteUserResetCodes: async (userId) => codes.deleteRows({ user_id: userId }),
    deleteExpiredResetCodes: async (now) => codes.deleteRows((row) => row.expires_at <= now),
  };
}

/** Creates the in-memory counterpart of the settings repository. */
export function createSettingsRepository(tables) {
  const table = createTable(tables, 'settings');
  return {
    getSettings: async (userId) => omitUserId(table.findRow({ user_id: userId })),
    insertSettings: async (userId, settings) =>
      table.insertRows([{ ...settings, user_id: userId }]),
    updateSettings: async (userId, { gcal_calendar_id, ...settings }) =>
      table.updateRows({ user_id: userId }, settings),
    updateCalendarId: async (userId, calendarId) =>
      table.updateRows({ user_id: userId }, { gcal_calendar_id: calendarId }),
  };
}
