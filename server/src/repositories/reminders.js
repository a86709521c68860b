import { USER_COLUMNS } from './users.js';

/**
 * Creates the repository of reminder schedules and deliveries. A user is due when the next check or
 * the next attempt of a delivery is. A delivery's key is `{ token, due_date, reminder_key }`.
 */
export function createReminderRepository(query) {
  return {
    /** Sets the time of the next check. Null stops the checks. */
    async setNextCheck(userId, checkAt) {
      await query('UPDATE users SET next_reminder_at = $2 WHERE id = $1', [userId, checkAt]);
    },

    /** Moves the next check to `checkAt` if it is scheduled and later than that. */
    async advanceNextCheck(userId, checkAt) {
      await query(
        'UPDATE users SET next_reminder_at = $2 WHERE id = $1 AND next_reminder_at > $2',
        [userId, checkAt],
      );
    },

    async listDueUserIds(now) {
      const rows = await query(
        `SELECT id FROM users WHERE next_reminder_at <= $1
         UNION SELECT user_id FROM reminder_deliveries WHERE next_attempt_at <= $1`,
        [now],
      );
      return rows.map((row) => row.id);
    },

    /** Locks and returns the user, unless the user is locked already or is no longer due. */
    async lockDueUser(userId, now) {
      const [user] = await query(
        `SELECT ${USER_COLUMNS} FROM users
         WHERE id = $1 AND (next_reminder_at <= $2 OR EXISTS (
           SELECT FROM reminder_deliveries WHERE user_id = $1 AND next_attempt_at <= $2
         ))
         FOR NO KEY UPDATE SKIP LOCKED`,
        [userId, now],
      );
      return user;
    },

    /**
     * Returns, with their `attempt_count`, those of `deliveries` that are new or due for a retry.
     * They are not due again before `leaseExpiresAt`. One whose token and key already have a row
     * with a later `due_date` is left out.
     */
    claimDeliveries(userId, deliveries, { now, leaseExpiresAt }) {
      return query(
        `INSERT INTO reminder_deliveries AS delivery
           (user_id, token, due_date, reminder_key, attempt_count, next_attempt_at)
         SELECT $1, token, due_date, reminder_key, 1, $4
         FROM json_populate_recordset(NULL::reminder_deliveries, $2) AS candidate
         WHERE NOT EXISTS (
           SELECT FROM reminder_deliveries
           WHERE user_id = $1 AND token = candidate.token AND due_date > candidate.due_date
             AND reminder_key = candidate.reminder_key
         )
         ON CONFLICT (user_id, token, due_date, reminder_key) DO UPDATE
         SET attempt_count = delivery.attempt_count + 1, next_attempt_at = $4
         WHERE delivery.next_attempt_at <= $3
         RETURNING token, due_date, reminder_key, attempt_count`,
        [userId, JSON.stringify(deliveries), now, leaseExpiresAt],
      );
    },

    /** Sets when to retry a delivery. Null marks it as sent. */
    async setNextAttempt(userId, { token, due_date, reminder_key }, attemptAt) {
      await query(
        `UPDATE reminder_deliveries SET next_attempt_at = $5
         WHERE user_id = $1 AND token = $2 AND due_date = $3 AND reminder_key = $4`,
        [userId, token, due_date, reminder_key, attemptAt],
      );
    },

    /** Gives `toToken` those deliveries of `fromToken` that it lacks. */
    async copyDeliveries(userId, { fromToken, toToken }) {
      await query(
        `INSERT INTO reminder_deliveries
           (user_id, token, due_date, reminder_key, attempt_count, next_attempt_at)
         SELECT user_id, $3, due_date, reminder_key, attempt_count, next_attempt_at
         FROM reminder_deliveries WHERE user_id = $1 AND token = $2
         ON CONFLICT DO NOTHING`,
        [userId, fromToken, toToken],
      );
    },

    async deleteDueDeliveries(userId, now) {
      await query('DELETE FROM reminder_deliveries WHERE user_id = $1 AND next_attempt_at <= $2', [
        userId,
        now,
      ]);
    },

    async deleteDeliveriesBefore(date) {
      await query('DELETE FROM reminder_deliveries WHERE due_date < $1', [date]);
    },
  };
}
