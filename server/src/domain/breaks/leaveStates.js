import { MAX_DATE } from '../dates.js';
import { applyChange, areHoldingsEqual, hashHoldings } from './holdings.js';

/**
 * The Holdings after some of a Forecast's Changes. Plans that leave equal Holdings get the same
 * LeaveState object, which is what lets the search merge them. Both transitions are memoized; each
 * is undefined until it is first used, and null when it makes a shortfall grow.
 *
 * @typedef {object} LeaveState
 * @property {Layer} layer
 * @property {import('./holdings.js').Holding[]} holdings
 * @property {?LeaveState} [afterSuggestedDay]
 * @property {?Transition} [afterChange]
 *
 * @typedef {object} Transition
 * @property {LeaveState} state
 * @property {number} lostHalfDays What expired within the window, leftover hours aside.
 *
 * Layers link forwards only, so those that the search has passed are garbage collected.
 *
 * @typedef {object} Layer The LeaveStates between two consecutive Changes.
 * @property {number} changeIndex The index of the next Change.
 * @property {Map<number, LeaveState[]>} statesByHash
 * @property {?Layer} next
 */

const SUGGESTED_DAY = { type: 'suggested_day' };
const HOLDINGS_PER_WORK_UNIT = 100;

const createLayer = (changeIndex) => ({ changeIndex, statesByHash: new Map(), next: null });

/** Tells the search whether an Edge can be booked from a LeaveState, and what then expires. */
export class LeaveStateMachine {
  /** One unit for each transition computed, and more when it copies many Holdings. */
  workUnits = 0;
  #forecast;

  constructor(forecast) {
    this.#forecast = forecast;
  }

  /** Creates the LeaveState at the start of the window. */
  createInitialState() {
    return this.#internState(createLayer(0), this.#forecast.holdings);
  }

  /**
   * Books the edge's leave days and applies the Changes through the date of its target.
   *
   * @returns {?Transition} Null when the save checks would refuse it.
   */
  followEdge(state, edge) {
    const transition = { state, lostHalfDays: 0 };
    for (const { date } of edge.leaveDays) {
      if (!this.#advanceThrough(transition, date)) return null;
      transition.state = this.#bookDay(transition.state);
      if (!transition.state) return null;
    }
    return this.#advanceThrough(transition, edge.target.date) ? transition : null;
  }

  /** Tells whether every entry booked after `state` keeps its cover. */
  coversLaterEntries(state) {
    return this.#advanceThrough({ state, lostHalfDays: 0 }, MAX_DATE);
  }

  /** Extends `transition` in place. Returns false when a booked entry loses its cover. */
  #advanceThrough(transition, date) {
    const { changes } = this.#forecast;
    while (changes[transition.state.layer.changeIndex]?.date <= date) {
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
      state.afterSuggestedDay = isCovered ? this.#internState(state.layer, holdings) : null;
    }
    return state.afterSuggestedDay;
  }

  #applyNextChange(state) {
    if (state.afterChange === undefined) {
      const { layer } = state;
      const change = this.#forecast.changes[layer.changeIndex];
      const { holdings, expired, isCovered } = this.#computeOutcome(state, change);
      const lostHalfDays = change.date <= this.#forecast.lastExpiryDate ? expired.halfDays : 0;
      layer.next ??= createLayer(layer.changeIndex + 1);
      state.afterChange = isCovered
        ? { state: this.#internState(layer.next, holdings), lostHalfDays }
        : null;
    }
    return state.afterChange;
  }

  #computeOutcome({ holdings }, change) {
    this.workUnits += 1 + Math.floor(holdings.length / HOLDINGS_PER_WORK_UNIT);
    return applyChange(holdings, change);
  }

  #internState(layer, holdings) {
    const hash = hashHoldings(holdings);
    const states = layer.statesByHash.get(hash) ?? [];
    const equalState = states.find((state) => areHoldingsEqual(state.holdings, holdings));
    if (equalState) return equalState;
    const state = { layer, holdings, afterSuggestedDay: undefined, afterChange: undefined };
    layer.statesByHash.set(hash, [...states, state]);
    return state;
  }
}
