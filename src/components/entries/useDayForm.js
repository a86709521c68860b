import { useCallback, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useAdapters } from '../../store/AdaptersProvider';
import { playHaptic } from '../../utils/haptics';
import { useDiscardGuard } from '../ui';
import {
  createDefaultValues,
  createEntryValues,
  createNoteValues,
  findEntry,
  hasUnsavedChanges,
  isNoteChanged,
} from './dayFormValues';
import { useDayFeedback } from './useDayFeedback';
import { useDayWrites } from './useDayWrites';
import { useRange } from './useRange';

function mergeEntries(entries, savedEntries) {
  const entriesById = new Map([...entries, ...savedEntries].map((entry) => [entry.id, entry]));
  return [...entriesById.values()];
}

/**
 * The state and actions of the day editor. `day` follows the cache, whereas `loadedRecords` keeps
 * the versions that the form shows, so that a change from another phone is never overwritten.
 */
export function useDayForm(day, onClose) {
  const { createId } = useAdapters();
  const [loadedRecords, setLoadedRecords] = useState({ entries: day.entries, note: day.note });
  const [defaultValues] = useState(() => createDefaultValues(day, createId));
  const [failure, setFailure] = useState(null);
  const [hasFailedOnce, setHasFailedOnce] = useState(false);
  // The entry writes that succeeded in attempts which then failed.
  const [completedResults, setCompletedResults] = useState([]);
  const form = useForm({ defaultValues });
  const values = useWatch({ control: form.control });
  const range = useRange(day.date, values.lastDate);
  const writeDay = useDayWrites({ day, loadedRecords, range });
  const { confirmEntryWrites, confirmNoteWrite } = useDayFeedback();
  const { isSubmitting } = form.formState;
  const isDirty = isSubmitting || hasUnsavedChanges(values, loadedRecords);
  const { discardDialog, disableGuard } = useDiscardGuard(isDirty);

  function closeEditor() {
    disableGuard();
    onClose();
  }

  const updateValues = useCallback(
    (changes) => {
      Object.entries(changes).forEach(([name, value]) => form.setValue(name, value));
      form.clearErrors();
      setFailure(null);
    },
    [form],
  );

  /** Includes an entry that the server stored although its request timed out. */
  function findSavedEntry(draft) {
    return findEntry(loadedRecords, draft) ?? (hasFailedOnce ? findEntry(day, draft) : undefined);
  }

  function keepCompletedWrites(results) {
    const savedEntries = results
      .flatMap((result) => result.entries)
      .filter((entry) => entry.date === day.date);
    const entries = mergeEntries(loadedRecords.entries, savedEntries);
    setCompletedResults([...completedResults, ...results]);
    setLoadedRecords({ ...loadedRecords, entries });
    if (range) updateValues(createEntryValues(entries, createId));
  }

  async function saveValues(submittedValues) {
    setFailure(null);
    const { entryResults, failure: newFailure } = await writeDay(submittedValues);
    if (newFailure) {
      if (entryResults.length > 0) keepCompletedWrites(entryResults);
      playHaptic(newFailure.error.code === 'confirmation_required' ? 'warning' : 'error');
      setFailure(newFailure);
      setHasFailedOnce(true);
      return;
    }
    const results = [...completedResults, ...entryResults];
    if (results.length > 0) confirmEntryWrites(results);
    else if (isNoteChanged(submittedValues, loadedRecords))
      confirmNoteWrite(submittedValues.noteText);
    closeEditor();
  }

  /** Replaces the part of the form that conflicts with the server, and keeps the other part. */
  function loadLatest() {
    if (failure.step === 'note') {
      setLoadedRecords({ ...loadedRecords, note: day.note });
      updateValues(createNoteValues(day.note));
    } else {
      setLoadedRecords({ ...loadedRecords, entries: day.entries });
      updateValues(createEntryValues(day.entries, createId));
    }
  }

  /** Closes the editor after a deletion, unless that would lose another change. */
  function finishDeletion(recordChanges, valueChanges) {
    const records = { ...loadedRecords, ...recordChanges };
    if (!hasUnsavedChanges({ ...values, ...valueChanges }, records)) {
      closeEditor();
      return;
    }
    setCompletedResults([]);
    setLoadedRecords(records);
    updateValues(valueChanges);
  }

  function handleEntryDeleted({ id }) {
    const entries = loadedRecords.entries.filter((entry) => entry.id !== id);
    const drafts = values.drafts.filter((draft) => draft.id !== id);
    finishDeletion({ entries }, createEntryValues(drafts, createId));
  }

  return {
    form,
    values,
    loadedRecords,
    range,
    failure,
    isSubmitting,
    isPartlySaved: completedResults.length > 0,
    discardDialog,
    findSavedEntry,
    updateValues,
    save: form.handleSubmit(saveValues),
    clearFailure: () => setFailure(null),
    // A conflict starts a refetch, and the cache has the latest records only when that ends.
    loadLatest: day.isFetching ? undefined : loadLatest,
    handleEntryDeleted,
    handleNoteDeleted: () => finishDeletion({ note: undefined }, createNoteValues()),
  };
}
