import { listSubtotals, negateAmount, sumAsDays } from '../amounts.js';
import { findEntryEvents } from './entries.js';

function getSignedAmount({ entry, amount }) {
  return entry.type === 'comp_off' ? negateAmount(amount) : amount;
}

/**
 * Returns holiday work less compensatory days off, which may be negative: `byEmployment` in total,
 * and `byGrantYear` from the start of the employment to the end of that year.
 */
export function getNetCompDays({ grantYears }) {
  const byEmployment = new Map();
  const byGrantYear = new Map();
  let subtotals = [];
  for (const grantYear of grantYears) {
    const carriedOver = byEmployment.has(grantYear.employment) ? subtotals : [];
    subtotals = listSubtotals([...carriedOver, ...grantYear.compEvents.map(getSignedAmount)]);
    const netDays = sumAsDays(subtotals);
    byEmployment.set(grantYear.employment, netDays);
    byGrantYear.set(grantYear, netDays);
  }
  return { byEmployment, byGrantYear };
}

/** Lists the warnings for the entries in `entryIds`, which `ledger` already contains. */
export function listWarningCodes(ledger, entryIds) {
  const { byEmployment } = getNetCompDays(ledger);
  const isOverdrawn = findEntryEvents(ledger, entryIds).some(
    ({ entry, grantYear }) =>
      entry.type === 'comp_off' && grantYear && byEmployment.get(grantYear.employment) < 0,
  );
  return isOverdrawn ? ['no_comp_outstanding'] : [];
}
