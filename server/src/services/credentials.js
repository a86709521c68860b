import { argon2id, hash, verify } from 'argon2';
import { InvalidFieldError } from '#src/errors.js';

// OWASP's recommended argon2id cost: 19 MiB, two passes, one lane.
const ARGON2_OPTIONS = { type: argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 };
// Repeated dots are allowed, because older Japanese mobile carrier addresses have them.
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;
const MAX_EMAIL_LENGTH = 254;

/** Returns an e-mail address in lower case and half width, without surrounding spaces. */
export function parseEmail(text) {
  const email = text.normalize('NFKC').trim().toLowerCase();
  if (email.length > MAX_EMAIL_LENGTH) {
    throw new InvalidFieldError('email', 'maxLength', { limit: MAX_EMAIL_LENGTH });
  }
  if (!EMAIL_PATTERN.test(email)) throw new InvalidFieldError('email', 'email');
  return email;
}

/** Returns a salted argon2id hash. Full-width and half-width characters hash alike. */
export function hashPassword(password) {
  return hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Checks a password. Without a `passwordHash` it takes as long, so timing reveals no account. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
