import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { buildEntry, NOW, ONE_DAY_RULE_SET, RECORD_ID, RULE_SET } from '#test/support/fixtures.js';

const REVISION = { ...RULE_SET, effective_from: '2026-06-01', daily_hours: 6 };

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

describe('GET /rules', () => {
  it('is empty before onboarding', async () => {
    const newClient = await api.signUpUser();

    await newClient.get('/rules').expect(200, { rule_sets: [], updated_at: null });
  });

  it('returns a RuleSet with its defaults filled in', async () => {
    const { body } = await client.get('/rules').expect(200);

    expect(body.rule_sets).toEqual([
      {
        ...RULE_SET,
        id: expect.any(String),
        round_up_daily_hours: false,
        works_public_holidays: false,
        closure_dates: [],
        custom_grants: [],
        common_grant_date: null,
        expires_on_common_date: false,
        expiry_years: 2,
        hourly_cap_days: 5,
        mandatory_leave_days: 5,
        opening_balance_days: 0,
        opening_balance_hours: 0,
      },
    ]);
  });
});

describe('PUT /rules', () => {
  it('returns the RuleSets by date, with the fresh balance', async () => {
    const { body } = await client
      .put('/rules', { rule_sets: [REVISION, RULE_SET], updated_at: NOW })
      .expect(200);

    expect(body).toMatchObject({
      rule_sets: [RULE_SET, REVISION],
      updated_at: '2026-06-01T03:00:00.001Z',
      balance: { remaining_days: 21 },
    });
  });

  it('accepts a retry of onboarding, and changes nothing', async () => {
    const { body } = await client
      .put('/rules', { rule_sets: [RULE_SET], updated_at: null })
      .expect(200);

    expect(body.updated_at).toBe(NOW);
  });

  it.each([null, '2026-05-01T00:00:00.000Z'])(
    'refuses a change that was based on the older version %s',
    async (updatedAt) => {
      const { body } = await client
        .put('/rules', { rule_sets: [REVISION], updated_at: updatedAt })
        .expect(409);

      expect(body.code).toBe('stale_record');
    },
  );

  it('keeps and counts the entries that the new rules no longer cover', async () => {
    await client.post('/entries/batch', {
      entries: [buildEntry('2026-06-02'), buildEntry('2026-06-03')],
    });

    const { body } = await client.put('/rules', { rule_sets: [ONE_DAY_RULE_SET] }).expect(200);

    expect(body.balance.shortfall_count).toBe(1);
  });

  it.each([
    [{ effective_from: '2024-10-01' }, 409, 'date_conflict', 'effective_from'],
    [{ id: RECORD_ID.toUpperCase() }, 409, 'id_conflict', 'id'],
    [{ hire_date: '2026-07-01' }, 422, 'effective_before_hire', 'effective_from'],
    [{ opening_balance_days: 3 }, 422, 'opening_balance_not_allowed', 'opening_balance_days'],
    [{ common_grant_date: '02-29' }, 400, 'invalid_request', 'common_grant_date'],
    [
      { grant_scheme: 'custom', custom_grants: Array(2).fill({ months_after_hire: 6, days: 10 }) },
      422,
      'grant_months_not_rising',
      'custom_grants.1.months_after_hire',
    ],
  ])('refuses a revision with %j as %d %s', async (overrides, status, code, field) => {
    const ruleSets = [
      { ...RULE_SET, id: RECORD_ID },
      { ...REVISION, ...overrides },
    ];

    const { body } = await client.put('/rules', { rule_sets: ruleSets }).expect(status);

    expect(body).toMatchObject({ code, details: { field: `rule_sets.1.${field}` } });
  });
});

describe('POST /rules/preview', () => {
  it("replays the user's entries under the submitted rules", async () => {
    await client.post('/entries', buildEntry('2026-06-02', { unit: 'am' }));

    const { body } = await client
      .post('/rules/preview', { rule_sets: [ONE_DAY_RULE_SET] })
      .expect(200);

    expect(body).toMatchObject({ balance: { remaining_days: 0.5 }, grants: [] });
  });

  it('stores nothing', async () => {
    await client.post('/rules/preview', { rule_sets: [ONE_DAY_RULE_SET] }).expect(200);

    expect((await client.get('/rules')).body.rule_sets).toMatchObject([RULE_SET]);
  });
});

describe('GET /workdays', () => {
  it('covers the whole of the year that holds the last bookable date', async () => {
    const { body } = await client.get('/workdays?from=2036-01-01&to=2036-12-31').expect(200);

    expect(body.dates.at(-1)).toBe('2036-12-31');
  });

  it('leaves out weekends and public holidays', async () => {
    await client
      .get('/workdays?from=2026-07-17&to=2026-07-21')
      .expect(200, { dates: ['2026-07-17', '2026-07-21'] });
  });
});
