import { isZeroAmount, sumAmounts } from './amounts.js';
import { MAX_DATE } from './dates.js';
import { getEntryAmount, getHourlyLeaveHours, isCompensatory, isPaidLeave } from './entries.js';
import { getDaySeconds, getHoursCap } from './ruleSets.js';
import { SourcePool } from './sourcePool.js';

/**
 * One line of the ledger. Beside these fields, an event has those that its `apply` function adds.
 *
 * @typedef {object} LedgerEvent
 * @property {'expiry' | 'rule_change' | 'carryover' | 'opening_balance' | 'grant' | 'entry'} type
 * @property {string} date
 * @property {?Amount} amount Null for a rule change, and for a record that counts towards nothing.
 * @property {Amount} balanceAfter
 *
 * @typedef {import('./amounts.js').Amount} Amount
 */

const NO_DRAWS = { draws: [], shortfall: null };

function appendEvent({ events, grantYear }, event) {
  events.push(event);
  if (!grantYear) return;
  grantYear.closingBalance = event.balanceAfter;
  if (event.type !== 'entry') grantYear.stepEvents.push(event);
  else if (event.isDeducted) grantYear.leaveEvents.push(event);
  else if (isCompensatory(event.entry)) grantYear.compEvents.push(event);
}

function appendStepEvent(state, { type, date, key }, amount, details) {
  appendEvent(state, { type, date, key, amount, balanceAfter: state.pool.getTotal(), ...details });
}

function receiveSource(state, source) {
  state.sources.push(source);
  state.pool.addSource(source);
}

function applyExpiry(state, step) {
  const source = step.subject;
  if (isZeroAmount(source.remaining)) return;
  state.pool.removeSource(source);
  appendStepEvent(state, step, source.remaining, { source });
}

function applyGrantYear(state, step) {
  state.grantYear = step.subject;
  state.hoursUsed = 0;
}

function applyRuleChange(state, step) {
  const previousRuleSet = state.ruleSet;
  const ruleSet = step.subject;
  state.ruleSet = ruleSet;
  state.daySeconds = getDaySeconds(ruleSet);
  state.pool.setDayLength(state.daySeconds, step.date);
  if (!previousRuleSet) return;
  const isJobChange = ruleSet.hire_date !== previousRuleSet.hire_date;
  appendStepEvent(state, step, null, { ruleSet, isJobChange });
}

function applyCarryover(state, step) {
  const amount = state.pool.getTotal();
  if (isZeroAmount(amount)) return;
  appendStepEvent(state, step, amount, { source: state.pool.getNewestSource() });
}

function applyOpeningBalance(state, step) {
  const parts = step.subject;
  for (const part of parts) receiveSource(state, part);
  const amount = sumAmounts(parts.map((part) => part.granted));
  appendStepEvent(state, step, amount, { ruleSet: state.ruleSet });
}

function applyGrant(state, step) {
  const grant = step.subject;
  if (grant.source) receiveSource(state, grant.source);
  appendStepEvent(state, step, grant.source?.granted ?? null, { grant });
}

/** Adds `hours` to the grant year's running total and returns the part of them past the cap. */
function countExcessHours(state, hours) {
  if (hours === 0) return 0;
  state.hoursUsed += hours;
  const hoursCap = getHoursCap(state.ruleSet) ?? Infinity;
  return Math.min(hours, Math.max(0, state.hoursUsed - hoursCap));
}

function applyEntry(state, entry) {
  const { pool, ruleSet, grantYear } = state;
  const amount = ruleSet ? getEntryAmount(entry, state.daySeconds) : null;
  const isDeducted = ruleSet !== null && isPaidLeave(entry);
  const { draws, shortfall } = isDeducted ? pool.drawAmount(amount, entry.date) : NO_DRAWS;
  const event = {
    type: 'entry',
    date: entry.date,
    amount,
    balanceAfter: pool.getTotal(),
    entry,
    ruleSet,
    grantYear,
    isDeducted,
    draws,
    shortfall,
    excessHours: isDeducted ? countExcessHours(state, getHourlyLeaveHours(entry)) : 0,
  };
  appendEvent(state, event);
  state.entryEvents.push(event);
}

const STEP_HANDLERS = {
  expiry: applyExpiry,
  grant_year: applyGrantYear,
  rule_change: applyRuleChange,
  carryover: applyCarryover,
  opening_balance: applyOpeningBalance,
  grant: applyGrant,
};

/**
 * Replays `steps` and `entries`, both in order. It fills in the Sources and GrantYears that the
 * steps refer to, and returns the events and the Sources as they were received.
 */
export function replayTimeline(steps, entries) {
  const state = {
    pool: new SourcePool(),
    ruleSet: null,
    daySeconds: 0,
    grantYear: null,
    hoursUsed: 0,
    sources: [],
    events: [],
    entryEvents: [],
  };

  let stepIndex = 0;
  function applyStepsThrough(date) {
    for (; stepIndex < steps.length && steps[stepIndex].date <= date; stepIndex += 1) {
      STEP_HANDLERS[steps[stepIndex].type](state, steps[stepIndex]);
    }
  }
  for (const entry of entries) {
    applyStepsThrough(entry.date);
    applyEntry(state, entry);
  }
  applyStepsThrough(MAX_DATE);

  return { events: state.events, entryEvents: state.entryEvents, sources: state.sources };
}
