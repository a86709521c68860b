import {
  convertAmountToDays,
  convertDaysToAmount,
  isZeroAmount,
  rescaleAmount,
  ZERO_AMOUNT,
} from '../amounts.js';
import { MAX_DATE } from '../dates.js';
import { findPartitionIndex } from '../sorting.js';
import { SourcePool } from '../sourcePool.js';

/**
 * What one Source holds under one plan. Unlike the ledger's SourcePool, a list of Holdings is
 * immutable, because many plans continue from it. It is in order of use and omits empty Sources.
 *
 * @typedef {object} Holding
 * @property {number} sourceIndex The index in `ledger.sources`.
 * @property {Amount} amount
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
const getShortfallDays = (shortfall) => convertAmountToDays(shortfall ?? ZERO_AMOUNT);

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
  return createOutcome(holdings.toSpliced(index, 1), holdings[index].amount);
}

function applyRuleChange(holdings, { daySeconds }) {
  if (holdings[0]?.amount.daySeconds === daySeconds) return createOutcome(holdings);
  return createOutcome(
    holdings.map(({ sourceIndex, amount }) => ({
      sourceIndex,
      amount: rescaleAmount(amount, daySeconds),
    })),
  );
}

/** Copies the leading Holdings into a SourcePool: enough for one day, the most an entry draws. */
function loadPool(holdings, daySeconds) {
  const pool = new SourcePool();
  pool.setDayLength(daySeconds);
  const sources = [];
  for (const { sourceIndex, amount } of holdings) {
    // Sources with equal expiries stay in the order in which they are added.
    sources.push({ sourceIndex, remaining: amount, uncutExpiresOn: MAX_DATE, balances: [] });
    pool.addSource(sources.at(-1));
    if (convertAmountToDays(pool.getTotal()) >= 1) break;
  }
  return { pool, sources };
}

function applyEntry(holdings, { amount, shortfall: previousShortfall }) {
  const { pool, sources } = loadPool(holdings, amount.daySeconds);
  const { shortfall } = pool.drawAmount(amount);
  const leadingHoldings = sources
    .filter(({ remaining }) => !isZeroAmount(remaining))
    .map(({ sourceIndex, remaining }) => ({ sourceIndex, amount: remaining }));
  return {
    holdings: holdings.toSpliced(0, sources.length, ...leadingHoldings),
    expired: ZERO_AMOUNT,
    isCovered: getShortfallDays(shortfall) <= getShortfallDays(previousShortfall),
  };
}

function applySuggestedDay(holdings) {
  const { daySeconds } = holdings[0]?.amount ?? ZERO_AMOUNT;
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
  for (const { sourceIndex, amount } of holdings) {
    hash = addToHash(addToHash(addToHash(hash, sourceIndex), amount.halfDays), amount.seconds);
  }
  return hash;
}

function isSameHolding(left, right) {
  return (
    left === right ||
    (left.sourceIndex === right.sourceIndex &&
      left.amount.halfDays === right.amount.halfDays &&
      left.amount.seconds === right.amount.seconds)
  );
}

/** Tells whether two lists of Holdings of one date are equal. */
export function areHoldingsEqual(left, right) {
  return (
    left.length === right.length &&
    left.every((holding, index) => isSameHolding(holding, right[index]))
  );
}
