import { checkDuePurchases } from '#src/services/billing.js';
import { REVOKE_TOKEN_TASK, revokeToken } from '#src/services/calendarConnection.js';
import {
  sweepCalendarSyncs,
  SYNC_CALENDAR_TASK,
  syncCalendar,
} from '#src/services/calendarSync.js';
import { deleteExpiredRows } from '#src/services/maintenance.js';
import { RESET_MAIL_TASK, sendResetMail } from '#src/services/passwordReset.js';
import { sendDueReminders } from '#src/services/reminders.js';

// The next run is the retry. A lower priority number runs first, ahead of any backlog of syncs.
const FREQUENT_TASK_OPTIONS = { maxAttempts: 1, priority: -1 };

/** The tasks that run on a schedule, with crontab patterns in UTC. */
export const CRON_ITEMS = [
  { task: 'send_due_reminders', match: '* * * * *', options: FREQUENT_TASK_OPTIONS },
  { task: 'check_due_purchases', match: '*/5 * * * *', options: FREQUENT_TASK_OPTIONS },
  { task: 'sweep_calendar_syncs', match: '*/15 * * * *', options: FREQUENT_TASK_OPTIONS },
  { task: 'delete_expired_rows', match: '17 * * * *' },
];

/** Maps each task name to its handler. A handler that throws is retried with backoff. */
export function createTaskList(dependencies) {
  return {
    [RESET_MAIL_TASK]: ({ email }) => sendResetMail(dependencies, email),
    [SYNC_CALENDAR_TASK]: ({ userId }) => syncCalendar(dependencies, userId),
    [REVOKE_TOKEN_TASK]: ({ encryptedToken }) => revokeToken(dependencies, encryptedToken),
    send_due_reminders: () => sendDueReminders(dependencies),
    check_due_purchases: () => checkDuePurchases(dependencies),
    sweep_calendar_syncs: () => sweepCalendarSyncs(dependencies),
    delete_expired_rows: () => deleteExpiredRows(dependencies),
  };
}
