/**
 * The best known path to one Vertex, as a linked list from its last Edge.
 *
 * @typedef {object} Plan
 * @property {number} lostHalfDays
 * @property {number} daysOff
 * @property {number} spentDays
 * @property {number} spacingError
 * @property {import('./calendar.js').WorkedDay[]} leaveDays Those of the last Edge.
 * @property {?Plan} previous
 *
 * @typedef {Map<LeaveState, Plan[]>} PlanTable One Vertex's Plans. A row is a sparse array,
 *   indexed by `spentDays`.
 * @typedef {import('./leaveStates.js').LeaveState} LeaveState
 */

/** The Plan that suggests nothing. */
export const EMPTY_PLAN = {
  lostHalfDays: 0,
  daysOff: 0,
  spentDays: 0,
  spacingError: 0,
  leaveDays: [],
  previous: null,
};

/** Orders bookable Plans by priority, best first. */
function comparePlans(left, right) {
  return (
    left.lostHalfDays - right.lostHalfDays ||
    right.daysOff - left.daysOff ||
    left.spentDays - right.spentDays ||
    left.spacingError - right.spacingError
  );
}

/** Tells whether `plan` beats `otherPlan`, which may be undefined. */
export function isBetterPlan(plan, otherPlan) {
  return otherPlan === undefined || comparePlans(plan, otherPlan) < 0;
}

/** Returns the table's Plans for `state`, adding an empty row if there is none. */
export function getRow(table, state, maxLeaveDays) {
  let plans = table.get(state);
  if (!plans) {
    plans = new Array(maxLeaveDays + 1);
    table.set(state, plans);
  }
  return plans;
}

/** Returns a table with only the best Plan for each number of days spent, best row first. */
export function pruneTable(table, maxLeaveDays) {
  const bestCells = [];
  for (const [state, plans] of table) {
    plans.forEach((plan, spentDays) => {
      if (isBetterPlan(plan, bestCells[spentDays]?.plan)) bestCells[spentDays] = { state, plan };
    });
  }
  bestCells.sort((left, right) => comparePlans(left.plan, right.plan));

  const prunedTable = new Map();
  bestCells.forEach(({ state, plan }) => {
    getRow(prunedTable, state, maxLeaveDays)[plan.spentDays] = plan;
  });
  return prunedTable;
}

/** Lists the days that `plan` suggests, in date order. */
export function listLeaveDays(plan) {
  const leaveDays = [];
  for (let step = plan; step; step = step.previous) leaveDays.unshift(...step.leaveDays);
  return leaveDays;
}
