import { readFileSync } from 'node:fs';
import {
  addYears,
  assignEmploymentIds,
  buildLedger,
  checkEntries,
  getBalance,
  listEvents,
  listGrants,
  listWorkdays,
} from '#src/domain/index.js';

export const UPDATED_AT = '2025-01-01T00:00:00.000Z';
export const HOLIDAY_LIST = JSON.parse(
  readFileSync(new URL('../../data/holidays.json', import.meta.url), 'utf8'),
);
export const HOLIDAYS = new Set(HOLIDAY_LIST.map((holiday) => holiday.date));

/**
 * Builds a RuleSet. The default is a statutory hire on 2024-10-01 with 8-hour days, who receives
 * 10 d on 2025-04-01, 11 d on 2026-04-01 and 12 d on 2027-04-01.
 */
export function buildRuleSet(fields = {}) {
  const hireDate = fields.hire_date ?? '2024-10-01';
  const effectiveFrom = fields.effective_from ?? hireDate;
  return {
    id: `rules-${effectiveFrom}`,
    effective_from: effectiveFrom,
    hire_date: hireDate,
    daily_hours: 8,
    round_up_daily_hours: false,
    workdays: [1, 2, 3, 4, 5],
    works_public_holidays: false,
    closure_dates: [],
    grant_scheme: 'statutory',
    custom_grants: [],
    common_grant_date: null,
    expires_on_common_date: false,
    expiry_years: 2,
    hourly_cap_days: 5,
    mandatory_leave_days: 5,
    opening_balance_days: 0,
    opening_balance_hours: 0,
    ...fields,
  };
}

/** Builds the fields of a custom scheme from `{monthsAfterHire: days}`. */
export function buildScheme(daysByMonths) {
  return {
    grant_scheme: 'custom',
    custom_grants: Object.entries(daysByMonths).map(([months, days]) => ({
      months_after_hire: Number(months),
      days,
    })),
  };
}

export const EMPTY_SCHEME = buildScheme({});

/** A national public servant hired in April. */
export const PUBLIC_SERVANT = {
  ...buildScheme({ 0: 15, 12: 20 }),
  hire_date: '2025-04-01',
  common_grant_date: '01-01',
  expires_on_common_date: true,
  daily_hours: 7.75,
  hourly_cap_days: null,
  mandatory_leave_days: 0,
  closure_dates: ['12-29', '12-30', '12-31', '01-01', '01-02', '01-03'],
};

/** Builds an entry, by default a full day of paid leave. Giving `hours` sets the unit. */
export function buildEntry(date, fields = {}) {
  const unit = fields.unit ?? (fields.hours ? 'hours' : 'full');
  return {
    id: `entry-${date}-${unit}`,
    date,
    type: 'paid',
    unit,
    hours: null,
    start_time: unit === 'hours' ? '09:00' : null,
    gcal_event_id: null,
    updated_at: UPDATED_AT,
    ...fields,
  };
}

/** Builds entries on the first `count` workdays from `firstDate`. */
export function buildEntries(firstDate, count, fields = {}) {
  const ruleSets = [buildRuleSet({ hire_date: firstDate })];
  return listWorkdays(ruleSets, HOLIDAYS, firstDate, addYears(firstDate, 1))
    .slice(0, count)
    .map((date) => buildEntry(date, fields));
}

/** Builds a manual grant, which is an override when `replacesGrantId` is given. */
export function buildManualGrant(date, days, replacesGrantId = null) {
  return {
    id: `manual-${date}`,
    date,
    days,
    note: null,
    replaces_grant_id: replacesGrantId,
    updated_at: UPDATED_AT,
  };
}

/** Returns a function that yields `<prefix>-1`, `<prefix>-2` and so on. */
export function createIdSequence(prefix) {
  let count = 0;
  return () => `${prefix}-${(count += 1)}`;
}

/** Builds a history from RuleSet fields. Its employments are `job-1`, `job-2` and so on. */
export function buildHistory({ rules = [{}], manualGrants = [], entries = [] } = {}) {
  const ruleSets = assignEmploymentIds([], rules.map(buildRuleSet), createIdSequence('job'));
  return { ruleSets, manualGrants, entries };
}

/** Builds the ledger of `buildHistory(records)`. */
export function replayRecords(today, records) {
  return buildLedger(buildHistory(records), today);
}

/** Runs the save checks for `entries` against `buildHistory(records)`. */
export function submitEntries(today, records, entries) {
  return checkEntries({ history: buildHistory(records), today, holidays: HOLIDAYS, entries });
}

/** Formats an API Amount as `9 d`, `9 d / 5 h` or `9 d / 4 h 45 min`. */
export function formatAmount({ days, hours, minutes }) {
  if (minutes > 0) return `${days} d / ${hours} h ${minutes} min`;
  return hours > 0 ? `${days} d / ${hours} h` : `${days} d`;
}

/** Returns the `remaining_*` fields of a Balance as an API Amount. */
export function getRemainingAmount(balance) {
  return {
    days: balance.remaining_days,
    hours: balance.remaining_hours,
    minutes: balance.remaining_minutes,
  };
}

/** Formats the balance as the calendar header shows it. */
export function formatBalance(ledger, asOf) {
  return formatAmount(getRemainingAmount(getBalance(ledger, asOf)));
}

/** Lists the first `count` grants as `[date, days]`. */
export function summarizeGrants(ledger, count) {
  return listGrants(ledger)
    .grants.slice(0, count)
    .map((grant) => [grant.date, grant.days]);
}

/** Lists the events of `type` as `[date, amount]`, oldest first. */
export function summarizeEvents(ledger, type) {
  return listEvents(ledger, { types: [type] })
    .events.map((event) => [event.date, formatAmount(event.amount)])
    .reverse();
}
