import { describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { createClient, signUpUser } from '#test/support/client.js';
import { buildEntry, RULE_SET } from '#test/support/fixtures.js';
import {
  runWithTableLocked,
  runWithUserLocked,
  sendUntilBlocked,
  waitForBlockedStatements,
} from '#test/support/locks.js';
import {
  buildProductionEnvironment,
  startApiProcess,
  startNpmScript,
  waitForApiUrl,
} from '#test/support/process.js';
import { listEntryDates, writeDuringFault } from './support/writes.js';

const api = await startTestApi();
const environment = buildProductionEnvironment(api.database.url, api.dependencies.config.SMTP_URL);

describe('SIGKILL to the API', () => {
  it('loses no acknowledged write', async () => {
    const apiProcess = await startApiProcess(environment);
    const client = await signUpUser(apiProcess.url, { ruleSets: [RULE_SET] });

    const acknowledgedDates = await writeDuringFault(client, () =>
      apiProcess.stopProcess('SIGKILL'),
    );

    const storedDates = await listEntryDates(createClient(api.url, client.token));
    expect(storedDates).toEqual(expect.arrayContaining(acknowledgedDates));
  });

  it('rolls back a batch that was inserted and not committed', async () => {
    const apiProcess = await startApiProcess(environment);
    const client = await signUpUser(apiProcess.url, { ruleSets: [RULE_SET] });
    const batch = { entries: [buildEntry('2026-06-02'), buildEntry('2026-06-03')] };

    // A save requests its calendar sync after the insert.
    await runWithTableLocked(api.pool, 'google_connections', () =>
      Promise.all([
        expect(client.post('/entries/batch', batch)).rejects.toMatchObject({ code: 'ECONNRESET' }),
        waitForBlockedStatements(api.pool).then(() => apiProcess.stopProcess('SIGKILL')),
      ]),
    );

    await createClient(api.url, client.token).post('/entries/batch', batch).expect(201);
  });
});

describe('SIGTERM', () => {
  it('lets "npm start" finish a write that is in flight, and exit', async () => {
    const apiProcess = startNpmScript('start', environment);
    const client = await signUpUser(await waitForApiUrl(apiProcess), { ruleSets: [RULE_SET] });
    const request = client.post('/entries', buildEntry('2026-06-02'));

    await runWithUserLocked(api.dependencies, client.user.id, async () => {
      await sendUntilBlocked(api.pool, [request]);
      apiProcess.child.kill('SIGTERM');
      await apiProcess.waitForOutput(/API draining/);
    });

    expect((await request).status).toBe(201);
    expect((await apiProcess.waitForExit()).exitCode).toBe(0);
  });

  it('lets "npm run worker" finish and record a job that is running, and exit', async () => {
    const { user } = await api.signUpUser();
    const worker = startNpmScript('worker', environment);
    await worker.waitForOutput(/Worker ready/);

    await runWithUserLocked(api.dependencies, user.id, async () => {
      await api.anonymous.post('/auth/reset', { email: user.email }).expect(202);
      await waitForBlockedStatements(api.pool);
      worker.child.kill('SIGTERM');
      await worker.waitForOutput(/Worker draining/);
    });

    expect((await worker.waitForExit()).exitCode).toBe(0);
    expect(api.mailMessages).toMatchObject([{ to: user.email }]);
    const { rows: remainingJobs } = await api.pool.query(
      "SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'send_reset_mail'",
    );
    expect(remainingJobs).toEqual([]);
  });
});
