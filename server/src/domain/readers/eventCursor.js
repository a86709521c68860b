import { isValidDate } from '../dates.js';
import { getEntrySortKey } from '../entries.js';
import { STEP_ORDER } from '../timeline.js';

// A cursor encodes a position in the replay order and not an index or an id, so it stays correct
// when events are added or removed between two pages, its own event included.

const POSITION_PATTERN = /^(?<date>.{10})\/[0-6]\/[\w:-]+$/;

/** Returns a string that sorts as `event` does in the ledger. */
export function getEventPosition(event) {
  const key = event.type === 'entry' ? getEntrySortKey(event.entry) : event.key;
  return `${event.date}/${STEP_ORDER[event.type]}/${key}`;
}

/** Returns the cursor of the page that follows `event`. */
export function encodeEventCursor(event) {
  return Buffer.from(getEventPosition(event)).toString('base64url');
}

/** Returns the position that `cursor` encodes. */
export function decodeEventCursor(cursor) {
  return Buffer.from(cursor, 'base64url').toString();
}

/** Tells whether `cursor` encodes a position. */
export function isValidEventCursor(cursor) {
  const match = /^[\w-]+$/.test(cursor) && POSITION_PATTERN.exec(decodeEventCursor(cursor));
  return Boolean(match) && isValidDate(match.groups.date);
}
