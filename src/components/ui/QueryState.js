import { ErrorState } from './ErrorState';
import { SkeletonGroup, SkeletonRows } from './Skeleton';

/**
 * Calls `children` with the data of each react-query result in `queries` once all have data, even
 * if a later refetch failed. Until then it shows an error with Retry, or `skeleton`.
 */
export function QueryState({ queries, skeleton = <SkeletonRows />, children }) {
  const queriesWithoutData = queries.filter((query) => query.data === undefined);
  if (queriesWithoutData.length === 0) return children(...queries.map((query) => query.data));

  const error = queriesWithoutData.find((query) => query.error)?.error;
  if (!error) return <SkeletonGroup>{skeleton}</SkeletonGroup>;

  const refetchQueries = () => queriesWithoutData.forEach((query) => query.refetch());
  return <ErrorState error={error} onRetry={refetchQueries} />;
}
