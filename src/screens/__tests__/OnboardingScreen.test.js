import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  failRequests,
  renderApp,
  setOnline,
  TEST_PASSWORD,
  timeOutRequests,
  waitForIdleNetwork,
  waitForScreen,
} from '../../../test';
import { findBalance } from '../../../test/calendar';
import { createFormDriver, findControl, startOnboarding } from '../../../test/ruleForms';

const SIX_MONTHS_AGO = '2026-11-13';

const openStep = (step) => startOnboarding({ hireDate: SIX_MONTHS_AGO, step });

test('a new account hired six months ago sees 10 d on the calendar', async () => {
  const { user } = await renderApp();
  const form = createFormDriver(user);
  await form.selectOption('Create account');
  await form.enterText('E-mail', 'new@example.com');
  await form.enterText('Password', TEST_PASSWORD);
  await form.pressButton('Create account');

  await form.enterDate('Hire date', SIX_MONTHS_AGO);
  await form.goToStep(3);
  await form.selectOption('Statutory schedule');
  await form.goToStep(5);
  await form.pressButton('Open my calendar');

  expect(await findBalance('10 d')).toBeOnTheScreen();
});

describe('moving between steps', () => {
  test('the hire date is required', async () => {
    const { form } = await startOnboarding();

    await form.pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose your hire date');
  });

  test('the first step offers to sign out', async () => {
    const { form } = await startOnboarding();

    await form.pressButton('Sign out');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('the next step is guarded against the second tap of a double tap', async () => {
    await openStep(3);
    await waitFor(() => expect(screen.queryAllByTestId('double-tap-guard').length).toBe(0));
    await waitForIdleNetwork();

    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    await act(async () => fireEvent.press(screen.getByText('Continue')));
    jest.useRealTimers();

    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  });

  test('Back keeps even an unfinished value', async () => {
    const { form } = await openStep(2);
    await form.enterText('Hours per day', '7:');

    await form.goToStep(1);
    await form.goToStep(2);

    expect(screen.getByLabelText('Hours per day')).toHaveDisplayValue('7:');
  });

  test("Android's back button returns to the previous step", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openStep(2);
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(await findControl('button', 'Hire date, Fri, 13 Nov 2026')).toBeOnTheScreen();
  });
});

describe('working pattern', () => {
  test('ambiguous hours get a message that shows what to type', async () => {
    const { form } = await openStep(2);

    await form.enterText('Hours per day', '7.45');
    await form.pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent(/For hours and minutes, type 7:45/);
  });

  test('workdays and work on public holidays are saved', async () => {
    const { form, finishOnboarding } = await openStep(2);

    await form.pressControl('checkbox', 'Monday');
    await form.pressControl('checkbox', 'Sunday');
    await form.pressControl('switch', 'I work on public holidays');

    expect(await finishOnboarding()).toMatchObject([
      { workdays: [0, 2, 3, 4, 5], works_public_holidays: true },
    ]);
  });

  test('the New Year closure and another yearly date are saved', async () => {
    const { form, finishOnboarding } = await openStep(2);

    await form.pressControl('switch', 'Closed for New Year');
    await form.pressButton('Other closed days');
    await form.pressButton('Next month');
    await form.pressControl('checkbox', '2 Sep');
    await form.pressButton('Done');

    expect(await finishOnboarding()).toMatchObject([
      { closure_dates: ['12-29', '12-30', '12-31', '01-01', '01-02', '01-03', '09-02'] },
    ]);
  });
});

describe('hourly leave and expiry', () => {
  async function openWithFractionalHours() {
    const onboarding = await openStep(2);
    await onboarding.form.enterText('Hours per day', ' ７．５ ');
    await onboarding.form.goToStep(4);
    return onboarding;
  }

  test('fractional hours need a rounding answer, and none is preselected', async () => {
    const { form } = await openWithFractionalHours();

    await form.pressButton('Continue');

    expect(await screen.findByText('Choose how your employer counts a day')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('the rounding answer is saved', async () => {
    const { form, finishOnboarding } = await openWithFractionalHours();

    await form.selectOption('8 h, rounded up');

    expect(await finishOnboarding()).toMatchObject([
      { daily_hours: 7.5, round_up_daily_hours: true },
    ]);
  });

  test('turning hourly leave off withdraws the rounding question', async () => {
    const { form, finishOnboarding } = await openWithFractionalHours();
    await form.pressButton('Continue');
    await screen.findByText('One question still needs an answer');

    await form.pressControl('switch', 'Leave by the hour');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(await finishOnboarding()).toMatchObject([{ daily_hours: 7.5, hourly_cap_days: 0 }]);
  });

  test('the cap, the expiry and the mandatory days are saved', async () => {
    const { form, finishOnboarding } = await openStep(4);

    await form.pressButton('Decrease Yearly cap');
    await form.pressButton('Increase Leave expires');
    await form.pressButton('Increase Mandatory leave');

    expect(await finishOnboarding()).toMatchObject([
      { hourly_cap_days: 4, expiry_years: 3, mandatory_leave_days: 6 },
    ]);
  });

  test('hourly leave can have no cap', async () => {
    const { form, finishOnboarding } = await openStep(4);

    await form.pressControl('switch', 'No yearly cap');

    expect(await finishOnboarding()).toMatchObject([{ hourly_cap_days: null }]);
  });
});

describe('saving', () => {
  test("the server's refusal of a field is shown on that field's step", async () => {
    const { form } = await openStep(5);
    failRequests('PUT /rules', {
      status: 400,
      code: 'invalid_request',
      message: 'Hours per day is not valid.',
      details: { field: 'rule_sets.0.daily_hours' },
    });

    await form.pressButton('Open my calendar');

    expect(await screen.findByText('2 of 5')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Hours per day is not valid.');
  });

  test('Retry finishes after a timeout', async () => {
    const { form } = await openStep(5);
    const restoreRequests = timeOutRequests('PUT /rules');
    await form.pressButton('Open my calendar');
    await screen.findByText('Connection required');
    restoreRequests();

    await form.pressButton('Retry');

    await waitForScreen('Calendar');
  });

  test('offline, the last step cannot be saved', async () => {
    await openStep(5);
    await screen.findByText('Use by 12 May 2029');

    setOnline(false);

    expect(await findControl('button', 'Open my calendar')).toBeDisabled();
  });
});
