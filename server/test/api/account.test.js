import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { buildEntry, buildNote, NOW, RULE_SET } from '#test/support/fixtures.js';

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

async function listNonEmptyTables() {
  const { rows: tables } = await api.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'pgmigrations'",
  );
  const selectStatements = [...tables.map((table) => table.tablename), 'graphile_worker.jobs'].map(
    (name) => `SELECT '${name}' AS name FROM ${name}`,
  );
  const { rows } = await api.pool.query(selectStatements.join(' UNION '));
  return rows.map((row) => row.name);
}

describe('GET /account', () => {
  it.each([
    ['2026-08-29T14:59:59Z', null, 'trial'],
    ['2026-08-29T15:00:00Z', null, 'ended'],
    ['2026-06-01T03:00:00Z', '2026-09-30', 'active'],
    ['2026-09-30T14:59:59Z', '2026-09-30', 'active'],
    ['2026-09-30T15:00:00Z', '2026-09-30', 'ended'],
  ])('gives at %s, paid until %s, the status %s', async (now, premiumUntil, expectedStatus) => {
    await api.dependencies.repositories.users.updateUser({
      ...client.user,
      premium_until: premiumUntil,
    });
    api.clock.setNow(now);

    const { body } = await client.get('/account').expect(200);

    expect(body.user.premium_status).toBe(expectedStatus);
  });
});

describe('PUT /account', () => {
  it.each([
    [{ tz: 'europe/london' }, { tz: 'Europe/London', locale: 'en' }],
    [{ locale: 'ja' }, { tz: 'Asia/Tokyo', locale: 'ja' }],
  ])('stores %j', async (change, expectedUser) => {
    await client.put('/account', change).expect(200);

    expect((await client.get('/account')).body.user).toMatchObject(expectedUser);
  });

  it('does not let the client grant itself Premium', async () => {
    await client
      .put('/account', { premium_until: '2030-01-01' })
      .expect(200, { user: client.user });
  });

  it('refuses to overwrite the change of another phone', async () => {
    await client.put('/account', { locale: 'ja', updated_at: NOW }).expect(200);

    const { body } = await client.put('/account', { tz: 'UTC', updated_at: NOW }).expect(409);

    expect(body.code).toBe('stale_record');
  });
});

describe('DELETE /account', () => {
  it('leaves no row of the user in any table', async () => {
    await api.pool.query('DELETE FROM users WHERE id <> $1', [client.user.id]);
    await api.runJobs();
    const { email, id } = client.user;
    await client.post('/entries', buildEntry('2026-06-02')).expect(201);
    await client.post('/grants', { date: '2026-06-02', days: 1 }).expect(201);
    await client.post('/notes', buildNote('2026-06-02')).expect(201);
    await api.anonymous.post('/auth/signin', { email, password: 'incorrect' }).expect(401);
    await api.anonymous.post('/auth/reset', { email }).expect(202);
    await api.runJobs();
    await api.anonymous.post('/auth/reset', { email }).expect(202);
    await api.dependencies.repositories.jobs.enqueueJob({ task: 'sync', key: `${id}:sync` });

    await client.delete('/account').expect(204);

    // The count of a network address belongs to no account.
    await api.dependencies.rateLimiter.deleteKey('address', '127.0.0.1');
    expect(await listNonEmptyTables()).toEqual([]);
  });

  it('ends the session', async () => {
    await client.delete('/account').expect(204);

    await client.get('/account').expect(401);
  });

  it('leaves other accounts as they are', async () => {
    const otherClient = await api.signUpUser();

    await otherClient.delete('/account').expect(204);

    expect((await client.get('/balance')).body.remaining_days).toBe(21);
  });
});
