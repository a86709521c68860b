import { ALL_RECORD_TYPES, NEW_EMPLOYEE } from './support/accounts.mjs';
import { test } from './support/fixtures.mjs';

test('plan and booking', async ({ app }) => {
  await app.launchSignedIn();
  await app.openScreen('Breaks');
  await app.captureFullScreen('breaks', 'breaks.break.bookLabel');
  await app.tapButton('breaks.break.bookLabel');
  await app.captureState('breaks-booked', 'breaks.break.booked');
});

test('dismissed break', async ({ app }) => {
  await app.launchSignedIn();
  await app.openScreen('Breaks');
  await app.tapButton('breaks.break.dismissLabel');
  await app.captureState('breaks-dismissed', 'breaks.dismissed.restoreLabel');
});

test('period', async ({ app }) => {
  await app.launchSignedIn();
  await app.openScreen('Breaks', { to: '2027-09-30' });
  await app.tapButton('breaks.period.until');
  await app.tapControl('radio', 'breaks.period.custom');
  await app.captureState('breaks-period', 'breaks.period.to');
});

test('expiring leave', async ({ app }) => {
  await app.launchSignedIn({ records: ALL_RECORD_TYPES });
  await app.openScreen('Breaks', { to: '2027-05-31' });
  await app.captureFullScreen('breaks-expiring', 'breaks.break.expiring');
});

test('no break fits', async ({ app }) => {
  await app.launchSignedIn();
  await app.openScreen('Breaks', { to: '2027-05-20' });
  await app.tapControl('radio', 'breaks.kinds.twoWeeks');
  await app.captureState('breaks-no-fit', 'breaks.noFit.titles.twoWeeks');
});

test('no leave to spend', async ({ app }) => {
  await app.launchSignedIn({ records: NEW_EMPLOYEE });
  await app.openScreen('Breaks', { to: '2027-09-30' });
  await app.captureState('breaks-empty', 'breaks.noLeave.title');
});
