import { EntryRow } from '../entries/EntryRow';
import { useEditorNavigation } from '../events/useEditorNavigation';
import { RowGroup } from '../ui';

/** A card of `entries`, each of which opens the day editor. */
export function EntryGroup({ entries }) {
  const { openEntry } = useEditorNavigation();
  return (
    <RowGroup>
      {entries.map((entry) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          dateStyle="weekdayDate"
          onPress={() => openEntry(entry)}
        />
      ))}
    </RowGroup>
  );
}
