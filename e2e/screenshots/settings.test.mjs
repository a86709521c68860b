import { test } from './support/fixtures.mjs';

// The screenshot's name, the row to tap, and a text of what it opens.
const DESTINATIONS = [
  ['settings-colors', 'settings.colors.title', 'settings.colors.preview'],
  ['settings-language', 'settings.language.title', 'settings.language.hint'],
  ['settings-appearance', 'settings.appearance.title', 'settings.appearance.dark'],
  ['settings-sign-out-dialog', 'common.actions.signOut', 'settings.signOut.title'],
  ['settings-delete-dialog', 'settings.deleteAccount.action', 'settings.deleteAccount.title'],
];

const GOOGLE_STATUSES = [
  'disconnected',
  'syncing',
  'synced',
  'failed',
  'reconnect_required',
  'paused',
  'unavailable',
];

test('settings', async ({ app }) => {
  await app.launchSignedIn();
  await app.tapControl('tab', 'common.tabs.settings');
  await app.captureFullScreen('settings', 'premium.status.trial.title');
});

for (const [name, rowKey, key] of DESTINATIONS) {
  test(name, async ({ app }) => {
    await app.launchSignedIn();
    await app.tapControl('tab', 'common.tabs.settings');
    await app.tapButton(rowKey);
    await app.captureState(name, key);
  });
}

for (const permission of ['undetermined', 'denied']) {
  test(`notification permission ${permission}`, async ({ app }) => {
    await app.launchSignedIn({ permission });
    await app.tapControl('tab', 'common.tabs.settings');
    const key = `reminders.status.${permission}.message`;
    await app.captureState(`settings-notifications-${permission}`, key);
  });
}

test('time zone', async ({ app, page }) => {
  await app.launchSignedIn();
  await app.openScreen('TimeZone');
  await app.captureState('time-zone', 'settings.timeZone.phoneZone');
  await page.locator('input').fill('Atlantis');
  await app.captureState('time-zone-empty', 'settings.timeZone.empty.title');
});

for (const status of GOOGLE_STATUSES) {
  test(`Google Calendar ${status}`, async ({ app, network }) => {
    await network.stubResponse('GET /google-calendar/connection', { status });
    await app.launchSignedIn();
    await app.tapControl('tab', 'common.tabs.settings');
    await app.waitUntilLoaded();
    await app.openScreen('GoogleCalendar');
    const name = `google-${status.replace('_', '-')}`;
    await app.captureState(name, `settings.google.explanations.${status}`);
  });
}

test('revoked access to Google Calendar', async ({ app, network }) => {
  await network.stubResponse('GET /google-calendar/connection', { status: 'reconnect_required' });
  await app.launchSignedIn();
  await app.captureState('google-revoked-toast', 'settings.google.revoked');
  await app.tapButton('settings.google.start.reconnect_required');
  await app.tapButton('settings.google.disconnect.action');
  await app.captureState('google-disconnect-dialog', 'settings.google.disconnect.title');
});
