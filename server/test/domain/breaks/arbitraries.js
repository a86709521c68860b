import * as fc from 'fast-check';
import { addDays, addYears } from '#src/domain/index.js';
import { buildEntry, buildManualGrant } from '../builders.js';

// Small calendars in which grants, expiries, rule changes and entries crowd around one window.

const FROM = '2027-06-07';

const createDateArbitrary = (min, max) =>
  fc.integer({ min, max }).map((offset) => addDays(FROM, offset));
const nearbyDate = fc.noBias(createDateArbitrary(-5, 22));
const createRecordsArbitrary = (item, constraints) =>
  fc.uniqueArray(item, { ...constraints, selector: ({ date }) => date });

const workPattern = {
  daily_hours: fc.constantFrom(8, 8, 7.75, 6, 4),
  workdays: fc.constantFrom(
    [1, 2, 3, 4, 5],
    [1, 2, 3, 4, 5],
    [0, 1, 2, 3, 4, 5, 6],
    [2, 4, 6],
    [3],
  ),
  works_public_holidays: fc.constantFrom(false, false, true),
  closure_dates: fc.uniqueArray(
    nearbyDate.map((date) => date.slice(5)),
    { maxLength: 2 },
  ),
};

/** A one-year expiry puts new grants ahead of older ones in the order of use. */
const laterRules = fc.record({
  date: nearbyDate,
  fields: fc.record({ ...workPattern, expiry_years: fc.constantFrom(1, 2) }),
  isJobChange: fc.constantFrom(false, false, false, true),
  openingDays: fc.constantFrom(0, 1.5, 3),
});

function buildRules([firstFields, changes]) {
  const rules = [{ ...firstFields, hire_date: '2020-04-01' }];
  const sortedChanges = changes.toSorted((left, right) => left.date.localeCompare(right.date));
  for (const { date, fields, isJobChange, openingDays } of sortedChanges) {
    rules.push({
      ...fields,
      effective_from: date,
      hire_date: isJobChange ? date : rules.at(-1).hire_date,
      opening_balance_days: isJobChange ? openingDays : 0,
    });
  }
  return rules;
}

/** A grant from two years ago expires near the window. */
const manualGrant = fc
  .tuple(
    nearbyDate,
    fc.constantFrom(-2, -2, -1, 0),
    fc.constantFrom(1, 2, 0.5, 1.5, 0.375, 1.625, 2.875, 3, 6),
  )
  .map(([date, yearOffset, days]) => buildManualGrant(addYears(date, yearOffset), days));

const entriesOfDate = fc.record({
  date: fc.oneof(
    { arbitrary: nearbyDate, weight: 4 },
    { arbitrary: createDateArbitrary(23, 500), weight: 1 },
  ),
  type: fc.constantFrom('paid', 'paid', 'planned', 'special', 'comp_off', 'holiday_work'),
  units: fc.constantFrom(
    [{ unit: 'full' }],
    [{ unit: 'full' }],
    [{ unit: 'am' }],
    [{ unit: 'am' }, { unit: 'pm' }],
    [{ hours: 3 }],
    [{ hours: 8 }],
  ),
});

function buildEntriesOfDate({ date, type, units }) {
  return units.map((fields) => buildEntry(date, { type, ...fields }));
}

/** Generates the argument of `buildRequest`. Its entries may have shortfalls. */
export const smallScenario = fc.record({
  rules: fc
    .tuple(fc.record(workPattern), createRecordsArbitrary(laterRules, { maxLength: 2 }))
    .map(buildRules),
  manualGrants: createRecordsArbitrary(manualGrant, { minLength: 1, maxLength: 7 }),
  entries: createRecordsArbitrary(entriesOfDate, { maxLength: 6 }).map((days) =>
    days.flatMap(buildEntriesOfDate),
  ),
  holidays: fc.array(nearbyDate, { maxLength: 4 }).map((dates) => new Set(dates)),
  excludedDates: fc.array(nearbyDate, { maxLength: 2 }),
  today: createDateArbitrary(-10, 2),
  from: fc.constant(FROM),
  to: createDateArbitrary(8, 16),
  maxLeaveDays: fc.integer({ min: 1, max: 6 }),
  minBreakDays: fc.constantFrom(1, 3, 3, 4, 5, 9),
});
