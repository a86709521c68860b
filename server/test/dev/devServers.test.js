import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { TEST_EMAILS, TEST_PASSWORD } from '#dev/seed/logins.js';
import { CAN_CREATE_CLUSTER, createCluster } from '#test/faults/support/cluster.js';
import { createClient } from '#test/support/client.js';
import { reserveTestDatabase } from '#test/support/database.js';
import { buildNote, NOW } from '#test/support/fixtures.js';
import { startProcess, WAIT_OPTIONS } from '#test/support/process.js';

const LOGIN = { email: TEST_EMAILS.office, password: TEST_PASSWORD };
const LOOPBACK = { HOST: '127.0.0.1', PORT: '0' };

async function startDevServer(
  entryPath,
  { databaseUrl = reserveTestDatabase().url, args = [] } = {},
) {
  const server = startProcess(entryPath, { ...LOOPBACK, DATABASE_URL: databaseUrl }, [
    '--now',
    NOW,
    ...args,
  ]);
  const { url } = await server.waitForMessage();
  return { ...server, url, anonymous: createClient(url) };
}

async function signIn(server) {
  const { body } = await server.anonymous.post('/auth/signin', LOGIN).expect(200);
  return createClient(server.url, body.token);
}

describe.each(['dev/memoryServer.js', 'dev/postgresServer.js'])('%s', (entryPath) => {
  it('runs jobs, and lists the mail that they send', async () => {
    const { anonymous } = await startDevServer(entryPath);

    await anonymous.post('/auth/reset', { email: LOGIN.email }).expect(202);

    await vi.waitFor(async () => {
      expect((await anonymous.get('/dev/mail')).body.messages).toMatchObject([{ to: LOGIN.email }]);
    }, WAIT_OPTIONS);
  });
});

describe('dev/memoryServer.js', () => {
  it('moves its clock on request', async () => {
    const client = await signIn(await startDevServer('dev/memoryServer.js'));

    await client.put('/dev/clock', { now: '2026-12-24T03:00:00Z' }).expect(200);

    expect((await client.get('/balance')).body.as_of).toBe('2026-12-24');
  });

  it('has no test logins with --no-seed', async () => {
    const { anonymous } = await startDevServer('dev/memoryServer.js', { args: ['--no-seed'] });

    await anonymous.post('/auth/signin', LOGIN).expect(401);
  });

  it('accepts requests from the browser preview', async () => {
    const { anonymous } = await startDevServer('dev/memoryServer.js');

    await anonymous.get('/health').expect('Access-Control-Allow-Origin', '*');
  });
});

describe('dev/postgresServer.js', () => {
  it('keeps its data over a restart', async () => {
    const databaseUrl = reserveTestDatabase().url;
    const firstServer = await startDevServer('dev/postgresServer.js', { databaseUrl });
    await (await signIn(firstServer)).post('/notes', buildNote('2030-01-07')).expect(201);
    firstServer.child.kill('SIGINT');
    await firstServer.waitForExit();

    const client = await signIn(await startDevServer('dev/postgresServer.js', { databaseUrl }));

    expect((await client.get('/notes?from=2030-01-01')).body.notes).toMatchObject([
      { date: '2030-01-07' },
    ]);
  });

  it('stops with one message that says what to set when it cannot connect', async () => {
    const url = new URL(reserveTestDatabase().url);
    // A socket directory that holds no socket.
    url.searchParams.set('host', import.meta.dirname);

    const server = startProcess('dev/postgresServer.js', { ...LOOPBACK, DATABASE_URL: url.href });

    expect(await server.waitForExit()).toEqual({
      exitCode: 1,
      output: expect.stringMatching(
        /^Cannot use PostgreSQL: connect .+\nCheck that it is running, and set DATABASE_URL/,
      ),
    });
  });

  it.runIf(CAN_CREATE_CLUSTER)('says so when PostgreSQL asks for a missing password', async () => {
    const cluster = await createCluster();
    await cluster.stopServer('SIGINT');
    await writeFile(path.join(cluster.directory, 'pg_hba.conf'), 'local all all scram-sha-256');
    await cluster.startServer();

    const server = startProcess('dev/postgresServer.js', {
      ...LOOPBACK,
      DATABASE_URL: cluster.url,
    });

    expect((await server.waitForExit()).output).toMatch(
      /the server at localhost asks for a password for the user "nokori".+CREATE ROLE nokori/s,
    );
  });
});
