import { randomUUID } from 'node:crypto';
import { CalendarAccessError } from '#src/adapters/googleCalendar/calendarAccessError.js';
import { hasPremium } from '#src/domain/premium.js';
import { reconcileCalendar } from './calendarReconciliation.js';
import { getToday } from './dates.js';

export const SYNC_CALENDAR_TASK = 'sync_google_calendar';

/** Tells whether a connected user's entries are copied today. */
export function isSyncEnabled(user, settings, today) {
  return settings.gcal_enabled && hasPremium(user, today);
}

/** Queues the user's sync, in place of one that is waiting. */
export function enqueueCalendarSync(repositories, userId, { maxAttempts } = {}) {
  return repositories.jobs.enqueueJob({
    task: SYNC_CALENDAR_TASK,
    key: `${userId}:${SYNC_CALENDAR_TASK}`,
    payload: { userId },
    maxAttempts,
  });
}

/** Within `runUserWrite`, has a job bring the user's calendar up to date, if one is connected. */
export async function requestCalendarSync({ repositories, user }) {
  const isConnected = await repositories.googleConnections.recordSyncRequest(user.id, randomUUID());
  if (isConnected) await enqueueCalendarSync(repositories, user.id);
}

/** Applies one batch of changes. Returns the connection's new `status`, and an `error` to retry. */
async function attemptSync(dependencies, userId, connection) {
  const { repositories, calendarSync, tokenCipher } = dependencies;
  try {
    const user = await repositories.users.findUser(userId);
    const settings = await repositories.settings.getSettings(userId);
    if (!isSyncEnabled(user, settings, getToday(dependencies, user))) return { status: 'paused' };

    const refreshToken = await tokenCipher.decryptToken(connection.encrypted_refresh_token);
    const context = { repositories, user, client: calendarSync.createClient(refreshToken) };
    const isComplete = await reconcileCalendar(context, settings.gcal_calendar_id);
    return { status: isComplete ? 'synced' : 'syncing' };
  } catch (error) {
    if (error instanceof CalendarAccessError) return { status: 'reconnect_required' };
    return { status: 'failed', error };
  }
}

/** Serves the latest sync request. Returns its `syncRequestId`, and an `error` to retry. */
async function processSyncRequest(dependencies, userId) {
  const { googleConnections } = dependencies.repositories;
  const connection = await googleConnections.findConnection(userId);
  if (!connection) return undefined;
  const { status, error } = await attemptSync(dependencies, userId, connection);
  await googleConnections.recordSyncResult(userId, connection.sync_request_id, status);
  return { syncRequestId: connection.sync_request_id, error };
}

/**
 * Brings the user's calendar up to date with the current entries. It takes an advisory lock of its
 * own and never the user's row lock, so a save does not wait for Google.
 */
export async function syncCalendar(dependencies, userId) {
  if (!dependencies.calendarSync) return;
  const result = await dependencies.runIfUnlocked(
    `${SYNC_CALENDAR_TASK}:${userId}`,
    (repositories) => processSyncRequest({ ...dependencies, repositories }, userId),
  );
  if (!result) return;

  // The job of a save that was made meanwhile found the lock taken, and left its work to this one.
  const connection = await dependencies.repositories.googleConnections.findConnection(userId);
  if (!connection) return;
  if (connection.status === 'syncing' || connection.sync_request_id !== result.syncRequestId) {
    await enqueueCalendarSync(dependencies.repositories, userId);
  } else if (result.error) {
    throw result.error;
  }
}

/** Queues one attempt for each unfinished sync. This also replaces the job of a killed worker. */
export async function sweepCalendarSyncs({ repositories, calendarSync }) {
  if (!calendarSync) return;
  for (const userId of await repositories.googleConnections.listUnsyncedUserIds()) {
    await enqueueCalendarSync(repositories, userId, { maxAttempts: 1 });
  }
}
