import { screen } from '@testing-library/react-native';

import { failRequests, holdRequests, timeOutRequests, waitForScreen } from '../../../../test';
import {
  findEnabledButton,
  openPlanner,
  pressButton,
  waitForBookableRanges,
} from './plannerDriver';

describe('without leave in the period', () => {
  const options = {
    records: { ruleSets: [{ hire_date: '2027-04-01' }] },
    params: { to: '2027-08-31' },
  };

  test('says when the next grant comes', async () => {
    await openPlanner(options);

    expect(await screen.findByText('Your next grant is 10 days on 1 Oct 2027.')).toBeOnTheScreen();
  });

  test('offers a plan from the next grant', async () => {
    const { user } = await openPlanner(options);

    await pressButton(user, 'Plan from 1 Oct 2027');

    expect(await findEnabledButton('Your own dates, 1 Oct 2027 – 30 Sep 2028')).toBeOnTheScreen();
  });

  test('offers to add a grant when none is scheduled', async () => {
    const ruleSets = [{ grant_scheme: 'custom', custom_grants: [] }];
    const { user } = await openPlanner({ records: { ruleSets } });

    await pressButton(user, 'Add a grant');

    await waitForScreen('GrantEditor');
  });
});

test('offers the shorter kind when no break of the chosen length fits', async () => {
  const { user } = await openPlanner();
  await pressButton(user, 'Decrease days to spend');
  await user.press(screen.getByRole('radio', { name: 'Two weeks' }));
  await screen.findByText('No two-week break fits');

  await pressButton(user, 'Show full weeks');

  expect(screen.getByRole('radio', { name: 'A full week' })).toBeChecked();
});

test('shows a skeleton until the first plan arrives', async () => {
  holdRequests('GET /breaks');

  await openPlanner();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('asks for a connection when no plan could be loaded', async () => {
  timeOutRequests('GET /breaks');

  await openPlanner();

  expect(await screen.findByText('Connection required')).toBeOnTheScreen();
});

test('loads the plan on Retry after a server error', async () => {
  const restoreRequests = failRequests('GET /breaks');
  const { user } = await openPlanner();
  const retryButton = await findEnabledButton('Retry');
  restoreRequests();

  await user.press(retryButton);

  await waitForBookableRanges(['18 – 26 Sep', '29 Apr – 7 May 2028']);
});

describe('with too many plans to compare', () => {
  const response = { status: 422, code: 'limit_exceeded', message: 'Choose fewer days.' };

  test("shows the server's advice without Retry", async () => {
    failRequests('GET /breaks', response);

    await openPlanner();

    expect(await screen.findByText('Choose fewer days.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Retry')).not.toBeOnTheScreen();
  });

  test('plans again for fewer days', async () => {
    const restoreRequests = failRequests('GET /breaks', response);
    const { user } = await openPlanner();
    await screen.findByText('Choose fewer days.');
    restoreRequests();

    await pressButton(user, 'Decrease days to spend');

    expect(await findEnabledButton('Book this break')).toBeOnTheScreen();
  });
});
