import { ApiError, InvalidFieldError } from '#src/errors.js';
import { assertDateInRange, assertDateOrder } from './dates.js';
import { loadFreshBalance } from './ledger.js';
import {
  assertWithinLimit,
  normalizeId,
  prepareInsert,
  prepareUpdate,
  resolveNewId,
} from './records.js';
import { runUserWrite } from './userWrite.js';

function parseNoteContent({ date, text, color }, today) {
  assertDateInRange('date', date, today);
  if (text.trim() === '') throw new InvalidFieldError('text', 'required');
  return { date, text, color };
}

async function assertNoOtherNote({ repositories, user }, { id, date }) {
  const [existingNote] = await repositories.notes.listNotes(user.id, { from: date, to: date });
  if (existingNote && existingNote.id !== id) {
    throw new ApiError('date_conflict', {
      messageKey: 'refusals.date_has_note',
      details: { date },
    });
  }
}

/** Returns `{ notes }` by date. Both bounds are optional and inclusive. */
export async function getNotes({ repositories }, user, { from, to }) {
  assertDateOrder({ from, to });
  return { notes: await repositories.notes.listNotes(user.id, { from, to }) };
}

/** Creates a note, and returns `{ isCreated, note, balance }`. */
export function createNote(dependencies, userId, input) {
  const id = resolveNewId(input);
  return runUserWrite(dependencies, userId, async (context) => {
    const { repositories, now, today } = context;
    const content = parseNoteContent(input, today);
    const storedRecord = await repositories.notes.findNote(userId, id);
    const note = prepareInsert({ id, content, storedRecord, now });
    if (note) {
      await assertNoOtherNote(context, note);
      assertWithinLimit('notes', (await repositories.notes.countNotes(userId)) + 1);
      await repositories.notes.insertNote(userId, note);
    }
    const balance = await loadFreshBalance(context);
    return { isCreated: note !== null, note: note ?? storedRecord, balance };
  });
}

/** Changes a note, and returns `{ note, balance }`. */
export function updateNote(dependencies, userId, noteId, input) {
  return runUserWrite(dependencies, userId, async (context) => {
    const { repositories, now, today } = context;
    const content = parseNoteContent(input, today);
    const storedRecord = await repositories.notes.findNote(userId, normalizeId(noteId));
    const note = prepareUpdate({ content, storedRecord, expectedUpdatedAt: input.updated_at, now });
    if (note) {
      await assertNoOtherNote(context, note);
      await repositories.notes.updateNote(userId, note);
    }
    return { note: note ?? storedRecord, balance: await loadFreshBalance(context) };
  });
}

/** Deletes a note if it exists, and returns `{ balance }`. */
export function deleteNote(dependencies, userId, noteId) {
  return runUserWrite(dependencies, userId, async (context) => {
    await context.repositories.notes.deleteNote(userId, normalizeId(noteId));
    return { balance: await loadFreshBalance(context) };
  });
}
