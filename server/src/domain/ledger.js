import { addYears, getLatestDate } from './dates.js';
import { listEmployments } from './employments.js';
import { sortEntries } from './entries.js';
import { resolveGrants } from './grants.js';
import { createGrantYears } from './grantYears.js';
import { splitOpeningBalance } from './openingBalance.js';
import { replayTimeline } from './replay.js';
import { compareStrings } from './sorting.js';
import { listSteps } from './timeline.js';

/** Automatic grants are listed this many years past today. */
export const FORECAST_YEARS = 3;

/**
 * The result of replaying a history. Every figure that a user sees is read from it.
 *
 * @typedef {object} Ledger
 * @property {{ruleSets: object[], manualGrants: object[], entries: object[]}} history
 * @property {string} today
 * @property {string} listedThrough Today or the date of the last record, whichever is later.
 * @property {string} coveredThrough The last date for which a balance can be read.
 * @property {import('./grantYears.js').GrantYear[]} grantYears Oldest first.
 * @property {import('./grants.js').Grant[]} grants Oldest first.
 * @property {import('./sources.js').Source[]} sources In order of use.
 * @property {import('./replay.js').LedgerEvent[]} events Oldest first.
 * @property {import('./replay.js').LedgerEvent[]} entryEvents The events of type `entry`.
 */

/**
 * Replays `history` in date order, through `throughDate`, the last record and the forecast period.
 *
 * @returns {Ledger}
 */
export function buildLedger(history, today, throughDate = today) {
  const { ruleSets, manualGrants } = history;
  const entries = sortEntries(history.entries);
  const lastFixedDate = getLatestDate([
    today,
    entries.at(-1)?.date ?? today,
    ...ruleSets.map((ruleSet) => ruleSet.effective_from),
  ]);
  const coveredThrough = getLatestDate([
    lastFixedDate,
    throughDate,
    addYears(today, FORECAST_YEARS),
    ...manualGrants.map((grant) => grant.date),
  ]);
  // The balance after a coming expiry includes the grants that are made before it.
  const maxExpiryYears = Math.max(0, ...ruleSets.map((ruleSet) => ruleSet.expiry_years));
  const scheduledThrough = addYears(coveredThrough, maxExpiryYears);

  const employments = listEmployments(ruleSets);
  const { grants, schedules } = resolveGrants(employments, manualGrants, scheduledThrough);
  const grantYears = employments.flatMap((employment) =>
    createGrantYears(employment, schedules.get(employment), scheduledThrough),
  );
  const openingBalances = employments
    .map((employment) => splitOpeningBalance(employment, schedules.get(employment)))
    .filter((parts) => parts.length > 0);
  const steps = listSteps({ employments, grantYears, grants, openingBalances });
  const { events, entryEvents, sources } = replayTimeline(steps, entries);

  // An override is listed on the date of its automatic grant, not on its stored date.
  const manualGrantDates = grants.filter((grant) => grant.manualGrant).map((grant) => grant.date);
  return {
    history,
    today,
    listedThrough: getLatestDate([lastFixedDate, ...manualGrantDates]),
    coveredThrough,
    grantYears,
    grants,
    sources: sources.sort((left, right) =>
      compareStrings(left.uncutExpiresOn, right.uncutExpiresOn),
    ),
    events,
    entryEvents,
  };
}
