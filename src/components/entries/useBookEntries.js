import { useCallback } from 'react';

import { useCreateEntries } from '../../api/entries';
import { useEntryFeedback } from './useEntryFeedback';
import { useEntryIds } from './useEntryIds';

/**
 * The stable function `bookEntries(entries, { message? })` creates all of `entries` or none, and
 * confirms it with Undo. It takes one entry a date, without ids, and rejects with an `ApiError`,
 * after which calling it again duplicates nothing.
 */
export function useBookEntries() {
  const { mutateAsync: createEntries, isPending, error, reset } = useCreateEntries();
  const showEntryFeedback = useEntryFeedback();
  const entryIds = useEntryIds();

  const bookEntries = useCallback(
    async (entries, feedbackOptions) => {
      const result = await createEntries(entries.map(entryIds.assignId));
      entries.forEach(entryIds.releaseId);
      showEntryFeedback(result, feedbackOptions);
      return result;
    },
    [createEntries, entryIds, showEntryFeedback],
  );

  return { bookEntries, isPending, error, reset };
}
