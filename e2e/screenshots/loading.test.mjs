import { test } from './support/fixtures.mjs';

const CALENDAR_ROUTES = ['GET /balance', 'GET /entries', 'GET /breaks'];

// `routes` are the requests without which the screen has nothing to show.
const SCREENS = [
  { name: 'launch', routes: ['GET /rules'] },
  { name: 'calendar', routes: CALENDAR_ROUTES },
  { name: 'day-editor', routes: ['GET /entries'], screen: ['DayEditor', { date: '2027-05-17' }] },
  { name: 'balance', routes: ['GET /balance/breakdown'], screen: ['Balance'] },
  { name: 'breaks', routes: ['GET /breaks'], screen: ['Breaks'] },
  { name: 'list', routes: ['GET /events'], screen: ['Tabs', { screen: 'List' }] },
  { name: 'grant', routes: ['GET /grants'], screen: ['GrantEditor'] },
  { name: 'stats', routes: ['GET /stats'], screen: ['Tabs', { screen: 'Stats' }] },
  { name: 'settings', routes: ['GET /settings'], screen: ['Tabs', { screen: 'Settings' }] },
  { name: 'time-zone', routes: ['GET /time-zones'], screen: ['TimeZone'] },
  { name: 'google', routes: ['GET /google-calendar/connection'], screen: ['GoogleCalendar'] },
  { name: 'premium', routes: ['GET /capabilities'], screen: ['Premium'] },
];

for (const { name, routes, screen } of SCREENS) {
  test(`${name} while loading`, async ({ app, network }) => {
    await network.holdRequests(...routes);
    await app.launchSignedIn();
    if (screen) await app.openScreen(...screen);
    await app.captureState(`${name}-skeleton`, 'ui.loading');
  });

  test(`${name} after a failed load`, async ({ app, network }) => {
    await network.failRequests(...routes);
    await app.launchSignedIn();
    if (screen) await app.openScreen(...screen);
    await app.captureState(`${name}-load-error`, 'ui.loadFailed');
  });
}

test('offline', async ({ app, network }) => {
  await app.launchSignedIn();
  for (const tab of ['list', 'stats', 'settings', 'calendar']) {
    await app.tapControl('tab', `common.tabs.${tab}`);
    await app.waitUntilLoaded();
  }
  await network.goOffline();
  for (const tab of ['list', 'stats', 'settings', 'calendar']) {
    await app.tapControl('tab', `common.tabs.${tab}`);
    await app.captureState(`${tab}-offline`, 'ui.offline');
  }
  await app.openScreen('Rules');
  await app.captureState('rules-offline', 'rules.list.current');
  await app.openScreen('Balance', { asOf: '2028-01-01' });
  await app.captureState('balance-offline-uncached', 'ui.connectionHint');
});

test('ended session', async ({ app, network, t }) => {
  const error = { code: 'unauthorized', message: t('server:errors.unauthorized') };
  await network.stubResponse('GET /rules', error, 401);
  await app.launchSignedIn();
  await app.captureState('sign-in-session-ended', 'auth.endReasons.expired');
});

test('error boundary', async ({ app, browserErrors, network }) => {
  await network.stubResponse('GET /rules', { rule_sets: null });
  await app.launchSignedIn();
  await app.captureState('error-boundary', 'common.crash.message');
  browserErrors.length = 0;
});
