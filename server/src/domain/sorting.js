/** Compares by code unit, which orders dates and does not depend on a locale. */
export function compareStrings(left, right) {
  if (left > right) return 1;
  return left < right ? -1 : 0;
}

/** Counts, by binary search, the leading items for which `predicate` holds. */
export function findPartitionIndex(sortedItems, predicate) {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(sortedItems[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the items dated `from` through `to`. Either bound may be omitted. */
export function sliceByDate(sortedItems, from, to) {
  return sortedItems.slice(
    from ? findPartitionIndex(sortedItems, (item) => item.date < from) : 0,
    to ? findPartitionIndex(sortedItems, (item) => item.date <= to) : sortedItems.length,
  );
}
