import { bookPaidLeave, completeOnboarding, openTab, signIn, signUp } from '../support/actions.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { getBalanceFigure, getButton } from '../support/locators.mjs';

test('a new employee books leave, and finds it again after a restart', async ({
  apiServer,
  launchApp,
  page,
}) => {
  await launchApp();
  const login = await signUp(page);

  await test.step('six months after the hire date, 10 days are granted', async () => {
    await completeOnboarding(page, { hireDate: '2026-11-13' });
    await expect(getBalanceFigure(page)).toHaveText('10 d');
  });

  await test.step('a day, a half day and three hours lower the balance', async () => {
    await bookPaidLeave(page, 'Monday 17 May');
    await expect(getBalanceFigure(page)).toHaveText('9 d');
    await bookPaidLeave(page, 'Tuesday 18 May', { length: 'AM half' });
    await expect(getBalanceFigure(page)).toHaveText('8.5 d');
    await bookPaidLeave(page, 'Wednesday 19 May', { length: 'Hours', hours: '3 hours' });
    await expect(getBalanceFigure(page)).toHaveText('7.5 d / 5 h');
  });

  await test.step('the session survives a restart of the app and the server', async () => {
    await page.goto('about:blank');
    await apiServer.restart();
    await launchApp();
    await expect(getBalanceFigure(page)).toHaveText('7.5 d / 5 h');
    await openTab(page, 'Stats');
    await expect(page.getByText('3 of 40 hours')).toBeVisible();
  });

  await test.step('a phone without a cache gets the same records', async () => {
    await page.evaluate(() => globalThis.localStorage.clear());
    await launchApp();
    await signIn(page, login);
    await expect(getBalanceFigure(page)).toHaveText('7.5 d / 5 h');
    await expect(getButton(page, 'Monday 17 May, paid leave, full day')).toBeVisible();
    await expect(getButton(page, 'Tuesday 18 May, paid leave, AM half')).toBeVisible();
    await expect(getButton(page, 'Wednesday 19 May, paid leave, 3 hours')).toBeVisible();
  });
});
