import {
  getSmallerAmount,
  serializeAmount,
  subtractAmount,
  sumAmounts,
  sumDecimalDays,
  ZERO_AMOUNT,
} from '../amounts.js';
import { findPeriod } from '../employments.js';
import { isPositiveGrantEvent } from '../grants.js';
import { buildLedger } from '../ledger.js';
import { findRuleSet, getDaySeconds, getHoursCap } from '../ruleSets.js';
import { findPartitionIndex } from '../sorting.js';
import { getHeldAmount, isSourceValid } from '../sources.js';
import { getNetCompDays } from './compensatoryDays.js';
import { serializeEntry } from './entries.js';
import { serializeEvent } from './events.js';
import { serializeSourceBalance } from './sources.js';
import { getYearUsage, sumEventAmounts } from './usage.js';

const COUNTERS_BEFORE_RULES = {
  hours_used_year: 0,
  hours_cap: 0,
  usage_rate: 0,
  comp_outstanding: 0,
  shortfall_count: 0,
};

/** Returns the ledger to read for `asOf`. For a past date, later entries are left out. */
function getLedgerAsOf(ledger, asOf) {
  const { history, today, coveredThrough } = ledger;
  if (asOf > coveredThrough) return buildLedger(history, today, asOf);
  if (asOf >= today) return ledger;
  const entries = history.entries.filter((entry) => entry.date <= asOf);
  return buildLedger({ ...history, entries }, today);
}

/** Returns what each Source holds on `asOf`, and how much of that `bookedEvents` reserve. */
function listSourceBalances(sources, bookedEvents, asOf) {
  const drawnAmounts = new Map(sources.map((source) => [source, []]));
  for (const { draws } of bookedEvents) {
    for (const { source, amount } of draws) drawnAmounts.get(source)?.push(amount);
  }
  return sources.map((source) => {
    const held = getHeldAmount(source, asOf);
    const reserved = getSmallerAmount(sumAmounts(drawnAmounts.get(source), held.daySeconds), held);
    return { source, held, reserved, remaining: subtractAmount(held, reserved) };
  });
}

function filterToFirstDate(events) {
  return events.filter((event) => event.date === events[0].date);
}

/** Collects what both the balance and its breakdown are read from. */
function createSnapshot(fullLedger, asOf) {
  const ledger = getLedgerAsOf(fullLedger, asOf);
  const ruleSet = findRuleSet(ledger.history.ruleSets, asOf);
  const grantYear = findPeriod(ledger.grantYears, asOf);
  const isHeld = (source) => isSourceValid(source, asOf);
  const laterEvents = ledger.events.slice(
    findPartitionIndex(ledger.events, (event) => event.date <= asOf),
  );
  const bookedEvents = (grantYear?.leaveEvents ?? []).filter(
    (event) => event.date > asOf && event.draws.some((draw) => isHeld(draw.source)),
  );
  return {
    ledger,
    asOf,
    ruleSet,
    grantYear,
    laterEvents,
    bookedEvents,
    sourceBalances: listSourceBalances(ledger.sources.filter(isHeld), bookedEvents, asOf),
    nextExpiryEvents: filterToFirstDate(
      laterEvents.filter((event) => event.type === 'expiry' && isHeld(event.source)),
    ),
    nextGrantEvents: filterToFirstDate(laterEvents.filter(isPositiveGrantEvent)),
  };
}

/** Totals `held`, `reserved` or `remaining` over the valid Sources. */
function serializeTotal({ sourceBalances, ruleSet }, field) {
  const amounts = sourceBalances.map((balance) => balance[field]);
  return serializeAmount(ruleSet ? sumAmounts(amounts, getDaySeconds(ruleSet)) : ZERO_AMOUNT);
}

function serializeCounters({ ledger, ruleSet, grantYear }) {
  if (!ruleSet) return COUNTERS_BEFORE_RULES;
  const { hoursUsed, usageRate } = getYearUsage(grantYear);
  return {
    hours_used_year: hoursUsed,
    hours_cap: getHoursCap(ruleSet),
    usage_rate: usageRate,
    comp_outstanding: Math.max(0, getNetCompDays(ledger).byEmployment.get(grantYear.employment)),
    shortfall_count: ledger.entryEvents.filter((event) => event.shortfall).length,
  };
}

function serializeNextExpiry(events) {
  if (events.length === 0) return null;
  const amount = sumEventAmounts(events);
  return { expires_on: events[0].date, amount: serializeAmount(amount) };
}

function serializeNextGrant(events) {
  if (events.length === 0) return null;
  return { date: events[0].date, days: sumDecimalDays(events.map((event) => event.grant.days)) };
}

function serializeBalance(snapshot) {
  const remaining = serializeTotal(snapshot, 'remaining');
  return {
    as_of: snapshot.asOf,
    remaining_days: remaining.days,
    remaining_hours: remaining.hours,
    remaining_minutes: remaining.minutes,
    reserved_amount: serializeTotal(snapshot, 'reserved'),
    ...serializeCounters(snapshot),
    next_expiry: serializeNextExpiry(snapshot.nextExpiryEvents),
    next_grant: serializeNextGrant(snapshot.nextGrantEvents),
  };
}

/** Returns the API's Balance. From today on, leave booked later in the same grant year counts. */
export function getBalance(ledger, asOf = ledger.today) {
  return serializeBalance(createSnapshot(ledger, asOf));
}

/** Returns the API's BalanceBreakdown. */
export function getBalanceBreakdown(ledger, asOf = ledger.today) {
  const snapshot = createSnapshot(ledger, asOf);
  const upcomingEvents = new Set([...snapshot.nextExpiryEvents, ...snapshot.nextGrantEvents]);
  return {
    balance: serializeBalance(snapshot),
    held_amount: serializeTotal(snapshot, 'held'),
    sources: snapshot.sourceBalances.map(({ source, remaining }) =>
      serializeSourceBalance(source, remaining),
    ),
    booked_entries: snapshot.bookedEvents.map(serializeEntry),
    upcoming_events: snapshot.laterEvents
      .filter((event) => upcomingEvents.has(event))
      .map((event) => serializeEvent(event, ledger.today)),
  };
}
