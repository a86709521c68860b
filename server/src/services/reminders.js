import { forEachConcurrently } from '#src/concurrency.js';
import { addDays, addYears, buildLedger, getLatestDate, getLocalDate } from '#src/domain/index.js';
import {
  findNextReminderDate,
  getNextSendDate,
  getSendTime,
  listCurrentReminders,
} from '#src/domain/reminders.js';
import { claimDeliveries, sendDelivery } from './reminderDeliveries.js';

// Most of the time per user is spent waiting for APNs or FCM, with no database connection held.
const CONCURRENT_USER_COUNT = 64;

/** Within `runUserWrite`, has the next run look again at the user's reminders, today's included. */
export function requestReminderCheck({ repositories, user, now }) {
  return repositories.reminders.advanceNextCheck(user.id, now.toISOString());
}

/** Within `runUserWrite`, has the next 08:00 look again at the user's reminders. */
export function requestMorningReminderCheck({ repositories, user, now }) {
  const sendTime = getSendTime(getNextSendDate(now, user.tz), user.tz);
  return repositories.reminders.advanceNextCheck(user.id, sendTime.toISOString());
}

/** Returns the reminders that are due at `now`, and the time of the next check. */
async function planReminders({ repositories, user, now }) {
  const today = getLocalDate(now, user.tz);
  const settings = await repositories.settings.getSettings(user.id);
  const ledger = buildLedger(await repositories.history.getHistory(user.id), today);
  const nextSendDate = getNextSendDate(now, user.tz);
  const isPastSendTime = nextSendDate > today;
  const firstUnsentDate = isPastSendTime ? nextSendDate : addDays(today, -1);
  // The ledger forecasts a few years only, so a user without reminders is checked again in a year.
  const nextDueDate = findNextReminderDate(ledger, settings, firstUnsentDate) ?? addYears(today, 1);
  return {
    reminders: isPastSendTime ? listCurrentReminders(ledger, settings, today) : [],
    nextCheckAt: getSendTime(getLatestDate([nextDueDate, nextSendDate]), user.tz).toISOString(),
  };
}

/** Schedules a due user's next check, and returns the deliveries that this worker must send. */
function checkDueUser({ runInTransaction, clock }, userId) {
  return runInTransaction(async (repositories) => {
    const now = clock.getNow();
    const user = await repositories.reminders.lockDueUser(userId, now.toISOString());
    if (!user) return [];

    const context = { repositories, user, now };
    const devices = await repositories.devices.listDevices(userId);
    const { reminders, nextCheckAt } = await planReminders(context);
    await repositories.reminders.setNextCheck(userId, devices.length > 0 ? nextCheckAt : null);
    return claimDeliveries(context, reminders, devices);
  });
}

/**
 * Sends the reminders of every user who is due. A retry takes the same path as a first attempt, so
 * each notification is built from the data and the date of the moment at which it is sent.
 */
export async function sendDueReminders(dependencies) {
  const { repositories, clock, logger } = dependencies;
  const userIds = await repositories.reminders.listDueUserIds(clock.getNow().toISOString());

  await forEachConcurrently(userIds, CONCURRENT_USER_COUNT, async (userId) => {
    try {
      const deliveries = await checkDueUser(dependencies, userId);
      await Promise.all(deliveries.map((delivery) => sendDelivery(dependencies, delivery)));
    } catch (error) {
      // The user stays due, and must not hold up the others.
      logger.error({ err: error, userId }, 'Sending reminders failed');
    }
  });
}
