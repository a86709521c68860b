import { negateAmount, sumAsDays } from '../amounts.js';
import { MAX_DATE } from '../dates.js';
import { findEntryEvents } from './entries.js';

/** Lists the events of holiday work and compensatory days off that have a RuleSet. */
export function listCompEvents(ledger) {
  return ledger.entryEvents.filter(
    ({ entry, ruleSet }) => ruleSet && (entry.type === 'holiday_work' || entry.type === 'comp_off'),
  );
}

function getNetCompDays(compEvents, employment, throughDate = MAX_DATE) {
  const signedAmounts = compEvents
    .filter((event) => event.grantYear.employment === employment && event.date <= throughDate)
    .map(({ entry, amount }) => (entry.type === 'comp_off' ? negateAmount(amount) : amount));
  return sumAsDays(signedAmounts);
}

/** Returns the employment's holiday work less its compensatory days off, and never below 0. */
export function getCompOutstanding(compEvents, employment, throughDate) {
  return Math.max(0, getNetCompDays(compEvents, employment, throughDate));
}

/** Lists the warnings for the entries in `entryIds`, which `ledger` already contains. */
export function listWarningCodes(ledger, entryIds) {
  const employments = new Set(
    findEntryEvents(ledger, entryIds)
      .filter((event) => event.entry.type === 'comp_off' && event.ruleSet)
      .map((event) => event.grantYear.employment),
  );
  const isOverdrawn = [...employments].some(
    (employment) => getNetCompDays(listCompEvents(ledger), employment) < 0,
  );
  return isOverdrawn ? ['no_comp_outstanding'] : [];
}
