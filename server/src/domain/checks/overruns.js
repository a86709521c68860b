// An overrun is the part of an entry that passes a limit: its excess hours or its shortfall.

/** Absorbs the floating-point error of adding decimal days. It never decides a refusal. */
const TOLERANCE = 1e-9;

/** Lists the entry events whose overrun is larger with the change than without it. */
function listGrownOverruns({ ledger, previousLedger }, getOverrun) {
  const hasOverrun = (event) => getOverrun(event) > 0;
  const previousOverruns = new Map(
    previousLedger.entryEvents
      .filter(hasOverrun)
      .map((event) => [event.entry.id, getOverrun(event)]),
  );
  return ledger.entryEvents
    .filter(hasOverrun)
    .map((event) => ({
      event,
      growth: getOverrun(event) - (previousOverruns.get(event.entry.id) ?? 0),
    }))
    .filter(({ growth }) => growth > 0);
}

/**
 * Returns the submitted event from which on the change uses what `storedOverruns` now lack. Walking
 * back over the submitted events finds it without a replay for each of them.
 */
function findDisplacingEvent(submittedEvents, storedOverruns, { getOverrun, getSize }) {
  const firstAffectedDate = storedOverruns[0].event.date;
  const candidates = submittedEvents.filter(
    (event) => event.date <= firstAffectedDate && getSize(event) > getOverrun(event),
  );
  let unexplainedGrowth = storedOverruns.reduce((total, { growth }) => total + growth, 0);
  for (const event of candidates.toReversed()) {
    unexplainedGrowth -= getSize(event) - getOverrun(event);
    if (unexplainedGrowth < TOLERANCE) return event;
  }
  return candidates[0] ?? submittedEvents[0];
}

/**
 * Finds the first submitted entry that makes any entry's overrun grow.
 *
 * @param {object} change The ledgers with and without the change, and the submitted events.
 * @param {{getOverrun: Function, getSize: Function}} measure Both map an event to one unit.
 * @returns {?{submittedEvent: object, affectedEvent: object}} The two are the same event when the
 *   submitted entry's own overrun grows.
 */
export function findOverrunGrowth(change, measure) {
  const submittedEvents = new Set(change.submittedEvents);
  const overruns = listGrownOverruns(change, measure.getOverrun);
  const ownEvent = overruns.find(({ event }) => submittedEvents.has(event))?.event;
  const storedOverruns = overruns.filter(({ event }) => !submittedEvents.has(event));

  if (storedOverruns.length > 0) {
    const submittedEvent = findDisplacingEvent(change.submittedEvents, storedOverruns, measure);
    if (!ownEvent || submittedEvent.date < ownEvent.date) {
      return { submittedEvent, affectedEvent: storedOverruns[0].event };
    }
  }
  return ownEvent ? { submittedEvent: ownEvent, affectedEvent: ownEvent } : null;
}
