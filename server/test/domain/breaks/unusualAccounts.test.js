import { describe, expect, it } from 'vitest';
import { addDays, listDates, planBreaks, WorkLimitError } from '#src/domain/index.js';
import { buildEntry, buildManualGrant, buildScheme, PUBLIC_SERVANT } from '../builders.js';
import { evaluateLeaveDates } from './bruteForce.js';
import { buildRequest, JUNE, listLeaveDates, planScenario } from './scenarios.js';

const EVERY_DAY_WORKED = { workdays: [0, 1, 2, 3, 4, 5, 6], works_public_holidays: true };
const EVERY_DAY_CLOSED = {
  closure_dates: listDates('2028-01-01', '2028-12-31').map((date) => date.slice(5)),
};

function buildGrantSeries({ firstDate, count, intervalDays, getDays }) {
  return Array.from({ length: count }, (_, index) =>
    buildManualGrant(addDays(firstDate, index * intervalDays), getDays(index)),
  );
}

/** Scores the plan with the reference, which gives undefined for a plan that violates a rule. */
function scorePlan(scenario) {
  const request = buildRequest(scenario);
  return evaluateLeaveDates(request, listLeaveDates(planBreaks(request)))?.score;
}

describe('an unusual work pattern', () => {
  it('with 7 workdays a week gains only the days that it spends', () => {
    const score = scorePlan({ rules: [EVERY_DAY_WORKED], maxLeaveDays: 40, minBreakDays: 14 });

    expect(score).toEqual({ lostDays: 0, daysOff: 40, spentDays: 40 });
  });

  it('with 1 workday a week gains 13 days for each day', () => {
    const score = scorePlan({ rules: [{ workdays: [3] }], holidays: new Set(), maxLeaveDays: 10 });

    expect(score).toEqual({ lostDays: 0, daysOff: 130, spentDays: 10 });
  });

  it('with every date closed has no break to suggest', () => {
    expect(planScenario({ rules: [EVERY_DAY_CLOSED] })).toMatchObject({
      breaks: [],
      empty_reason: 'no_break_fits',
    });
  });

  it('with days off that never end has its break cut 366 days past the window', () => {
    const rules = [{}, { effective_from: '2027-06-02', ...EVERY_DAY_CLOSED }];

    expect(planScenario({ rules, maxLeaveDays: 1 }).breaks).toMatchObject([
      { start_date: '2027-06-01', end_date: '2028-12-31' },
    ]);
  });
});

describe('an unusual set of grants', () => {
  it('with a 10-year expiry is planned around the oldest grant', () => {
    const rules = [{ hire_date: '2005-07-01', grant_scheme: 'statutory', expiry_years: 10 }];

    expect(scorePlan({ rules, maxLeaveDays: 20 })).toEqual({
      lostDays: 0,
      daysOff: 74,
      spentDays: 20,
    });
  });

  it('with 300 fractional grants in the window gives the optimum', () => {
    const manualGrants = buildGrantSeries({
      firstDate: '2027-01-01',
      count: 300,
      intervalDays: 1,
      getDays: (index) => (1000 + index) / 1000,
    });

    expect(scorePlan({ manualGrants, maxLeaveDays: 20 })).toMatchObject({ daysOff: 74 });
  });

  it('with a half day expiring every week loses none of them', () => {
    const manualGrants = buildGrantSeries({
      firstDate: '2025-01-07',
      count: 52,
      intervalDays: 7,
      getDays: () => 0.5,
    });

    expect(scorePlan({ manualGrants, maxLeaveDays: 40 })).toMatchObject({
      lostDays: 0,
      spentDays: 26,
    });
  });
});

describe('the work limit', () => {
  const dailyGrants = buildGrantSeries({
    firstDate: '2025-01-01',
    count: 1000,
    intervalDays: 1,
    getDays: (index) => (30 + ((index * 37) % 200)) / 1000,
  });

  function buildMonthlyRules(days) {
    const rows = Array.from({ length: 60 }, (_, index) => [index + 1, days]);
    return { ...buildScheme(Object.fromEntries(rows)), hire_date: '2024-04-01', daily_hours: 7.75 };
  }

  it('stops a year with a fractional grant expiring every day', () => {
    expect(() => planScenario({ manualGrants: dailyGrants, maxLeaveDays: 40 })).toThrow(
      WorkLimitError,
    );
  });

  it('allows the same grants with a shorter period and fewer days', () => {
    expect(scorePlan({ ...JUNE, manualGrants: dailyGrants })).toMatchObject({ spentDays: 5 });
  });

  it.each([
    ['statutory grants', { hire_date: '2014-09-01', grant_scheme: 'statutory' }],
    ["a public servant's grants", PUBLIC_SERVANT],
    ['0.833 days a month', buildMonthlyRules(0.833)],
    ['1.667 days a month', buildMonthlyRules(1.667)],
  ])('allows a year and 40 days with %s, manual grants and bookings', (_description, ruleSet) => {
    const scenario = {
      rules: [ruleSet],
      manualGrants: buildGrantSeries({
        firstDate: '2025-03-10',
        count: 5,
        intervalDays: 50,
        getDays: (index) => 1 + index * 0.375,
      }),
      entries: [buildEntry('2027-02-10', { hours: 3 }), buildEntry('2028-05-12', { unit: 'am' })],
      maxLeaveDays: 40,
    };

    expect(() => planScenario(scenario)).not.toThrow();
  });
});
