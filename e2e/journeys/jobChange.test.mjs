import {
  bookPaidLeave,
  completeOnboarding,
  openTab,
  pickDate,
  saveNewRules,
  signUp,
  startNewRules,
} from '../support/actions.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  getBalanceFigure,
  getButton,
  getExpiryStrip,
  getRadio,
  getTextField,
} from '../support/locators.mjs';

test('a public servant moves to a private employer', async ({ launchApp, page }) => {
  await launchApp();
  await signUp(page);

  // The 15 days of April 2025 expired on 1 Jan 2027.
  await test.step('20 days were granted on each of the last two New Years', async () => {
    await completeOnboarding(page, {
      hireDate: '2025-04-01',
      onScheme: () => getRadio(page, /^Public servant/).tap(),
      onStartingPoint: () => getRadio(page, /^Work it out from my hire date/).tap(),
    });
    await expect(getBalanceFigure(page)).toHaveText('40 d');
    await expect(getExpiryStrip(page)).toHaveAccessibleName('Use 20 d by 31 Dec, +20 d on 1 Jan');
  });

  await test.step('hours come out of a day of 7 h 45 min', async () => {
    await bookPaidLeave(page, 'Friday 7 May', { length: 'Hours', hours: '3 hours' });
    await expect(getBalanceFigure(page)).toHaveText('39 d / 4 h 45 min');
  });

  await test.step('the new job starts at zero, with 10 days after six months', async () => {
    await startNewRules(page, 'New job');
    await pickDate(page, 'Hire date', '2027-05-10');
    await getTextField(page, 'Hours per day').fill('8');
    await getRadio(page, /^Statutory schedule/).tap();
    await saveNewRules(page);
    await expect(getBalanceFigure(page)).toHaveText('0 d');
    await expect(getExpiryStrip(page)).toHaveAccessibleName('Next grant, +10 d on 10 Nov');
  });

  await test.step('the List shows what each grant lost', async () => {
    await openTab(page, 'List');
    await expect(
      getButton(page, /1 Jan 2026, lost with the job change, −19 d \/ 4 h 45 min/),
    ).toBeVisible();
    await expect(getButton(page, /1 Jan 2027, lost with the job change, −20 d/)).toBeVisible();
  });
});
