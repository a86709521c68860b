import { apiClient } from './client';

/** Creates an account. Resolves to `{ token, user }`. */
export async function signUp({ email, password, tz }) {
  try {
    return await apiClient.post('/auth/signup', { email, password, tz });
  } catch (error) {
    if (error.details.field !== 'tz') throw error;
    // A phone may report a zone that is no IANA name. The server's default then applies.
    return apiClient.post('/auth/signup', { email, password });
  }
}

/** Starts a session. Resolves to `{ token, user }`. */
export function signIn({ email, password }) {
  return apiClient.post('/auth/signin', { email, password });
}

/** Revokes the current token and the push token that its session registered. */
export function revokeSession() {
  return apiClient.post('/auth/signout');
}

/** Mails a reset code. Succeeds whether or not `email` has an account. */
export function requestPasswordReset({ email }) {
  return apiClient.post('/auth/reset', { email });
}

/** Sets a new password with a mailed `code`, which revokes every session of the account. */
export function confirmPasswordReset({ code, password }) {
  return apiClient.post('/auth/reset/confirm', { code, password });
}
