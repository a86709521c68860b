/**
 * Every grant that expires within the window with its own fraction of a day adds LeaveStates, so
 * hundreds of them would block the process for minutes. One unit is one Step of the search.
 */
const MAX_WORK_UNITS = 700_000;

/** Thrown when finding the optimal plan takes more than MAX_WORK_UNITS. */
export class WorkLimitError extends Error {}

/** Counts the work of planning one request. */
export class WorkBudget {
  #usedUnits = 0;

  /** Adds `unitCount` units, and throws WorkLimitError once the total passes the limit. */
  consumeUnits(unitCount) {
    this.#usedUnits += unitCount;
    if (this.#usedUnits > MAX_WORK_UNITS) {
      throw new WorkLimitError(`Break planning exceeded the limit of ${MAX_WORK_UNITS} work units`);
    }
  }
}
