import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { buildEntry, ONE_DAY_RULE_SET, RULE_SET } from '#test/support/fixtures.js';

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

describe('a refused entry', () => {
  it.each([
    [
      buildEntry('2024-09-30'),
      422,
      'date_before_rules',
      'Your work rules start on 1 October 2024.',
    ],
    [buildEntry('2025-03-31'), 422, 'insufficient_balance', 'Your first grant is on 1 April 2025.'],
    [
      buildEntry('2026-06-06'),
      409,
      'confirmation_required',
      '6 June 2026 is not one of your workdays.',
    ],
    [buildEntry('2026-07-20'), 409, 'confirmation_required', '20 July 2026 is a public holiday.'],
  ])('%j gets %d %s', async (entry, status, code, explanation) => {
    const { body } = await client.post('/entries', entry).expect(status);

    expect(body).toMatchObject({ code, details: { date: entry.date, explanation } });
  });

  it('asks for work rules when there are none', async () => {
    const newClient = await api.signUpUser();

    const { body } = await newClient.post('/entries', buildEntry('2026-06-02')).expect(422);

    expect(body.details.explanation).toBe('Set up your work rules first.');
  });

  it('says that the workplace is closed', async () => {
    await client.put('/rules', { rule_sets: [{ ...RULE_SET, closure_dates: ['12-29'] }] });

    const { body } = await client.post('/entries', buildEntry('2026-12-29')).expect(409);

    expect(body.details.explanation).toBe('Your workplace is closed on 29 December 2026.');
  });

  it('gives the day length when the hours exceed it', async () => {
    await client.put('/rules', { rule_sets: [{ ...RULE_SET, daily_hours: 7.75 }] });

    const { body } = await client
      .post('/entries', buildEntry('2026-06-02', { unit: 'hours', hours: 8 }))
      .expect(422);

    expect(body).toMatchObject({
      code: 'hours_exceed_day',
      details: { explanation: 'A working day is 7.75 h, so choose a full day instead of 8 h.' },
    });
  });

  it('says that the date has another entry', async () => {
    await client.post('/entries', buildEntry('2026-06-02', { unit: 'am' }));

    const { body } = await client.post('/entries', buildEntry('2026-06-02')).expect(409);

    expect(body).toMatchObject({
      code: 'date_conflict',
      details: { explanation: '2 June 2026 can hold one entry, or an AM half and a PM half.' },
    });
  });

  it('gives the hours used when the cap is reached', async () => {
    await client.put('/rules', { rule_sets: [{ ...RULE_SET, hourly_cap_days: 1 }] });
    await client.post('/entries', buildEntry('2026-06-02', { unit: 'hours', hours: 7 }));

    const { body } = await client
      .post('/entries', buildEntry('2026-06-03', { unit: 'hours', hours: 2 }))
      .expect(422);

    expect(body).toEqual({
      code: 'hourly_cap_reached',
      message: 'Hourly leave cap reached',
      details: {
        date: '2026-06-03',
        explanation: 'You have used 7 of 8 hours in that grant year.',
      },
    });
  });

  describe('with 5 hours left from 10 June', () => {
    beforeEach(async () => {
      await client.put('/rules', { rule_sets: [ONE_DAY_RULE_SET] });
      await client.post('/entries', buildEntry('2026-06-10', { unit: 'hours', hours: 3 }));
    });

    it.each([
      ['en', 'Not enough leave remaining', 'You have 5 h left on 11 June 2026.'],
      ['ja', '有給休暇の残りが足りません', '2026年6月11日時点の残りは5時間です。'],
    ])('says in %s how much is left', async (locale, message, explanation) => {
      const { body } = await client
        .post('/entries', buildEntry('2026-06-11'))
        .set('Accept-Language', locale)
        .expect(422);

      expect(body).toEqual({
        code: 'insufficient_balance',
        message,
        details: { date: '2026-06-11', explanation },
      });
    });

    it('names the later booking that would lose its cover', async () => {
      const { body } = await client.post('/entries', buildEntry('2026-06-02')).expect(422);

      expect(body.details.explanation).toBe(
        'Your leave on 10 June 2026 would no longer be covered.',
      );
    });
  });
});
