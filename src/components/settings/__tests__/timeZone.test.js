import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { createAccount, setOnline, timeOutRequests } from '../../../../test';
import { pressButton, renderSettings } from './renderSettings';

async function renderTimeZones(options) {
  const app = await renderSettings(options);
  await pressButton(app.user, /^(Time zone|タイムゾーン)/);
  await screen.findByRole('radio', { name: /^(Tokyo|東京)/ });
  return app;
}

afterEach(() => getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]));

test("the phone's zone, Tokyo and the selected zone come first", async () => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);

  await renderTimeZones({ account: await createAccount({ tz: 'UTC' }) });

  const options = screen.getAllByRole('radio');
  expect(options[0]).toHaveAccessibleName(/^London \(this phone\)/);
  expect(options[1]).toHaveAccessibleName('Tokyo, Japan Standard Time · UTC+09:00');
  expect(options[2]).toBe(screen.getByRole('radio', { name: /^UTC/, checked: true }));
});

test.each([
  [' ＮＥＷ　york ', /^New York/],
  ['sao paulo', /^São Paulo/],
  ['kolkata', /^Kolkata/],
])('searching for "%s" finds one city', async (searchText, expectedName) => {
  const { user } = await renderTimeZones();

  await user.paste(screen.getByLabelText('Search for a city'), searchText);

  expect(await screen.findByRole('radio')).toHaveAccessibleName(expectedName);
});

test('a city is found by its Japanese name', async () => {
  const { user } = await renderTimeZones({ language: 'ja' });

  await user.paste(screen.getByLabelText('都市名で検索'), 'ロンドン');

  expect(await screen.findByRole('radio')).toHaveAccessibleName(/^ロンドン/);
});

test('a search without a match says what to try', async () => {
  const { user } = await renderTimeZones();

  await user.paste(screen.getByLabelText('Search for a city'), 'Osaka');

  expect(await screen.findByText('Try the capital or the nearest large city.')).toBeOnTheScreen();
});

test('choosing a zone saves it and returns to Settings', async () => {
  const { account, user } = await renderTimeZones();

  await user.press(screen.getByRole('radio', { name: /^Accra/ }));

  expect(await screen.findByRole('button', { name: 'Time zone, Accra' })).toBeOnTheScreen();
  expect((await account.api.get('/account')).user.tz).toBe('Africa/Accra');
});

test('a failed save is reported and keeps the selection', async () => {
  const { user } = await renderTimeZones();
  timeOutRequests('PUT /account');

  await user.press(screen.getByRole('radio', { name: /^Accra/ }));

  expect(await screen.findByText('Connection required')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Tokyo/ })).toBeChecked();
});

test('offline, the list asks for a connection', async () => {
  const { user } = await renderSettings();
  setOnline(false);

  await pressButton(user, 'Time zone, Tokyo');

  expect(await screen.findByText('Connection required')).toBeOnTheScreen();
});
