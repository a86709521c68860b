import { addDays, getWeekday, listDates, listWorkdays } from '#src/domain/index.js';
import { signUp } from '#src/services/auth.js';
import { getToday } from '#src/services/dates.js';
import { createEntries } from '#src/services/entries.js';
import { createGrant } from '#src/services/grants.js';
import { HOLIDAY_DATES } from '#src/services/holidays.js';
import { createNote } from '#src/services/notes.js';
import { replaceRules } from '#src/services/rules.js';
import { TEST_PASSWORD } from './logins.js';
import { createProfiles } from './profiles.js';

const TIME_ZONE = 'Asia/Tokyo';
const SEARCH_WINDOW_DAYS = 30;
const SUNDAY = 0;

function listCandidateDates(ruleSets, type, from) {
  const to = addDays(from, SEARCH_WINDOW_DAYS);
  return type === 'holiday_work'
    ? listDates(from, to).filter((date) => getWeekday(date) === SUNDAY)
    : listWorkdays(ruleSets, HOLIDAY_DATES, from, to);
}

/** Turns a profile's bookings into entries and notes on dates that are free and suit their type. */
function scheduleBookings({ ruleSets, bookings }, today) {
  const entries = [];
  const notes = [];
  for (const { dayOffset, dayCount = 1, type = 'paid', unit = 'full', hours, note } of bookings) {
    const dates = listCandidateDates(ruleSets, type, addDays(today, dayOffset))
      .filter((date) => entries.every((entry) => entry.date !== date))
      .slice(0, dayCount);
    entries.push(...dates.map((date) => ({ date, type, unit, hours })));
    if (note) notes.push({ date: dates[0], color: note[0], text: note[1] });
  }
  return { entries, notes };
}

async function seedAccount(dependencies, profile, today) {
  const account = { email: profile.email, password: TEST_PASSWORD, tz: TIME_ZONE };
  const { user } = await signUp(dependencies, account, profile.locale);
  const { entries, notes } = scheduleBookings(profile, today);
  await replaceRules(dependencies, user.id, { rule_sets: profile.ruleSets });
  for (const grant of profile.grants) await createGrant(dependencies, user.id, grant);
  await createEntries(dependencies, user.id, entries);
  for (const note of notes) await createNote(dependencies, user.id, note);
}

/** Creates those of the test accounts that do not exist, through the real services. */
export async function seedAccounts(dependencies) {
  const today = getToday(dependencies, { tz: TIME_ZONE });
  // One transaction, so that an interrupted start leaves no account half filled.
  await dependencies.runInTransaction(async (repositories) => {
    const transactionDependencies = {
      ...dependencies,
      repositories,
      runInTransaction: (work) => work(repositories),
    };
    for (const profile of createProfiles(today)) {
      const credentials = await repositories.users.findCredentials(profile.email);
      if (!credentials) await seedAccount(transactionDependencies, profile, today);
    }
  });
}
