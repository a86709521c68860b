import { SECONDS_PER_HOUR, serializeAmount, sumAmounts } from '../amounts.js';
import { addDays, getEarliestDate, getLatestDate, listMonths } from '../dates.js';
import { isLongerThanDay } from '../entries.js';
import { findRuleSet, getHoursCap } from '../ruleSets.js';
import { getNetCompDays } from './compensatoryDays.js';
import { findEntryEvents } from './entries.js';
import { getMandatoryLeave } from './mandatoryLeave.js';
import { getYearUsage, sumEventAmounts, sumEventDays, sumTakenAndBookedDays } from './usage.js';

const getEndDate = (grantYear) => addDays(grantYear.nextStartDate, -1);

function serializeTotal(events) {
  return serializeAmount(sumEventAmounts(events));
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
function getRemainingAmount({ stepEvents, closingBalance }, today) {
  const expiringAmounts = stepEvents
    .filter((event) => event.type === 'expiry' && event.date > today)
    .map((event) => event.amount);
  return sumAmounts([...expiringAmounts, closingBalance]);
}

function listMonthlyUsage(months, leaveEvents, today) {
  const eventsByMonth = new Map(months.map((month) => [month, []]));
  for (const event of leaveEvents) eventsByMonth.get(event.date.slice(0, 7)).push(event);
  return months.map((month) => {
    const { takenDays, bookedDays } = sumTakenAndBookedDays(eventsByMonth.get(month), today);
    return { month, taken_days: takenDays, booked_days: bookedDays };
  });
}

function serializeGrantYear(ledger, grantYear, { byEmployment, byGrantYear }) {
  const { today } = ledger;
  const { startDate, employment, stepEvents, leaveEvents, compEvents } = grantYear;
  const endDate = getEndDate(grantYear);
  const dateNearestToday = getEarliestDate([getLatestDate([startDate, today]), endDate]);
  const { grantedEvents, usageRate, hoursUsed } = getYearUsage(grantYear);
  const expiryEvents = stepEvents.filter((event) => event.type === 'expiry');
  const isAhead = (event) => event.date > today;
  const sumCompDays = (type) =>
    sumEventDays(compEvents.filter((event) => event.entry.type === type));
  // As in the balance on the year's last day, later entries are ignored once that day is past.
  const netCompDays = endDate < today ? byGrantYear.get(grantYear) : byEmployment.get(employment);

  return {
    start_date: startDate,
    end_date: endDate,
    carried_over: serializeTotal(stepEvents.filter((event) => event.type === 'carryover')),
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
    comp_outstanding: Math.max(0, netCompDays),
    mandatory_leave: getMandatoryLeave(ledger, grantYear),
    monthly_usage: listMonthlyUsage(listMonths(startDate, endDate), leaveEvents, today),
  };
}

/** Lists the API's GrantYears through today or the last record, newest first. */
export function listGrantYears(ledger) {
  const netCompDays = getNetCompDays(ledger);
  return ledger.grantYears
    .filter((grantYear) => grantYear.startDate <= ledger.listedThrough)
    .map((grantYear) => serializeGrantYear(ledger, grantYear, netCompDays))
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
