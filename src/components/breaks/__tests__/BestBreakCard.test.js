import { createAccount, renderApp, waitForScreen } from '../../../../test';
import {
  buildExpiringRecords,
  findEnabledButton,
  pressButton,
  waitForBookableRanges,
} from './plannerDriver';

const BEST_BREAK_LABEL = 'Take 2 days, get 9 off, 29 Apr – 7 May 2028 · see all long breaks';

test('names the break with the most days off per day of leave', async () => {
  await renderApp({ account: await createAccount() });

  expect(await findEnabledButton(BEST_BREAK_LABEL)).toBeOnTheScreen();
});

test('prefers a break that uses expiring leave', async () => {
  await renderApp({ account: await createAccount(buildExpiringRecords(3)) });

  expect(await findEnabledButton(/^Take 3 days, get 9 off, 18 – 26 Sep/)).toBeOnTheScreen();
});

test('opens a plan that holds the break that it names', async () => {
  const { user } = await renderApp({ account: await createAccount() });

  await pressButton(user, BEST_BREAK_LABEL);

  await waitForBookableRanges(['18 – 26 Sep', '29 Apr – 7 May 2028']);
});

test('opens the planner when there is nothing to suggest', async () => {
  const ruleSets = [{ grant_scheme: 'custom', custom_grants: [] }];
  const { user } = await renderApp({ account: await createAccount({ ruleSets }) });

  await pressButton(user, /^Plan a long break/);

  await waitForScreen('Breaks');
});
