import { vi } from 'vitest';
import { addDays } from '#src/domain/index.js';
import { buildEntry, RULE_SET } from '#test/support/fixtures.js';
import { WAIT_OPTIONS } from '#test/support/process.js';

const WRITER_COUNT = 4;
const MIN_ACKNOWLEDGED_COUNT = 20;

/**
 * Saves entries on several connections, calls `injectFault` while they are in flight, and goes on
 * until each connection has a failure. Returns the dates of the entries that were acknowledged.
 */
export async function writeDuringFault(client, injectFault) {
  const acknowledgedDates = [];
  let sentCount = 0;

  async function writeUntilFailure() {
    for (;;) {
      const date = addDays(RULE_SET.effective_from, sentCount);
      sentCount += 1;
      await client.post('/entries', buildEntry(date, { type: 'special' })).expect(201);
      acknowledgedDates.push(date);
    }
  }

  const writers = Promise.allSettled(Array.from({ length: WRITER_COUNT }, writeUntilFailure));
  await vi.waitUntil(() => acknowledgedDates.length >= MIN_ACKNOWLEDGED_COUNT, WAIT_OPTIONS);
  await injectFault();
  await writers;
  return acknowledgedDates;
}

/** Returns the dates of the client's stored entries. */
export async function listEntryDates(client) {
  const { body } = await client.get('/entries').expect(200);
  return body.entries.map((entry) => entry.date);
}
