import {
  buildLedger,
  checkManualGrant,
  findGrant,
  getBalance,
  listGrants,
} from '#src/domain/index.js';
import { ApiError } from '#src/errors.js';
import { assertDateInRange } from './dates.js';
import { loadFreshBalance, loadLedger } from './ledger.js';
import {
  assertNoRefusal,
  assertWithinLimit,
  normalizeId,
  prepareInsert,
  prepareUpdate,
  resolveNewId,
} from './records.js';
import { requestReminderCheck } from './reminders.js';
import { runUserWrite } from './userWrite.js';

function parseGrantContent({ date, days, note }, today) {
  assertDateInRange('date', date, today);
  return { date, days, note: note?.trim() ? note : null };
}

/** Returns the row to store, which names the automatic grant that it replaces, if any. */
function buildCheckedRow(history, { id, date, days, note, updated_at }) {
  const { refusal, replacesGrantId } = checkManualGrant({ history, grant: { id, date, days } });
  assertNoRefusal(refusal);
  return { id, date, days, note, replaces_grant_id: replacesGrantId, updated_at };
}

/**
 * Reads a grant as the client sees it. An override follows its automatic grant through a rule
 * edit, so its date can differ from the stored one.
 */
async function loadGrantState({ repositories, user, today }, grantId) {
  const history = await repositories.history.getHistory(user.id);
  const ledger = buildLedger(history, today);
  return { history, ledger, grant: findGrant(ledger, grantId) };
}

/**
 * A rule edit moves an override without raising its `updated_at`. A client that sends another date
 * is taken to have missed the move, since saving that date would turn it into an extra grant.
 */
function assertOverrideDateIsCurrent(history, currentGrant, submittedDate) {
  const { date: savedDate } = history.manualGrants.find(({ id }) => id === currentGrant.id);
  const isMoved = currentGrant.date !== savedDate;
  if (isMoved && submittedDate !== currentGrant.date) throw new ApiError('stale_record');
}

async function loadSaveResult(context, grantId) {
  const { grant, ledger } = await loadGrantState(context, grantId);
  return { grant, balance: getBalance(ledger) };
}

/** Returns `{ grants, opening_balance_parts }`, oldest first. */
export async function getGrants(dependencies, user) {
  return listGrants(await loadLedger(dependencies, user));
}

/** Adds a manual grant, and returns `{ isCreated, grant, balance }`. */
export function createGrant(dependencies, userId, input) {
  const id = resolveNewId(input);
  return runUserWrite(dependencies, userId, async (context) => {
    const { repositories, now, today } = context;
    const content = parseGrantContent(input, today);
    const { history, grant: storedRecord } = await loadGrantState(context, id);
    const grant = prepareInsert({ id, content, storedRecord, now });
    if (grant) {
      assertWithinLimit('grants', history.manualGrants.length + 1);
      await repositories.grants.insertGrant(userId, buildCheckedRow(history, grant));
      await requestReminderCheck(context);
    }
    return { isCreated: grant !== null, ...(await loadSaveResult(context, id)) };
  });
}

/** Changes a manual grant, and returns `{ grant, balance }`. */
export function updateGrant(dependencies, userId, grantId, input) {
  const id = normalizeId(grantId);
  return runUserWrite(dependencies, userId, async (context) => {
    const { repositories, now, today } = context;
    const content = parseGrantContent(input, today);
    const { history, grant: storedRecord } = await loadGrantState(context, id);
    const grant = prepareUpdate({
      content,
      storedRecord,
      expectedUpdatedAt: input.updated_at,
      now,
    });
    if (grant) {
      if (input.updated_at) assertOverrideDateIsCurrent(history, storedRecord, grant.date);
      await repositories.grants.updateGrant(userId, buildCheckedRow(history, grant));
      await requestReminderCheck(context);
    }
    return loadSaveResult(context, id);
  });
}

/** Deletes a manual grant if it exists, and returns `{ balance }`. */
export function deleteGrant(dependencies, userId, grantId) {
  return runUserWrite(dependencies, userId, async (context) => {
    await context.repositories.grants.deleteGrant(userId, normalizeId(grantId));
    await requestReminderCheck(context);
    return { balance: await loadFreshBalance(context) };
  });
}
