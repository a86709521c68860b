import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { buildEntry, NOW, ONE_DAY_RULE_SET, RECORD_ID, RULE_SET } from '#test/support/fixtures.js';

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

describe('POST /entries', () => {
  it('returns the entry with the grant that it drew from', async () => {
    const { body } = await client
      .post('/entries', buildEntry('2026-06-02', { id: RECORD_ID }))
      .expect(201);

    expect(body.entry).toEqual({
      id: RECORD_ID,
      date: '2026-06-02',
      type: 'paid',
      unit: 'full',
      hours: null,
      start_time: null,
      days_equiv: 1,
      shortfall: null,
      draws: [
        {
          source: {
            kind: 'grant',
            id: expect.any(String),
            date: '2025-04-01',
            expires_on: '2027-04-01',
          },
          amount: { days: 1, hours: 0, minutes: 0 },
        },
      ],
      gcal_event_id: null,
      updated_at: NOW,
    });
  });

  it.each([
    [{ unit: 'full' }, 20, 0],
    [{ unit: 'am' }, 20.5, 0],
    [{ unit: 'hours', hours: 3 }, 20, 5],
    [{ type: 'planned' }, 20, 0],
    [{ type: 'special' }, 21, 0],
  ])('leaves, after %j, a balance of %d d and %d h', async (overrides, days, hours) => {
    const { body } = await client.post('/entries', buildEntry('2026-06-02', overrides)).expect(201);

    expect(body.balance).toMatchObject({ remaining_days: days, remaining_hours: hours });
  });

  it.each([
    [{ unit: 'hours', hours: 2 }, '09:00'],
    [{ unit: 'hours', hours: 2, start_time: '13:30' }, '13:30'],
    [{ unit: 'pm', start_time: '13:30' }, null],
  ])('stores %j with the start time %s', async (overrides, expectedStartTime) => {
    await client.post('/entries', buildEntry('2026-06-02', overrides)).expect(201);

    const { body } = await client.get('/entries');

    expect(body.entries[0].start_time).toBe(expectedStartTime);
  });

  it('saves leave on a non-working date once it is confirmed', async () => {
    await client
      .post('/entries', buildEntry('2026-06-07', { confirm_non_working: true }))
      .expect(201);
  });

  it('saves a compensatory day off without holiday work, and warns', async () => {
    const { body } = await client
      .post('/entries', buildEntry('2026-06-02', { type: 'comp_off' }))
      .expect(201);

    expect(body.warnings).toEqual([
      {
        code: 'no_comp_outstanding',
        message: 'Saved, but you have no holiday work left to take this day off for.',
      },
    ]);
  });

  it('says which later grant year a booking counts in', async () => {
    const { body } = await client.post('/entries', buildEntry('2027-04-02')).expect(201);

    expect(body.later_grant_year).toEqual({
      start_date: '2027-04-01',
      end_date: '2028-03-31',
      remaining: { days: 22, hours: 0, minutes: 0 },
    });
  });
});

describe('PUT /entries/{id}', () => {
  it('moves the last booked day without counting it twice', async () => {
    await client.put('/rules', { rule_sets: [ONE_DAY_RULE_SET] }).expect(200);
    await client.post('/entries', buildEntry('2026-06-02', { id: RECORD_ID })).expect(201);

    const { body } = await client
      .put(`/entries/${RECORD_ID}`, buildEntry('2026-06-03', { unit: 'am' }))
      .expect(200);

    expect(body.balance.remaining_days).toBe(0.5);
  });

  it('keeps the stored entry when the change is refused', async () => {
    await client.post('/entries', buildEntry('2026-06-02', { id: RECORD_ID })).expect(201);

    await client.put(`/entries/${RECORD_ID}`, buildEntry('2026-06-07')).expect(409);

    expect((await client.get('/entries')).body.entries).toMatchObject([{ date: '2026-06-02' }]);
  });
});

describe('GET /entries', () => {
  it('lists by date, AM before PM, within inclusive bounds', async () => {
    const entries = [
      buildEntry('2026-06-04'),
      buildEntry('2026-06-03', { unit: 'pm' }),
      buildEntry('2026-06-03', { unit: 'am' }),
      buildEntry('2026-06-02'),
      buildEntry('2026-06-01'),
    ];
    await client.post('/entries/batch', { entries }).expect(201);

    const { body } = await client.get('/entries?from=2026-06-02&to=2026-06-03').expect(200);

    expect(body.entries.map(({ date, unit }) => `${date} ${unit}`)).toEqual([
      '2026-06-02 full',
      '2026-06-03 am',
      '2026-06-03 pm',
    ]);
  });
});
