// A plan's cost is a weighted sum over its edges. Each weight exceeds the largest possible sum of
// the terms after it, so comparing two costs compares lost leave, then days off, then spacing.

/** A plan has at most 1,098 days off: a window of 366 days, and as many past each edge. */
const COST_PER_LOST_HALF_DAY = 2000;
const COST_PER_DAY_OFF = -1;
/** Each of at most 40 days has a spacing error below 1, so spacing is the fraction of a cost. */
const COST_PER_SPACING_ERROR = 1 / 64;

/**
 * Sums the squared distances of `leaveDays` from where they would be if all `maxLeaveDays` days
 * were spaced evenly over the window.
 */
function getSpacingError(leaveDays, spentDays, maxLeaveDays) {
  return leaveDays.reduce((error, { position }, index) => {
    const evenPosition = (spentDays + index + 0.5) / maxLeaveDays;
    return error + (position - evenPosition) ** 2;
  }, 0);
}

/**
 * Lists the cost of `edge`, lost leave aside, by the number of days spent before it. The list ends
 * where the edge would pass `maxLeaveDays`.
 */
export function listEdgeCosts({ leaveDays, daysOff }, maxLeaveDays) {
  const costs = [];
  for (let spentDays = 0; spentDays + leaveDays.length <= maxLeaveDays; spentDays += 1) {
    const spacingError = getSpacingError(leaveDays, spentDays, maxLeaveDays);
    costs.push(daysOff * COST_PER_DAY_OFF + spacingError * COST_PER_SPACING_ERROR);
  }
  return costs;
}

/** Returns the cost of losing `lostHalfDays` to expiry. */
export function getLossCost(lostHalfDays) {
  return lostHalfDays * COST_PER_LOST_HALF_DAY;
}

/** Orders complete plans, best first. Spending fewer days ranks above spacing. */
export function comparePlans(left, right) {
  return (
    Math.floor(left.cost) - Math.floor(right.cost) ||
    left.spentDays - right.spentDays ||
    left.cost - right.cost
  );
}
