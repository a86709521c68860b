import { vi } from 'vitest';
import { WAIT_OPTIONS } from './process.js';

/** Holds the lock on a user's row while `work` runs, which stalls the user's writes. */
export function runWithUserLocked({ runInTransaction }, userId, work) {
  return runInTransaction(async (repositories) => {
    await repositories.users.lockUser(userId);
    return work();
  });
}

/** Resolves with the backend process ids once `count` statements are waiting for a lock. */
export function waitForBlockedStatements(pool, count = 1) {
  return vi.waitUntil(async () => {
    const { rows } = await pool.query(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length >= count && rows.map((row) => row.pid);
  }, WAIT_OPTIONS);
}

/** Sends the requests, lets them all reach the user's lock before any gets it, and awaits them. */
export async function raceRequests(api, userId, requests) {
  const responsePromises = await runWithUserLocked(api.dependencies, userId, async () => {
    const promises = requests.map((request) => Promise.resolve(request));
    await waitForBlockedStatements(api.pool, requests.length);
    return promises;
  });
  return Promise.all(responsePromises);
}
