import { getYear } from '../utils/dates';

/** Returns the `from` and `to` parameters for a calendar year. */
export function getYearRange(year) {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** Removes the records with `ids` from every cached year under `rootKey`. */
export function removeYearlyRecords(queryClient, rootKey, ids) {
  queryClient.setQueriesData({ queryKey: rootKey }, (records) =>
    records?.filter((record) => !ids.includes(record.id)),
  );
}

/** Inserts or replaces `savedRecords` in the cached years under `rootKey`, ordered by `compare`. */
export function storeYearlyRecords(queryClient, rootKey, savedRecords, compare) {
  const savedIds = savedRecords.map((record) => record.id);

  for (const [queryKey, records] of queryClient.getQueriesData({ queryKey: rootKey })) {
    if (!records) continue;
    const [, year] = queryKey;
    const otherRecords = records.filter((record) => !savedIds.includes(record.id));
    const savedInYear = savedRecords.filter((record) => getYear(record.date) === year);
    queryClient.setQueryData(queryKey, [...otherRecords, ...savedInYear].sort(compare));
  }
}
