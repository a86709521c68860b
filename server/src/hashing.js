import { hash } from 'node:crypto';

/** Returns the SHA-256 of a token, code or key in hex. Passwords use argon2id instead. */
export function hashText(text) {
  return hash('sha256', text);
}
