import { serializeAmount } from '../amounts.js';
import { findPartitionIndex } from '../sorting.js';
import { serializeEntry } from './entries.js';
import { decodeEventCursor, encodeEventCursor, getEventPosition } from './eventCursor.js';
import { serializeGrant } from './grants.js';
import { serializeSource } from './sources.js';

const DETAIL_SERIALIZERS = {
  expiry: ({ source }) => ({
    source: serializeSource(source),
    reason: source.expiresOn < source.uncutExpiresOn ? 'job_change' : 'validity_ended',
  }),
  rule_change: (event) => ({ rule_set_id: event.ruleSet.id, is_job_change: event.isJobChange }),
  carryover: (event) => ({ source: serializeSource(event.source) }),
  opening_balance: (event) => ({ rule_set_id: event.ruleSet.id }),
  grant: (event, today) => ({ grant: serializeGrant(event.grant, today) }),
  entry: (event) => ({ entry: serializeEntry(event) }),
};

/** Returns the API's Event. An entry that is not deducted from the balance has no `amount`. */
export function serializeEvent(event, today) {
  const isEntry = event.type === 'entry';
  const hasAmount = isEntry ? event.isDeducted : event.amount !== null;
  return {
    id: `${event.type}:${isEntry ? event.entry.id : event.key}`,
    date: event.date,
    type: event.type,
    amount: hasAmount ? serializeAmount(event.amount) : null,
    balance_after: serializeAmount(event.balanceAfter),
    ...DETAIL_SERIALIZERS[event.type](event, today),
  };
}

/** Counts the events that are listed and older than `cursor`. */
function countEventsBefore({ events, listedThrough }, cursor) {
  const position = cursor && decodeEventCursor(cursor);
  return findPartitionIndex(
    events,
    (event) => event.date <= listedThrough && (!position || getEventPosition(event) < position),
  );
}

/**
 * Returns one page of events, newest first, or all of them without `limit`. `cursor` must pass
 * `isValidEventCursor`.
 */
export function listEvents(ledger, { types, cursor, limit = Infinity } = {}) {
  const page = [];
  let nextCursor = null;
  for (let index = countEventsBefore(ledger, cursor) - 1; index >= 0; index -= 1) {
    const event = ledger.events[index];
    if (types?.length > 0 && !types.includes(event.type)) continue;
    if (page.length === limit) {
      nextCursor = encodeEventCursor(page.at(-1));
      break;
    }
    page.push(event);
  }
  return {
    events: page.map((event) => serializeEvent(event, ledger.today)),
    next_cursor: nextCursor,
  };
}
