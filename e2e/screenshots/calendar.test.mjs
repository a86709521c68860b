import { ALL_RECORD_TYPES, NEW_EMPLOYEE, UNCOVERED_LEAVE } from './support/accounts.mjs';
import { test } from './support/fixtures.mjs';

const LONG_PRESS_MS = 1000;
const JUNE_WORKDAY_NAMES = { en: /^Tuesday 8 June/, ja: /^6月8日/ };

test('the three views', async ({ app }) => {
  await app.launchSignedIn();
  await app.captureFullScreen('calendar', 'breaks.best.subtitle');
  await app.tapControl('radio', 'calendar.views.twoMonths.name');
  await app.captureFullScreen('calendar-two-months', 'calendar.views.twoMonths.agenda');
  await app.tapControl('radio', 'calendar.views.year.name');
  await app.captureState('calendar-year', 'calendar.views.year.next');
});

test('month picker', async ({ app, page, t }) => {
  await app.launchSignedIn();
  await page.getByRole('button', { name: t('calendar.views.month.jump') }).tap();
  await app.captureState('calendar-month-picker', 'calendar.picker.later');
});

test('every type of entry, close to an expiry', async ({ app }) => {
  await app.launchSignedIn({ records: ALL_RECORD_TYPES, permission: 'undetermined' });
  await app.captureFullScreen('calendar-expiring', 'reminders.prompt.title');
});

test('before the first grant', async ({ app }) => {
  await app.launchSignedIn({ records: NEW_EMPLOYEE });
  await app.captureState('calendar-empty', 'calendar.header.nextGrantTitle');
});

test('leave that no grant covers', async ({ app }) => {
  await app.launchSignedIn({ records: UNCOVERED_LEAVE });
  await app.captureState('calendar-shortfall', 'calendar.shortfall.message');
  await app.tapButton('calendar.shortfall.review');
  await app.captureState('day-editor-shortfall', 'entries.shortfall.explanation');
});

test('long press in another month', async ({ app, language, page, t }) => {
  await app.launchSignedIn();
  await app.tapButton('calendar.views.month.next');
  const day = page.getByRole('button', { name: JUNE_WORKDAY_NAMES[language] });
  await day.click({ delay: LONG_PRESS_MS });
  await app.captureState('calendar-undo', 'common.actions.undo');
  // Fails if the toast covers the button.
  await page.getByRole('button', { name: t('calendar.today'), exact: true }).tap();
});
