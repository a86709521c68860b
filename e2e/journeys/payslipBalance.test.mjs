import { bookPaidLeave, completeOnboarding, signUp } from '../support/actions.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  getBalanceFigure,
  getButton,
  getExpiryStrip,
  getRadio,
  getTextField,
} from '../support/locators.mjs';

test('an employee of eleven years starts from a payslip balance', async ({ launchApp, page }) => {
  await launchApp();
  await signUp(page);

  // 20 days stand for the grant of 1 Oct 2026, and the rest for that of 1 Oct 2025.
  await test.step('the balance is split over the last two grants, newest first', async () => {
    await completeOnboarding(page, {
      hireDate: '2016-04-01',
      async onStartingPoint() {
        await expect(getRadio(page, /^Enter my current balance/)).toBeChecked();
        await getTextField(page, 'Days left').fill('23');
        await getTextField(page, 'Hours left').fill('4');
      },
    });
    await expect(getBalanceFigure(page)).toHaveText('23 d / 4 h');
    await expect(getExpiryStrip(page)).toHaveAccessibleName(
      'Use 3 d / 4 h by 30 Sep, +20 d on 1 Oct',
    );
  });

  await test.step('a day off comes from the part that expires first', async () => {
    await bookPaidLeave(page, 'Friday 21 May');
    await expect(getBalanceFigure(page)).toHaveText('22 d / 4 h');
    await getBalanceFigure(page).tap();
    await expect(getButton(page, /^Opening balance, 2 d \/ 4 h, .*30 Sep 2027/)).toBeVisible();
    await expect(getButton(page, /^Opening balance, 20 d, .*30 Sep 2028/)).toBeVisible();
  });
});
