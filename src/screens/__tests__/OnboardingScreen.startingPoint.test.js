import { screen, waitFor } from '@testing-library/react-native';

import { findControl, startOnboarding } from '../../../test/ruleForms';

// 18 days on 13 May 2025, 20 days on 13 May 2026, and 20 days today.
const HIRE_DATE_WITH_GRANT_TODAY = '2019-11-13';

const openLastStep = (hireDate) => startOnboarding({ hireDate, step: 5 });

async function expectPreview(expectedBalance, expectedParts) {
  await waitFor(() => {
    const parts = screen.queryAllByLabelText(/, Use by /).map((part) => part.props['aria-label']);
    expect(parts).toEqual(expectedParts);
    expect(screen.getByLabelText(`Paid leave left today, ${expectedBalance}`)).toBeOnTheScreen();
  });
}

test('a recent first grant preselects the hire date', async () => {
  await openLastStep('2026-11-13');

  await expectPreview('10 d', ['10 d, Use by 12 May 2029']);
  expect(await findControl('radio', 'Work it out from my hire date')).toBeChecked();
});

describe('a first grant over a month ago', () => {
  test('asks for the current balance', async () => {
    const { form } = await openLastStep('2015-04-01');

    await form.pressButton('Open my calendar');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter your days left, or 0');
    expect(await findControl('radio', 'Enter my current balance')).toBeChecked();
  });

  test('the preview splits that balance by its last usable day', async () => {
    const { form } = await openLastStep('2015-04-01');

    await form.enterText('Days left', '23');

    await expectPreview('23 d', ['3 d, Use by 30 Sep 2027', '20 d, Use by 30 Sep 2028']);
  });

  test('days, hours and the date they apply from are saved', async () => {
    const { form, finishOnboarding } = await openLastStep('2015-04-01');

    await form.enterText('Days left', '２３');
    await form.enterText('Hours left', '4:45');
    await form.enterDate('Applies from', '2027-01-01');

    expect(await finishOnboarding()).toMatchObject([
      { effective_from: '2027-01-01', opening_balance_days: 23, opening_balance_hours: 4.75 },
    ]);
  });

  test('choosing the hire date instead saves no opening balance', async () => {
    const { form, finishOnboarding } = await openLastStep('2015-04-01');
    await form.enterText('Days left', '23');

    await form.selectOption('Work it out from my hire date');

    expect(await finishOnboarding()).toMatchObject([
      { effective_from: '2015-04-01', opening_balance_days: 0 },
    ]);
  });
});

describe('a grant on the date of the balance', () => {
  async function enterFigure(days) {
    const { form } = await openLastStep(HIRE_DATE_WITH_GRANT_TODAY);
    await form.enterText('Days left', days);
    return form;
  }

  test('needs an answer on whether the figure includes it', async () => {
    const form = await enterFigure('23');

    await form.pressButton('Open my calendar');

    expect(screen.getByText('Does this include the 20 days granted on 13 May?')).toBeOnTheScreen();
    expect(
      await screen.findByText('Choose whether your figure includes this grant'),
    ).toBeOnTheScreen();
  });

  test('is not counted twice when included', async () => {
    const form = await enterFigure('23');

    await form.selectOption('Yes');

    await expectPreview('23 d', ['3 d, Use by 12 May 2028', '20 d, Use by 12 May 2029']);
  });

  test('cannot be included in a smaller figure', async () => {
    const form = await enterFigure('7');
    await form.selectOption('Yes');

    await form.pressButton('Open my calendar');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter at least 20,/);
  });

  test('is added when not included', async () => {
    const form = await enterFigure('7');

    await form.selectOption('No');

    await expectPreview('27 d', ['7 d, Use by 12 May 2028', '20 d, Use by 12 May 2029']);
  });

  test('does not revive the part of an earlier figure that expires that day', async () => {
    const form = await enterFigure('35');

    await form.selectOption('No');

    await expectPreview('40 d', ['20 d, Use by 12 May 2028', '20 d, Use by 12 May 2029']);
    expect(screen.getByLabelText('15 d, Expired after 12 May 2027')).toBeOnTheScreen();
  });
});

describe('a future hire date', () => {
  test('the preview says when counting starts', async () => {
    await openLastStep('2027-07-01');

    expect(await screen.findByText('Counting starts on 1 Jul 2027')).toBeOnTheScreen();
  });

  test('a balance applies from the hire date', async () => {
    const { form, finishOnboarding } = await openLastStep('2027-07-01');

    await form.selectOption('Enter my current balance');
    await form.enterText('Days left', '3');

    expect(await finishOnboarding()).toMatchObject([
      { effective_from: '2027-07-01', opening_balance_days: 3 },
    ]);
  });
});
