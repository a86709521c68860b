import { describe, expect, it, vi } from 'vitest';
import { createDatabaseIfMissing } from '#dev/databaseAdmin.js';
import { startTestApi } from '#test/support/api.js';
import { createClient } from '#test/support/client.js';
import { reserveTestDatabase } from '#test/support/database.js';
import {
  buildProductionEnvironment,
  startApiProcess,
  startProcess,
  WAIT_OPTIONS,
} from '#test/support/process.js';

const api = await startTestApi();
const environment = buildProductionEnvironment(api.database.url, api.dependencies.config.SMTP_URL);

async function createUnmigratedDatabaseUrl() {
  const { url } = reserveTestDatabase();
  await createDatabaseIfMissing(url);
  return url;
}

function runApiUntilExit(overrides) {
  return startProcess('src/server.js', { ...environment, ...overrides }).waitForExit();
}

describe('the API process', () => {
  it.each([
    [{ SMTP_URL: '' }, 'Set it to the SMTP server that sends password reset mail'],
    [{ PUBLIC_URL: 'http://api.example.com' }, 'Set it to the https:// address of this API'],
    [{ TRIAL_DAYS: 'ninety' }, 'Set it to an integer from 0 to 3650, not "ninety".'],
    [{ TRUST_PROXY: 'yes' }, 'Set it to the number of proxies in front of the API'],
  ])('stops with advice when started with %j', async (overrides, expectedMessage) => {
    expect(await runApiUntilExit(overrides)).toEqual({
      exitCode: 1,
      output: expect.stringContaining(expectedMessage),
    });
  });

  it('stops with advice when it cannot connect to the database', async () => {
    expect(await runApiUntilExit({ DATABASE_URL: reserveTestDatabase().url })).toEqual({
      exitCode: 1,
      output: expect.stringMatching(
        /^Cannot connect to PostgreSQL: .+ set DATABASE_URL to its address.\n$/,
      ),
    });
  });

  it('stops with advice when the database is not migrated', async () => {
    expect(await runApiUntilExit({ DATABASE_URL: await createUnmigratedDatabaseUrl() })).toEqual({
      exitCode: 1,
      output: expect.stringContaining('Run "npm run migrate".'),
    });
  });

  it('stops with advice when its port is taken', async () => {
    expect(await runApiUntilExit({ PORT: new URL(api.url).port })).toEqual({
      exitCode: 1,
      output: expect.stringContaining('Free the port, or set PORT or HOST to another.'),
    });
  });
});

describe('the migration command', () => {
  it('prepares an empty database, also when it is run twice at once', async () => {
    const DATABASE_URL = await createUnmigratedDatabaseUrl();
    const runMigration = () => startProcess('src/migrate.js', { DATABASE_URL }).waitForExit();

    const results = await Promise.all([runMigration(), runMigration()]);

    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
    const { url } = await startApiProcess({ ...environment, DATABASE_URL });
    await createClient(url).post('/auth/reset', { email: 'unknown@example.com' }).expect(202);
  });
});

describe('the worker process', () => {
  it('sends queued mail', async () => {
    const { user } = await api.signUpUser();
    await api.anonymous.post('/auth/reset', { email: user.email }).expect(202);

    startProcess('src/worker.js', environment);

    await vi.waitFor(
      () => expect(api.mailMessages).toMatchObject([{ to: user.email }]),
      WAIT_OPTIONS,
    );
  });
});
