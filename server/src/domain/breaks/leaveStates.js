import { MAX_DATE } from '../dates.js';
import { applyChange, areHoldingsEqual, hashHoldings } from './holdings.js';

/**
 * The Holdings after some of a Forecast's Changes. Plans that leave equal Holdings get the same
 * LeaveState object, which is what lets the search merge them. Both transitions are memoized; each
 * is undefined until it is first used, and null when it makes a shortfall grow.
 *
 * @typedef {object} LeaveState
 * @property {number} changeIndex The index of the next Change.
 * @property {import('./holdings.js').Holding[]} holdings
 * @property {?LeaveState} [afterSuggestedDay]
 * @property {?Transition} [afterChange]
 *
 * @typedef {object} Transition
 * @property {LeaveState} state
 * @property {number} lostHalfDays What expired within the window, leftover hours aside.
 */

const SUGGESTED_DAY = { type: 'suggested_day' };

// What a transition takes from the WorkBudget. Computing one copies and hashes every Holding.
const WORK_UNITS_PER_LOOKUP = 0.1;
const WORK_UNITS_PER_COMPUTATION = 3;
const WORK_UNITS_PER_HOLDING = 0.05;

/** Tells the search whether an Edge can be booked from a LeaveState, and what then expires. */
export class LeaveStateMachine {
  /** The LeaveState at the start of the window. */
  initialState;
  #forecast;
  #budget;
  /** For each `changeIndex`, a Map from the hash of Holdings to the LeaveStates that have it. */
  #internedStates = [];

  constructor(forecast, budget) {
    this.#forecast = forecast;
    this.#budget = budget;
    this.initialState = this.#internState(0, forecast.holdings);
  }

  /**
   * Books `leaveDays` and applies the Changes through `throughDate`.
   *
   * @returns {?Transition} Null when the save checks would refuse it.
   */
  bookLeaveDays(state, leaveDays, throughDate) {
    const transition = { state, lostHalfDays: 0 };
    for (const { date } of leaveDays) {
      if (!this.#advanceThrough(transition, date)) return null;
      transition.state = this.#bookDay(transition.state);
      if (!transition.state) return null;
    }
    return this.#advanceThrough(transition, throughDate) ? transition : null;
  }

  /** Tells whether every entry booked after `state` keeps its cover. */
  coversLaterEntries(state) {
    return this.#advanceThrough({ state, lostHalfDays: 0 }, MAX_DATE);
  }

  #hasChangeThrough({ changeIndex }, date) {
    const { changes } = this.#forecast;
    return changeIndex < changes.length && changes[changeIndex].date <= date;
  }

  /** Extends `transition` in place. Returns false when a booked entry loses its cover. */
  #advanceThrough(transition, date) {
    while (this.#hasChangeThrough(transition.state, date)) {
      const step = this.#applyNextChange(transition.state);
      if (!step) return false;
      transition.state = step.state;
      transition.lostHalfDays += step.lostHalfDays;
    }
    return true;
  }

  #bookDay(state) {
    if (state.afterSuggestedDay === undefined) {
      const { holdings, isCovered } = this.#computeOutcome(state, SUGGESTED_DAY);
      state.afterSuggestedDay = isCovered ? this.#internState(state.changeIndex, holdings) : null;
    }
    return state.afterSuggestedDay;
  }

  #applyNextChange(state) {
    this.#budget.consumeUnits(WORK_UNITS_PER_LOOKUP);
    if (state.afterChange === undefined) {
      const change = this.#forecast.changes[state.changeIndex];
      const { holdings, expired, isCovered } = this.#computeOutcome(state, change);
      const lostHalfDays = change.date <= this.#forecast.lastExpiryDate ? expired.halfDays : 0;
      state.afterChange = isCovered
        ? { state: this.#internState(state.changeIndex + 1, holdings), lostHalfDays }
        : null;
    }
    return state.afterChange;
  }

  #computeOutcome({ holdings }, change) {
    this.#budget.consumeUnits(
      WORK_UNITS_PER_COMPUTATION + holdings.length * WORK_UNITS_PER_HOLDING,
    );
    return applyChange(holdings, change);
  }

  #internState(changeIndex, holdings) {
    this.#internedStates[changeIndex] ??= new Map();
    const statesByHash = this.#internedStates[changeIndex];
    const hash = hashHoldings(holdings);
    const states = statesByHash.get(hash) ?? [];
    const equalState = states.find((state) => areHoldingsEqual(state.holdings, holdings));
    if (equalState) return equalState;
    const state = { changeIndex, holdings, afterSuggestedDay: undefined, afterChange: undefined };
    statesByHash.set(hash, [...states, state]);
    return state;
  }
}
