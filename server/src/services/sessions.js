import { randomBytes, randomUUID } from 'node:crypto';
import { hashText } from '#src/hashing.js';

const DAY_MS = 24 * 60 * 60 * 1000;
// Some people open the app only for the yearly grant, and their reminders end with the session.
const IDLE_TIMEOUT_MS = 400 * DAY_MS;
const TOKEN_BYTES = 32;

/** Starts a session within a transaction and returns its token, of which only a hash is stored. */
export async function createSession({ repositories, user, now }) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await repositories.sessions.insertSession(user.id, {
    id: randomUUID(),
    token_hash: hashText(token),
    expires_at: new Date(now.getTime() + IDLE_TIMEOUT_MS).toISOString(),
  });
  return token;
}

/** Returns `{ id, user }` for a valid token, and extends the session at most once a day. */
export async function resolveSession({ repositories, clock }, token) {
  const now = clock.getNow();
  const session = await repositories.sessions.findSession(hashText(token), now.toISOString());
  const expiresAt = new Date(now.getTime() + IDLE_TIMEOUT_MS);
  if (session && expiresAt - Date.parse(session.expires_at) >= DAY_MS) {
    await repositories.sessions.extendSession(session.id, expiresAt.toISOString());
  }
  return session;
}
