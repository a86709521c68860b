import { convertAmountToDays, serializeAmount } from '../amounts.js';
import { sliceByDate } from '../sorting.js';
import { serializeSource } from './sources.js';

/** Returns the API's Entry for an entry event. */
export function serializeEntry({ entry, amount, shortfall, draws }) {
  return {
    id: entry.id,
    date: entry.date,
    type: entry.type,
    unit: entry.unit,
    hours: entry.hours,
    start_time: entry.start_time,
    days_equiv: amount ? convertAmountToDays(amount) : 0,
    shortfall: shortfall && serializeAmount(shortfall),
    draws: draws.map((draw) => ({
      source: serializeSource(draw.source),
      amount: serializeAmount(draw.amount),
    })),
    gcal_event_id: entry.gcal_event_id,
    updated_at: entry.updated_at,
  };
}

/** Returns the events of the entries in `entryIds`, by date. */
export function findEntryEvents(ledger, entryIds) {
  const ids = new Set(entryIds);
  return ledger.entryEvents.filter((event) => ids.has(event.entry.id));
}

/** Lists the entries dated `from` through `to`, AM before PM. Both bounds are optional. */
export function listEntries(ledger, { from, to } = {}) {
  return sliceByDate(ledger.entryEvents, from, to).map(serializeEntry);
}

/** Returns the entries in `entryIds`, by date. */
export function findEntries(ledger, entryIds) {
  return findEntryEvents(ledger, entryIds).map(serializeEntry);
}
