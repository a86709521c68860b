import { screen } from '@testing-library/react-native';

import { createAccount, renderApp } from '../../../test';

jest.mock('../../screens/StatsScreen', () => ({
  StatsScreen() {
    throw new Error('Render failure');
  },
}));

async function openFailingScreen() {
  const { user } = await renderApp({ account: await createAccount() });
  // React reports the error that the boundary caught.
  jest.mocked(console.error).mockImplementationOnce(() => {});
  await user.press(screen.getByRole('tab', { name: 'Stats' }));
  return user;
}

test('a screen that throws is replaced by an explanation', async () => {
  await openFailingScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('Reload returns to the calendar', async () => {
  const user = await openFailingScreen();

  await user.press(screen.getByRole('button', { name: 'Reload' }));

  expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeSelected();
});
