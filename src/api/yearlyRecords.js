import { useQueries } from '@tanstack/react-query';

function combineYears(results) {
  const resultsWithoutData = results.filter((result) => !result.data);
  return {
    data: resultsWithoutData.length === 0 ? results.flatMap((result) => result.data) : undefined,
    error: resultsWithoutData.find((result) => result.error)?.error,
  };
}

/**
 * The records of several calendar years as `{ data, error }`. `data` is undefined until every
 * year has loaded.
 * @param {(year: number) => object} getYearQuery Such as `getEntriesQuery`.
 * @param {number[]} years In ascending order. Duplicates are ignored.
 */
export function useYearlyRecords(getYearQuery, years) {
  return useQueries({ queries: [...new Set(years)].map(getYearQuery), combine: combineYears });
}
