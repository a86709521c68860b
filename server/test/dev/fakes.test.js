import { describe, expect, it } from 'vitest';
import { signUpUser } from '#test/support/client.js';
import { reserveTestDatabase } from '#test/support/database.js';
import { buildEntry, NOW, RULE_SET } from '#test/support/fixtures.js';
import { connectCalendar, getSyncStatus, registerDevice } from '#test/support/integrations.js';
import { startProcess, WAIT_OPTIONS } from '#test/support/process.js';

describe.each(['dev/memoryServer.js', 'dev/postgresServer.js'])('the fakes of %s', (entryPath) => {
  async function startDevServer() {
    const environment = { HOST: '127.0.0.1', PORT: '0', DATABASE_URL: reserveTestDatabase().url };
    const server = startProcess(entryPath, environment, ['--now', NOW, '--no-seed']);
    const { url } = await server.waitForMessage();
    return { server, client: await signUpUser(url, { ruleSets: [RULE_SET] }) };
  }

  it('print and list the reminders that the jobs send', async () => {
    const { server, client } = await startDevServer();
    await registerDevice(client, 'phone');

    await client.put('/dev/clock', { now: '2027-03-25T08:00:00+09:00' }).expect(200);

    await server.waitForOutput(/Push to ios phone: Paid leave expires in 7 days/);
    expect((await client.get('/dev/notifications')).body.notifications).toMatchObject([
      { token: 'phone', data: { kind: 'expiry', date: '2027-03-31' } },
    ]);
  });

  it('switch Google Calendar between its modes', async () => {
    const { client } = await startDevServer();
    const setMode = (mode) => client.put('/dev/google-calendar', { mode }).expect(200);
    const pollStatus = () => expect.poll(() => getSyncStatus(client), WAIT_OPTIONS);

    await setMode('failing');
    await connectCalendar(client);
    await pollStatus().toBe('failed');

    await setMode('available');
    await pollStatus().toBe('synced');

    await setMode('revoked');
    await client.post('/entries', buildEntry('2026-06-02')).expect(201);
    await pollStatus().toBe('reconnect_required');
  });
});
