import { deleteExpiredRows } from '#src/services/maintenance.js';
import { RESET_MAIL_TASK, sendResetMail } from '#src/services/passwordReset.js';

/** The tasks that run on a schedule, with crontab patterns in UTC. */
export const CRON_ITEMS = [{ task: 'delete_expired_rows', match: '17 * * * *' }];

/** Maps each task name to its handler. A handler that throws is retried with backoff. */
export function createTaskList(dependencies) {
  return {
    [RESET_MAIL_TASK]: ({ email }) => sendResetMail(dependencies, email),
    delete_expired_rows: () => deleteExpiredRows(dependencies),
  };
}
