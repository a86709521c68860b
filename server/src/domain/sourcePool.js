import {
  createAmount,
  isZeroAmount,
  rescaleAmount,
  subtractAmount,
  ZERO_AMOUNT,
} from './amounts.js';
import { allocateDraws } from './sources.js';

/** The valid Sources that still hold leave at one point of the replay, and their running total. */
export class SourcePool {
  /** In order of use: earliest uncut expiry first, then oldest. */
  #sources = [];
  #halfDays = 0;
  #seconds = 0;
  #daySeconds = ZERO_AMOUNT.daySeconds;

  /** Returns the running balance. */
  getTotal() {
    return createAmount(this.#halfDays, this.#seconds, this.#daySeconds);
  }

  /** Returns the most recently granted Source. The pool must not be empty. */
  getNewestSource() {
    return this.#sources.reduce((newest, source) => (source.date >= newest.date ? source : newest));
  }

  /** Adds a Source. Sources must be added oldest first. */
  addSource(source) {
    if (isZeroAmount(source.remaining)) return;
    const previousIndex = this.#sources.findLastIndex(
      (other) => other.uncutExpiresOn <= source.uncutExpiresOn,
    );
    this.#sources.splice(previousIndex + 1, 0, source);
    this.#updateTotal(ZERO_AMOUNT, source.remaining);
  }

  /** Removes a Source that still holds leave. Its `remaining` stays as it is. */
  removeSource(source) {
    this.#sources.splice(this.#sources.indexOf(source), 1);
    this.#updateTotal(source.remaining, ZERO_AMOUNT);
  }

  /** Sets the day length from `date` on, and converts each Source if that is a change. */
  setDayLength(daySeconds, date) {
    if (daySeconds === this.#daySeconds) return;
    this.#daySeconds = daySeconds;
    for (const source of this.#sources) {
      this.#setRemaining(source, rescaleAmount(source.remaining, daySeconds), date);
    }
  }

  /** Draws `amount` in order of use. `shortfall` is what no Source covers, or null. */
  drawAmount(amount, date) {
    const allocation = allocateDraws(this.#sources, amount);
    for (const { source, amount: drawn } of allocation.draws) {
      this.#setRemaining(source, subtractAmount(source.remaining, drawn), date);
      if (isZeroAmount(source.remaining)) this.#sources.shift();
    }
    return allocation;
  }

  #setRemaining(source, amount, date) {
    this.#updateTotal(source.remaining, amount);
    source.remaining = amount;
    source.balances.push({ date, amount });
  }

  #updateTotal(removed, added) {
    this.#halfDays += added.halfDays - removed.halfDays;
    this.#seconds += added.seconds - removed.seconds;
  }
}
