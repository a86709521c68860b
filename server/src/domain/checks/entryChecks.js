import {
  convertAmountToDays,
  SECONDS_PER_HOUR,
  serializeAmount,
  subtractAmount,
} from '../amounts.js';
import { findPeriod } from '../employments.js';
import { getHourlyLeaveHours, isLongerThanDay } from '../entries.js';
import { buildLedger } from '../ledger.js';
import { findEntryEvents } from '../readers/entries.js';
import { getYearUsage } from '../readers/usage.js';
import { getHoursCap } from '../ruleSets.js';
import { sliceByDate } from '../sorting.js';
import { getNonWorkingReason } from '../workdays.js';
import { findOverrunGrowth } from './overruns.js';
import { createBeforeRulesRefusal, createRefusal } from './refusals.js';

const EXCESS_HOURS = {
  getOverrun: (event) => event.excessHours,
  getSize: (event) => getHourlyLeaveHours(event.entry),
};

const SHORTFALL_DAYS = {
  getOverrun: (event) => (event.shortfall ? convertAmountToDays(event.shortfall) : 0),
  getSize: (event) => (event.isDeducted ? convertAmountToDays(event.amount) : 0),
};

function checkRuleSetInForce({ ledger, submittedEvents }) {
  const event = submittedEvents.find(({ ruleSet }) => ruleSet === null);
  return event ? createBeforeRulesRefusal(ledger.history.ruleSets, event.date) : null;
}

function checkHoursFitDay({ submittedEvents }) {
  const event = submittedEvents.find(
    ({ entry, amount }) =>
      entry.type !== 'holiday_work' && isLongerThanDay(entry, amount.daySeconds),
  );
  if (!event) return null;
  return createRefusal('hours_exceed_day', event.date, 'longer_than_day', {
    hours: event.entry.hours,
    dayHours: event.amount.daySeconds / SECONDS_PER_HOUR,
  });
}

function canShareDate(left, right) {
  return (left.unit === 'am' && right.unit === 'pm') || (left.unit === 'pm' && right.unit === 'am');
}

function checkDateIsFree({ ledger, submittedEvents }) {
  for (const { entry, date } of submittedEvents) {
    const conflictingEntry = sliceByDate(ledger.entryEvents, date, date)
      .map((event) => event.entry)
      .find((other) => other !== entry && !canShareDate(entry, other));
    if (conflictingEntry) {
      return createRefusal('date_conflict', date, 'date_has_entry', {
        conflictingEntryId: conflictingEntry.id,
        conflictingUnit: conflictingEntry.unit,
      });
    }
  }
  return null;
}

function checkHourlyCap(change) {
  const growth = findOverrunGrowth(change, EXCESS_HOURS);
  if (!growth) return null;
  const { submittedEvent, affectedEvent } = growth;
  const previousYear = findPeriod(change.previousLedger.grantYears, affectedEvent.date);
  return createRefusal('hourly_cap_reached', submittedEvent.date, 'hourly_cap', {
    hoursUsed: getYearUsage(previousYear).hoursUsed,
    hoursCap: getHoursCap(affectedEvent.ruleSet),
  });
}

/** Returns the employment's first grant if it is after `date` and no leave precedes it. */
function findPendingFirstGrant(ledger, { date, grantYear }) {
  const firstEvent = ledger.grantYears
    .filter(({ employment }) => employment === grantYear.employment)
    .flatMap((year) => getYearUsage(year).grantedEvents)[0];
  if (!firstEvent || firstEvent.date <= date) return null;
  const hasEarlierGrants = firstEvent.grant.scheduledGrant?.sequenceNumber > 1;
  return hasEarlierGrants ? null : firstEvent.grant;
}

function checkBalance(change) {
  const growth = findOverrunGrowth(change, SHORTFALL_DAYS);
  if (!growth) return null;
  const { submittedEvent, affectedEvent } = growth;
  const refuseEntry = (reason, facts) =>
    createRefusal('insufficient_balance', submittedEvent.date, reason, facts);

  if (affectedEvent !== submittedEvent) {
    return refuseEntry('later_entry_uncovered', { laterEntryDate: affectedEvent.date });
  }
  const firstGrant = findPendingFirstGrant(change.ledger, submittedEvent);
  if (firstGrant) return refuseEntry('before_first_grant', { firstGrantDate: firstGrant.date });
  const available = subtractAmount(submittedEvent.amount, submittedEvent.shortfall);
  return refuseEntry('balance_too_low', { available: serializeAmount(available) });
}

function checkNonWorkingConfirmed({ submittedEvents, holidays }) {
  for (const { entry, date, ruleSet, isDeducted } of submittedEvents) {
    if (!isDeducted || entry.confirm_non_working) continue;
    const reason = getNonWorkingReason(ruleSet, holidays, date);
    if (reason) return createRefusal('confirmation_required', date, reason);
  }
  return null;
}

/** In order of precedence. Confirmation is last, so nobody confirms an entry that is then refused. */
const ENTRY_CHECKS = [
  checkRuleSetInForce,
  checkHoursFitDay,
  checkDateIsFree,
  checkHourlyCap,
  checkBalance,
  checkNonWorkingConfirmed,
];

/**
 * Checks `entries` as one change to `history`, in which an entry with a stored id is an update.
 * Returns the first check's Refusal, or else the ledger with the change in place.
 */
export function checkEntries({ history, today, holidays, entries }) {
  const submittedIds = new Set(entries.map((entry) => entry.id));
  const unchangedEntries = history.entries.filter((entry) => !submittedIds.has(entry.id));
  const ledger = buildLedger({ ...history, entries: [...unchangedEntries, ...entries] }, today);
  const change = {
    ledger,
    previousLedger: buildLedger(history, today, ledger.coveredThrough),
    submittedEvents: findEntryEvents(ledger, submittedIds),
    holidays,
  };

  for (const runCheck of ENTRY_CHECKS) {
    const refusal = runCheck(change);
    if (refusal) return { refusal, ledger: null };
  }
  return { refusal: null, ledger };
}
