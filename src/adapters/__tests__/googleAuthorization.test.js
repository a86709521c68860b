import { AuthRequest } from 'expo-auth-session';

import { googleAuthorization } from '../googleAuthorization';

const AUTHORIZATION = {
  authorization_url: 'https://accounts.example.com/auth',
  client_id: 'client',
  state: 'state-1',
};

test.each([
  ['code=code-1&state=state-1', { status: 'authorized', code: 'code-1', state: 'state-1' }],
  ['error=access_denied&state=state-1', { status: 'cancelled' }],
  ['error=server_error&state=state-1', { status: 'failed' }],
  ['code=code-1&state=state-2', { status: 'failed' }],
])('the redirect %s gives %j', async (query, expected) => {
  jest.spyOn(AuthRequest.prototype, 'promptAsync').mockImplementation(async function () {
    return this.parseReturnUrl(`${this.redirectUri}?${query}`);
  });

  expect(await googleAuthorization.requestAuthorization(AUTHORIZATION)).toEqual(expected);
});

test('closing the browser cancels', async () => {
  jest.spyOn(AuthRequest.prototype, 'promptAsync').mockResolvedValue({ type: 'dismiss' });

  expect(await googleAuthorization.requestAuthorization(AUTHORIZATION)).toEqual({
    status: 'cancelled',
  });
});
