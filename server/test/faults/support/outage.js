import { onTestFinished, vi } from 'vitest';
import { runAdminStatement } from '#dev/databaseAdmin.js';
import { WAIT_OPTIONS } from '#test/support/process.js';

/** Ends the connections to a test database, and refuses new ones until the test has finished. */
export async function startOutage({ name, url }) {
  onTestFinished(() => runAdminStatement(url, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`));
  await runAdminStatement(url, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await vi.waitUntil(async () => {
    const openConnections = await runAdminStatement(
      url,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = '${name}' AND usename = current_user`,
    );
    return openConnections.length === 0;
  }, WAIT_OPTIONS);
}
