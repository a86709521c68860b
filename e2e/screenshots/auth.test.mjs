import { NO_RULES, PASSWORD } from './support/accounts.mjs';
import { test } from './support/fixtures.mjs';

async function fillLogin(app, email = 'you@example.com') {
  await app.fillField('auth.fields.email', email);
  await app.fillField('auth.fields.password', PASSWORD);
}

test.beforeEach(({ launchApp }) => launchApp());

test('sign-in', async ({ app }) => {
  await app.captureFullScreen('sign-in', 'auth.tagline');
  await app.tapButton('auth.submit.signIn');
  await app.captureState('sign-in-field-errors', 'auth.errors.passwordRequired');
  await fillLogin(app);
  await app.tapButton('ui.showPassword');
  await app.tapButton('auth.submit.signIn');
  await app.captureState('sign-in-wrong-password', 'server:errors.invalid_credentials');
});

test('sign-in after too many tries', async ({ app, network, t }) => {
  const message = t('server:errors.rate_limited', { count: 15 });
  await network.stubResponse('POST /auth/signin', { code: 'rate_limited', message }, 429);
  await fillLogin(app);
  await app.tapButton('auth.submit.signIn');
  await app.captureState('sign-in-rate-limited', 'server:errors.rate_limited');
});

test('sign-up', async ({ app, createAccount }) => {
  const { user } = await createAccount(NO_RULES);
  await app.tapControl('radio', 'auth.modes.signUp');
  await app.captureState('sign-up', 'auth.fields.passwordHint');
  await fillLogin(app, user.email);
  await app.tapButton('auth.submit.signUp');
  await app.captureState('sign-up-address-taken', 'server:errors.email_taken');
});

test('password reset', async ({ app }) => {
  await app.tapButton('auth.forgotPassword.link');
  await app.captureState('reset-request', 'auth.forgotPassword.message');
  await app.fillField('auth.fields.email', 'you@example.com');
  await app.tapButton('auth.forgotPassword.submit');
  await app.captureState('reset-requested', 'auth.resetRequested.title');
  await app.tapButton('auth.resetRequested.enterCode');
  await app.captureState('reset-new-password', 'auth.resetPassword.message');
});

test('expired reset link', async ({ app }) => {
  await app.openScreen('ResetPassword', { code: 'K7QM-2XWD-9HRT-4BNC' });
  await app.fillField('auth.fields.newPassword', PASSWORD);
  await app.tapButton('auth.resetPassword.submit');
  await app.captureState('reset-expired-link', 'server:errors.invalid_reset_code');
});
