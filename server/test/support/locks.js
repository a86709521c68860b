import { vi } from 'vitest';
import { WAIT_OPTIONS } from './process.js';

/** Holds the lock on a user's row while `work` runs, which stalls the user's writes. */
export function runWithUserLocked({ runInTransaction }, userId, work) {
  return runInTransaction(async (repositories) => {
    await repositories.users.lockUser(userId);
    return work();
  });
}

/** Holds the lock on a table while `work` runs, which stalls every statement that uses it. */
export async function runWithTableLocked(pool, tableName, work) {
  const client = await pool.connect();
  try {
    await client.query(`BEGIN; LOCK TABLE ${tableName}`);
    return await work();
  } finally {
    // Closing the connection releases the lock, also when the database has gone down.
    client.release(true);
  }
}

/** Returns the backend process ids of the statements that are waiting for a lock. */
export async function listBlockedStatements(pool) {
  const { rows } = await pool.query(
    `SELECT pid FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.map((row) => row.pid);
}

/** Resolves with the backend process ids once `count` statements are waiting for a lock. */
export function waitForBlockedStatements(pool, count = 1) {
  return vi.waitUntil(async () => {
    const processIds = await listBlockedStatements(pool);
    return processIds.length >= count && processIds;
  }, WAIT_OPTIONS);
}

/** Sends the requests, and resolves with their response promises once all are waiting for a lock. */
export async function sendUntilBlocked(pool, requests) {
  const responsePromises = requests.map((request) => Promise.resolve(request));
  await waitForBlockedStatements(pool, requests.length);
  return responsePromises;
}

/** Sends the requests, lets them all reach the user's lock before any gets it, and awaits them. */
export async function raceRequests(api, userId, requests) {
  const responsePromises = await runWithUserLocked(api.dependencies, userId, () =>
    sendUntilBlocked(api.pool, requests),
  );
  return Promise.all(responsePromises);
}
