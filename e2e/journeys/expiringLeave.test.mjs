import { completeOnboarding, signUp } from '../support/actions.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { getBalanceFigure, getButton, getExpiryStrip, getTextField } from '../support/locators.mjs';

test('an expiry warning leads to a booked plan, and disappears', async ({ launchApp, page }) => {
  await launchApp();
  await signUp(page);

  // 11 of the 16 days stand for the grant of 1 Jul 2026, and 5 for that of 1 Jul 2025.
  await test.step('the calendar warns about five days', async () => {
    await completeOnboarding(page, {
      hireDate: '2025-01-01',
      onStartingPoint: () => getTextField(page, 'Days left').fill('16'),
    });
    await expect(getExpiryStrip(page)).toHaveAccessibleName(
      'Use 5 d by 30 Jun, Only 48 days to go, +12 d on 1 Jul',
    );
  });

  await test.step('the warning opens a plan that spends them in time', async () => {
    await getExpiryStrip(page).tap();
    await expect(page.getByText('5 days', { exact: true })).toBeVisible();
    await expect(page.getByRole('heading', { name: '9 days off' })).toBeVisible();
    await expect(page.getByText('Uses leave that expires after 30 Jun')).toBeVisible();
  });

  await test.step('once the plan is booked, nothing expires before next year', async () => {
    await getButton(page, 'Book this break').tap();
    await getButton(page, 'Show on the calendar').tap();
    await expect(getButton(page, /June, paid leave, full day/)).toHaveCount(5);
    await expect(getBalanceFigure(page)).toHaveText('11 d');
    await expect(getExpiryStrip(page)).toHaveAccessibleName(
      'Use 11 d by 30 Jun 2028, +12 d on 1 Jul',
    );
  });
});
