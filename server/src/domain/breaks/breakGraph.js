/**
 * Every set of breaks that the calendar allows is one path from the first Vertex to the last.
 * Each WorkedDay has two vertices, and each Vertex has at most two outgoing edges:
 *
 *   atWork   no break is open before this day    work it, or start the shortest break with it
 *   onLeave  this day is leave in a valid break  end the break, or extend it by the next workday
 *
 * @typedef {object} Vertex
 * @property {string} date
 * @property {Edge[]} incomingEdges
 *
 * @typedef {object} Edge
 * @property {Vertex} source
 * @property {WorkedDay[]} leaveDays The days that the edge suggests.
 * @property {number} daysOff What the edge adds to the plan's days off.
 *
 * @typedef {import('./calendar.js').WorkedDay} WorkedDay
 */

const MIN_WORKDAYS_BETWEEN_BREAKS = 2;

/** Returns the fewest days from `startIndex` on that make a break, or null if there is none. */
function findShortestBreak(workedDays, startIndex, minBreakDays) {
  if (!workedDays[startIndex].canStartBreak) return null;
  let dayCount = workedDays[startIndex].runBefore.dayCount;
  for (let index = startIndex; workedDays[index]?.isSuggestible; index += 1) {
    dayCount += 1 + workedDays[index].runAfter.dayCount;
    if (dayCount >= minBreakDays) return workedDays.slice(startIndex, index + 1);
  }
  return null;
}

/**
 * Builds the graph of candidate breaks. It knows nothing of the balance. The search applies the
 * ledger through the date of each Vertex, so `lastVertexDate` decides which expiries count.
 *
 * @returns {Vertex[]} In topological order.
 */
export function buildBreakGraph(workedDays, minBreakDays, lastVertexDate) {
  const atWork = workedDays.map(({ date }) => ({ date, incomingEdges: [] }));
  const onLeave = workedDays.map(({ date }) => ({ date, incomingEdges: [] }));
  const lastVertex = { date: lastVertexDate, incomingEdges: [] };

  // A Run that is already a booked break earns nothing by becoming part of a longer one.
  const countNewDays = (run) =>
    run.hasBookedLeave && run.dayCount >= minBreakDays ? 0 : run.dayCount;

  function addWorkEdge(source, targetIndex) {
    const target = atWork[targetIndex] ?? lastVertex;
    target.incomingEdges.push({ source, leaveDays: [], daysOff: 0 });
  }

  function addLeaveEdge(source, startIndex, leaveDays, daysOffBefore) {
    const daysOff = leaveDays.reduce(
      (total, day) => total + 1 + countNewDays(day.runAfter),
      daysOffBefore,
    );
    const target = onLeave[startIndex + leaveDays.length - 1];
    target.incomingEdges.push({ source, leaveDays, daysOff });
  }

  for (const [index, day] of workedDays.entries()) {
    const shortestBreak = findShortestBreak(workedDays, index, minBreakDays);
    const nextDay = workedDays[index + 1];

    addWorkEdge(atWork[index], index + 1);
    if (shortestBreak) {
      addLeaveEdge(atWork[index], index, shortestBreak, countNewDays(day.runBefore));
    }
    if (day.canEndBreak) addWorkEdge(onLeave[index], index + 1 + MIN_WORKDAYS_BETWEEN_BREAKS);
    if (nextDay?.isSuggestible) addLeaveEdge(onLeave[index], index + 1, [nextDay], 0);
  }
  return [...atWork.flatMap((vertex, index) => [vertex, onLeave[index]]), lastVertex];
}
