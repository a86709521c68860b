import { queryOptions, useQuery } from '@tanstack/react-query';

import { compareByDate } from '../utils/dates';
import { apiClient } from './client';
import { putRecord, useWriteMutation } from './mutations';
import { ROOT_KEYS } from './queryKeys';
import { getYearRange, removeYearlyRecords, storeYearlyRecords } from './yearlyCache';

/** @typedef {import('./schema').components['schemas']['Note']} Note */
/** @typedef {import('./schema').components['schemas']['NoteInput']} NoteInput */

/** Returns the query options for the notes of a calendar year. */
export function getNotesQuery(year) {
  return queryOptions({
    queryKey: [...ROOT_KEYS.notes, year],
    queryFn: async () => (await apiClient.get('/notes', { params: getYearRange(year) })).notes,
  });
}

/**
 * The notes of a calendar year by date.
 * @returns {import('@tanstack/react-query').UseQueryResult<Note[]>}
 */
export function useNotes(year) {
  return useQuery(getNotesQuery(year));
}

function storeNote(queryClient, { note }) {
  storeYearlyRecords(queryClient, ROOT_KEYS.notes, [note], compareByDate);
}

function useNoteMutation(options) {
  return useWriteMutation({ ...options, invalidatedKeys: [ROOT_KEYS.notes] });
}

/** Creates a note from a {@link NoteInput}, whose `id` the caller keeps across retries. */
export function useCreateNote() {
  return useNoteMutation({
    mutationFn: (note) => apiClient.post('/notes', note),
    updateCache: storeNote,
  });
}

/** Changes a note. The {@link NoteInput} has the `id` and `updated_at` that the form loaded. */
export function useUpdateNote() {
  return useNoteMutation({
    mutationFn: (note) => putRecord('/notes', note),
    updateCache: storeNote,
  });
}

/** Deletes a note by id. */
export function useDeleteNote() {
  return useNoteMutation({
    mutationFn: (id) => apiClient.delete(`/notes/${id}`),
    updateCache: (queryClient, _result, id) =>
      removeYearlyRecords(queryClient, ROOT_KEYS.notes, [id]),
  });
}
