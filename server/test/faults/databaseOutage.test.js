import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { buildEntry, PASSWORD, RULE_SET } from '#test/support/fixtures.js';
import {
  listBlockedStatements,
  runWithUserLocked,
  waitForBlockedStatements,
} from '#test/support/locks.js';
import { startOutage } from './support/outage.js';

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

describe('while the database is down', () => {
  beforeEach(() => startOutage(api.database));

  it.each([
    ['the health check', () => api.anonymous.get('/health')],
    ['a read with a valid token', () => client.get('/balance')],
    ['a write', () => client.post('/entries', buildEntry('2026-06-02'))],
    [
      'sign-in',
      () => api.anonymous.post('/auth/signin', { email: client.user.email, password: PASSWORD }),
    ],
  ])('%s gets 503', async (_name, sendRequest) => {
    const { body } = await sendRequest().expect(503);

    expect(body.code).toBe('service_unavailable');
  });
});

describe('a connection that is lost within a transaction', () => {
  it('gets 503 and saves nothing', async () => {
    await runWithUserLocked(api.dependencies, client.user.id, () =>
      Promise.all([
        client.post('/entries', buildEntry('2026-06-02')).expect(503),
        waitForBlockedStatements(api.pool).then(([pid]) =>
          api.pool.query('SELECT pg_terminate_backend($1)', [pid]),
        ),
      ]),
    );

    await client.get('/entries').expect(200, { entries: [] });
  });
});

describe("a user's lock that is not released", () => {
  it('gives a write 503, and leaves no statement waiting in PostgreSQL', async () => {
    await runWithUserLocked(api.dependencies, client.user.id, async () => {
      await client.post('/entries', buildEntry('2026-06-02')).expect(503);

      expect(await listBlockedStatements(api.pool)).toEqual([]);
    });
  });

  it('has a timeout in PostgreSQL', async () => {
    const { rows } = await api.pool.query('SHOW idle_in_transaction_session_timeout');

    expect(rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
  });
});
