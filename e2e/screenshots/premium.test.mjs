import { test } from './support/fixtures.mjs';

async function openPremium(app, previewOptions) {
  await app.launchSignedIn(previewOptions);
  await app.openScreen('Premium');
}

test('from trial to subscription', async ({ app }) => {
  await openPremium(app);
  await app.captureFullScreen('premium-trial', 'premium.status.trial.title');
  await app.tapButton('premium.actions.restore');
  await app.captureState('premium-no-purchase', 'premium.outcomes.nothing_to_restore.message');
  await app.tapButton('premium.actions.purchase');
  await app.captureState('premium-active', 'premium.status.active.title');
});

test('ended trial', async ({ app, network }) => {
  await network.overrideUser({ premium_status: 'ended', trial_ends_at: '2027-04-30' });
  await app.launchSignedIn();
  await app.captureState('calendar-locked', 'calendar.header.title');
  await app.tapControl('tab', 'common.tabs.settings');
  await app.captureState('settings-locked', 'settings.google.title');
  await app.tapButton('settings.colors.title');
  await app.captureState('premium-ended', 'premium.badge.ended');
});

for (const outcome of ['pending', 'cancelled', 'failed']) {
  test(`${outcome} purchase`, async ({ app }) => {
    await openPremium(app, { purchase: outcome });
    await app.tapButton('premium.actions.purchase');
    await app.captureState(`premium-purchase-${outcome}`, `premium.outcomes.${outcome}.message`);
  });
}

test('unconfirmed purchase', async ({ app, network }) => {
  await network.failRequests('POST /billing/receipts');
  await openPremium(app);
  await app.tapButton('premium.actions.purchase');
  await app.captureState('premium-purchase-unconfirmed', 'premium.outcomes.unconfirmed.message');
});

test('unavailable store', async ({ app }) => {
  await openPremium(app, { store: 'unavailable' });
  await app.captureState('premium-store-unavailable', 'premium.outcomes.unavailable.message');
});
