import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { buildEntry, RULE_SET } from '#test/support/fixtures.js';

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

describe('GET /balance', () => {
  it('counts leave that is booked ahead', async () => {
    await client.post('/entries', buildEntry('2026-06-02')).expect(201);

    await client.get('/balance').expect(200, {
      as_of: '2026-06-01',
      remaining_days: 20,
      remaining_hours: 0,
      remaining_minutes: 0,
      reserved_amount: { days: 1, hours: 0, minutes: 0 },
      hours_used_year: 0,
      hours_cap: 40,
      usage_rate: 1 / 11,
      comp_outstanding: 0,
      shortfall_count: 0,
      next_expiry: { expires_on: '2027-04-01', amount: { days: 9, hours: 0, minutes: 0 } },
      next_grant: { date: '2027-04-01', days: 12 },
    });
  });

  it.each([
    ['1970-01-01', 0],
    ['2025-04-01', 10],
    ['2036-06-01', 40],
  ])('gives, as of %s, %d days', async (asOf, expectedDays) => {
    const { body } = await client.get(`/balance?as_of=${asOf}`).expect(200);

    expect(body).toMatchObject({ as_of: asOf, remaining_days: expectedDays });
  });

  it.each([
    ['Asia/Tokyo', '2027-04-01', 23],
    ['UTC', '2027-03-31', 21],
  ])("takes today from the user's time zone %s", async (tz, today, expectedDays) => {
    await client.put('/account', { tz }).expect(200);
    api.clock.setNow('2027-03-31T15:30:00Z');

    const { body } = await client.get('/balance').expect(200);

    expect(body).toMatchObject({ as_of: today, remaining_days: expectedDays });
  });
});

describe('GET /balance/breakdown', () => {
  it('gives the grants and the bookings behind the balance', async () => {
    await client.post('/entries', buildEntry('2026-06-02')).expect(201);

    const { body } = await client.get('/balance/breakdown').expect(200);

    expect(body).toMatchObject({
      held_amount: { days: 21 },
      sources: [{ remaining: { days: 9 } }, { remaining: { days: 11 } }],
      booked_entries: [{ date: '2026-06-02' }],
      upcoming_events: [{ type: 'expiry' }, { type: 'grant' }],
    });
  });
});

describe('GET /events', () => {
  beforeEach(() => client.post('/entries', buildEntry('2026-06-02')).expect(201));

  it('lists events newest first, each with the balance after it', async () => {
    const { body } = await client.get('/events').expect(200);

    expect(body.events).toMatchObject([
      { date: '2026-06-02', type: 'entry', balance_after: { days: 20 } },
      { date: '2026-04-01', type: 'grant', balance_after: { days: 21 } },
      { date: '2026-04-01', type: 'carryover', balance_after: { days: 10 } },
      { date: '2025-04-01', type: 'grant', balance_after: { days: 10 } },
    ]);
  });

  it.each(['entry,carryover', 'entry%2Ccarryover'])('filters by types=%s', async (types) => {
    const { body } = await client.get(`/events?types=${types}`).expect(200);

    expect(body.events.map((event) => event.type)).toEqual(['entry', 'carryover']);
  });

  it.each([
    ['percent-encoded', encodeURIComponent],
    ['with its reserved characters', encodeURI],
  ])('continues from a cursor that is sent %s', async (_name, encodeCursor) => {
    const { body: firstPage } = await client.get('/events?limit=3').expect(200);

    const { body } = await client
      .get(`/events?limit=3&cursor=${encodeCursor(firstPage.next_cursor)}`)
      .expect(200);

    expect(body).toMatchObject({ events: [{ date: '2025-04-01' }], next_cursor: null });
  });
});

describe('GET /stats', () => {
  it('lists the grant years, newest first', async () => {
    await client
      .post('/entries', buildEntry('2026-06-02', { unit: 'hours', hours: 3 }))
      .expect(201);

    const { body } = await client.get('/stats').expect(200);

    expect(body.grant_years).toMatchObject([
      { start_date: '2026-04-01', granted: { days: 11 }, hours_used: 3, hours_cap: 40 },
      { start_date: '2025-04-01', granted: { days: 10 }, hours_used: 0 },
      { start_date: '2024-10-01', granted: { days: 0 } },
    ]);
  });
});

describe('before onboarding', () => {
  it.each([
    ['/balance', { remaining_days: 0, next_grant: null }],
    ['/balance/breakdown', { sources: [] }],
    ['/events', { events: [] }],
    ['/stats', { grant_years: [] }],
    ['/grants', { grants: [] }],
    ['/workdays?from=2026-06-01&to=2026-06-30', { dates: [] }],
  ])('%s is empty', async (path, expectedBody) => {
    const newClient = await api.signUpUser();

    const { body } = await newClient.get(path).expect(200);

    expect(body).toMatchObject(expectedBody);
  });
});
