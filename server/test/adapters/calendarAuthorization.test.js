import { createHash, randomBytes } from 'node:crypto';
import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { ExternalServiceError } from '#src/adapters/externalServiceError.js';
import { CalendarAccessError } from '#src/adapters/googleCalendar/calendarAccessError.js';
import { createTokenCipher } from '#src/adapters/googleCalendar/tokenCipher.js';
import { setUpCalendarSync } from './support/calendarSync.js';
import { NO_RESPONSE } from './support/mockServer.js';

const SCOPE = 'https://www.googleapis.com/auth/calendar.app.created';
const GRANT = { code: 'secret-code', codeVerifier: 'secret-verifier' };

it('the consent URL asks for offline access with the challenge of the verifier', async () => {
  const { calendarSync } = await setUpCalendarSync();

  const { url, codeVerifier } = await calendarSync.createAuthorization('state-1');

  expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
    client_id: 'client-id',
    redirect_uri: 'https://api.example.com/google-calendar/callback',
    response_type: 'code',
    scope: SCOPE,
    state: 'state-1',
    access_type: 'offline',
    prompt: 'consent',
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
});

describe('exchangeCode', () => {
  it('sends the code with its verifier and returns the refresh token', async () => {
    const { mock, calendarSync } = await setUpCalendarSync();
    mock.setResponses('POST /token', { json: { refresh_token: 'new-token', scope: SCOPE } });

    expect(await calendarSync.exchangeCode(GRANT)).toBe('new-token');
    expect(Object.fromEntries(new URLSearchParams(mock.listRequests()[0].body))).toEqual({
      grant_type: 'authorization_code',
      code: 'secret-code',
      code_verifier: 'secret-verifier',
      client_id: 'client-id',
      client_secret: 'secret-of-client',
      redirect_uri: 'https://api.example.com/google-calendar/callback',
    });
  });

  it.each([
    ['a used or expired code', { status: 400, json: { error: 'invalid_grant' } }],
    ['a grant without the calendar scope', { json: { refresh_token: 'token', scope: 'openid' } }],
    ['a grant without a refresh token', { json: { scope: SCOPE } }],
  ])('%s is an access error', async (_name, response) => {
    const { mock, calendarSync } = await setUpCalendarSync();
    mock.setResponses('POST /token', response);

    await expect(calendarSync.exchangeCode(GRANT)).rejects.toThrow(CalendarAccessError);
  });

  it('our own wrong client secret is a service error that holds no secret', async () => {
    const { mock, calendarSync } = await setUpCalendarSync();
    mock.setResponses('POST /token', { status: 401, json: { error: 'invalid_client' } });

    const error = await calendarSync.exchangeCode(GRANT).catch((rejection) => rejection);

    expect(error).toBeInstanceOf(ExternalServiceError);
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('secret');
  });

  it('times out', async () => {
    const { mock, calendarSync } = await setUpCalendarSync({ timeoutMs: 50 });
    mock.setResponses('POST /token', NO_RESPONSE);

    await expect(calendarSync.exchangeCode(GRANT)).rejects.toThrow('reason=TimeoutError');
  });
});

describe('revokeToken', () => {
  it('posts the token', async () => {
    const { mock, calendarSync } = await setUpCalendarSync();
    mock.setResponses('POST /revoke', { json: {} });

    await calendarSync.revokeToken('1//token');

    expect(mock.listRequests()).toMatchObject([{ route: 'POST /revoke?token=1%2F%2Ftoken' }]);
  });

  it('a token that is revoked already counts as revoked', async () => {
    const { mock, calendarSync } = await setUpCalendarSync();
    mock.setResponses('POST /revoke', { status: 400, json: { error: 'invalid_token' } });

    await expect(calendarSync.revokeToken('token')).resolves.toBeUndefined();
  });

  it('an outage is a service error that does not hold the token', async () => {
    const { mock, calendarSync } = await setUpCalendarSync();
    mock.setResponses('POST /revoke', { status: 503, text: 'No /revoke?token=secret-token' });

    const error = await calendarSync.revokeToken('secret-token').catch((rejection) => rejection);

    expect(error).toBeInstanceOf(ExternalServiceError);
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('secret');
  });
});

describe('the token cipher', () => {
  const cipher = createTokenCipher(randomBytes(32));

  it('decrypts what it encrypted', async () => {
    expect(await cipher.decryptToken(await cipher.encryptToken('1//token'))).toBe('1//token');
  });

  it('cannot be read with another key', async () => {
    const encryptedToken = await cipher.encryptToken('1//token');

    await expect(createTokenCipher(randomBytes(32)).decryptToken(encryptedToken)).rejects.toThrow(
      'decryption operation failed',
    );
  });
});
