import { describe, expect, it } from 'vitest';
import { buildEntries, buildEntry, buildManualGrant } from '../builders.js';
import { JUNE, listLeaveDates, planScenario, planSingleDate } from './scenarios.js';

/** The best single day of 2027: it gives 29 April to 5 May. */
const GOLDEN_WEEK_DATE = '2027-04-30';

const planLeaveDates = (scenario) => listLeaveDates(planScenario(scenario));
const buildBalance = (days) => [buildManualGrant('2026-12-01', days)];

describe('a plan can be booked', () => {
  it('spends no more than max_leave_days', () => {
    expect(planLeaveDates({ maxLeaveDays: 7 })).toHaveLength(7);
  });

  it('spends only the whole days of the balance', () => {
    expect(planLeaveDates({ manualGrants: buildBalance(2.875) })).toHaveLength(2);
  });

  it('makes a full day from the remainders of two grants', () => {
    const manualGrants = [...buildBalance(0.625), buildManualGrant('2026-12-02', 0.5)];

    expect(planLeaveDates({ manualGrants })).toEqual([GOLDEN_WEEK_DATE]);
  });

  it('spends a grant only from its date', () => {
    const manualGrants = [buildManualGrant('2027-06-28', 10)];

    expect(planLeaveDates({ ...JUNE, manualGrants })).toEqual([
      '2027-06-28',
      '2027-06-29',
      '2027-06-30',
    ]);
  });

  it('pays for one break with an expiring grant and the grant that follows it', () => {
    const manualGrants = [buildManualGrant('2025-06-16', 2), buildManualGrant('2027-06-16', 3)];

    expect(planScenario({ ...JUNE, manualGrants, minBreakDays: 9 }).breaks).toMatchObject([
      { start_date: '2027-06-12', end_date: '2027-06-20' },
    ]);
  });

  it('keeps the cover of leave booked after the window', () => {
    const scenario = { manualGrants: buildBalance(5), entries: buildEntries('2028-06-05', 4) };

    expect(planLeaveDates(scenario)).toEqual([GOLDEN_WEEK_DATE]);
  });

  it('lets a later booking move to a later grant', () => {
    const manualGrants = [...buildBalance(4), buildManualGrant('2028-04-01', 4)];

    expect(planLeaveDates({ manualGrants, entries: buildEntries('2028-06-05', 4) })).toHaveLength(
      4,
    );
  });

  it('does not increase an existing shortfall', () => {
    const scenario = { manualGrants: buildBalance(1.5), entries: buildEntries('2028-06-05', 2) };

    expect(planLeaveDates(scenario)).toEqual([]);
  });

  it('accepts an existing shortfall that it does not increase', () => {
    const scenario = { manualGrants: buildBalance(1), entries: [buildEntry('2029-06-04')] };

    expect(planLeaveDates(scenario)).toEqual([GOLDEN_WEEK_DATE]);
  });

  it('spends nothing of an earlier employment', () => {
    expect(planLeaveDates({ ...JUNE, rules: [{}, { hire_date: '2027-06-01' }] })).toEqual([]);
  });

  it('spends the day that a change of day length rounds up', () => {
    const rules = [{}, { effective_from: '2027-06-28', daily_hours: 4 }];

    expect(planLeaveDates({ ...JUNE, rules, manualGrants: buildBalance(0.875) })).toEqual([
      '2027-06-28',
    ]);
  });
});

describe('a plan loses the least leave to expiry', () => {
  const ONE_DAY_IN_SPRING = { from: '2027-04-01', to: '2027-05-31', maxLeaveDays: 1 };
  const buildExpiringBalance = (days) => [
    buildManualGrant('2025-04-03', days),
    ...buildBalance(10),
  ];

  it.each([1, 0.5])('gives up a longer break to save %d d', (days) => {
    const manualGrants = buildExpiringBalance(days);

    expect(planLeaveDates({ ...ONE_DAY_IN_SPRING, manualGrants })).toEqual(['2027-04-02']);
  });

  it('saves leave whose last usable day is today', () => {
    const scenario = { today: '2027-04-02', manualGrants: buildExpiringBalance(1) };

    expect(planLeaveDates({ ...ONE_DAY_IN_SPRING, ...scenario })).toEqual(['2027-04-02']);
  });

  it('gives up nothing to save leftover hours', () => {
    const manualGrants = buildExpiringBalance(0.875);

    expect(planLeaveDates({ ...ONE_DAY_IN_SPRING, manualGrants })).toEqual([GOLDEN_WEEK_DATE]);
  });

  it('gives up nothing to save leave that is already used', () => {
    const records = { manualGrants: buildExpiringBalance(1), entries: [buildEntry('2027-03-01')] };

    expect(planLeaveDates({ ...ONE_DAY_IN_SPRING, ...records })).toEqual([GOLDEN_WEEK_DATE]);
  });

  it('draws first on a newer grant that expires sooner', () => {
    const rules = [{}, { effective_from: '2026-04-01', expiry_years: 1 }];
    const manualGrants = [buildManualGrant('2026-03-01', 10), buildManualGrant('2026-04-03', 1)];
    const window = { today: '2026-04-01', from: '2026-04-02', to: '2027-04-02' };

    const plan = planScenario({ ...window, rules, manualGrants, maxLeaveDays: 1 });

    expect(plan.breaks).toMatchObject([{ expires_on: '2027-04-03' }]);
  });

  it('saves leave that a job change would end', () => {
    const rules = [{}, { hire_date: '2027-04-03', opening_balance_days: 10 }];

    expect(planLeaveDates({ ...ONE_DAY_IN_SPRING, rules })).toEqual(['2027-04-02']);
  });
});

describe('a plan has the most days off', () => {
  const BOOKED_MONDAY = { entries: [buildEntry('2027-06-14')], maxLeaveDays: 1 };

  it('does not count a booked break again', () => {
    expect(planLeaveDates({ ...BOOKED_MONDAY, from: '2027-06-11', to: '2027-06-18' })).toEqual([
      '2027-06-18',
    ]);
  });

  it('counts booked days that are not yet long enough to be a break', () => {
    const plan = planScenario({
      ...JUNE,
      entries: buildEntries('2027-06-14', 4),
      minBreakDays: 9,
      maxLeaveDays: 1,
    });

    expect(plan.breaks).toMatchObject([{ day_count: 9, leave_dates: ['2027-06-18'] }]);
  });

  it('counts a long run of public holidays that holds no booked leave', () => {
    const scenario = { from: '2027-07-05', to: '2027-07-16', maxLeaveDays: 1 };

    expect(planLeaveDates(scenario)).toEqual(['2027-07-16']);
  });

  it('reports the whole length of a booked break that it extends', () => {
    expect(planSingleDate('2027-06-11', BOOKED_MONDAY).breaks).toMatchObject([{ day_count: 4 }]);
  });
});

describe('among plans with equal days off', () => {
  const listMonths = (plan) => plan.breaks.map(({ leave_dates }) => leave_dates[0].slice(5, 7));

  it('the one that spends the fewest days wins', () => {
    const scenario = {
      from: '2027-07-05',
      to: '2027-07-23',
      minBreakDays: 9,
      excludedDates: ['2027-07-12', '2027-07-16'],
    };

    expect(planLeaveDates(scenario)).toEqual([
      '2027-07-20',
      '2027-07-21',
      '2027-07-22',
      '2027-07-23',
    ]);
  });

  it('the breaks are spread over the window', () => {
    const plan = planScenario({ holidays: new Set(), maxLeaveDays: 4 });

    expect(listMonths(plan)).toEqual(['02', '05', '08', '11']);
  });

  it('the breaks are also spread when the balance is below max_leave_days', () => {
    const manualGrants = buildBalance(4);

    const plan = planScenario({ holidays: new Set(), maxLeaveDays: 40, manualGrants });

    expect(listMonths(plan)).toEqual(['02', '05', '08', '11']);
  });
});
