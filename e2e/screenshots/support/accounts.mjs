// The records behind the screenshots, for a today of Thursday 13 May 2027.

export const PASSWORD = 'correct horse battery';

function createRuleSet(hireDate, fields) {
  return {
    hire_date: hireDate,
    effective_from: hireDate,
    daily_hours: 8,
    workdays: [1, 2, 3, 4, 5],
    grant_scheme: 'statutory',
    ...fields,
  };
}

function createEntries(dates, fields) {
  return dates.map((date) => ({ date, type: 'paid', unit: 'full', ...fields }));
}

/** Four years in one job, with part of a grant expiring after 30 Sep 2027. */
export const OFFICE_WORKER = {
  ruleSets: [
    createRuleSet('2023-04-01', { hourly_cap_days: 0 }),
    createRuleSet('2023-04-01', { effective_from: '2026-04-01' }),
  ],
  entries: [
    ...createEntries(['2024-05-01', '2024-05-02', '2024-08-13', '2024-08-14', '2024-12-27']),
    ...createEntries(['2025-02-10', '2025-05-02', '2025-08-12', '2025-08-13', '2025-11-21']),
    ...createEntries(['2025-12-26', '2026-02-12', '2026-02-13', '2026-05-07', '2026-05-08']),
    ...createEntries(['2026-08-13', '2026-08-14'], { type: 'planned' }),
    ...createEntries(['2026-11-02', '2026-12-28', '2027-01-04', '2027-02-12', '2027-02-22']),
    ...createEntries(['2027-04-30', '2027-05-06', '2027-05-07']),
    ...createEntries(['2027-05-09'], { type: 'holiday_work' }),
    ...createEntries(['2027-05-11'], { unit: 'hours', hours: 3 }),
    ...createEntries(['2027-05-21'], { unit: 'am' }),
    ...createEntries(['2027-05-28'], { type: 'comp_off' }),
  ],
  notes: [
    { date: '2027-05-06', color: 'yellow', texts: { en: 'Trip to Kanazawa', ja: '金沢旅行' } },
    { date: '2027-05-18', color: 'purple', texts: { en: 'Hand in the form', ja: '休暇届を提出' } },
    { date: '2027-05-26', color: 'pink', texts: { en: 'Team dinner', ja: '歓迎会' } },
  ],
};

/** Every type and unit of entry in May 2027, a manual grant, and an expiry after 31 May. */
export const ALL_RECORD_TYPES = {
  ruleSets: [createRuleSet('2024-12-01', { daily_hours: 7.75, round_up_daily_hours: false })],
  grants: [{ date: '2027-05-10', days: 2 }],
  entries: [
    ...createEntries(['2027-05-03'], { type: 'holiday_work' }),
    ...createEntries(['2027-05-06', '2027-05-07'], { type: 'planned' }),
    ...createEntries(['2027-05-11'], { type: 'absence' }),
    ...createEntries(['2027-05-13'], { unit: 'hours', hours: 2 }),
    ...createEntries(['2027-05-18'], { unit: 'am' }),
    ...createEntries(['2027-05-18'], { unit: 'pm', type: 'comp_off' }),
    ...createEntries(['2027-05-20'], { unit: 'pm' }),
    ...createEntries(['2027-05-24', '2027-05-25'], { type: 'special' }),
    ...createEntries(['2027-05-28'], { type: 'other' }),
  ],
};

/** Leave whose grant was overridden with 0 days after it had been saved. */
export const UNCOVERED_LEAVE = {
  ruleSets: [createRuleSet('2026-10-01')],
  entries: createEntries(['2027-05-06', '2027-05-07']),
  grants: [{ date: '2027-04-01', days: 0 }],
};

/** No records, and the first grant still ahead. */
export const NEW_EMPLOYEE = { ruleSets: [createRuleSet('2027-04-01')] };

/** An account that has not finished onboarding. */
export const NO_RULES = {};

let accountCount = 0;

/** Creates an account with `records` over HTTP, and resolves to its `{ token, user }`. */
export async function createAccount({ request, apiUrl, language }, records) {
  const { ruleSets, entries, grants = [], notes = [] } = records;
  const headers = { 'Accept-Language': language };
  const sendRequest = (method, path, data) =>
    request.fetch(apiUrl + path, { method, headers, data, failOnStatusCode: true });

  accountCount += 1;
  const login = { email: `office${accountCount}@example.com`, password: PASSWORD };
  const session = await (await sendRequest('POST', '/auth/signup', login)).json();
  headers.Authorization = `Bearer ${session.token}`;

  if (ruleSets) await sendRequest('PUT', '/rules', { rule_sets: ruleSets });
  if (entries) await sendRequest('POST', '/entries/batch', { entries });
  for (const grant of grants) await sendRequest('POST', '/grants', grant);
  for (const { texts, ...note } of notes) {
    await sendRequest('POST', '/notes', { ...note, text: texts[language] });
  }
  return session;
}
