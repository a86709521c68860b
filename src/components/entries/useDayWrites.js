import { useState } from 'react';

import {
  useCreateEntries,
  useCreateEntry,
  useDeleteEntries,
  useUpdateEntry,
} from '../../api/entries';
import { useCreateNote, useDeleteNote, useUpdateNote } from '../../api/notes';
import { useAdapters } from '../../store/AdaptersProvider';
import { findEntry, getEntryContent, isNoteChanged, listChangedDrafts } from './dayFormValues';

/**
 * Returns `writeDay(values)`, which sends what differs from `loadedRecords`: the entries first,
 * since they can be refused, and then the note. It stops at the first failure and resolves to
 * `{ entryResults, failure? }`, where `failure` is `{ error, step: 'entries' | 'note' }`.
 *
 * A create that timed out may have been stored. Its id then appears in the cached `day`, and the
 * next attempt updates that record.
 */
export function useDayWrites({ day, loadedRecords, range }) {
  const { createId } = useAdapters();
  const [newNoteId] = useState(createId);
  const { mutateAsync: createEntry } = useCreateEntry();
  const { mutateAsync: createEntries } = useCreateEntries();
  const { mutateAsync: updateEntry } = useUpdateEntry();
  const { mutateAsync: deleteEntries } = useDeleteEntries();
  const { mutateAsync: createNote } = useCreateNote();
  const { mutateAsync: updateNote } = useUpdateNote();
  const { mutateAsync: deleteNote } = useDeleteNote();

  async function writeEntry(draft, { isNonWorkingConfirmed }) {
    const storedEntry = findEntry(loadedRecords, draft) ?? findEntry(day, draft);
    const input = {
      ...getEntryContent(draft),
      id: draft.id,
      date: day.date,
      confirm_non_working: isNonWorkingConfirmed,
    };
    const { entry, ...result } = storedEntry
      ? await updateEntry({ ...input, updated_at: storedEntry.updated_at })
      : await createEntry(input);
    return { ...result, entries: [entry] };
  }

  async function writeRange(draft) {
    // The dates or the type may have changed since the attempt that stored these.
    if (range.storedIds.length > 0) await deleteEntries(range.storedIds);
    const entries = range.freeDates.map((date) => ({ ...getEntryContent(draft), date }));
    return createEntries(entries.map(range.assignId));
  }

  function writeNote({ noteText, noteColor }) {
    const storedNote = loadedRecords.note ?? (day.note?.id === newNoteId ? day.note : null);
    const input = { date: day.date, text: noteText.trim(), color: noteColor };
    if (!storedNote) return createNote({ ...input, id: newNoteId });
    if (!input.text) return deleteNote(storedNote.id);
    return updateNote({ ...input, id: storedNote.id, updated_at: storedNote.updated_at });
  }

  return async function writeDay(values) {
    const changedDrafts = listChangedDrafts(values.drafts, loadedRecords);
    const entryResults = [];
    let step = 'entries';
    try {
      for (const draft of changedDrafts) {
        const result = range ? await writeRange(draft) : await writeEntry(draft, values);
        entryResults.push({ ...result, isNew: !findEntry(loadedRecords, draft) });
      }
      step = 'note';
      if (isNoteChanged(values, loadedRecords)) await writeNote(values);
      return { entryResults };
    } catch (error) {
      return { entryResults, failure: { error, step } };
    }
  };
}
