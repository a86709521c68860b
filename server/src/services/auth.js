import { randomUUID } from 'node:crypto';
import { addDays, getLocalDate } from '#src/domain/index.js';
import { ApiError } from '#src/errors.js';
import { formatUser, parseTimeZone } from './account.js';
import { hashPassword, parseEmail, verifyPassword } from './credentials.js';
import { createSession } from './sessions.js';
import { DEFAULT_SETTINGS } from './settings.js';
import { runUserWrite } from './userWrite.js';

/** Creates an account with default settings, starts its trial, and returns `{ token, user }`. */
export async function signUp({ runInTransaction, clock, config }, input, locale) {
  const email = parseEmail(input.email);
  const tz = parseTimeZone(input.tz);
  const passwordHash = await hashPassword(input.password);
  const now = clock.getNow();
  const today = getLocalDate(now, tz);
  const user = {
    id: randomUUID(),
    email,
    tz,
    locale,
    // The last day of the trial, whose first day is today.
    trial_ends_at: addDays(today, config.TRIAL_DAYS - 1),
    premium_until: null,
    created_at: now.toISOString(),
    updated_at: now.toISOString(),
  };
  const settings = { ...DEFAULT_SETTINGS, gcal_calendar_id: null, updated_at: user.updated_at };

  return runInTransaction(async (repositories) => {
    const isInserted = await repositories.users.insertUser(user, passwordHash);
    if (!isInserted) throw new ApiError('email_taken', { details: { field: 'email' } });
    await repositories.settings.insertSettings(user.id, settings);
    const token = await createSession({ repositories, user, now });
    return { token, user: formatUser(user, today) };
  });
}

/** Checks an address and password, and returns `{ token, user }`. */
export async function signIn(dependencies, input) {
  const email = parseEmail(input.email);
  await dependencies.rateLimiter.consumePoint('signIn', email);
  const credentials = await dependencies.repositories.users.findCredentials(email);
  if (!(await verifyPassword(credentials?.password_hash, input.password))) {
    throw new ApiError('invalid_credentials');
  }
  await dependencies.rateLimiter.deleteKey('signIn', email);

  return runUserWrite(dependencies, credentials.user_id, async (context) => {
    // A password reset may have revoked every session while the old password was being verified.
    const currentCredentials = await context.repositories.users.findCredentials(email);
    if (currentCredentials.password_hash !== credentials.password_hash) {
      throw new ApiError('invalid_credentials');
    }
    return { token: await createSession(context), user: formatUser(context.user, context.today) };
  });
}

/** Ends one session of the user. */
export function signOut(dependencies, userId, sessionId) {
  return runUserWrite(dependencies, userId, ({ repositories }) =>
    repositories.sessions.deleteSession(sessionId),
  );
}
