import * as fc from 'fast-check';
import { addDays, buildLedger, checkManualGrant, listGrants } from '#src/domain/index.js';
import {
  buildEntry,
  buildHistory,
  buildManualGrant,
  buildScheme,
  EMPTY_SCHEME,
} from './builders.js';

const FIRST_DATE = '2022-01-01';
const DAY_COUNT = 6 * 365;

export const dateArbitrary = fc
  .noBias(fc.integer({ min: 0, max: DAY_COUNT }))
  .map((offset) => addDays(FIRST_DATE, offset));

/** The fields that a revision may change. */
export const termsArbitrary = fc
  .record({
    scheme: fc.constantFrom(
      { grant_scheme: 'statutory' },
      buildScheme({ 6: 1, 18: 2, 54: 3 }),
      buildScheme({ 0: 5, 6: 5.5, 12: 11.3 }),
      buildScheme({ 0: 15, 12: 20 }),
      EMPTY_SCHEME,
    ),
    daily_hours: fc.constantFrom(8, 7.75, 7.5, 9, 7, 4, 0.5),
    round_up_daily_hours: fc.boolean(),
    common_grant_date: fc.constantFrom(null, '01-01', '04-01', '12-31'),
    expires_on_common_date: fc.boolean(),
    expiry_years: fc.integer({ min: 1, max: 3 }),
    hourly_cap_days: fc.constantFrom(5, 1, 0, null),
  })
  .map(({ scheme, ...fields }) => ({ ...scheme, ...fields }));

const ruleChangeArbitrary = fc.record({
  date: dateArbitrary,
  terms: termsArbitrary,
  isJobChange: fc.boolean(),
  tenureDays: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 3000 })),
  opening: fc.record({
    opening_balance_days: fc.constantFrom(0, 0.5, 3.375, 23, 45.1),
    opening_balance_hours: fc.constantFrom(0, 3, 9.5),
  }),
});

function buildRules(ruleChanges) {
  const rules = [];
  const sortedChanges = ruleChanges.toSorted((left, right) => left.date.localeCompare(right.date));
  for (const { date, terms, isJobChange, tenureDays, opening } of sortedChanges) {
    const previousHireDate = rules.at(-1)?.hire_date;
    const hireDate =
      isJobChange || !previousHireDate ? addDays(date, -tenureDays) : previousHireDate;
    const openingFields = hireDate === previousHireDate ? {} : opening;
    rules.push({ ...terms, ...openingFields, effective_from: date, hire_date: hireDate });
  }
  return rules;
}

const typeArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom('paid', 'planned') },
  { weight: 1, arbitrary: fc.constantFrom('special', 'holiday_work', 'comp_off') },
);

/** The entries of one date: one of any unit, or an AM and a PM half. */
export const dayEntriesArbitrary = fc
  .record({
    date: dateArbitrary,
    type: typeArbitrary,
    units: fc.constantFrom(['full'], ['hours'], ['am'], ['pm'], ['am', 'pm']),
    hours: fc.integer({ min: 1, max: 8 }),
  })
  .map(({ date, type, units, hours }) =>
    units.map((unit) => buildEntry(date, { type, unit, hours: unit === 'hours' ? hours : null })),
  );

const grantInputArbitrary = fc.record({
  date: dateArbitrary,
  days: fc.constantFrom(0, 0.125, 1.5, 2.7, 12),
  overriddenIndex: fc.option(fc.nat(5), { freq: 2 }),
});

/** Saves a manual grant as the API does, on an automatic grant's date if `overriddenIndex` is one. */
function addManualGrant(history, { date, days, overriddenIndex }) {
  const overridden = listGrants(buildLedger(history, date)).grants[overriddenIndex];
  const id = `manual-${history.manualGrants.length}`;
  const grant = { ...buildManualGrant(overridden?.date ?? date, days), id };
  const { refusal, replacesGrantId } = checkManualGrant({ history, grant });
  if (refusal) return history;
  const manualGrants = [...history.manualGrants, { ...grant, replaces_grant_id: replacesGrantId }];
  return { ...history, manualGrants };
}

/** Histories with job changes, revisions, opening balances, overrides and shortfalls. */
export const historyArbitrary = fc
  .record({
    ruleChanges: fc.uniqueArray(ruleChangeArbitrary, {
      minLength: 1,
      maxLength: 5,
      selector: (change) => change.date,
    }),
    grantInputs: fc.array(grantInputArbitrary, { maxLength: 5 }),
    entriesByDate: fc.uniqueArray(dayEntriesArbitrary, {
      maxLength: 120,
      size: 'max',
      selector: ([entry]) => entry.date,
    }),
  })
  .map(({ ruleChanges, grantInputs, entriesByDate }) =>
    grantInputs.reduce(
      addManualGrant,
      buildHistory({ rules: buildRules(ruleChanges), entries: entriesByDate.flat() }),
    ),
  );

/** The same histories at 8 hours throughout, where no amount is rounded. */
export const fixedDayHistoryArbitrary = historyArbitrary.map((history) => ({
  ...history,
  ruleSets: history.ruleSets.map((ruleSet) => ({ ...ruleSet, daily_hours: 8 })),
}));

/** Converts an API Amount of a fixed-day history to minutes. Null is 0. */
export function convertToMinutes(amount) {
  return amount ? (amount.days * 8 + amount.hours) * 60 + amount.minutes : 0;
}

/** Checks `predicate` on seeded samples of `arbitraries`. */
export function assertProperty(arbitraries, predicate) {
  fc.assert(fc.property(...arbitraries, predicate), { seed: 20_270_401, numRuns: 150 });
}
