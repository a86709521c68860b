import { beforeEach, describe, expect, it } from 'vitest';
import { RULE_SET } from '#test/support/fixtures.js';
import { registerDevice, startIntegrationApi } from '#test/support/integrations.js';

const SEND_TIME = '2027-03-25T08:00:00+09:00';

const api = await startIntegrationApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

async function listNotifiedTokens(instant = SEND_TIME) {
  return (await api.sendRemindersAt(instant)).map((notification) => notification.token).sort();
}

describe('POST /devices', () => {
  it('registers a token once, however often it is sent', async () => {
    await registerDevice(client, 'phone');
    await registerDevice(client, 'phone');

    expect(await listNotifiedTokens()).toEqual(['phone']);
  });

  it("replaces the session's previous token", async () => {
    await registerDevice(client, 'old-token');
    await registerDevice(client, 'new-token');

    expect(await listNotifiedTokens()).toEqual(['new-token']);
  });

  it("lasts until the session's own sign-out", async () => {
    await registerDevice(client, 'phone');
    await registerDevice(await api.createSecondSession(client), 'tablet');

    await client.post('/auth/signout').expect(204);

    expect(await listNotifiedTokens()).toEqual(['tablet']);
  });

  it('moves a token to the account that signs in on the phone', async () => {
    await registerDevice(client, 'phone');

    await registerDevice(await api.signUpUser({ ruleSets: [RULE_SET], locale: 'ja' }), 'phone');

    expect(await api.sendRemindersAt(SEND_TIME)).toMatchObject([
      { title: 'あと7日で有給休暇が失効します' },
    ]);
  });
});

describe("after the day's reminder", () => {
  const AFTERNOON = '2027-03-25T15:00:00+09:00';

  beforeEach(async () => {
    await registerDevice(client, 'phone');
    await api.sendRemindersAt(SEND_TIME);
  });

  it('a new device gets it too', async () => {
    await registerDevice(await api.createSecondSession(client), 'tablet');

    expect(await listNotifiedTokens(AFTERNOON)).toEqual(['tablet']);
  });

  it('a refreshed token does not get it again', async () => {
    await registerDevice(client, 'refreshed-token');

    expect(await listNotifiedTokens(AFTERNOON)).toEqual([]);
  });

  it('a phone that signs out and in does not get it again', async () => {
    await client.post('/auth/signout').expect(204);
    await registerDevice(await api.createSecondSession(client), 'phone');

    expect(await listNotifiedTokens(AFTERNOON)).toEqual([]);
  });
});

describe('an account with 20 devices', () => {
  beforeEach(async () => {
    await registerDevice(client, 'phone-1');
    for (let deviceNumber = 2; deviceNumber <= 20; deviceNumber += 1) {
      await registerDevice(await api.createSecondSession(client), `phone-${deviceNumber}`);
    }
  });

  it('is refused another, with the limit named', async () => {
    const otherSession = await api.createSecondSession(client);

    const { body } = await otherSession
      .post('/devices', { token: 'phone-21', platform: 'ios' })
      .expect(422);

    expect(body).toEqual({
      code: 'limit_exceeded',
      message:
        'An account can get reminders on at most 20 phones. Sign out on one that you no longer use.',
      details: { limit: 20 },
    });
  });

  it('can still refresh a token', async () => {
    await registerDevice(client, 'refreshed-token');

    expect(await listNotifiedTokens()).toContain('refreshed-token');
  });
});
