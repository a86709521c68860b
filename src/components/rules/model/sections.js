/** The parts of the form, in order. Each is one step of onboarding. */
export const SECTIONS = ['hireDate', 'pattern', 'scheme', 'limits', 'startingPoint'];

const SECTIONS_BY_FIELD = {
  hire_date: 'hireDate',
  effective_from: 'hireDate',
  change_date: 'hireDate',
  daily_hours: 'pattern',
  workdays: 'pattern',
  custom_grants: 'scheme',
  common_grant_date: 'scheme',
  round_up_daily_hours: 'limits',
  opening_balance_days: 'startingPoint',
  opening_balance_hours: 'startingPoint',
  grant_answer: 'startingPoint',
};

/** Returns the section that can show an error for `fieldPath` under `values`, or null. */
export function findFieldSection(fieldPath, values) {
  const [name] = fieldPath.split('.');
  if (name === 'custom_grants' && values.scheme !== 'custom') return null;
  const isOpeningDate = name === 'effective_from' && values.starting_point !== null;
  const section = isOpeningDate ? 'startingPoint' : (SECTIONS_BY_FIELD[name] ?? null);
  return section === 'startingPoint' && values.starting_point !== 'balance' ? null : section;
}

/** Returns the earliest section that shows one of `fieldPaths`, or null. */
export function findFirstSection(fieldPaths, values) {
  const sections = fieldPaths.map((fieldPath) => findFieldSection(fieldPath, values));
  return SECTIONS.find((section) => sections.includes(section)) ?? null;
}
