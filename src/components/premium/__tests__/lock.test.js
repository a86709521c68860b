import { screen } from '@testing-library/react-native';

import { createAccount, listRequests, waitForScreen } from '../../../../test';
import { endTrial, pressButton, renderSettings } from '../../settings/__tests__/renderSettings';

async function renderLockedSettings() {
  const account = await createAccount({ settings: { columns: 2, color_leave: '#9333EA' } });
  await endTrial();
  return renderSettings({ account });
}

test('after the trial, one column and the default colours apply', async () => {
  await renderLockedSettings();

  expect(screen.getByRole('radio', { name: '1' })).toBeChecked();
  expect(screen.getByTestId('swatch-leave')).toHaveStyle({ backgroundColor: '#0F766E' });
});

test.each([
  ['radio', '2, Premium required'],
  ['button', 'Colours, Premium required'],
  ['button', 'Google Calendar, Not connected, Premium required'],
])('the locked %s "%s" opens Premium', async (role, name) => {
  const { user } = await renderLockedSettings();

  await user.press(await screen.findByRole(role, { name }));

  await waitForScreen('Premium');
});

test('pressing the one unlocked column count does not overwrite the stored choice', async () => {
  const { user } = await renderLockedSettings();

  await user.press(screen.getByRole('radio', { name: '1' }));

  expect(listRequests('PUT /settings')).toEqual([]);
});

test('a purchase brings the stored choices back', async () => {
  const { user } = await renderLockedSettings();

  await pressButton(user, /^Get Premium/);
  await pressButton(user, 'Purchase');
  await screen.findByText('Purchase complete');
  await pressButton(user, 'Back');

  expect(await screen.findByRole('radio', { name: '2' })).toBeChecked();
  expect(screen.getByTestId('swatch-leave')).toHaveStyle({ backgroundColor: '#9333EA' });
});
