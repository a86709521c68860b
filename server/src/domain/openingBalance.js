import {
  convertDaysToAmount,
  convertHoursToSeconds,
  createAmount,
  getSmallerAmount,
  isZeroAmount,
  subtractAmount,
  sumAmounts,
} from './amounts.js';
import { getDaySeconds } from './ruleSets.js';
import { createSource, getUncutExpiry } from './sources.js';

function getOpeningAmount(ruleSet, daySeconds) {
  return sumAmounts([
    convertDaysToAmount(ruleSet.opening_balance_days, daySeconds),
    createAmount(0, convertHoursToSeconds(ruleSet.opening_balance_hours), daySeconds),
  ]);
}

/**
 * Splits the employment's opening balance into Sources, earliest expiry first. Leave is used oldest
 * first, so what is left belongs to the newest of the grants that the balance stands for.
 */
export function splitOpeningBalance(employment, schedule) {
  const { startDate } = employment;
  const [ruleSet] = employment.ruleSets;
  const daySeconds = getDaySeconds(ruleSet);
  const parts = [];
  let unassigned = getOpeningAmount(ruleSet, daySeconds);

  for (const grant of schedule.filter(({ isReceived }) => !isReceived).reverse()) {
    const uncutExpiresOn = getUncutExpiry(ruleSet, grant.date);
    if (uncutExpiresOn <= startDate) break;
    const amount = getSmallerAmount(unassigned, convertDaysToAmount(grant.days, daySeconds));
    parts.unshift({ grantDate: grant.date, uncutExpiresOn, amount });
    unassigned = subtractAmount(unassigned, amount);
  }
  parts.push({
    grantDate: startDate,
    uncutExpiresOn: getUncutExpiry(ruleSet, startDate),
    amount: unassigned,
  });

  return parts
    .filter((part) => !isZeroAmount(part.amount))
    .map(({ grantDate, uncutExpiresOn, amount }) =>
      createSource(employment, {
        kind: 'opening_balance',
        id: ruleSet.id,
        key: `${ruleSet.id}:${grantDate}`,
        date: startDate,
        uncutExpiresOn,
        amount,
      }),
    );
}
