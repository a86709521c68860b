/** Monday 1 June 2026, 12:00 in Tokyo. */
export const NOW = '2026-06-01T03:00:00.000Z';

export const PASSWORD = 'correct horse battery';

export const RECORD_ID = '0b7f3c1e-5a4d-4e8b-9c2f-6d1a8e7b3f50';
export const OTHER_RECORD_ID = 'c94e2a77-1f3b-4d60-8a15-b2e9d04c7a31';

/** Gives 10 d on 2025-04-01, 11 d on 2026-04-01 and 12 d on 2027-04-01: 21 d at `NOW`. */
export const RULE_SET = {
  effective_from: '2024-10-01',
  hire_date: '2024-10-01',
  daily_hours: 8,
  workdays: [1, 2, 3, 4, 5],
  grant_scheme: 'statutory',
};

/** Gives an opening balance of 1 d, and no grants. */
export const ONE_DAY_RULE_SET = {
  ...RULE_SET,
  effective_from: '2026-04-01',
  grant_scheme: 'custom',
  opening_balance_days: 1,
};

/** Returns the request body for a full day of paid leave, with any field overridden. */
export function buildEntry(date, overrides) {
  return { date, type: 'paid', unit: 'full', ...overrides };
}

/** Returns the request body for a note, with any field overridden. */
export function buildNote(date, overrides) {
  return { date, text: 'Dentist', color: 'red', ...overrides };
}
