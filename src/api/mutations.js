import {
  useIsFetching,
  useIsMutating,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';

import { apiClient } from './client';
import { LEDGER_KEYS, ROOT_KEYS } from './queryKeys';

const LEDGER_MUTATION_KEY = ['ledger'];

// Each shows that the cache may differ from the server. A write that timed out may have been stored.
const REFETCH_ERROR_CODES = [
  'connection_required',
  'date_conflict',
  'id_conflict',
  'not_found',
  'premium_required',
  'stale_record',
];

/**
 * A mutation that keeps the cache in step with a write. It resolves as soon as the response is
 * stored; the queries under `invalidatedKeys` refetch in the background.
 * @param {object} options Other options go to `useMutation`.
 * @param {(queryClient, result, variables) => void} [options.updateCache] Stores the saved record.
 * @param {unknown[][]} [options.invalidatedKeys] The queries that derive from the record.
 */
export function useWriteMutation({ updateCache, invalidatedKeys = [], ...options }) {
  const queryClient = useQueryClient();

  return useMutation({
    ...options,
    // Writes run one at a time, so the last balance to arrive is the newest.
    scope: { id: 'write' },
    onSuccess(result, variables) {
      // A read that started before the write would overwrite its result.
      invalidatedKeys.forEach((queryKey) => queryClient.cancelQueries({ queryKey }));
      if (result.balance) replaceQueryData(queryClient, ROOT_KEYS.balance, result.balance);
      updateCache?.(queryClient, result, variables);
      invalidatedKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
    },
    onError(error) {
      if (REFETCH_ERROR_CODES.includes(error.code)) queryClient.invalidateQueries();
    },
  });
}

/** `useWriteMutation` for a write to rules, grants or entries, which recalculates the balance. */
export function useLedgerMutation({ invalidatedKeys = [], ...options }) {
  return useWriteMutation({
    ...options,
    mutationKey: LEDGER_MUTATION_KEY,
    invalidatedKeys: [...LEDGER_KEYS, ...invalidatedKeys],
  });
}

/** Sends `record` to `PUT {collectionPath}/{id}`. */
export function putRecord(collectionPath, { id, ...record }) {
  // Without it the server would silently overwrite a change made on another phone.
  if (!record.updated_at) throw new Error(`PUT ${collectionPath}/${id} requires updated_at.`);
  return apiClient.put(`${collectionPath}/${id}`, record);
}

/** Stores `data` under `queryKey`, and discards any read of that key which is still in flight. */
export function replaceQueryData(queryClient, queryKey, data) {
  queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, data);
}

/** Returns whether rules, grants or entries were saved recently, as the mutation cache records. */
export function useHasRecentLedgerWrite() {
  const filters = { mutationKey: LEDGER_MUTATION_KEY, status: 'success' };
  return useMutationState({ filters, select: (mutation) => mutation.mutationId }).length > 0;
}

/** Returns whether the server is calculating a newer balance than the cached one. */
export function useIsRecalculating() {
  const writeCount = useIsMutating({ mutationKey: LEDGER_MUTATION_KEY });
  const readCount = useIsFetching({ queryKey: ROOT_KEYS.balance });
  return writeCount + readCount > 0;
}
