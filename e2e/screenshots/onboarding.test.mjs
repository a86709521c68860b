import { NO_RULES } from './support/accounts.mjs';
import { test } from './support/fixtures.mjs';

const HIRE_DATE = '2023-04-01';

async function advanceToStep(app, stepNumber) {
  await app.pickDate('rules.hireDate.label', HIRE_DATE);
  for (let step = 1; step < stepNumber; step += 1) await app.tapButton('common.actions.continue');
}

test.beforeEach(({ app }) => app.launchSignedIn({ records: NO_RULES }));

test('the five steps', async ({ app }) => {
  await app.captureState('onboarding-hire-date', 'rules.onboarding.welcome');
  await advanceToStep(app, 2);
  await app.captureFullScreen('onboarding-pattern', 'rules.sections.pattern.question');
  await app.tapButton('common.actions.continue');
  await app.captureFullScreen('onboarding-scheme', 'common.amount.days');
  await app.tapButton('common.actions.continue');
  await app.captureFullScreen('onboarding-limits', 'rules.sections.limits.question');
  await app.tapButton('common.actions.continue');
  await app.fillField('rules.startingPoint.days', '17');
  await app.captureFullScreen('onboarding-starting-point', 'rules.preview.useBy');
});

test('field errors', async ({ app }) => {
  await app.tapButton('common.actions.continue');
  await app.captureState('onboarding-hire-date-error', 'rules.errors.hireDateRequired');
  await advanceToStep(app, 2);
  await app.fillField('rules.pattern.dailyHours', '7.45');
  await app.tapButton('common.actions.continue');
  await app.captureState('onboarding-pattern-error', 'rules.errors.ambiguousHours');
  await app.fillField('rules.pattern.dailyHours', '7:45');
  for (let step = 2; step <= 4; step += 1) await app.tapButton('common.actions.continue');
  await app.captureState('onboarding-rounding-error', 'rules.errors.roundingRequired');
});

test('closed days', async ({ app }) => {
  await advanceToStep(app, 2);
  await app.tapButton('rules.pattern.otherClosures');
  await app.captureState('onboarding-closed-days', 'rules.pattern.closureSheetHint');
});

test('other schemes', async ({ app }) => {
  await advanceToStep(app, 3);
  await app.tapControl('radio', 'rules.schemes.publicServant.title');
  await app.captureState('onboarding-public-servant', 'rules.scheme.publicServantValues');
  await app.tapControl('radio', 'rules.schemes.custom.title');
  await app.captureState('onboarding-custom-table', 'rules.table.repeatHint');
});
