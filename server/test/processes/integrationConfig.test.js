import { stripVTControlCharacters } from 'node:util';
import { describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { signUpUser } from '#test/support/client.js';
import {
  buildProductionEnvironment,
  startApiProcess,
  startProcess,
} from '#test/support/process.js';

const api = await startTestApi();
const environment = buildProductionEnvironment(api.database.url, api.dependencies.config.SMTP_URL);

function runApiUntilExit(overrides) {
  return startProcess('src/server.js', { ...environment, ...overrides }).waitForExit();
}

describe('the production API without credentials', () => {
  it('reports that every outside service is unavailable', async () => {
    const client = await signUpUser((await startApiProcess(environment)).url);

    await client.get('/capabilities').expect(200, { push_platforms: [], billing_platforms: [] });
    await client.get('/google-calendar/connection').expect(200, { status: 'unavailable' });
  });

  it('falls back to no fake', async () => {
    const client = await signUpUser((await startApiProcess(environment)).url);

    const responses = await Promise.all([
      client.post('/billing/receipts', { platform: 'ios', receipt: 'dev-receipt-1' }),
      client.post('/devices', { token: 'phone', platform: 'android' }),
      client.post('/google-calendar/authorizations'),
      client.post('/google-calendar/connection', { code: 'dev-authorization-code', state: 'abc' }),
    ]);

    expect(responses.map(({ body }) => body.code)).toEqual(Array(4).fill('feature_unavailable'));
  });
});

describe('start-up', () => {
  it('stops on a half-given group, and names the missing variables', async () => {
    const { exitCode, output } = await runApiUntilExit({ GOOGLE_CLIENT_ID: 'client-id' });

    expect(exitCode).toBe(1);
    expect(stripVTControlCharacters(output).match(/[A-Z_]+(?=: Google Calendar needs)/g)).toEqual([
      'GOOGLE_CLIENT_SECRET',
      'GOOGLE_TOKEN_ENCRYPTION_KEY',
    ]);
  });

  it.each([
    ['APNS_PRIVATE_KEY', 'Set it to the text of the .p8 key file.'],
    ['FCM_SERVICE_ACCOUNT', "Set it to the text of the service account's JSON key file."],
    ['GOOGLE_TOKEN_ENCRYPTION_KEY', 'Set it to the output of "openssl rand -base64 32".'],
  ])('stops on a malformed %s without printing it', async (name, expectedMessage) => {
    const { exitCode, output } = await runApiUntilExit({ [name]: 'hunter2' });

    expect(exitCode).toBe(1);
    expect(output).toContain(expectedMessage);
    expect(output).not.toContain('hunter2');
  });
});
