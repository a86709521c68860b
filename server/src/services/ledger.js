import * as domain from '#src/domain/index.js';
import { InvalidFieldError } from '#src/errors.js';
import { assertDateInRange, getToday } from './dates.js';

/** Reads the user's history and replays it, through `asOf` if that is given. */
export async function loadLedger(dependencies, user, asOf) {
  const today = getToday(dependencies, user);
  if (asOf) assertDateInRange('as_of', asOf, today);
  const history = await dependencies.repositories.history.getHistory(user.id);
  return domain.buildLedger(history, today, asOf);
}

/** Returns today's balance within `runUserWrite`, with the changes made so far. */
export async function loadFreshBalance({ repositories, user, today }) {
  const history = await repositories.history.getHistory(user.id);
  return domain.getBalance(domain.buildLedger(history, today));
}

/** Returns the balance on `asOf`, or today. */
export async function getBalance(dependencies, user, asOf) {
  return domain.getBalance(await loadLedger(dependencies, user, asOf), asOf);
}

/** Returns the balance on `asOf`, or today, with the grants and bookings behind it. */
export async function getBalanceBreakdown(dependencies, user, asOf) {
  return domain.getBalanceBreakdown(await loadLedger(dependencies, user, asOf), asOf);
}

/** Returns `{ events, next_cursor }`: one page of the timeline, newest first. */
export async function getEvents(dependencies, user, { types, cursor, limit }) {
  if (cursor && !domain.isValidEventCursor(cursor))
    throw new InvalidFieldError('cursor', 'invalid');
  return domain.listEvents(await loadLedger(dependencies, user), { types, cursor, limit });
}

/** Returns `{ grant_years }`, newest first. */
export async function getStats(dependencies, user) {
  return { grant_years: domain.listGrantYears(await loadLedger(dependencies, user)) };
}
