import { beforeEach, describe, expect, it } from 'vitest';
import { addDays, listDates } from '#src/domain/index.js';
import { startTestApi } from '#test/support/api.js';
import { buildEntry, RULE_SET } from '#test/support/fixtures.js';

const SEPTEMBER = { from: '2026-09-01', to: '2026-09-30', max_leave_days: 2 };

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

async function getPlan(query = {}) {
  const { body } = await client.get('/breaks').query(query).expect(200);
  return body;
}

const listLeaveDates = (plan) => plan.breaks.flatMap((longBreak) => longBreak.leave_dates);

async function bookPlan(plan) {
  const entries = listLeaveDates(plan).map((date) => buildEntry(date));
  const { body } = await client.post('/entries/batch', { entries }).expect(201);
  return body.balance;
}

describe('GET /breaks', () => {
  it('returns the best break of the window', async () => {
    expect(await getPlan(SEPTEMBER)).toEqual({
      from: '2026-09-01',
      to: '2026-09-30',
      breaks: [
        {
          start_date: '2026-09-19',
          end_date: '2026-09-27',
          day_count: 9,
          leave_dates: ['2026-09-24', '2026-09-25'],
          expires_on: null,
        },
      ],
      empty_reason: null,
    });
  });

  it('plans the next 12 months by default', async () => {
    expect(await getPlan()).toMatchObject({ from: '2026-06-01', to: '2027-05-31' });
  });

  it('plans 12 months from `from` when `to` is omitted', async () => {
    expect(await getPlan({ from: '2027-03-01' })).toMatchObject({ to: '2028-02-29' });
  });

  it('plans full weeks with 5 days of leave by default', async () => {
    expect(await getPlan()).toEqual(await getPlan({ max_leave_days: 5, min_break_days: 9 }));
  });

  it("starts the default window today in the user's time zone", async () => {
    api.clock.setNow('2026-06-01T15:30:00.000Z');

    expect(await getPlan()).toMatchObject({ from: '2026-06-02' });
  });

  it('offers the next best break when the dates of one are excluded', async () => {
    const plan = await getPlan({
      ...SEPTEMBER,
      min_break_days: 7,
      excluded_dates: '2026-09-24,2026-09-25',
    });

    expect(listLeaveDates(plan)).toEqual(['2026-09-17', '2026-09-18']);
  });

  it('accepts a single excluded date', async () => {
    const plan = await getPlan({ ...SEPTEMBER, excluded_dates: '2026-09-24' });

    expect(plan).toMatchObject({ breaks: [], empty_reason: 'no_break_fits' });
  });

  it('accepts 366 excluded dates', async () => {
    const plan = await getPlan({ excluded_dates: listDates('2026-06-01', '2027-06-01').join() });

    expect(plan.breaks).toEqual([]);
  });

  it('reports no leave for an account without rules', async () => {
    client = await api.signUpUser();

    expect(await getPlan()).toMatchObject({ breaks: [], empty_reason: 'no_leave' });
  });

  it('is available after the trial has ended', async () => {
    api.clock.setNow('2026-09-10T03:00:00.000Z');

    expect(listLeaveDates(await getPlan(SEPTEMBER))).toEqual(['2026-09-24', '2026-09-25']);
  });

  it('asks for a shorter period or fewer days when the optimum takes too much work', async () => {
    for (let index = 0; index < 80; index += 1) {
      const grant = { date: addDays('2024-10-01', index * 3), days: (300 + index) / 1000 };
      await client.post('/grants', grant).expect(201);
    }
    const query = { from: '2026-10-01', max_leave_days: 40, min_break_days: 3 };

    const { body } = await client.get('/breaks').query(query).expect(422);

    expect(body).toMatchObject({
      code: 'limit_exceeded',
      message: expect.stringContaining('Choose a shorter period or fewer days.'),
    });
  });

  it('requires a session', async () => {
    await api.anonymous.get('/breaks').expect(401);
  });
});

describe('booking a plan', () => {
  it('saves a plan that spends the whole balance', async () => {
    const plan = await getPlan({ to: '2027-03-31', max_leave_days: 40, min_break_days: 3 });

    expect(await bookPlan(plan)).toMatchObject({ remaining_days: 0, shortfall_count: 0 });
  });

  it('removes the expiry that its breaks are marked with', async () => {
    const plan = await getPlan({ max_leave_days: 10 });

    const balance = await bookPlan(plan);

    expect(new Set(plan.breaks.map((longBreak) => longBreak.expires_on))).toEqual(
      new Set(['2027-04-01']),
    );
    expect(balance.next_expiry.expires_on).toBe('2028-04-01');
  });
});

describe('the query of GET /breaks', () => {
  it('accepts a window of 366 days', async () => {
    await client.get('/breaks?from=2026-06-01&to=2027-06-01').expect(200);
  });

  it.each([
    ['from=2026-06-01&to=2027-06-02', 'to', 'The period can be at most 366 days long.'],
    ['from=2026-07-02&to=2026-07-01', 'to', 'The last date cannot be before the first date.'],
    ['to=2026-05-31', 'to', 'The last date cannot be before the first date.'],
    ['from=9999-12-31', 'from', 'at most 10 years ahead'],
    ['from=2036-05-01&to=2036-06-02', 'to', 'at most 10 years ahead'],
    ['from=2027-02-30', 'from', 'must be a calendar date'],
    ['max_leave_days=41', 'max_leave_days', 'must be at most 40'],
    ['min_break_days=0', 'min_break_days', 'must be at least 1'],
    ['excluded_dates=tomorrow', 'excluded_dates.0', 'must be a calendar date'],
  ])('refuses %s and names the cause', async (query, field, message) => {
    const { body } = await client.get(`/breaks?${query}`).expect(400);

    expect(body).toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining(message),
      details: { field },
    });
  });
});
