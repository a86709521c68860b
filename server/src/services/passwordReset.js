import { randomInt } from 'node:crypto';
import { ApiError } from '#src/errors.js';
import { hashText } from '#src/hashing.js';
import { getTranslator } from '#src/i18n.js';
import { renderResetMail } from '#src/views/resetMail.js';
import { hashPassword, parseEmail } from './credentials.js';
import { addSeconds } from './dates.js';
import { runUserWrite } from './userWrite.js';

export const RESET_MAIL_TASK = 'send_reset_mail';

// 20 of 32 characters give 100 bits. The alphabet omits I, O, 0 and 1, which are easily confused.
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 20;
const CODE_VALID_MINUTES = 30;
// With the worker's backoff, the last attempt comes about half an hour after the request.
const MAX_MAIL_ATTEMPTS = 8;

function createResetCode() {
  const characters = Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  return characters.join('').match(/.{4}/g).join('-');
}

/** Hashes a code regardless of its case, character width and separators. */
function hashResetCode(code) {
  return hashText(
    code
      .normalize('NFKC')
      .toUpperCase()
      .replaceAll(/[^A-Z\d]/g, ''),
  );
}

async function getCodeUserId(repositories, code, now) {
  const userId = await repositories.resetCodes.findUserId(hashResetCode(code), now.toISOString());
  if (!userId) throw new ApiError('invalid_reset_code', { details: { field: 'code' } });
  return userId;
}

/** Returns the key of the job that mails a code to this address. */
export function getResetJobKey(email) {
  return `${hashText(email)}:${RESET_MAIL_TASK}`;
}

/** Queues the mail without looking the address up, so neither answer nor timing reveals it. */
export async function requestPasswordReset({ repositories, rateLimiter }, input) {
  const email = parseEmail(input.email);
  await rateLimiter.consumePoint('resetMail', email);
  await repositories.jobs.enqueueJob({
    task: RESET_MAIL_TASK,
    key: getResetJobKey(email),
    payload: { email },
    maxAttempts: MAX_MAIL_ATTEMPTS,
  });
}

/** Creates a code and mails it in the user's language, if the address has an account. */
export async function sendResetMail(dependencies, email) {
  const credentials = await dependencies.repositories.users.findCredentials(email);
  if (!credentials) return;

  const code = createResetCode();
  const locale = await runUserWrite(
    dependencies,
    credentials.user_id,
    async ({ repositories, user, now }) => {
      await repositories.resetCodes.insertResetCode(user.id, {
        code_hash: hashResetCode(code),
        expires_at: addSeconds(now, CODE_VALID_MINUTES * 60),
      });
      return user.locale;
    },
  );

  const content = renderResetMail({
    t: getTranslator(locale),
    locale,
    link: `${dependencies.config.PUBLIC_URL}/auth/reset/link#code=${code}`,
    code,
    validMinutes: CODE_VALID_MINUTES,
  });
  await dependencies.mailer.sendMail({ to: email, ...content });
}

/** Sets a new password with a mailed code, and revokes every session and code of the account. */
export async function confirmPasswordReset(dependencies, { code, password }) {
  const userId = await getCodeUserId(dependencies.repositories, code, dependencies.clock.getNow());
  const passwordHash = await hashPassword(password);

  const email = await runUserWrite(dependencies, userId, async ({ repositories, user, now }) => {
    // Checked again under the lock, so that two requests cannot both use the code.
    await getCodeUserId(repositories, code, now);
    await repositories.users.updatePasswordHash(userId, passwordHash);
    await repositories.resetCodes.deleteUserResetCodes(userId);
    await repositories.sessions.deleteUserSessions(userId);
    return user.email;
  });
  await dependencies.rateLimiter.deleteKey('signIn', email);
}
