import { LeaveStateMachine } from './leaveStates.js';
import { EMPTY_PLAN, getRow, isBetterPlan, listLeaveDays, pruneTable } from './planTable.js';

/**
 * Bounds one pass, counting each table row as a unit. Every grant that expires within the window
 * with its own fraction of a day adds LeaveStates, so hundreds of them would take minutes.
 */
const MAX_WORK_UNITS = 200_000;

const isOverWorkLimit = ({ rowCount, machine }) => rowCount + machine.workUnits > MAX_WORK_UNITS;

/**
 * Sums the squared distances of `leaveDays` from where they would be if all `maxLeaveDays` days
 * were spaced evenly over the window.
 */
function getSpacingError(leaveDays, spentDays, maxLeaveDays) {
  let error = 0;
  for (let index = 0; index < leaveDays.length; index += 1) {
    const evenPosition = (spentDays + index + 0.5) / maxLeaveDays;
    error += (leaveDays[index].position - evenPosition) ** 2;
  }
  return error;
}

function extendPlan(plan, { leaveDays, daysOff }, lostHalfDays, maxLeaveDays) {
  if (leaveDays.length === 0 && lostHalfDays === 0) return plan;
  return {
    lostHalfDays: plan.lostHalfDays + lostHalfDays,
    daysOff: plan.daysOff + daysOff,
    spentDays: plan.spentDays + leaveDays.length,
    spacingError: plan.spacingError + getSpacingError(leaveDays, plan.spentDays, maxLeaveDays),
    leaveDays,
    previous: plan,
  };
}

/** Extends one row of Plans along `edge`, and keeps those that improve the target's table. */
function relaxEdge({ machine, tables, maxLeaveDays }, state, plans, edge) {
  const transition = machine.followEdge(state, edge);
  if (!transition) return;
  let targetPlans;
  for (let spentDays = 0; spentDays + edge.leaveDays.length <= maxLeaveDays; spentDays += 1) {
    if (!plans[spentDays]) continue;
    const plan = extendPlan(plans[spentDays], edge, transition.lostHalfDays, maxLeaveDays);
    targetPlans ??= getRow(tables.get(edge.target), transition.state, maxLeaveDays);
    if (isBetterPlan(plan, targetPlans[plan.spentDays])) targetPlans[plan.spentDays] = plan;
  }
}

/** Yields every row of `table` or, past MAX_WORK_UNITS, only those of the pruned table. */
function* iterateRows(search, table) {
  for (const row of table) {
    search.rowCount += 1;
    if (isOverWorkLimit(search)) {
      yield* pruneTable(table, search.maxLeaveDays);
      return;
    }
    yield row;
  }
}

function findBestCoveredPlan(search, lastTable) {
  let bestPlan;
  for (const [state, plans] of iterateRows(search, lastTable)) {
    plans.forEach((plan) => {
      if (isBetterPlan(plan, bestPlan) && search.machine.coversLaterEntries(state)) bestPlan = plan;
    });
  }
  return bestPlan;
}

/**
 * Plans that reach a Vertex with the same LeaveState and the same number of days spent have the
 * same continuations, so only the best of them is kept.
 */
function searchGraph(vertices, forecast, maxLeaveDays) {
  const machine = new LeaveStateMachine(forecast);
  const tables = new Map(vertices.map((vertex) => [vertex, new Map()]));
  const search = { machine, tables, maxLeaveDays, rowCount: 0 };
  tables.get(vertices[0]).set(machine.createInitialState(), [EMPTY_PLAN]);

  for (const vertex of vertices.slice(0, -1)) {
    for (const [state, plans] of iterateRows(search, tables.get(vertex))) {
      for (const edge of vertex.edges) relaxEdge(search, state, plans, edge);
    }
    tables.delete(vertex);
  }
  const plan = findBestCoveredPlan(search, tables.get(vertices.at(-1)));
  return { plan, isExact: !isOverWorkLimit(search) };
}

/** Returns the WorkedDays that the best bookable path through the break graph suggests. */
export function findBestLeaveDays(vertices, forecast, maxLeaveDays) {
  const { plan, isExact } = searchGraph(vertices, forecast, maxLeaveDays);
  if (plan.spentDays === maxLeaveDays || !isExact) return listLeaveDays(plan);
  // Even spacing depends on the number of days spent, which only the first pass reveals.
  return listLeaveDays(searchGraph(vertices, forecast, plan.spentDays).plan);
}
