// The day editor holds one draft for each entry of its date. `records` is `{ entries, note }`.
import { isHalfDay, isPaidLeave } from './entryKinds';

/** The draft type that stands for no entry. */
export const NOTE_ONLY = 'note_only';
export const MAX_NOTE_LENGTH = 500;

const DEFAULT_NOTE_COLOR = 'yellow';
const DEFAULT_HOURS = 1;
const DEFAULT_START_TIME = '09:00';
const CONTENT_FIELDS = ['type', 'unit', 'hours', 'start_time'];

function createDraft({ id, type, unit = 'full', hours, start_time }) {
  return {
    id,
    type,
    unit,
    hours: hours ?? DEFAULT_HOURS,
    start_time: start_time ?? DEFAULT_START_TIME,
  };
}

/** Returns the form values that show `entries` unchanged. */
export function createEntryValues(entries, createId) {
  const sources = entries.length > 0 ? entries : [{ id: createId(), type: NOTE_ONLY }];
  return { drafts: sources.map(createDraft), lastDate: null, isSuggested: false };
}

/** Returns the form values that show `note`, which may be undefined, unchanged. */
export function createNoteValues(note) {
  return { noteText: note?.text ?? '', noteColor: note?.color ?? DEFAULT_NOTE_COLOR };
}

/**
 * Returns the initial form values. An empty workday suggests a full day of paid leave, and
 * `isSuggested` holds until the user touches an entry field.
 */
export function createDefaultValues({ entries, note, isWorkday }, createId) {
  const isEmptyWorkday = isWorkday && entries.length === 0 && !note;
  const initialEntries = isEmptyWorkday ? [{ id: createId(), type: 'paid' }] : entries;
  return {
    ...createEntryValues(initialEntries, createId),
    ...createNoteValues(note),
    isSuggested: isEmptyWorkday,
    isNonWorkingConfirmed: false,
  };
}

/** Returns the unit of the half that can join `drafts`, or null. */
export function getFreeHalf([draft, otherDraft]) {
  if (otherDraft || draft.type === NOTE_ONLY || !isHalfDay(draft)) return null;
  return draft.unit === 'am' ? 'pm' : 'am';
}

/** Returns a draft of paid leave for the half that `drafts` leave free. */
export function createFreeHalfDraft(drafts, id) {
  return createDraft({ id, type: 'paid', unit: getFreeHalf(drafts) });
}

/** Returns whether a draft of this type can extend over a range of workdays. */
export function isDayOff({ type }) {
  return type !== NOTE_ONLY && type !== 'holiday_work';
}

/** Returns the fields of a draft that the API stores. */
export function getEntryContent({ type, unit, hours, start_time }) {
  const isHourly = unit === 'hours';
  return { type, unit, hours: isHourly ? hours : null, start_time: isHourly ? start_time : null };
}

/** Returns the entry of `records` that a draft edits, if there is one. */
export function findEntry(records, draft) {
  return records.entries.find((entry) => entry.id === draft.id);
}

/** Returns whether saving a draft would create or change an entry. */
export function isDraftChanged(draft, records) {
  const entry = findEntry(records, draft);
  if (!entry) return draft.type !== NOTE_ONLY;
  const content = getEntryContent(draft);
  return CONTENT_FIELDS.some((field) => content[field] !== entry[field]);
}

/** Returns the drafts to save. One that may return leave goes before one that may need it. */
export function listChangedDrafts(drafts, records) {
  const mayReturnLeave = (draft) => Boolean(findEntry(records, draft)) && !isPaidLeave(draft);
  const changedDrafts = drafts.filter((draft) => isDraftChanged(draft, records));
  return [
    ...changedDrafts.filter(mayReturnLeave),
    ...changedDrafts.filter((draft) => !mayReturnLeave(draft)),
  ];
}

/** Returns whether saving would create, change or delete the note. */
export function isNoteChanged({ noteText, noteColor }, { note }) {
  const text = noteText.trim();
  return note ? text !== note.text.trim() || noteColor !== note.color : text !== '';
}

/** Returns whether closing the form would lose something that the user entered. */
export function hasUnsavedChanges(values, records) {
  const hasChangedDraft = values.drafts.some((draft) => isDraftChanged(draft, records));
  return (hasChangedDraft && !values.isSuggested) || isNoteChanged(values, records);
}

/** Returns the length of a note as the API counts it: in code points, after trimming. */
export function getNoteLength(noteText) {
  return Array.from(noteText.trim()).length;
}

/** Returns the message for a note that is too long, or true. */
export function validateNote(note, t) {
  const isValid = getNoteLength(note) <= MAX_NOTE_LENGTH;
  return isValid || t('entries.note.tooLong', { limit: MAX_NOTE_LENGTH });
}
