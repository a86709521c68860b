import { createServerClient } from './server';

export const TEST_PASSWORD = 'correct horse battery';

/** Hired six months before the tests' today, so the first statutory grant of 10 days is today's. */
const DEFAULT_RULE_SET = {
  hire_date: '2026-11-13',
  daily_hours: 8,
  workdays: [1, 2, 3, 4, 5],
  grant_scheme: 'statutory',
};

let accountCount = 0;

function toRuleSet(fields) {
  const ruleSet = { ...DEFAULT_RULE_SET, ...fields };
  return { effective_from: ruleSet.hire_date, ...ruleSet };
}

function toEntry(fields) {
  return { type: 'paid', unit: fields.hours ? 'hours' : 'full', ...fields };
}

/**
 * Creates an account over HTTP. Each record needs only the fields that differ from its default:
 * `DEFAULT_RULE_SET` from its hire date, a full day of paid leave, a blue note.
 * `ruleSets: []` gives an account that has not finished onboarding.
 * The returned `api` acts as the same user on another phone.
 */
export async function createAccount({
  ruleSets = [{}],
  grants = [],
  entries = [],
  notes = [],
  settings,
  tz,
} = {}) {
  accountCount += 1;
  const login = { email: `user${accountCount}@example.com`, password: TEST_PASSWORD };
  const { token, user } = await createServerClient().post('/auth/signup', { ...login, tz });
  const api = createServerClient(token);

  if (ruleSets.length > 0) await api.put('/rules', { rule_sets: ruleSets.map(toRuleSet) });
  for (const grant of grants) await api.post('/grants', grant);
  if (entries.length > 0) await api.post('/entries/batch', { entries: entries.map(toEntry) });
  for (const note of notes) await api.post('/notes', { color: 'blue', ...note });
  if (settings) await api.put('/settings', settings);

  return { ...login, token, user, api };
}
