import { readFileSync } from 'node:fs';
import { assertDateOrder } from './dates.js';

const HOLIDAYS = JSON.parse(readFileSync(new URL('../../data/holidays.json', import.meta.url)));

/** The dates of Japan's public holidays. */
export const HOLIDAY_DATES = new Set(HOLIDAYS.map((holiday) => holiday.date));

/** Returns `{ holidays }`, oldest first. Both bounds are optional and inclusive. */
export function getHolidays({ from, to }) {
  assertDateOrder({ from, to });
  return {
    holidays: HOLIDAYS.filter(({ date }) => (!from || date >= from) && (!to || date <= to)),
  };
}
