import { serializeAmount } from '../amounts.js';

/** Returns the API's LeaveSource. */
export function serializeSource(source) {
  return { kind: source.kind, id: source.id, date: source.date, expires_on: source.expiresOn };
}

/** Returns the API's SourceBalance. */
export function serializeSourceBalance(source, remaining) {
  return {
    source: serializeSource(source),
    granted: serializeAmount(source.granted),
    remaining: serializeAmount(remaining),
  };
}
