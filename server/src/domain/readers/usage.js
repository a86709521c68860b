import { sumAsDays } from '../amounts.js';
import { getHourlyLeaveHours } from '../entries.js';

/** Adds the amounts of `events` as decimal days. */
export function sumEventDays(events) {
  return sumAsDays(events.map((event) => event.amount));
}

/** Adds the amounts of `events` as `taken_days` through `today` and `booked_days` after it. */
export function sumTakenAndBookedDays(events, today) {
  return {
    taken_days: sumEventDays(events.filter((event) => event.date <= today)),
    booked_days: sumEventDays(events.filter((event) => event.date > today)),
  };
}

function isGrantedEvent(event) {
  return (event.type === 'grant' || event.type === 'opening_balance') && event.amount !== null;
}

/** Returns what the whole of `grantYear` grants and uses, for both the balance and Stats. */
export function getYearUsage(grantYear) {
  const grantedEvents = grantYear.events.filter(isGrantedEvent);
  const leaveEvents = grantYear.events.filter((event) => event.isDeducted);
  const grantedDays = sumEventDays(grantedEvents);
  return {
    grantedEvents,
    leaveEvents,
    usageRate: grantedDays === 0 ? 0 : sumEventDays(leaveEvents) / grantedDays,
    hoursUsed: leaveEvents.reduce((hours, event) => hours + getHourlyLeaveHours(event.entry), 0),
  };
}
