import { queryOptions, useQuery } from '@tanstack/react-query';

import { compareByDate } from '../utils/dates';
import { apiClient } from './client';
import { putRecord, useLedgerMutation } from './mutations';
import { ROOT_KEYS } from './queryKeys';
import { getYearRange, removeYearlyRecords, storeYearlyRecords } from './yearlyCache';

/** @typedef {import('./schema').components['schemas']['Entry']} Entry */
/** @typedef {import('./schema').components['schemas']['EntryInput']} EntryInput */

/** Returns the query options for the entries of a calendar year. */
export function getEntriesQuery(year) {
  return queryOptions({
    queryKey: [...ROOT_KEYS.entries, year],
    queryFn: async () => (await apiClient.get('/entries', { params: getYearRange(year) })).entries,
  });
}

/**
 * The entries of a calendar year by date, AM before PM.
 * @returns {import('@tanstack/react-query').UseQueryResult<Entry[]>}
 */
export function useEntries(year) {
  return useQuery(getEntriesQuery(year));
}

/**
 * The entries of every year that have a shortfall, oldest first.
 * @returns {import('@tanstack/react-query').UseQueryResult<Entry[]>}
 */
export function useShortfallEntries() {
  return useQuery({
    queryKey: [...ROOT_KEYS.entries, 'shortfall'],
    queryFn: async () =>
      (await apiClient.get('/entries')).entries.filter((entry) => entry.shortfall),
  });
}

function compareEntries(first, second) {
  return compareByDate(first, second) || (first.unit === 'am' ? -1 : 1);
}

function storeEntries(queryClient, entries) {
  storeYearlyRecords(queryClient, ROOT_KEYS.entries, entries, compareEntries);
}

function removeEntries(queryClient, ids) {
  removeYearlyRecords(queryClient, ROOT_KEYS.entries, ids);
}

/** Every write to an entry also starts a Google Calendar sync. */
function useEntryMutation(options) {
  return useLedgerMutation({ ...options, invalidatedKeys: [ROOT_KEYS.googleConnection] });
}

/** Creates an entry from an {@link EntryInput}, whose `id` the caller keeps across retries. */
export function useCreateEntry() {
  return useEntryMutation({
    mutationFn: (entry) => apiClient.post('/entries', entry),
    updateCache: (queryClient, { entry }) => storeEntries(queryClient, [entry]),
  });
}

/** Creates all of an array of {@link EntryInput}, or none. */
export function useCreateEntries() {
  return useEntryMutation({
    mutationFn: (entries) => apiClient.post('/entries/batch', { entries }),
    updateCache: (queryClient, { entries }) => storeEntries(queryClient, entries),
  });
}

/** Changes an entry. The {@link EntryInput} has the `id` and `updated_at` that the form loaded. */
export function useUpdateEntry() {
  return useEntryMutation({
    mutationFn: (entry) => putRecord('/entries', entry),
    updateCache: (queryClient, { entry }) => storeEntries(queryClient, [entry]),
  });
}

/** Deletes an entry by id. */
export function useDeleteEntry() {
  return useEntryMutation({
    mutationFn: (id) => apiClient.delete(`/entries/${id}`),
    updateCache: (queryClient, _result, id) => removeEntries(queryClient, [id]),
  });
}

/** Deletes an array of entry ids in one transaction. */
export function useDeleteEntries() {
  return useEntryMutation({
    mutationFn: (ids) => apiClient.post('/entries/batch/delete', { ids }),
    updateCache: (queryClient, _result, ids) => removeEntries(queryClient, ids),
  });
}
