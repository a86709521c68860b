import { comparePlans, getLossCost, listEdgeCosts } from './planCost.js';

/**
 * The paths that reach one Vertex with one LeaveState. Those that also spend the same number of
 * days have the same continuations, so only their least cost is kept.
 *
 * @typedef {object} Row
 * @property {import('./breakGraph.js').Vertex} vertex
 * @property {LeaveState} state
 * @property {number} minSpentDays
 * @property {number} maxSpentDays
 * @property {Float64Array} costs Shared by the Rows of the Vertex, to limit garbage collection.
 * @property {number} offset The least cost of spending n days is `costs[offset + n]`.
 *
 * @typedef {object} Step One Edge, followed from one Row of its source.
 * @property {Row} sourceRow
 * @property {import('./calendar.js').WorkedDay[]} leaveDays
 * @property {number[]} edgeCosts By the number of days spent before the Edge.
 * @property {number} lossCost
 * @property {LeaveState} state At the Edge's target.
 *
 * @typedef {import('./leaveStates.js').LeaveState} LeaveState
 */

/** Lists the bookable Steps into `vertex` that stay within `maxLeaveDays`. */
function listSteps({ stateMachine, rowsByVertex, maxLeaveDays }, vertex) {
  const steps = [];
  for (const edge of vertex.incomingEdges) {
    const { leaveDays } = edge;
    const edgeCosts = listEdgeCosts(edge, maxLeaveDays);
    for (const sourceRow of rowsByVertex.get(edge.source)) {
      if (sourceRow.minSpentDays + leaveDays.length > maxLeaveDays) continue;
      const transition = stateMachine.bookLeaveDays(sourceRow.state, leaveDays, vertex.date);
      if (!transition) continue;
      const lossCost = getLossCost(transition.lostHalfDays);
      steps.push({ sourceRow, leaveDays, edgeCosts, lossCost, state: transition.state });
    }
  }
  return steps;
}

function getRowCost({ minSpentDays, maxSpentDays, costs, offset }, spentDays) {
  const isInRange = spentDays >= minSpentDays && spentDays <= maxSpentDays;
  return isInRange ? costs[offset + spentDays] : Infinity;
}

/** Returns the least cost of a path that spends `spentDays` and then takes `step`. */
function getStepCost({ sourceRow, edgeCosts, lossCost }, spentDays) {
  return getRowCost(sourceRow, spentDays) + edgeCosts[spentDays] + lossCost;
}

/** Maps each LeaveState that `steps` reach to a Row that has no costs yet. */
function createRows(vertex, steps) {
  const rowsByState = new Map();
  for (const { state, sourceRow, leaveDays } of steps) {
    const minSpentDays = sourceRow.minSpentDays + leaveDays.length;
    const maxSpentDays = sourceRow.maxSpentDays + leaveDays.length;
    const row = rowsByState.get(state);
    if (row) {
      row.minSpentDays = Math.min(row.minSpentDays, minSpentDays);
      row.maxSpentDays = Math.max(row.maxSpentDays, maxSpentDays);
    } else {
      rowsByState.set(state, { vertex, state, minSpentDays, maxSpentDays, costs: null, offset: 0 });
    }
  }
  return rowsByState;
}

/** Gives each Row its cells, up to `maxLeaveDays`, with an infinite cost. */
function allocateCosts(rows, maxLeaveDays) {
  let cellCount = 0;
  for (const row of rows) {
    row.maxSpentDays = Math.min(row.maxSpentDays, maxLeaveDays);
    row.offset = cellCount - row.minSpentDays;
    cellCount += row.maxSpentDays - row.minSpentDays + 1;
  }
  const costs = new Float64Array(cellCount).fill(Infinity);
  for (const row of rows) row.costs = costs;
}

/** Lowers each cost of `row` that a path through `step` improves. */
function relaxStep(step, row) {
  const { sourceRow, leaveDays } = step;
  const maxSpentDays = Math.min(sourceRow.maxSpentDays, row.maxSpentDays - leaveDays.length);
  for (let spentDays = sourceRow.minSpentDays; spentDays <= maxSpentDays; spentDays += 1) {
    const cellIndex = row.offset + spentDays + leaveDays.length;
    row.costs[cellIndex] = Math.min(row.costs[cellIndex], getStepCost(step, spentDays));
  }
}

function buildRows(search, vertex) {
  const steps = listSteps(search, vertex);
  search.budget.consumeUnits(steps.length);
  const rowsByState = createRows(vertex, steps);
  const rows = [...rowsByState.values()];
  allocateCosts(rows, search.maxLeaveDays);
  for (const step of steps) relaxStep(step, rowsByState.get(step.state));
  return rows;
}

function createInitialRow(vertex, state) {
  return { vertex, state, minSpentDays: 0, maxSpentDays: 0, costs: Float64Array.of(0), offset: 0 };
}

/** The plan that suggests nothing is always bookable, so the best plan has a finite cost. */
function findBestPlan({ stateMachine, rowsByVertex }, lastVertex) {
  const plans = [];
  for (const row of rowsByVertex.get(lastVertex)) {
    if (!stateMachine.coversLaterEntries(row.state)) continue;
    for (let spentDays = row.minSpentDays; spentDays <= row.maxSpentDays; spentDays += 1) {
      plans.push({ row, spentDays, cost: getRowCost(row, spentDays) });
    }
  }
  return plans.reduce((bestPlan, plan) => (comparePlans(plan, bestPlan) < 0 ? plan : bestPlan));
}

/** Lists the leave days of a best path to one cell, by finding the Step that gave it its cost. */
function traceLeaveDays(search, row, spentDays) {
  if (spentDays === 0) return [];
  const { sourceRow, leaveDays } = listSteps(search, row.vertex).find(
    (step) =>
      step.state === row.state &&
      getStepCost(step, spentDays - step.leaveDays.length) === getRowCost(row, spentDays),
  );
  return [...traceLeaveDays(search, sourceRow, spentDays - leaveDays.length), ...leaveDays];
}

function searchGraph({ vertices, stateMachine, budget }, maxLeaveDays) {
  const rowsByVertex = new Map();
  rowsByVertex.set(vertices[0], [createInitialRow(vertices[0], stateMachine.initialState)]);
  const search = { stateMachine, budget, rowsByVertex, maxLeaveDays };
  for (const vertex of vertices.slice(1)) rowsByVertex.set(vertex, buildRows(search, vertex));
  const { row, spentDays } = findBestPlan(search, vertices.at(-1));
  return traceLeaveDays(search, row, spentDays);
}

/**
 * Returns the WorkedDays that the best bookable path through the break graph suggests.
 *
 * @param {object} problem The graph's `vertices`, a LeaveStateMachine and a WorkBudget.
 */
export function findBestLeaveDays(problem, maxLeaveDays) {
  const leaveDays = searchGraph(problem, maxLeaveDays);
  // Even spacing depends on the number of days spent, which only the first pass reveals.
  return leaveDays.length === maxLeaveDays ? leaveDays : searchGraph(problem, leaveDays.length);
}
