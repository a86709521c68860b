import { waitFor } from '@testing-library/react-native';

import { createAccount, renderAppHook, returnToForeground, setNow } from '../../../test';
import { useBalance } from '../../api/balance';
import { useToday } from '../TodayProvider';

function useTodayAndBalanceDate() {
  return { today: useToday(), balanceDate: useBalance().data?.as_of };
}

test("today is the date in the account's time zone", async () => {
  const account = await createAccount({ tz: 'Pacific/Honolulu' });

  const { result } = await renderAppHook(useToday, { account });

  await waitFor(() => expect(result.current).toBe('2027-05-12'));
});

test('at midnight the date rolls over and the balance refetches', async () => {
  await setNow('2027-05-13T23:59:59.950+09:00');
  const { result } = await renderAppHook(useTodayAndBalanceDate, {
    account: await createAccount(),
  });
  await waitFor(() =>
    expect(result.current).toEqual({ today: '2027-05-13', balanceDate: '2027-05-13' }),
  );

  await setNow('2027-05-14T00:00:00.000+09:00');

  await waitFor(() =>
    expect(result.current).toEqual({ today: '2027-05-14', balanceDate: '2027-05-14' }),
  );
});

test('the date is current on return to the foreground', async () => {
  const { result } = await renderAppHook(useToday, { account: await createAccount() });
  await setNow('2027-05-20T12:00:00+09:00');

  await returnToForeground();

  await waitFor(() => expect(result.current).toBe('2027-05-20'));
});
