import { SECONDS_PER_HOUR, serializeAmount, subtractAmount } from '../amounts.js';
import { findPeriod } from '../employments.js';
import { isLongerThanDay, sortEntries } from '../entries.js';
import { buildLedger } from '../ledger.js';
import { findEntryEvents } from '../readers/entries.js';
import { getYearUsage } from '../readers/usage.js';
import { getHoursCap } from '../ruleSets.js';
import { findPartitionIndex, sliceByDate } from '../sorting.js';
import { getShortfallDays } from '../sources.js';
import { getNonWorkingReason } from '../workdays.js';
import { createBeforeRulesRefusal, createRefusal } from './refusals.js';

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

function checkDateConflict({ ledger, submittedEvents }) {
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

/** Returns the first entry event for which `getValue` is larger with the change than without it. */
function findFirstIncrease({ ledger, baseline }, getValue) {
  const listPositiveEvents = ({ entryEvents }) =>
    entryEvents.filter((event) => getValue(event) > 0);
  const events = listPositiveEvents(ledger);
  if (events.length === 0) return undefined;
  const previousValues = new Map(
    listPositiveEvents(baseline.getLedger()).map((event) => [event.entry.id, getValue(event)]),
  );
  return events.find((event) => getValue(event) > (previousValues.get(event.entry.id) ?? 0));
}

function checkHourlyCap(change) {
  const affectedEvent = findFirstIncrease(change, (event) => event.excessHours);
  if (!affectedEvent) return null;
  const submittedEvent = change.submittedEvents.at(-1);
  const previousYear = findPeriod(change.baseline.getLedger().grantYears, affectedEvent.date);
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
  const affectedEvent = findFirstIncrease(change, getShortfallDays);
  if (!affectedEvent) return null;
  const submittedEvent = change.submittedEvents.at(-1);
  const refuseEntry = (reason, messageValues) =>
    createRefusal('insufficient_balance', submittedEvent.date, reason, messageValues);

  if (affectedEvent !== submittedEvent) {
    return refuseEntry('later_entry_uncovered', { laterEntryDate: affectedEvent.date });
  }
  const firstGrant = findPendingFirstGrant(change.ledger, submittedEvent);
  if (firstGrant) return refuseEntry('before_first_grant', { firstGrantDate: firstGrant.date });
  const available = subtractAmount(submittedEvent.amount, submittedEvent.shortfall);
  return refuseEntry('balance_too_low', { available: serializeAmount(available) });
}

function checkNonWorkingConfirmed({ submittedEvents }, holidays) {
  for (const { entry, date, ruleSet, isDeducted } of submittedEvents) {
    if (!isDeducted || entry.confirm_non_working) continue;
    const reason = getNonWorkingReason(ruleSet, holidays, date);
    if (reason) return createRefusal('confirmation_required', date, reason);
  }
  return null;
}

/** In order of precedence. The last two attribute a failure to the last submitted entry. */
const ENTRY_CHECKS = [
  checkRuleSetInForce,
  checkHoursFitDay,
  checkDateConflict,
  checkHourlyCap,
  checkBalance,
];

function findRefusal(change) {
  for (const runCheck of ENTRY_CHECKS) {
    const refusal = runCheck(change);
    if (refusal) return refusal;
  }
  return null;
}

/** The state before a change. Only a shortfall or excess needs its ledger, which is built lazily. */
function createBaseline(history, today, throughDate) {
  let ledger;
  return { history, today, getLedger: () => (ledger ??= buildLedger(history, today, throughDate)) };
}

/** Replays the history of `baseline` with `entries` in place. */
function replayChange(baseline, entries) {
  const { history, today } = baseline;
  const submittedIds = new Set(entries.map((entry) => entry.id));
  const unchangedEntries = history.entries.filter((entry) => !submittedIds.has(entry.id));
  const ledger = buildLedger({ ...history, entries: [...unchangedEntries, ...entries] }, today);
  return { ledger, baseline, submittedEvents: findEntryEvents(ledger, submittedIds) };
}

/** Bisects for the shortest refused prefix of `sortedEntries`, whose last entry is the cause. */
function findEarliestRefusal(baseline, sortedEntries) {
  const checkPrefix = (length) =>
    findRefusal(replayChange(baseline, sortedEntries.slice(0, length)));
  const shorterLengths = sortedEntries.slice(1).map((_, index) => index + 1);
  const acceptedCount = findPartitionIndex(shorterLengths, (length) => !checkPrefix(length));
  return checkPrefix(acceptedCount + 1);
}

/**
 * Checks `entries` as one change to `history`, in which an entry with a stored id is an update.
 * Returns the Refusal of the first entry, in date order, that cannot be saved with those before it,
 * or else the ledger with the change in place.
 */
export function checkEntries({ history, today, holidays, entries }) {
  const sortedEntries = sortEntries(entries);
  const baseline = createBaseline(history, today, sortedEntries.at(-1)?.date);
  const change = replayChange(baseline, sortedEntries);
  // Confirmation is last, so that nobody confirms a change that is then refused.
  const refusal = findRefusal(change)
    ? findEarliestRefusal(baseline, sortedEntries)
    : checkNonWorkingConfirmed(change, holidays);
  return { refusal, ledger: refusal ? null : change.ledger };
}
