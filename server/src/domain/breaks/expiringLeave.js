import { convertAmountToDays } from '../amounts.js';
import { compareStrings, sliceByDate } from '../sorting.js';
import { applyChange } from './holdings.js';

/** Lists the days lost at each expiry within the window, zero included, with `leaveDates` booked. */
function listLosses(forecast, leaveDates) {
  // The sort is stable, so a suggested day follows the other Changes of its date.
  const changes = [
    ...sliceByDate(forecast.changes, undefined, forecast.lastExpiryDate),
    ...leaveDates.map((date) => ({ type: 'suggested_day', date })),
  ].sort((left, right) => compareStrings(left.date, right.date));

  const losses = [];
  let { holdings } = forecast;
  for (const change of changes) {
    const outcome = applyChange(holdings, change);
    holdings = outcome.holdings;
    if (change.type === 'expiry') {
      losses.push({ expiresOn: change.date, days: convertAmountToDays(outcome.expired) });
    }
  }
  return losses;
}

/**
 * Returns, for each break, the first expiry within the window that it reduces once the breaks
 * before it are booked, or null. Leave that an earlier break already uses is not expiring.
 *
 * @param {import('./forecast.js').Forecast} forecast
 * @param {string[][]} leaveDatesByBreak In date order.
 * @returns {Array<?string>}
 */
export function listReducedExpiries(forecast, leaveDatesByBreak) {
  let previousLosses = listLosses(forecast, []);
  return leaveDatesByBreak.map((_, breakIndex) => {
    const losses = listLosses(forecast, leaveDatesByBreak.slice(0, breakIndex + 1).flat());
    const reducedLoss = losses.find((loss, index) => loss.days < previousLosses[index].days);
    previousLosses = losses;
    return reducedLoss?.expiresOn ?? null;
  });
}
