import { createNextRow, selectScheme } from '../schemeSelection';
import { createValues } from './builders';

function selectSchemes(initialValues, schemes) {
  return schemes.reduce(
    (values, scheme) => ({ ...values, ...selectScheme(values, scheme) }),
    initialValues,
  );
}

test('the public servant preset fills in the national rules', () => {
  const values = selectSchemes(createValues({ closure_dates: ['08-13'] }), ['publicServant']);

  expect(values).toMatchObject({
    daily_hours: '7:45',
    round_up_daily_hours: false,
    closure_dates: ['12-29', '12-30', '12-31', '01-01', '01-02', '01-03', '08-13'],
    common_grant_date: '01-01',
    expires_on_common_date: true,
    hourly_cap_days: null,
    mandatory_leave_days: 0,
  });
});

test('the public servant preset keeps hours that the user typed', () => {
  const changes = selectScheme(createValues({ daily_hours: '6' }), 'publicServant', true);

  expect(changes.daily_hours).toBe('6');
});

test('leaving the public servant preset restores the earlier values', () => {
  const initialValues = createValues({ scheme: 'statutory', common_grant_date: '04-01' });

  expect(selectSchemes(initialValues, ['publicServant', 'statutory'])).toEqual(initialValues);
});

test('leaving the public servant preset keeps a value edited since', () => {
  const values = { ...selectSchemes(createValues(), ['publicServant']), hourly_cap_days: 3 };

  expect(selectSchemes(values, ['statutory']).hourly_cap_days).toBe(3);
});

test('leaving stored public servant rules resets all but the working pattern', () => {
  const values = {
    ...selectSchemes(createValues(), ['publicServant']),
    values_before_preset: null,
  };

  expect(selectSchemes(values, ['statutory'])).toMatchObject({
    daily_hours: '7:45',
    round_up_daily_hours: null,
    common_grant_date: null,
    hourly_cap_days: 5,
    mandatory_leave_days: 5,
  });
});

test('the custom scheme starts from the selected preset', () => {
  expect(selectSchemes(createValues(), ['publicServant', 'custom'])).toMatchObject({
    common_grant_date: '01-01',
    custom_grants: [
      { months_after_hire: '0', days: '5' },
      { months_after_hire: '12', days: '20' },
    ],
  });
});

test('custom rows survive a look at another scheme', () => {
  const rows = [{ months_after_hire: '3', days: '12' }];
  const values = createValues({ scheme: 'custom', custom_grants: rows });

  expect(selectSchemes(values, ['statutory', 'custom']).custom_grants).toEqual(rows);
});

test('an added row is a year after the last', () => {
  const row = createNextRow([{ months_after_hire: '6', days: '12' }]);

  expect(row).toEqual({ months_after_hire: '18', days: '12' });
});
