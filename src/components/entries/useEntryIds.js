import { useState } from 'react';

import { useAdapters } from '../../store/AdaptersProvider';

function createIdRegistry(createId) {
  const idsByDate = new Map();

  return {
    assignId(entry) {
      if (!idsByDate.has(entry.date)) idsByDate.set(entry.date, createId());
      return { ...entry, id: idsByDate.get(entry.date) };
    },
    hasAssignedId: (entry) => idsByDate.get(entry.date) === entry.id,
    releaseId: (entry) => idsByDate.delete(entry.date),
  };
}

/**
 * Returns a registry that gives a new entry the same id for its date until that id is released,
 * so that the server recognizes a retry after a timeout as a repeat.
 */
export function useEntryIds() {
  const { createId } = useAdapters();
  const [registry] = useState(() => createIdRegistry(createId));
  return registry;
}
