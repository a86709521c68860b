import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../utils/useFormatters';
import { Sheet } from '../ui';
import { DayFormFooter } from './DayFormFooter';
import { isDraftChanged, NOTE_ONLY } from './dayFormValues';
import { DeleteEntryButton, DeleteNoteButton } from './DeleteButtons';
import { DrawsBanner, ShortfallBanner } from './EntryBanners';
import { EntryFields } from './EntryFields';
import { NoteFields } from './NoteFields';
import { useDayForm } from './useDayForm';

/** The day editor's sheet for a `day` from `useDay`. `entryId` selects one of two halves. */
export function DayForm({ day, entryId, onClose }) {
  const { t } = useTranslation();
  const { formatDate, formatHolidayName } = useFormatters();
  const dayForm = useDayForm(day, onClose);
  const [selectedId, setSelectedId] = useState(entryId);

  const { values, loadedRecords } = dayForm;
  const { note } = loadedRecords;
  const draft = values.drafts.find(({ id }) => id === selectedId) ?? values.drafts[0];
  const entry = dayForm.findSavedEntry(draft);
  const dayKind = t(day.isWorkday ? 'entries.dayKinds.workday' : 'entries.dayKinds.nonWorking');

  function renderDeleteButton() {
    if (entry) {
      return (
        <DeleteEntryButton
          entry={entry}
          hasNote={Boolean(note)}
          onDeleted={dayForm.handleEntryDeleted}
        />
      );
    }
    const hasOnlyNote = note && loadedRecords.entries.length === 0;
    return hasOnlyNote && <DeleteNoteButton note={note} onDeleted={dayForm.handleNoteDeleted} />;
  }

  return (
    <>
      <Sheet
        title={formatDate(day.date, 'full')}
        subtitle={day.holiday ? formatHolidayName(day.holiday) : dayKind}
        action={renderDeleteButton()}
        footer={<DayFormFooter dayForm={dayForm} onCancel={onClose} />}
        onClose={onClose}
      >
        {entry?.shortfall && <ShortfallBanner shortfall={entry.shortfall} />}
        <EntryFields
          date={day.date}
          lastDate={values.lastDate}
          range={dayForm.range}
          drafts={values.drafts}
          draft={draft}
          isNew={!entry}
          onChange={dayForm.updateValues}
          onSelectDraft={setSelectedId}
        />
        <NoteFields
          control={dayForm.form.control}
          noteText={values.noteText}
          hasSavedNote={Boolean(note)}
          isOnlyContent={draft.type === NOTE_ONLY}
        />
        {entry && !isDraftChanged(draft, loadedRecords) && <DrawsBanner entry={entry} />}
      </Sheet>
      {dayForm.discardDialog}
    </>
  );
}
