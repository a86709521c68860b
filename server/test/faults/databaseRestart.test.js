import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startSmtpSink } from '#dev/smtpSink.js';
import { createLogger } from '#src/logger.js';
import { createDatabase } from '#src/repositories/database.js';
import { signUpUser } from '#test/support/client.js';
import { buildEntry, RULE_SET } from '#test/support/fixtures.js';
import { runWithTableLocked, waitForBlockedStatements } from '#test/support/locks.js';
import {
  buildProductionEnvironment,
  startApiProcess,
  startWorkerProcess,
  WAIT_OPTIONS,
} from '#test/support/process.js';
import { CAN_CREATE_CLUSTER, createCluster } from './support/cluster.js';
import { listEntryDates, writeDuringFault } from './support/writes.js';

describe.runIf(CAN_CREATE_CLUSTER).each([
  ['a shutdown', 'SIGINT'],
  ['a crash', 'SIGQUIT'],
])('when PostgreSQL restarts after %s', (_name, signal) => {
  let cluster;
  let smtpSink;
  let environment;
  let client;

  beforeEach(async () => {
    cluster = await createCluster();
    smtpSink = await startSmtpSink();
    onTestFinished(smtpSink.close);
    environment = buildProductionEnvironment(cluster.url, smtpSink.url);
    const { url } = await startApiProcess(environment);
    client = await signUpUser(url, { ruleSets: [RULE_SET] });
  });

  it('no acknowledged write is lost', async () => {
    const acknowledgedDates = await writeDuringFault(client, () => cluster.stopServer(signal));

    await cluster.startServer();

    expect(await listEntryDates(client)).toEqual(expect.arrayContaining(acknowledgedDates));
  });

  it('the API answers 503 meanwhile, and then accepts the same token', async () => {
    await cluster.stopServer(signal);
    await client.post('/entries', buildEntry('2026-06-02')).expect(503);

    await cluster.startServer();

    await client.post('/entries', buildEntry('2026-06-02')).expect(201);
  });

  it('a worker that was in the middle of a job takes jobs again', async () => {
    const requestResetMail = () => client.post('/auth/reset', { email: client.user.email });
    const worker = await startWorkerProcess(environment);
    const { pool } = createDatabase(cluster.url, createLogger('silent'));
    onTestFinished(() => pool.end());
    await runWithTableLocked(pool, 'reset_codes', async () => {
      await requestResetMail().expect(202);
      await waitForBlockedStatements(pool);
      await cluster.stopServer(signal);
    });
    await worker.waitForOutput(/Failed task/);

    await cluster.startServer();
    await requestResetMail().expect(202);

    await expect.poll(() => smtpSink.messages.at(-1)?.to, WAIT_OPTIONS).toBe(client.user.email);
  });
});
