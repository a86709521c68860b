import { sumAmounts, sumAsDays } from '../amounts.js';
import { getHourlyLeaveHours } from '../entries.js';

/** Adds the amounts of `events` into one Amount. */
export function sumEventAmounts(events) {
  return sumAmounts(events.map((event) => event.amount));
}

/** Adds the amounts of `events` as decimal days. */
export function sumEventDays(events) {
  return sumAsDays(events.map((event) => event.amount));
}

/** Adds the amounts of `events` as days taken through `today` and days booked after it. */
export function sumTakenAndBookedDays(events, today) {
  const taken = [];
  const booked = [];
  for (const { date, amount } of events) {
    if (date <= today) taken.push(amount);
    else booked.push(amount);
  }
  return { takenDays: sumAsDays(taken), bookedDays: sumAsDays(booked) };
}

function isGrantedEvent(event) {
  return (event.type === 'grant' || event.type === 'opening_balance') && event.amount !== null;
}

/** Returns what a whole grant year grants and uses, for both the balance and Stats. */
export function getYearUsage({ stepEvents, leaveEvents }) {
  const grantedEvents = stepEvents.filter(isGrantedEvent);
  const grantedDays = sumEventDays(grantedEvents);
  return {
    grantedEvents,
    usageRate: grantedDays === 0 ? 0 : sumEventDays(leaveEvents) / grantedDays,
    hoursUsed: leaveEvents.reduce((hours, event) => hours + getHourlyLeaveHours(event.entry), 0),
  };
}
