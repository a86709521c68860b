import { storeUser } from '../api/account';
import { revokeSession } from '../api/auth';
import { setAuthorization } from '../api/client';
import { openPersistedCache } from '../api/persistedCache';
import { createQueryClient } from '../api/queryClient';
import { rulesQuery } from '../api/rules';
import { settingsQuery } from '../api/settings';

/**
 * Creates the store of the current session, `{ userId, queryClient, endReason, sequenceNumber }`.
 * Each session has its own cache, so a late response can never reach another account's screens.
 */
export function createSessionStore({ tokenStorage, sharing, notifications }) {
  const listeners = new Set();
  let session = null;
  let persistedCache = null;

  function setSession(nextSession) {
    session = { ...nextSession, sequenceNumber: (session?.sequenceNumber ?? 0) + 1 };
    listeners.forEach((listener) => listener());
  }

  function setSignedOut(endReason) {
    setSession({ userId: null, queryClient: createQueryClient(), endReason });
  }

  async function openAccount({ token, userId }) {
    const queryClient = createQueryClient();
    persistedCache = await openPersistedCache(queryClient, userId);
    setAuthorization({ token, onUnauthorized: () => endSession('expired') });
    return queryClient;
  }

  /** Resumes the stored session from its cache, without a request. */
  async function restoreSession() {
    // Credentials that the keystore can no longer decrypt are the same as none.
    const credentials = await tokenStorage.loadCredentials().catch(() => null);
    if (!credentials) return setSignedOut();
    setSession({ userId: credentials.userId, queryClient: await openAccount(credentials) });
  }

  /** Starts a session from the response to sign-in or sign-up. */
  async function startSession({ token, user }) {
    const credentials = { token, userId: user.id };
    await tokenStorage.saveCredentials(credentials);
    const queryClient = await openAccount(credentials);
    storeUser(queryClient, { user });
    // These two decide the first screen and its colours.
    await Promise.all([rulesQuery, settingsQuery].map((query) => queryClient.prefetchQuery(query)));
    setSession({ userId: user.id, queryClient });
  }

  /**
   * Returns to sign-in and removes everything of the account from the phone.
   * @param {'expired' | 'passwordChanged' | 'accountDeleted'} [endReason] Shown on sign-in.
   */
  async function endSession(endReason) {
    // A queued write would otherwise be sent later, with the next account's token.
    session.queryClient.getMutationCache().clear();
    setAuthorization(null);
    setSignedOut(endReason);
    // One failed step must not prevent the others.
    await Promise.allSettled([
      persistedCache?.remove(),
      tokenStorage.deleteCredentials(),
      sharing.deleteSharedFiles(),
      notifications.clearDelivered(),
      notifications.deleteDeviceToken(),
    ]);
  }

  /** Ends the session without waiting for the server, where an unused token expires by itself. */
  async function signOut({ endReason } = {}) {
    await Promise.allSettled([session.userId && revokeSession(), endSession(endReason)]);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Releases the session in memory and leaves what is stored. */
  function dispose() {
    persistedCache?.stop();
    setAuthorization(null);
  }

  return {
    getSession: () => session,
    subscribe,
    restoreSession,
    startSession,
    endSession,
    signOut,
    dispose,
  };
}
