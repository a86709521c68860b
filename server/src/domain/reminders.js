import moment from 'moment-timezone';
import { serializeAmount, sumDecimalDays } from './amounts.js';
import { addDays, getEarliestDate, getLocalDate } from './dates.js';
import { isPaidLeave } from './entries.js';
import { isPositiveGrantEvent } from './grants.js';
import { sumEventAmounts } from './readers/usage.js';

const SEND_TIME = '08:00';
const EXPIRY_LEAD_DAYS = [30, 7];

/**
 * @typedef {object} Reminder
 * @property {string} key Unique among the reminders of one `dueDate`.
 * @property {'leave' | 'expiry' | 'grant'} kind
 * @property {string} dueDate The date on which it is meant to be sent.
 * @property {number} leadDays The days from sending it to the leave, the expiry or the grant.
 * @property {string} date The date of the leave or the grant, or the last usable day.
 * @property {object[]} [entries] On `leave`: one entry, or an AM and a PM half.
 * @property {{days: number, hours: number, minutes: number}} [amount] On `expiry`.
 * @property {number} [days] On `grant`.
 */

// The ledger events of one kind and date make one reminder, which `describeEvents` fills in.
const REMINDER_KINDS = [
  {
    kind: 'leave',
    listLeadDays: (settings) => (settings.notify_leave ? [settings.lead_days] : []),
    isRelevantEvent: ({ type, entry }) => type === 'entry' && isPaidLeave(entry),
    describeEvents: (date, events) => ({ date, entries: events.map((event) => event.entry) }),
  },
  {
    kind: 'expiry',
    listLeadDays: (settings) => (settings.notify_expiry ? EXPIRY_LEAD_DAYS : []),
    // The ledger has no expiry event for leave that bookings use up.
    isRelevantEvent: ({ type }) => type === 'expiry',
    describeEvents: (date, events) => ({
      date: addDays(date, -1),
      amount: serializeAmount(sumEventAmounts(events)),
    }),
  },
  {
    kind: 'grant',
    listLeadDays: (settings) => (settings.notify_grant ? [0] : []),
    isRelevantEvent: isPositiveGrantEvent,
    describeEvents: (date, events) => ({
      date,
      days: sumDecimalDays(events.map((event) => event.grant.days)),
    }),
  },
];

function listEnabledRules(settings) {
  return REMINDER_KINDS.flatMap((definition) =>
    definition.listLeadDays(settings).map((leadDays) => ({ ...definition, leadDays })),
  );
}

/**
 * Lists the reminders that are due on `dueDate`.
 *
 * @returns {Reminder[]}
 */
export function listDueReminders(ledger, settings, dueDate) {
  return listEnabledRules(settings).flatMap(
    ({ kind, leadDays, isRelevantEvent, describeEvents }) => {
      const eventDate = addDays(dueDate, leadDays);
      const events = ledger.events.filter(
        (event) => event.date === eventDate && isRelevantEvent(event),
      );
      if (events.length === 0) return [];
      const details = describeEvents(eventDate, events);
      return [{ key: `${kind}:${details.date}`, kind, dueDate, leadDays, ...details }];
    },
  );
}

/**
 * Lists the reminders that a device must have had by the end of `sendDate`. The previous day's are
 * among them, because a time zone change, an outage or a late booking can make one miss its morning.
 *
 * @returns {Reminder[]}
 */
export function listCurrentReminders(ledger, settings, sendDate) {
  const lateReminders = listDueReminders(ledger, settings, addDays(sendDate, -1))
    .filter(({ kind, date }) => kind !== 'leave' || date >= sendDate)
    .map((reminder) => ({ ...reminder, leadDays: reminder.leadDays - 1 }));
  return [...lateReminders, ...listDueReminders(ledger, settings, sendDate)];
}

/** Returns the first date from `fromDate` on with a reminder, or null when the ledger has none. */
export function findNextReminderDate(ledger, settings, fromDate) {
  const dueDates = listEnabledRules(settings).flatMap(({ leadDays, isRelevantEvent }) => {
    const firstEventDate = addDays(fromDate, leadDays);
    const nextEvent = ledger.events.find(
      (event) => event.date >= firstEventDate && isRelevantEvent(event),
    );
    return nextEvent ? [addDays(nextEvent.date, -leadDays)] : [];
  });
  return dueDates.length > 0 ? getEarliestDate(dueDates) : null;
}

/** Returns the instant of 08:00 on `date` in `timeZone`. */
export function getSendTime(date, timeZone) {
  return moment.tz(`${date}T${SEND_TIME}`, timeZone).toDate();
}

/** Returns the instant at which `date` ends in `timeZone`, after which its reminders are stale. */
export function getSendDeadline(date, timeZone) {
  return moment.tz(addDays(date, 1), timeZone).toDate();
}

/** Returns the first date in `timeZone` whose send time is still to come at `now`. */
export function getNextSendDate(now, timeZone) {
  const today = getLocalDate(now, timeZone);
  return now < getSendTime(today, timeZone) ? today : addDays(today, 1);
}
