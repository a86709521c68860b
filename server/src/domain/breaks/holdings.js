import {
  convertDaysToAmount,
  isZeroAmount,
  rescaleAmount,
  subtractAmount,
  ZERO_AMOUNT,
} from '../amounts.js';
import { findPartitionIndex } from '../sorting.js';
import { allocateDraws, getShortfallDays } from '../sources.js';

/**
 * What one Source holds under one plan. Unlike the ledger's SourcePool, a list of Holdings is
 * immutable, because many plans continue from it. It is in order of use and omits empty Sources.
 *
 * @typedef {object} Holding
 * @property {number} sourceIndex The index in `ledger.sources`.
 * @property {Amount} remaining
 *
 * @typedef {object} Outcome
 * @property {Holding[]} holdings
 * @property {Amount} expired
 * @property {boolean} isCovered False when a shortfall grew, which the save checks refuse.
 *
 * @typedef {import('../amounts.js').Amount} Amount
 */

const FNV_PRIME = 16_777_619;

const addToHash = (hash, value) => Math.imul(hash ^ value, FNV_PRIME);
const createOutcome = (holdings, expired = ZERO_AMOUNT) => ({ holdings, expired, isCovered: true });

function findInsertionIndex(holdings, sourceIndex) {
  return findPartitionIndex(holdings, (holding) => holding.sourceIndex < sourceIndex);
}

function applyGrant(holdings, { holding }) {
  const index = findInsertionIndex(holdings, holding.sourceIndex);
  return createOutcome(holdings.toSpliced(index, 0, holding));
}

function applyExpiry(holdings, { sourceIndex }) {
  const index = findInsertionIndex(holdings, sourceIndex);
  if (holdings[index]?.sourceIndex !== sourceIndex) return createOutcome(holdings);
  return createOutcome(holdings.toSpliced(index, 1), holdings[index].remaining);
}

function applyRuleChange(holdings, { daySeconds }) {
  if (holdings[0]?.remaining.daySeconds === daySeconds) return createOutcome(holdings);
  return createOutcome(
    holdings.map(({ sourceIndex, remaining }) => ({
      sourceIndex,
      remaining: rescaleAmount(remaining, daySeconds),
    })),
  );
}

function applyEntry(holdings, event) {
  const allocation = allocateDraws(holdings, event.amount);
  const drawnHoldings = allocation.draws
    .map(({ source: { sourceIndex, remaining }, amount }) => ({
      sourceIndex,
      remaining: subtractAmount(remaining, amount),
    }))
    .filter(({ remaining }) => !isZeroAmount(remaining));
  return {
    holdings: holdings.toSpliced(0, allocation.draws.length, ...drawnHoldings),
    expired: ZERO_AMOUNT,
    isCovered: getShortfallDays(allocation) <= getShortfallDays(event),
  };
}

function applySuggestedDay(holdings) {
  const { daySeconds } = holdings[0]?.remaining ?? ZERO_AMOUNT;
  return applyEntry(holdings, { amount: convertDaysToAmount(1, daySeconds), shortfall: null });
}

const CHANGE_HANDLERS = {
  expiry: applyExpiry,
  rule_change: applyRuleChange,
  grant: applyGrant,
  entry: applyEntry,
  suggested_day: applySuggestedDay,
};

/**
 * Applies one Change of a Forecast, or a change of type `suggested_day`.
 *
 * @returns {Outcome}
 */
export function applyChange(holdings, change) {
  return CHANGE_HANDLERS[change.type](holdings, change);
}

/** Returns a hash that equal lists of Holdings share. Unequal lists rarely do. */
export function hashHoldings(holdings) {
  let hash = 0;
  for (const { sourceIndex, remaining } of holdings) {
    hash = addToHash(
      addToHash(addToHash(hash, sourceIndex), remaining.halfDays),
      remaining.seconds,
    );
  }
  return hash;
}

function isSameHolding(left, right) {
  return (
    left === right ||
    (left.sourceIndex === right.sourceIndex &&
      left.remaining.halfDays === right.remaining.halfDays &&
      left.remaining.seconds === right.remaining.seconds)
  );
}

/** Tells whether two lists of Holdings of one date are equal. */
export function areHoldingsEqual(left, right) {
  return (
    left.length === right.length &&
    left.every((holding, index) => isSameHolding(holding, right[index]))
  );
}
