import { addDays, addMonths } from '#src/domain/index.js';
import { TEST_EMAILS } from './logins.js';

const FULL_TIME_RULES = {
  daily_hours: 8,
  round_up_daily_hours: false,
  workdays: [1, 2, 3, 4, 5],
  works_public_holidays: false,
  closure_dates: ['12-29', '12-30', '12-31', '01-01', '01-02', '01-03'],
  grant_scheme: 'statutory',
  custom_grants: [],
  common_grant_date: null,
  expires_on_common_date: false,
  expiry_years: 2,
  hourly_cap_days: 5,
  mandatory_leave_days: 5,
  opening_balance_days: 0,
  opening_balance_hours: 0,
};

// A booking starts on the first suitable date at or after `dayOffset` days from today. Its
// defaults are one full day of paid leave. `note` is a colour and a text.
const OFFICE_BOOKINGS = [
  { dayOffset: -1380, dayCount: 2 },
  { dayOffset: -1290, dayCount: 3, note: ['blue', 'Trip to Hokkaido'] },
  { dayOffset: -1220, unit: 'am' },
  { dayOffset: -1180, type: 'absence' },
  { dayOffset: -1150, unit: 'pm' },
  { dayOffset: -1120 },
  { dayOffset: -1020, dayCount: 2, type: 'planned' },
  { dayOffset: -950, dayCount: 4, note: ['green', 'Visiting family'] },
  { dayOffset: -900, type: 'holiday_work' },
  { dayOffset: -885, type: 'comp_off' },
  { dayOffset: -790, dayCount: 2, note: ['orange', 'Moving house'] },
  { dayOffset: -660, dayCount: 2, type: 'planned' },
  { dayOffset: -560, dayCount: 5, type: 'special', note: ['pink', 'Wedding'] },
  { dayOffset: -480, dayCount: 2 },
  { dayOffset: -400 },
  { dayOffset: -290, unit: 'pm' },
  { dayOffset: -230, dayCount: 2, note: ['blue', 'Kyoto'] },
  { dayOffset: -150, type: 'planned' },
  { dayOffset: -120, type: 'holiday_work', note: ['gray', 'Stocktaking'] },
  { dayOffset: -105, type: 'comp_off' },
  { dayOffset: -75, unit: 'hours', hours: 3, note: ['yellow', 'Ward office'] },
  { dayOffset: -50, type: 'other', note: ['purple', 'Company anniversary'] },
  { dayOffset: -35, type: 'holiday_work' },
  { dayOffset: -22 },
  { dayOffset: -4, unit: 'am', note: ['red', 'Dentist'] },
  { dayOffset: -2, unit: 'hours', hours: 2 },
  { dayOffset: 5, note: ['green', 'Day trip to Hakone'] },
  { dayOffset: 60, dayCount: 2, type: 'planned' },
];

const PART_TIME_BOOKINGS = [
  { dayOffset: -400 },
  { dayOffset: -280, dayCount: 2, note: ['blue', '帰省'] },
  { dayOffset: -60, note: ['orange', '授業参観'] },
  { dayOffset: -10, unit: 'hours', hours: 2 },
  { dayOffset: 14 },
];

const PUBLIC_SERVANT_BOOKINGS = [
  { dayOffset: -330, dayCount: 3 },
  { dayOffset: -240, dayCount: 4, note: ['green', '家族旅行'] },
  { dayOffset: -160, dayCount: 3, type: 'special' },
  { dayOffset: -90, unit: 'hours', hours: 2 },
  { dayOffset: -40, dayCount: 2 },
  { dayOffset: -3, unit: 'hours', hours: 3, note: ['red', '通院'] },
  { dayOffset: 20 },
];

function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

/** Four years of history. The next grant, and with it an expiry, is 8 to 38 days away. */
function createOfficeProfile(today) {
  const hireDate = addMonths(getMonthStart(addDays(today, 38)), -54);
  return {
    email: TEST_EMAILS.office,
    locale: 'en',
    ruleSets: [
      { ...FULL_TIME_RULES, hire_date: hireDate, effective_from: hireDate, hourly_cap_days: 0 },
      { ...FULL_TIME_RULES, hire_date: hireDate, effective_from: addMonths(hireDate, 44) },
    ],
    bookings: OFFICE_BOOKINGS,
    grants: [{ date: addMonths(hireDate, 48), days: 1, note: 'Long-service award' }],
  };
}

function createPartTimeProfile(today) {
  const hireDate = addMonths(getMonthStart(today), -22);
  const ruleSet = {
    ...FULL_TIME_RULES,
    hire_date: hireDate,
    effective_from: hireDate,
    daily_hours: 5,
    workdays: [1, 3, 5],
    closure_dates: [],
    grant_scheme: 'custom',
    custom_grants: [5, 6, 6, 8, 9, 10, 11].map((days, index) => ({
      months_after_hire: 6 + 12 * index,
      days,
    })),
  };
  return {
    email: TEST_EMAILS.partTime,
    locale: 'ja',
    ruleSets: [ruleSet],
    bookings: PART_TIME_BOOKINGS,
    grants: [],
  };
}

/** A long career whose records start, from an opening balance, a year ago. */
function createPublicServantProfile(today) {
  const ruleSet = {
    ...FULL_TIME_RULES,
    hire_date: `${Number(today.slice(0, 4)) - 9}-04-01`,
    effective_from: addDays(addMonths(getMonthStart(today), -12), 14),
    daily_hours: 7.75,
    grant_scheme: 'custom',
    custom_grants: [
      { months_after_hire: 0, days: 15 },
      { months_after_hire: 12, days: 20 },
    ],
    common_grant_date: '01-01',
    expires_on_common_date: true,
    hourly_cap_days: null,
    mandatory_leave_days: 0,
    opening_balance_days: 31,
  };
  return {
    email: TEST_EMAILS.publicServant,
    locale: 'ja',
    ruleSets: [ruleSet],
    bookings: PUBLIC_SERVANT_BOOKINGS,
    grants: [],
  };
}

/** Returns the test accounts, with their dates relative to `today`. */
export function createProfiles(today) {
  return [
    createOfficeProfile(today),
    createPartTimeProfile(today),
    createPublicServantProfile(today),
  ];
}
