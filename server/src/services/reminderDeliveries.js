import { PushOutcome } from '#src/adapters/push/pushGateway.js';
import { addDays, getLocalDate } from '#src/domain/index.js';
import { getSendDeadline } from '#src/domain/reminders.js';
import { getTranslator } from '#src/i18n.js';
import { renderReminderText } from '#src/views/reminderText.js';
import { addSeconds } from './dates.js';

// After this long, the delivery of a worker that was killed passes to another.
const LEASE_SECONDS = 5 * 60;
const MIN_RETRY_DELAY_SECONDS = 30;
const MAX_RETRY_DELAY_SECONDS = 60 * 60;
const MAX_REFUSAL_COUNT = 5;
const RETENTION_DAYS = 7;

/**
 * Within the transaction that locks the user, claims each of `reminders` for each of `devices`
 * unless it is sent, being sent or waiting for a retry. Returns what `sendDelivery` takes.
 */
export async function claimDeliveries({ repositories, user, now }, reminders, devices) {
  const keys = reminders.flatMap(({ dueDate, key }) =>
    devices.map(({ token }) => ({ token, due_date: dueDate, reminder_key: key })),
  );
  const rows = await repositories.reminders.claimDeliveries(user.id, keys, {
    now: now.toISOString(),
    leaseExpiresAt: addSeconds(now, LEASE_SECONDS),
  });
  // A retry that is due and was not claimed has lost its reminder or its device.
  await repositories.reminders.deleteDueDeliveries(user.id, now.toISOString());

  const expiresAt = getSendDeadline(getLocalDate(now, user.tz), user.tz);
  return rows.map((row) => ({
    row,
    user,
    expiresAt,
    reminder: reminders.find((reminder) => reminder.key === row.reminder_key),
    device: devices.find((device) => device.token === row.token),
  }));
}

function buildNotification({ user, reminder, device, expiresAt }) {
  return {
    token: device.token,
    platform: device.platform,
    ...renderReminderText(reminder, getTranslator(user.locale)),
    data: { kind: reminder.kind, date: reminder.date },
    // A send that timed out may have arrived. The phone then shows its retry in the same place.
    collapseId: reminder.key,
    expiresAt,
  };
}

function getRetryDelaySeconds({ outcome, retryAfterSeconds = 0 }, attemptCount) {
  // A wrong server setting causes refusals too. Slow retries leave hours to correct it.
  if (outcome === PushOutcome.REFUSED) return MAX_RETRY_DELAY_SECONDS;
  const backoffSeconds = MIN_RETRY_DELAY_SECONDS * 2 ** (attemptCount - 1);
  return Math.max(retryAfterSeconds, Math.min(backoffSeconds, MAX_RETRY_DELAY_SECONDS));
}

async function updateDevice({ devices }, { token, refusal_count }, outcome) {
  if (outcome === PushOutcome.SENT && refusal_count > 0) await devices.resetRefusalCount(token);
  if (outcome === PushOutcome.TOKEN_GONE) await devices.deleteDevice(token);
  if (outcome === PushOutcome.REFUSED) {
    const refusalCount = await devices.incrementRefusalCount(token);
    if (refusalCount >= MAX_REFUSAL_COUNT) await devices.deleteDevice(token);
  }
}

/** Sends a claimed delivery, and records the outcome on it and on its device. */
export async function sendDelivery({ repositories, pushGateway, clock, logger }, delivery) {
  const { row, user, device } = delivery;
  const result = await pushGateway.sendNotification(buildNotification(delivery));

  let nextAttemptAt = null;
  if (result.outcome !== PushOutcome.SENT) {
    logger.warn({ userId: user.id, platform: device.platform, ...result }, 'Reminder not sent');
    nextAttemptAt = addSeconds(clock.getNow(), getRetryDelaySeconds(result, row.attempt_count));
  }
  await repositories.reminders.setNextAttempt(user.id, row, nextAttemptAt);
  await updateDevice(repositories, device, result.outcome);
}

/** Deletes the deliveries that are too old to be repeated in any time zone. */
export function deleteOldDeliveries({ repositories, clock }) {
  const today = getLocalDate(clock.getNow(), 'UTC');
  return repositories.reminders.deleteDeliveriesBefore(addDays(today, -RETENTION_DAYS));
}
