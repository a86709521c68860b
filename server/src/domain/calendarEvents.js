import moment from 'moment-timezone';
import { addDays } from './dates.js';

/** Returns the `start` and `end` of an entry's calendar event: timed for hours, else all-day. */
export function getEventPeriod(entry, timeZone) {
  if (entry.unit !== 'hours') {
    // The end date is exclusive.
    return { start: { date: entry.date }, end: { date: addDays(entry.date, 1) } };
  }
  const start = moment.tz(`${entry.date}T${entry.start_time}`, timeZone);
  const end = start.clone().add(entry.hours, 'hours');
  return {
    start: { dateTime: start.format(), timeZone },
    end: { dateTime: end.format(), timeZone },
  };
}
