import { convertAmountToDays, getSmallerAmount, isZeroAmount, subtractAmount } from './amounts.js';
import { addYears, getEarliestDate, getLastOccurrence } from './dates.js';

/**
 * What leave is drawn from: a grant, or one part of an opening balance.
 *
 * @typedef {object} Source
 * @property {'grant' | 'opening_balance'} kind
 * @property {string} id The id of the grant or of the opening RuleSet.
 * @property {string} key Unique, also among the parts of one opening balance.
 * @property {string} date The first usable day.
 * @property {string} expiresOn The first unusable day.
 * @property {string} uncutExpiresOn What `expiresOn` would be without a job change.
 * @property {Amount} granted
 * @property {Amount} remaining Net of every entry, and therefore what expires.
 * @property {{date: string, amount: Amount}[]} balances What it held after each change.
 *
 * @typedef {import('./amounts.js').Amount} Amount
 */

/** Returns the first unusable day of a grant made on `grantDate`, ignoring any job change. */
export function getUncutExpiry(ruleSet, grantDate) {
  const expiresOn = addYears(grantDate, ruleSet.expiry_years);
  return ruleSet.expires_on_common_date && ruleSet.common_grant_date
    ? getLastOccurrence(ruleSet.common_grant_date, expiresOn)
    : expiresOn;
}

/** Creates an unused Source that ends with `employment` at the latest. */
export function createSource(employment, { kind, id, key, date, uncutExpiresOn, amount }) {
  return {
    kind,
    id,
    key,
    date,
    expiresOn: getEarliestDate([uncutExpiresOn, employment.nextStartDate]),
    uncutExpiresOn,
    granted: amount,
    remaining: amount,
    balances: [{ date, amount }],
  };
}

/** Tells whether leave on `date` may draw from `source`. */
export function isSourceValid(source, date) {
  return source.date <= date && date < source.expiresOn;
}

/** Returns what `source` holds at the end of `date`, on which it must be valid. */
export function getHeldAmount(source, date) {
  return source.balances.findLast((balance) => balance.date <= date).amount;
}

/**
 * Splits `amount` over the `remaining` of `sources`, which are in order of use and not empty. It
 * changes none of them. `shortfall` is what they do not cover, or null.
 */
export function allocateDraws(sources, amount) {
  const draws = [];
  let uncovered = amount;
  for (const source of sources) {
    const drawn = getSmallerAmount(uncovered, source.remaining);
    draws.push({ source, amount: drawn });
    uncovered = subtractAmount(uncovered, drawn);
    if (isZeroAmount(uncovered)) return { draws, shortfall: null };
  }
  return { draws, shortfall: uncovered };
}

/** Returns the decimal days of an entry that no Source covers. */
export function getShortfallDays({ shortfall }) {
  return shortfall ? convertAmountToDays(shortfall) : 0;
}
