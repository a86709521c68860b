import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { buildEntry, buildNote, RECORD_ID, RULE_SET } from '#test/support/fixtures.js';

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

function postSignUp(password) {
  return api.anonymous.post('/auth/signup', { email: 'new@example.com', password });
}

function putRuleSet(overrides) {
  return client.put('/rules', { rule_sets: [{ ...RULE_SET, ...overrides }] });
}

/** Fills a table with one row a day from 1970 on. `values` maps other columns to SQL literals. */
function insertDailyRows(table, rowCount, values) {
  return api.pool.query(
    `INSERT INTO ${table} (user_id, id, date, updated_at, ${Object.keys(values)})
     SELECT $1, gen_random_uuid(), date '1970-01-01' + day, now(), ${Object.values(values)}
     FROM generate_series(1, $2) AS day`,
    [client.user.id, rowCount],
  );
}

describe('a request past a limit', () => {
  it.each([
    ['password', 8, () => postSignUp('x'.repeat(7))],
    ['password', 128, () => postSignUp('x'.repeat(129))],
    ['text', 500, () => client.post('/notes', buildNote('2026-06-02', { text: 'x'.repeat(501) }))],
    ['days', 0, () => client.post('/grants', { date: '2026-06-02', days: -1 })],
    ['days', 365, () => client.post('/grants', { date: '2026-06-02', days: 365.5 })],
    [
      'entries',
      366,
      () => client.post('/entries/batch', { entries: Array(367).fill(buildEntry('2026-06-02')) }),
    ],
    ['ids', 366, () => client.post('/entries/batch/delete', { ids: Array(367).fill(RECORD_ID) })],
    ['rule_sets', 100, () => client.put('/rules', { rule_sets: Array(101).fill(RULE_SET) })],
    ['rule_sets', 1, () => client.put('/rules', { rule_sets: [] })],
    [
      'rule_sets.0.custom_grants',
      60,
      () => putRuleSet({ custom_grants: Array(61).fill({ months_after_hire: 6, days: 1 }) }),
    ],
    ['rule_sets.0.daily_hours', 0.5, () => putRuleSet({ daily_hours: 0.25 })],
    ['rule_sets.0.expiry_years', 10, () => putRuleSet({ expiry_years: 11 })],
    ['rule_sets.0.opening_balance_days', 365, () => putRuleSet({ opening_balance_days: 366 })],
    ['limit', 200, () => client.get('/events?limit=201')],
    ['to', 366, () => client.get('/workdays?from=2026-01-01&to=2027-01-02')],
  ])('is told that %s is limited to %d', async (field, limit, sendRequest) => {
    const { body } = await sendRequest().expect(400);

    expect(body).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(` ${limit}`),
      details: { field, limit },
    });
  });

  it('is told that a body is limited to 100 kB', async () => {
    const { body } = await client.post('/notes', { text: 'x'.repeat(102_400) }).expect(413);

    expect(body.message).toBe('The request is larger than 100 kB.');
  });
});

describe('an account', () => {
  it.each([
    {
      path: '/entries',
      table: 'entries',
      limit: 20_000,
      values: { type: "'special'", unit: "'full'" },
      buildRecord: buildEntry,
      message: 'An account can hold at most 20,000 entries.',
    },
    {
      path: '/notes',
      table: 'notes',
      limit: 20_000,
      values: { text: "'Dentist'", color: "'red'" },
      buildRecord: buildNote,
      message: 'An account can hold at most 20,000 notes.',
    },
    {
      path: '/grants',
      table: 'manual_grants',
      limit: 1_000,
      values: { days: '1' },
      buildRecord: (date) => ({ date, days: 1 }),
      message: 'An account can hold at most 1,000 manual grants.',
    },
  ])(
    'holds $limit $table and no more',
    async ({ path, table, limit, values, buildRecord, message }) => {
      await insertDailyRows(table, limit - 1, values);
      await client.post(path, buildRecord('2026-06-02')).expect(201);

      await client
        .post(path, buildRecord('2026-06-03'))
        .expect(422, { code: 'limit_exceeded', message, details: { limit } });
    },
  );
});
