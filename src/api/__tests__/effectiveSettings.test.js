import { waitFor } from '@testing-library/react-native';

import { createAccount, holdRequests, renderAppHook, setNow } from '../../../test';
import { useEffectiveSettings, useUpdateSettings } from '../settings';

function useSettingsWithUpdate() {
  return { settings: useEffectiveSettings(), updateSettings: useUpdateSettings().mutateAsync };
}

test('after the trial, columns and colours are the defaults and the rest is kept', async () => {
  const account = await createAccount({
    settings: { columns: 3, color_leave: '#7C3AED', lead_days: 9 },
  });
  await setNow('2027-08-20T03:00:00Z');

  const { result } = await renderAppHook(useEffectiveSettings, { account });

  await waitFor(() =>
    expect(result.current).toMatchObject({ columns: 1, color_leave: '#0F766E', lead_days: 9 }),
  );
});

test('a change shows while it is being saved', async () => {
  const { result } = await renderAppHook(useSettingsWithUpdate, { account: await createAccount() });
  holdRequests('PUT /settings');

  result.current.updateSettings({ columns: 2 });

  await waitFor(() => expect(result.current.settings.columns).toBe(2));
});

test('two changes in quick succession are both saved', async () => {
  const account = await createAccount();
  const { result } = await renderAppHook(useSettingsWithUpdate, { account });

  await Promise.all([
    result.current.updateSettings({ columns: 2 }),
    result.current.updateSettings({ lead_days: 5 }),
  ]);

  expect((await account.api.get('/settings')).settings).toMatchObject({ columns: 2, lead_days: 5 });
});
