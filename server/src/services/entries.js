import {
  buildLedger,
  checkEntries,
  findEntries,
  getBalance,
  getLaterGrantYear,
  listEntries,
  listWarningCodes,
} from '#src/domain/index.js';
import { ApiError, InvalidFieldError } from '#src/errors.js';
import { requestCalendarSync } from './calendarSync.js';
import { assertDateInRange, assertDateOrder } from './dates.js';
import { HOLIDAY_DATES } from './holidays.js';
import { loadFreshBalance, loadLedger } from './ledger.js';
import {
  assertNoRefusal,
  assertWithinLimit,
  normalizeId,
  prepareInsert,
  prepareUpdate,
  resolveNewId,
} from './records.js';
import { requestMorningReminderCheck } from './reminders.js';
import { runUserWrite } from './userWrite.js';

const DEFAULT_START_TIME = '09:00';

/** Returns the stored fields of a submitted entry. `fieldPrefix` locates it in the request. */
function parseEntryContent(input, today, fieldPrefix = '') {
  const { date, type, unit, hours = null } = input;
  const isHourly = unit === 'hours';
  assertDateInRange(`${fieldPrefix}date`, date, today);
  if (isHourly !== (hours !== null)) {
    throw new InvalidFieldError(`${fieldPrefix}hours`, isHourly ? 'required' : 'hoursWithoutUnit');
  }
  const startTime = isHourly ? (input.start_time ?? DEFAULT_START_TIME) : null;
  return { date, type, unit, hours, start_time: startTime };
}

function assertUniqueIds(submissions) {
  const seenIds = new Set();
  for (const { id, input } of submissions) {
    if (seenIds.has(id)) throw new ApiError('id_conflict', { details: { date: input.date } });
    seenIds.add(id);
  }
}

/** Returns the ledger with `entries` in place, or throws the first check that they fail. */
function buildCheckedLedger(history, today, entries) {
  if (entries.length === 0) return buildLedger(history, today);
  const { refusal, ledger } = checkEntries({ history, today, holidays: HOLIDAY_DATES, entries });
  assertNoRefusal(refusal);
  return ledger;
}

function getSaveResult(ledger, entryIds) {
  return {
    entries: findEntries(ledger, entryIds),
    balance: getBalance(ledger),
    warningCodes: listWarningCodes(ledger, entryIds),
    laterGrantYear: getLaterGrantYear(ledger, entryIds),
  };
}

/** Leaves reminders and sync to the worker. Leave that was booked just now needs no reminder today. */
async function publishEntryChange(context) {
  await requestMorningReminderCheck(context);
  await requestCalendarSync(context);
}

/** Returns the entries to insert, which leaves out the submissions that are repeats. */
function prepareNewEntries(submissions, history, { now, today }) {
  const storedEntries = new Map(history.entries.map((entry) => [entry.id, entry]));
  return submissions.flatMap(({ id, input, fieldPrefix }) => {
    const content = parseEntryContent(input, today, fieldPrefix);
    const entry = prepareInsert({ id, content, storedRecord: storedEntries.get(id), now });
    if (!entry) return [];
    return [{ ...entry, gcal_event_id: null, confirm_non_working: input.confirm_non_working }];
  });
}

function insertSubmissions(dependencies, userId, submissions) {
  assertUniqueIds(submissions);
  return runUserWrite(dependencies, userId, async (context) => {
    const history = await context.repositories.history.getHistory(userId);
    const newEntries = prepareNewEntries(submissions, history, context);
    assertWithinLimit('entries', history.entries.length + newEntries.length);
    const ledger = buildCheckedLedger(history, context.today, newEntries);

    const isCreated = newEntries.length > 0;
    if (isCreated) {
      await context.repositories.entries.insertEntries(userId, newEntries);
      await publishEntryChange(context);
    }
    const entryIds = submissions.map((submission) => submission.id);
    return { isCreated, ...getSaveResult(ledger, entryIds) };
  });
}

/** Returns `{ entries }` by date. Both bounds are optional and inclusive. */
export async function getEntries(dependencies, user, { from, to }) {
  assertDateOrder({ from, to });
  return { entries: listEntries(await loadLedger(dependencies, user), { from, to }) };
}

/** Creates an entry, and returns `{ isCreated, entries, balance, warningCodes, laterGrantYear }`. */
export function createEntry(dependencies, userId, input) {
  return insertSubmissions(dependencies, userId, [{ id: resolveNewId(input), input }]);
}

/** Creates all of the entries or none, with the same result as `createEntry`. */
export function createEntries(dependencies, userId, inputs) {
  const submissions = inputs.map((input, index) => ({
    id: resolveNewId(input),
    input,
    fieldPrefix: `entries.${index}.`,
  }));
  return insertSubmissions(dependencies, userId, submissions);
}

/** Changes an entry, with the same checks and result as `createEntry`. */
export function updateEntry(dependencies, userId, entryId, input) {
  const id = normalizeId(entryId);
  return runUserWrite(dependencies, userId, async (context) => {
    const { repositories, now, today } = context;
    const history = await repositories.history.getHistory(userId);
    const entry = prepareUpdate({
      content: parseEntryContent(input, today),
      storedRecord: history.entries.find((storedEntry) => storedEntry.id === id),
      expectedUpdatedAt: input.updated_at,
      now,
    });
    const changes = entry ? [{ ...entry, confirm_non_working: input.confirm_non_working }] : [];
    const ledger = buildCheckedLedger(history, today, changes);

    if (entry) {
      await repositories.entries.updateEntry(userId, entry);
      await publishEntryChange(context);
    }
    return { isCreated: false, ...getSaveResult(ledger, [id]) };
  });
}

/** Deletes those of the entries that exist, and returns `{ balance }`. */
export function deleteEntries(dependencies, userId, entryIds) {
  return runUserWrite(dependencies, userId, async (context) => {
    await context.repositories.entries.deleteEntries(userId, entryIds.map(normalizeId));
    await publishEntryChange(context);
    return { balance: await loadFreshBalance(context) };
  });
}
