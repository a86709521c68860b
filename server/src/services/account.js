import moment from 'moment-timezone';
import { getLocalDate } from '#src/domain/index.js';
import { getPremiumStatus } from '#src/domain/premium.js';
import { InvalidFieldError } from '#src/errors.js';
import { revokeConnection } from './calendarConnection.js';
import { requestCalendarSync } from './calendarSync.js';
import { getToday } from './dates.js';
import { getResetJobKey } from './passwordReset.js';
import { pickFields, prepareUpdate } from './records.js';
import { requestReminderCheck } from './reminders.js';
import { runUserWrite } from './userWrite.js';

const TIME_ZONES = new Map(moment.tz.names().map((name) => [name.toLowerCase(), name]));

/** Returns an IANA time zone name in its standard spelling. */
export function parseTimeZone(text) {
  const timeZone = TIME_ZONES.get(text.trim().toLowerCase());
  if (!timeZone) throw new InvalidFieldError('tz', 'timeZone');
  return timeZone;
}

/** Returns a user record as the API shows it. */
export function formatUser(user, today) {
  return { ...user, premium_status: getPremiumStatus(user, today) };
}

/** Returns `{ user }` for the signed-in user. */
export function getAccount(dependencies, user) {
  return { user: formatUser(user, getToday(dependencies, user)) };
}

/** Changes the user's time zone or locale, and returns `{ user }`. */
export function updateAccount(dependencies, userId, input) {
  const content = pickFields(input, ['tz', 'locale']);
  content.tz &&= parseTimeZone(content.tz);

  return runUserWrite(dependencies, userId, async (context) => {
    const { repositories, user: storedRecord, now } = context;
    const changedUser = prepareUpdate({
      content,
      storedRecord,
      expectedUpdatedAt: input.updated_at,
      now,
    });
    if (changedUser) {
      await repositories.users.updateUser(changedUser);
      await requestReminderCheck(context);
      await requestCalendarSync(context);
    }
    const user = changedUser ?? storedRecord;
    return { user: formatUser(user, getLocalDate(now, user.tz)) };
  });
}

/** Deletes the account, with the rows that no foreign key ties to it: rate limits and jobs. */
export async function deleteAccount(dependencies, user) {
  await dependencies.rateLimiter.deleteKey('signIn', user.email);
  await dependencies.rateLimiter.deleteKey('resetMail', user.email);
  await runUserWrite(dependencies, user.id, async (context) => {
    const { repositories } = context;
    await revokeConnection(context);
    await repositories.jobs.deleteJobs(getResetJobKey(user.email));
    await repositories.jobs.deleteJobs(`${user.id}:`);
    await repositories.users.deleteUser(user.id);
  });
}
