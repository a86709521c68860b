import {
  bookPaidLeave,
  completeOnboarding,
  saveNewRules,
  signUp,
  startNewRules,
} from '../support/actions.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { getBalanceFigure, getExpiryStrip, getRadio, getTextField } from '../support/locators.mjs';

async function toggleTuesdayAndThursday(page) {
  await page.getByRole('checkbox', { name: 'Tuesday' }).tap();
  await page.getByRole('checkbox', { name: 'Thursday' }).tap();
}

test('a three-day part-timer goes full-time', async ({ launchApp, page }) => {
  await launchApp();
  await signUp(page);

  await test.step('the three-day table has granted 5 and 6 days', async () => {
    await completeOnboarding(page, {
      hireDate: '2025-04-01',
      async onPattern() {
        await getTextField(page, 'Hours per day').fill('5');
        await toggleTuesdayAndThursday(page);
      },
      onScheme: () => getRadio(page, /^Part-time/).tap(),
      onStartingPoint: () => getRadio(page, /^Work it out from my hire date/).tap(),
    });
    await expect(getBalanceFigure(page)).toHaveText('11 d');
    await expect(getExpiryStrip(page)).toHaveAccessibleName('Use 5 d by 30 Sep, +6 d on 1 Oct');
  });

  await test.step('two hours off leave three of a five-hour day', async () => {
    await bookPaidLeave(page, 'Monday 10 May', { length: 'Hours', hours: '2 hours' });
    await expect(getBalanceFigure(page)).toHaveText('10 d / 3 h');
  });

  // 3 h × 8 ÷ 5 = 4.8 h, rounded up to the hour.
  await test.step('an eight-hour day scales the leftover hours', async () => {
    await startNewRules(page, 'Rules changed');
    await getTextField(page, 'Hours per day').fill('8');
    await toggleTuesdayAndThursday(page);
    await getRadio(page, /^Statutory schedule/).tap();
    await expect(page.getByText('10 d / 3 h now, 10 d / 5 h afterwards')).toBeVisible();
    await saveNewRules(page);
    await expect(getBalanceFigure(page)).toHaveText('10 d / 5 h');
  });

  await test.step('the third grant follows the full-time table', async () => {
    await expect(getExpiryStrip(page)).toHaveAccessibleName(
      'Use 4 d / 5 h by 30 Sep, +12 d on 1 Oct',
    );
  });
});
