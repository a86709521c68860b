/** Calls `processItem` for each of `items`, with at most `limit` calls in progress. */
export async function forEachConcurrently(items, limit, processItem) {
  const sharedIterator = items.values();
  async function processRemainingItems() {
    for (const item of sharedIterator) await processItem(item);
  }
  await Promise.all(Array.from({ length: limit }, processRemainingItems));
}
