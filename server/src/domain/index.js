export { planBreaks } from './breaks/breakPlan.js';
export { WorkLimitError } from './breaks/workBudget.js';
export { checkEntries } from './checks/entryChecks.js';
export { checkManualGrant } from './checks/manualGrantChecks.js';
export { validateRuleSets } from './checks/ruleSetChecks.js';
export {
  addDays,
  addMonths,
  addYears,
  countDaysBetween,
  getLatestDate,
  getLocalDate,
  getWeekday,
  isValidDate,
  isValidMonthDay,
  listDates,
} from './dates.js';
export { assignEmploymentIds } from './employmentIds.js';
export { buildLedger } from './ledger.js';
export { getBalance, getBalanceBreakdown } from './readers/balance.js';
export { listWarningCodes } from './readers/compensatoryDays.js';
export { findEntries, listEntries } from './readers/entries.js';
export { isValidEventCursor } from './readers/eventCursor.js';
export { listEvents } from './readers/events.js';
export { findGrant, listGrants } from './readers/grants.js';
export { getLaterGrantYear, listGrantYears } from './readers/stats.js';
export { findRuleSet } from './ruleSets.js';
export { getNonWorkingReason, listWorkdays } from './workdays.js';
