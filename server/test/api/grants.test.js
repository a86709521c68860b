import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { NOW, RECORD_ID, RULE_SET } from '#test/support/fixtures.js';

const OVERRIDE = { id: RECORD_ID, date: '2026-04-01', days: 0 };

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

describe('/grants', () => {
  it('lists automatic grants through 3 years after today, oldest first', async () => {
    const { body } = await client.get('/grants').expect(200);

    expect(body.grants).toMatchObject([
      { date: '2025-04-01', days: 10, source: 'auto' },
      { date: '2026-04-01', days: 11, source: 'auto' },
      { date: '2027-04-01', days: 12, source: 'planned' },
      { date: '2028-04-01', days: 14, source: 'planned' },
      { date: '2029-04-01', days: 16, source: 'planned' },
    ]);
  });

  it('adds a grant on a date without an automatic one', async () => {
    const { body } = await client
      .post('/grants', { date: '2026-05-01', days: 1.5, note: 'Award' })
      .expect(201);

    expect(body).toMatchObject({
      grant: { source: 'manual', note: 'Award', expires_on: '2028-05-01', replaces: null },
      balance: { remaining_days: 22.5 },
    });
  });

  it('replaces the automatic grant of its date', async () => {
    const { body } = await client.post('/grants', OVERRIDE).expect(201);

    expect(body).toMatchObject({
      grant: { replaces: { days: 11 } },
      balance: { remaining_days: 10 },
    });
  });

  it('brings the automatic grant back when its override is deleted', async () => {
    await client.post('/grants', OVERRIDE).expect(201);

    const { body } = await client.delete(`/grants/${RECORD_ID}`).expect(200);

    expect(body.balance.remaining_days).toBe(21);
  });

  it('moves an override with its grant when the hire date is corrected', async () => {
    await client.post('/grants', OVERRIDE).expect(201);
    const [ruleSet] = (await client.get('/rules')).body.rule_sets;
    await client.put('/rules', {
      rule_sets: [{ ...ruleSet, hire_date: '2024-09-01', effective_from: '2024-09-01' }],
    });

    const { body } = await client.get('/grants');

    expect(body.grants[1]).toMatchObject({ id: RECORD_ID, date: '2026-03-01', days: 0 });
  });

  it.each([
    ['refuses', 'moved', { hire_date: '2024-09-01', effective_from: '2024-09-01' }, 409],
    ['accepts', 'not moved', { daily_hours: 7 }, 200],
  ])(
    '%s a change to an override that a rule edit has since %s',
    async (_result, _effect, ruleChange, expectedStatus) => {
      await client.post('/grants', OVERRIDE).expect(201);
      await client.put('/rules', { rule_sets: [{ ...RULE_SET, ...ruleChange }] }).expect(200);

      await client
        .put(`/grants/${RECORD_ID}`, { ...OVERRIDE, days: 5, updated_at: NOW })
        .expect(expectedStatus);
    },
  );

  it('stores a blank note as none', async () => {
    const { body } = await client.post('/grants', { ...OVERRIDE, note: ' ' }).expect(201);

    expect(body.grant.note).toBeNull();
  });

  it('refuses a date before the first RuleSet', async () => {
    const { body } = await client.post('/grants', { date: '2024-09-30', days: 1 }).expect(422);

    expect(body.code).toBe('date_before_rules');
  });
});
