const EDITABLE_COLUMNS = `columns, color_sat, color_sun, color_leave, lead_days, notify_leave,
  notify_expiry, notify_grant, gcal_enabled, updated_at`;
const COLUMNS = `${EDITABLE_COLUMNS}, gcal_calendar_id`;

/** Creates the repository of settings, of which each user has one row. */
export function createSettingsRepository(query) {
  return {
    async getSettings(userId) {
      const [settings] = await query(`SELECT ${COLUMNS} FROM settings WHERE user_id = $1`, [
        userId,
      ]);
      return settings;
    },

    async insertSettings(userId, settings) {
      await query(
        `INSERT INTO settings (user_id, ${COLUMNS})
         SELECT $1, ${COLUMNS} FROM json_populate_record(NULL::settings, $2)`,
        [userId, JSON.stringify(settings)],
      );
    },

    /** Changes the fields that a user edits, and leaves `gcal_calendar_id` as it is. */
    async updateSettings(userId, settings) {
      await query(
        `UPDATE settings
         SET (${EDITABLE_COLUMNS}) =
           (SELECT ${EDITABLE_COLUMNS} FROM json_populate_record(NULL::settings, $2))
         WHERE user_id = $1`,
        [userId, JSON.stringify(settings)],
      );
    },

    async updateCalendarId(userId, calendarId) {
      await query('UPDATE settings SET gcal_calendar_id = $2 WHERE user_id = $1', [
        userId,
        calendarId,
      ]);
    },
  };
}
