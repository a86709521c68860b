import { SECONDS_PER_HOUR, serializeAmount, sumAmounts, ZERO_AMOUNT } from '../amounts.js';
import { addDays, getEarliestDate, getLatestDate, listMonths, MAX_DATE } from '../dates.js';
import { isLongerThanDay } from '../entries.js';
import { findRuleSet, getHoursCap } from '../ruleSets.js';
import { getCompOutstanding, listCompEvents } from './compensatoryDays.js';
import { findEntryEvents } from './entries.js';
import { getMandatoryLeave } from './mandatoryLeave.js';
import { getYearUsage, sumEventDays, sumTakenAndBookedDays } from './usage.js';

const getEndDate = (grantYear) => addDays(grantYear.nextStartDate, -1);

function serializeTotal(events) {
  return serializeAmount(sumAmounts(events.map((event) => event.amount)));
}

/** Totals leave as it was taken: hours are not carried into days. */
function serializeTakenTotal(leaveEvents) {
  let halfDays = 0;
  let hours = 0;
  for (const { entry, amount } of leaveEvents) {
    if (entry.unit === 'hours' && !isLongerThanDay(entry, amount.daySeconds)) hours += entry.hours;
    else halfDays += amount.halfDays;
  }
  return serializeAmount({ halfDays, seconds: hours * SECONDS_PER_HOUR });
}

/** Returns the year's closing balance plus what has yet to expire in it. */
function getRemainingAmount({ events }, today) {
  const expiringAmounts = events
    .filter((event) => event.type === 'expiry' && event.date > today)
    .map((event) => event.amount);
  return sumAmounts([...expiringAmounts, events.at(-1)?.balanceAfter ?? ZERO_AMOUNT]);
}

function listMonthlyUsage(months, leaveEvents, today) {
  const eventsByMonth = new Map(months.map((month) => [month, []]));
  for (const event of leaveEvents) eventsByMonth.get(event.date.slice(0, 7)).push(event);
  return months.map((month) => ({
    month,
    ...sumTakenAndBookedDays(eventsByMonth.get(month), today),
  }));
}

function serializeGrantYear(ledger, grantYear, compEvents) {
  const { today } = ledger;
  const { startDate, employment, events } = grantYear;
  const endDate = getEndDate(grantYear);
  const dateNearestToday = getEarliestDate([getLatestDate([startDate, today]), endDate]);
  const { grantedEvents, leaveEvents, usageRate, hoursUsed } = getYearUsage(grantYear);
  const expiryEvents = events.filter((event) => event.type === 'expiry');
  const isAhead = (event) => event.date > today;
  const sumCompDays = (type) =>
    sumEventDays(
      compEvents.filter((event) => event.grantYear === grantYear && event.entry.type === type),
    );

  return {
    start_date: startDate,
    end_date: endDate,
    carried_over: serializeTotal(events.filter((event) => event.type === 'carryover')),
    granted: serializeTotal(grantedEvents),
    granted_ahead: serializeTotal(grantedEvents.filter(isAhead)),
    taken: serializeTakenTotal(leaveEvents),
    taken_ahead: serializeTakenTotal(leaveEvents.filter(isAhead)),
    expired: serializeTotal(expiryEvents.filter((event) => !isAhead(event))),
    expiring: serializeTotal(expiryEvents.filter(isAhead)),
    remaining: serializeAmount(getRemainingAmount(grantYear, today)),
    usage_rate: usageRate,
    hours_used: hoursUsed,
    hours_cap: getHoursCap(findRuleSet(employment.ruleSets, dateNearestToday)),
    holiday_work_count: sumCompDays('holiday_work'),
    comp_off_count: sumCompDays('comp_off'),
    // As in the balance on the year's last day: later entries are ignored once that day is past.
    comp_outstanding: getCompOutstanding(
      compEvents,
      employment,
      endDate < today ? endDate : MAX_DATE,
    ),
    mandatory_leave: getMandatoryLeave(ledger, grantYear),
    monthly_usage: listMonthlyUsage(listMonths(startDate, endDate), leaveEvents, today),
  };
}

/** Lists the API's GrantYears through today or the last record, newest first. */
export function listGrantYears(ledger) {
  const compEvents = listCompEvents(ledger);
  return ledger.grantYears
    .filter((grantYear) => grantYear.startDate <= ledger.listedThrough)
    .map((grantYear) => serializeGrantYear(ledger, grantYear, compEvents))
    .reverse();
}

/** Returns the first grant year after today's in which one of `entryIds` books leave, or null. */
export function getLaterGrantYear(ledger, entryIds) {
  const grantYear = findEntryEvents(ledger, entryIds).find(
    (event) => event.isDeducted && event.grantYear.startDate > ledger.today,
  )?.grantYear;
  if (!grantYear) return null;
  return {
    start_date: grantYear.startDate,
    end_date: getEndDate(grantYear),
    remaining: serializeAmount(getRemainingAmount(grantYear, ledger.today)),
  };
}
