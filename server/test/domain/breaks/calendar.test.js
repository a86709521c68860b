import { describe, expect, it } from 'vitest';
import { buildEntry } from '../builders.js';
import { listLeaveDates, planScenario, planSingleDate } from './scenarios.js';

const WEDNESDAY = '2027-06-09';
const THURSDAY = '2027-06-10';
const FRIDAY = '2027-06-11';
const SATURDAY = '2027-06-12';
const SUNDAY = '2027-06-13';
const MONDAY = '2027-06-14';
const TUESDAY = '2027-06-15';

/** Returns `[start_date, end_date]` of the break that leave on FRIDAY makes. */
function getFridayBreak(scenario) {
  const [longBreak] = planSingleDate(FRIDAY, { minBreakDays: 1, ...scenario }).breaks;
  return [longBreak.start_date, longBreak.end_date];
}

describe('the days off in a break', () => {
  it('run past the end of the window', () => {
    expect(getFridayBreak()).toEqual([FRIDAY, SUNDAY]);
  });

  it('run back past the start of the window, also into the past', () => {
    const plan = planSingleDate(MONDAY, { today: SUNDAY });

    expect(plan.breaks).toMatchObject([{ start_date: SATURDAY, end_date: MONDAY, day_count: 3 }]);
  });

  it('include a public holiday', () => {
    expect(getFridayBreak({ holidays: new Set([MONDAY]) })).toEqual([FRIDAY, MONDAY]);
  });

  it('omit a public holiday that the employer works', () => {
    const scenario = { holidays: new Set([MONDAY]), rules: [{ works_public_holidays: true }] };

    expect(getFridayBreak(scenario)).toEqual([FRIDAY, SUNDAY]);
  });

  it('include a closure date', () => {
    expect(getFridayBreak({ rules: [{ closure_dates: ['06-14'] }] })).toEqual([FRIDAY, MONDAY]);
  });

  it('follow the RuleSet in force on each date', () => {
    const rules = [{}, { effective_from: SUNDAY, workdays: [3, 4, 5, 6] }];

    expect(getFridayBreak({ rules })).toEqual([FRIDAY, TUESDAY]);
  });

  it.each(['paid', 'planned', 'special', 'absence', 'other', 'comp_off'])(
    'include a full day of type %s',
    (type) => {
      expect(getFridayBreak({ entries: [buildEntry(MONDAY, { type })] })).toEqual([FRIDAY, MONDAY]);
    },
  );

  it('include a date with both halves off', () => {
    const entries = [buildEntry(MONDAY, { unit: 'am' }), buildEntry(MONDAY, { unit: 'pm' })];

    expect(getFridayBreak({ entries })).toEqual([FRIDAY, MONDAY]);
  });

  it('include a date with all of its hours off', () => {
    expect(getFridayBreak({ entries: [buildEntry(MONDAY, { hours: 8 })] })).toEqual([
      FRIDAY,
      MONDAY,
    ]);
  });

  it('omit a date with one half off', () => {
    const entries = [buildEntry(MONDAY, { unit: 'am' })];

    expect(getFridayBreak({ entries })).toEqual([FRIDAY, SUNDAY]);
  });

  it('end at holiday work, however short', () => {
    const entries = [buildEntry(SUNDAY, { type: 'holiday_work', hours: 1 })];

    expect(getFridayBreak({ entries })).toEqual([FRIDAY, SATURDAY]);
  });
});

describe('today', () => {
  it('can be suggested', () => {
    expect(listLeaveDates(planSingleDate(FRIDAY, { today: FRIDAY }))).toEqual([FRIDAY]);
  });
});

describe('a date is never suggested', () => {
  it('when it is before today', () => {
    const plan = planScenario({ today: THURSDAY, from: '2027-06-01', to: FRIDAY });

    expect(listLeaveDates(plan)).toEqual([THURSDAY, FRIDAY]);
  });

  it('when it holds an entry', () => {
    const entries = [buildEntry(FRIDAY, { type: 'special', hours: 1 })];

    expect(planSingleDate(FRIDAY, { entries }).breaks).toEqual([]);
  });

  it('when it is excluded', () => {
    expect(planSingleDate(FRIDAY, { excludedDates: [FRIDAY] }).breaks).toEqual([]);
  });

  it('when it is before the first RuleSet', () => {
    const rules = [{ hire_date: THURSDAY, opening_balance_days: 10 }];

    const plan = planScenario({ rules, from: '2027-06-01', to: FRIDAY });

    expect(listLeaveDates(plan)).toEqual([THURSDAY, FRIDAY]);
  });

  it('when its break would be shorter than the minimum', () => {
    expect(planSingleDate(FRIDAY, { minBreakDays: 4 }).breaks).toEqual([]);
  });
});

describe('the distance between breaks', () => {
  it('is never one workday', () => {
    const plan = planScenario({
      from: WEDNESDAY,
      to: FRIDAY,
      minBreakDays: 1,
      excludedDates: [THURSDAY],
    });

    expect(listLeaveDates(plan)).toEqual([FRIDAY]);
  });

  it('may be two workdays', () => {
    const plan = planScenario({
      from: '2027-06-08',
      to: FRIDAY,
      minBreakDays: 1,
      excludedDates: [WEDNESDAY, THURSDAY],
    });

    expect(listLeaveDates(plan)).toEqual(['2027-06-08', FRIDAY]);
  });
});

describe('the distance from booked leave', () => {
  it.each([
    ['before', WEDNESDAY],
    ['after', TUESDAY],
  ])('is never one workday, with the leave %s the break', (_side, date) => {
    expect(planSingleDate(FRIDAY, { entries: [buildEntry(date)] }).breaks).toEqual([]);
  });

  it('is not increased by a weekend', () => {
    const plan = planSingleDate(THURSDAY, { minBreakDays: 1, entries: [buildEntry(MONDAY)] });

    expect(plan.breaks).toEqual([]);
  });

  it('may be two workdays', () => {
    expect(getFridayBreak({ entries: [buildEntry('2027-06-08')] })).toEqual([FRIDAY, SUNDAY]);
  });

  it('is not measured to a date that is partly worked', () => {
    const entries = [buildEntry(WEDNESDAY, { hours: 1 })];

    expect(getFridayBreak({ entries })).toEqual([FRIDAY, SUNDAY]);
  });
});
