import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfMissing, replaceDatabaseName } from '#dev/databaseAdmin.js';
import { startSmtpSink } from '#dev/smtpSink.js';
import { createClient, signUpUser } from '#test/support/client.js';
import { buildEntry, buildNote, RULE_SET } from '#test/support/fixtures.js';
import { buildProductionEnvironment, startApiProcess } from '#test/support/process.js';
import { CAN_CREATE_CLUSTER, createCluster, runPostgresProgram } from './support/cluster.js';

const BALANCE_PATH = '/balance?as_of=2026-06-30';

async function startApi(databaseUrl) {
  const smtpSink = await startSmtpSink();
  onTestFinished(smtpSink.close);
  return (await startApiProcess(buildProductionEnvironment(databaseUrl, smtpSink.url))).url;
}

/** Leaves 10 d + 5.5 d - 1.5 d - 3 h at 7 h 45 min a day, which is 13 d / 4 h 45 min. */
async function createAccount(url) {
  const client = await signUpUser(url, { ruleSets: [{ ...RULE_SET, daily_hours: 7.75 }] });
  const entries = [
    buildEntry('2026-06-02'),
    buildEntry('2026-06-03', { unit: 'am' }),
    buildEntry('2026-06-04', { unit: 'hours', hours: 3 }),
  ];
  await client.post('/grants', { date: '2026-04-01', days: 5.5 }).expect(201);
  await client.post('/entries/batch', { entries }).expect(201);
  await client.post('/notes', buildNote('2026-06-02', { text: '歯医者 🦷' })).expect(201);
  return client;
}

async function readAccount(client) {
  const readBody = async (requestPath) => (await client.get(requestPath).expect(200)).body;
  return Promise.all([BALANCE_PATH, '/rules', '/entries', '/notes', '/settings'].map(readBody));
}

/** Dumps the cluster's database, restores it as another, and returns the URL of that one. */
async function dumpAndRestore({ url, directory }) {
  const dumpPath = path.join(directory, 'nokori.dump');
  const restoredUrl = replaceDatabaseName(url, 'restored');
  await runPostgresProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, url]);
  await createDatabaseIfMissing(restoredUrl);
  const restoreOptions = ['--no-owner', '--single-transaction', `--dbname=${restoredUrl}`];
  await runPostgresProgram('pg_restore', [...restoreOptions, dumpPath]);
  return restoredUrl;
}

describe.runIf(CAN_CREATE_CLUSTER)('a pg_dump', () => {
  it('restores to the same balance and records', async () => {
    const cluster = await createCluster();
    const client = await createAccount(await startApi(cluster.url));

    const restoredUrl = await dumpAndRestore(cluster);

    const restoredBodies = await readAccount(
      createClient(await startApi(restoredUrl), client.token),
    );
    expect(restoredBodies).toEqual(await readAccount(client));
    expect(restoredBodies[0]).toMatchObject({
      remaining_days: 13,
      remaining_hours: 4,
      remaining_minutes: 45,
    });
  });
});
