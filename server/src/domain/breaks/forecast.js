import { isZeroAmount } from '../amounts.js';
import { addDays, getLatestDate } from '../dates.js';
import { getDaySeconds } from '../ruleSets.js';
import { compareStrings, sliceByDate } from '../sorting.js';
import { getHeldAmount, isSourceValid } from '../sources.js';
import { STEP_ORDER } from '../timeline.js';

/**
 * The part of the ledger that a plan can affect.
 *
 * @typedef {object} Forecast
 * @property {import('./holdings.js').Holding[]} holdings At the start of the window.
 * @property {Change[]} changes In replay order, through the window and the last booked leave.
 * @property {string} lastExpiryDate The latest `expires_on` that is an expiry within the window.
 *
 * @typedef {object} Change Beside these fields, it has those that its handler reads.
 * @property {'expiry' | 'rule_change' | 'grant' | 'entry'} type
 * @property {string} date
 */

function listHoldings(ledger, date) {
  return ledger.sources
    .flatMap((source, sourceIndex) =>
      isSourceValid(source, date) ? { sourceIndex, remaining: getHeldAmount(source, date) } : [],
    )
    .filter(({ remaining }) => !isZeroAmount(remaining));
}

function listSourceChanges({ date, expiresOn, granted }, sourceIndex) {
  if (isZeroAmount(granted)) return [];
  return [
    { type: 'grant', date, holding: { sourceIndex, remaining: granted } },
    { type: 'expiry', date: expiresOn, sourceIndex },
  ];
}

function createRuleChange(ruleSet) {
  return { type: 'rule_change', date: ruleSet.effective_from, daySeconds: getDaySeconds(ruleSet) };
}

function compareChanges(left, right) {
  return compareStrings(left.date, right.date) || STEP_ORDER[left.type] - STEP_ORDER[right.type];
}

/**
 * Reads the Forecast for a window from a ledger that covers it.
 *
 * @returns {Forecast}
 */
export function buildForecast(ledger, { from, to }) {
  // `expires_on` is the first unusable day, so leave that is usable until `to` expires a day later.
  const lastExpiryDate = addDays(to, 1);
  const bookings = sliceByDate(ledger.entryEvents, from).filter((event) => event.isDeducted);
  const lastDate = getLatestDate([lastExpiryDate, bookings.at(-1)?.date ?? to]);
  const changes = [
    ...ledger.sources.flatMap(listSourceChanges),
    ...ledger.history.ruleSets.map(createRuleChange),
    ...bookings,
  ];
  return {
    holdings: listHoldings(ledger, addDays(from, -1)),
    changes: sliceByDate(changes.sort(compareChanges), from, lastDate),
    lastExpiryDate,
  };
}
