import { screen } from '@testing-library/react-native';

import { timeOutRequests } from '../../../test';
import { findControl, startOnboarding } from '../../../test/ruleForms';

const openSchemeStep = () => startOnboarding({ hireDate: '2027-04-20', step: 3 });

test('the next grants are shown', async () => {
  await openSchemeStep();

  expect(await screen.findByLabelText('10 d, 20 Oct 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('12 d, 20 Oct 2029')).toBeOnTheScreen();
});

test('the next grants can be retried after a timeout', async () => {
  const restoreRequests = timeOutRequests('POST /rules/preview');
  const { form } = await openSchemeStep();
  await screen.findByText('Connection required');
  restoreRequests();

  await form.pressButton('Retry');

  expect(await screen.findByLabelText('10 d, 20 Oct 2027')).toBeOnTheScreen();
});

describe('a common grant date', () => {
  test('brings the statutory grants forward', async () => {
    const { form } = await openSchemeStep();

    await form.pressControl('switch', 'Same date for everyone');
    await form.pressButton('Grant date');
    await form.pressButton('Next month');
    await form.selectOption('21 May');

    expect(await screen.findByLabelText('10 d, 21 May 2027')).toBeOnTheScreen();
  });

  test('can also be the date of expiry', async () => {
    const { form, finishOnboarding } = await openSchemeStep();

    await form.pressControl('switch', 'Same date for everyone');
    await form.goToStep(4);
    await form.pressControl('switch', 'Expires on the grant date');

    expect(await finishOnboarding()).toMatchObject([
      { common_grant_date: '04-01', expires_on_common_date: true },
    ]);
  });
});

describe('part-time', () => {
  test('on five days a week, a notice says that the statutory table applies', async () => {
    const { form } = await openSchemeStep();

    await form.selectOption('Part-time');

    expect(await screen.findByText('The statutory table applies to you')).toBeOnTheScreen();
  });

  test('is preselected for a short week', async () => {
    const { form } = await startOnboarding({ hireDate: '2027-04-20', step: 2 });

    await form.enterText('Hours per day', '5');
    await form.pressControl('checkbox', 'Friday');
    await form.goToStep(3);

    expect(await findControl('radio', 'Part-time')).toBeChecked();
  });

  test('follows a later change of workdays', async () => {
    const { form } = await openSchemeStep();
    await form.selectOption('Part-time');

    await form.goToStep(2);
    await form.pressControl('checkbox', 'Tuesday');
    await form.pressControl('checkbox', 'Thursday');
    await form.goToStep(3);

    expect(await screen.findByLabelText('5 d, 20 Oct 2027')).toBeOnTheScreen();
  });
});

describe('public servant', () => {
  test('saves the national rules', async () => {
    const { form, finishOnboarding } = await openSchemeStep();

    await form.selectOption('Public servant');

    expect(await finishOnboarding()).toMatchObject([
      {
        custom_grants: [
          { months_after_hire: 0, days: 15 },
          { months_after_hire: 12, days: 20 },
        ],
        common_grant_date: '01-01',
        expires_on_common_date: true,
        daily_hours: 7.75,
        round_up_daily_hours: false,
        hourly_cap_days: null,
        mandatory_leave_days: 0,
        closure_dates: ['12-29', '12-30', '12-31', '01-01', '01-02', '01-03'],
      },
    ]);
  });

  test('follows a later change of the hire month', async () => {
    const { form, finishOnboarding } = await openSchemeStep();
    await form.selectOption('Public servant');

    await form.goToStep(1);
    await form.enterDate('Hire date', '2027-05-01');

    const [ruleSet] = await finishOnboarding();
    expect(ruleSet.custom_grants[0]).toEqual({ months_after_hire: 0, days: 13 });
  });
});

describe('the custom table', () => {
  async function openPresetTable() {
    const { form, finishOnboarding } = await openSchemeStep();
    await form.selectOption('Public servant');
    await form.pressButton('Edit the table');

    /** Resolves to the stored rows as `months:days`. */
    async function saveRows() {
      const [ruleSet] = await finishOnboarding();
      return ruleSet.custom_grants.map((row) => `${row.months_after_hire}:${row.days}`);
    }

    return { form, saveRows };
  }

  test("a preset's row can be edited", async () => {
    const { form, saveRows } = await openPresetTable();

    await form.enterText('Grant 1, days', '１６');

    expect(await saveRows()).toEqual(['0:16', '12:20']);
  });

  test('an added row follows the last by a year', async () => {
    const { form, saveRows } = await openPresetTable();

    await form.pressButton('Add a grant');

    expect(await saveRows()).toEqual(['0:15', '12:20', '24:20']);
  });

  test('a row can be removed', async () => {
    const { form, saveRows } = await openPresetTable();

    await form.pressButton('Remove grant 1');

    expect(await saveRows()).toEqual(['12:20']);
  });

  test('months that do not rise are refused', async () => {
    const { form } = await openSchemeStep();
    await form.selectOption('Custom');

    await form.enterText('Grant 2, months after hire', '6');
    await form.pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Must be more than 6, the row above',
    );
  });
});
