import { ALL_RECORD_TYPES, NEW_EMPLOYEE, UNCOVERED_LEAVE } from './support/accounts.mjs';
import { test } from './support/fixtures.mjs';

test('balance', async ({ app }) => {
  await app.launchSignedIn();
  await app.openScreen('Balance');
  await app.captureFullScreen('balance', 'balance.sections.sources');
  await app.pickDate('balance.otherDate', '2027-12-01');
  await app.captureState('balance-other-date', 'balance.summary.otherDate.title');
});

test('balance with uncovered leave', async ({ app }) => {
  await app.launchSignedIn({ records: UNCOVERED_LEAVE });
  await app.openScreen('Balance');
  await app.captureState('balance-shortfall', 'balance.shortfall.detail');
});

test('list', async ({ app }) => {
  await app.launchSignedIn();
  await app.tapControl('tab', 'common.tabs.list');
  await app.captureState('list', 'events.upcoming');
  await app.tapControl('radio', 'events.filters.expiries');
  await app.captureState('list-expiries', 'events.filters.expiries');
  await app.tapControl('radio', 'events.filters.grants');
  await app.captureState('list-grants', 'events.filters.grants');
});

test('automatic grant', async ({ app }) => {
  await app.launchSignedIn();
  await app.openScreen('Balance');
  await app.tapButton('balance.source.titles.grant');
  await app.captureState('grant-automatic', 'grants.automatic.message');
  await app.tapButton('grants.override.action');
  await app.captureFullScreen('grant-override', 'grants.override.replaces');
});

test('manual grant', async ({ app }) => {
  await app.launchSignedIn({ records: ALL_RECORD_TYPES });
  await app.tapControl('tab', 'common.tabs.list');
  await app.captureState('list-minutes', 'events.upcoming');
  await app.tapControl('radio', 'events.filters.grants');
  await app.tapButton('events.grant.titles.manual');
  await app.captureFullScreen('grant-manual', 'grants.deletion.extra.action');
  await app.tapButton('grants.deletion.extra.action');
  await app.captureState('grant-delete-dialog', 'grants.deletion.extra.title');
});

test('new grant', async ({ app }) => {
  await app.launchSignedIn();
  await app.openScreen('GrantEditor');
  await app.captureState('grant-new', 'grants.fields.daysHint');
  await app.tapButton('common.actions.save');
  await app.captureState('grant-field-error', 'rules.errors.invalidDays');
});

test('stats', async ({ app }) => {
  await app.launchSignedIn();
  await app.tapControl('tab', 'common.tabs.stats');
  await app.captureFullScreen('stats', 'stats.chart.title');
  await app.tapButton('stats.previousYear');
  await app.captureState('stats-previous-year', 'stats.usageRate');
});

test('stats and balance with minutes and mandatory days left', async ({ app }) => {
  await app.launchSignedIn({ records: ALL_RECORD_TYPES });
  await app.tapControl('tab', 'common.tabs.stats');
  await app.captureFullScreen('stats-minutes', 'stats.chart.title');
  await app.openScreen('Balance');
  await app.captureState('balance-minutes', 'balance.sections.sources');
});

test('no records', async ({ app }) => {
  await app.launchSignedIn({ records: NEW_EMPLOYEE });
  await app.tapControl('tab', 'common.tabs.list');
  await app.tapControl('radio', 'events.filters.entries');
  await app.captureState('list-empty', 'events.empty.all');
  await app.tapControl('tab', 'common.tabs.stats');
  await app.captureState('stats-empty', 'stats.chart.empty');
  await app.openScreen('Balance');
  await app.captureState('balance-empty', 'balance.empty.title');
});
