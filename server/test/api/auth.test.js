import { describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { createClient } from '#test/support/client.js';
import { NOW, PASSWORD } from '#test/support/fixtures.js';

const api = await startTestApi();

function signIn(email, password = PASSWORD) {
  return api.anonymous.post('/auth/signin', { email, password });
}

async function listSessionRows({ user }) {
  const { rows } = await api.pool.query('SELECT * FROM sessions WHERE user_id = $1', [user.id]);
  return rows;
}

describe('POST /auth/signup', () => {
  it('creates a user in Tokyo with a trial of 90 days', async () => {
    const { user } = await api.signUpUser({ email: 'new@example.com' });

    expect(user).toEqual({
      id: expect.any(String),
      email: 'new@example.com',
      tz: 'Asia/Tokyo',
      locale: 'en',
      trial_ends_at: '2026-08-29',
      premium_until: null,
      premium_status: 'trial',
      created_at: NOW,
      updated_at: NOW,
    });
  });

  it.each([
    ['ja-JP,ja;q=0.9,en;q=0.8', 'ja'],
    ['ja-JP', 'ja'],
    ['en-GB,ja;q=0.5', 'en'],
    ['fr', 'en'],
  ])('takes from Accept-Language %s the locale %s', async (locale, expectedLocale) => {
    const { user } = await api.signUpUser({ locale });

    expect(user.locale).toBe(expectedLocale);
  });

  it('refuses an address that is taken, whatever its case', async () => {
    const { user } = await api.signUpUser();

    const { body } = await api.anonymous
      .post('/auth/signup', { email: user.email.toUpperCase(), password: PASSWORD })
      .expect(409);

    expect(body.code).toBe('email_taken');
  });

  it('stores the password as an argon2id hash', async () => {
    const { user } = await api.signUpUser();

    const credentials = await api.dependencies.repositories.users.findCredentials(user.email);

    expect(credentials.password_hash).toMatch(/^\$argon2id\$/);
  });
});

describe('POST /auth/signin', () => {
  it('ignores case, character width and surrounding spaces in the address', async () => {
    const { user } = await api.signUpUser({ email: 'typed@example.com' });

    const { body } = await signIn('\u3000Ｔｙｐｅｄ＠Example．com ').expect(200);

    expect(body.user).toEqual(user);
  });

  it('accepts a password that is typed in full width', async () => {
    const { user } = await api.signUpUser({ password: 'leave2026' });

    await signIn(user.email, 'ｌｅａｖｅ２０２６').expect(200);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { user } = await api.signUpUser();
    const expectedBody = {
      code: 'invalid_credentials',
      message: 'The e-mail address or password is incorrect.',
    };

    await signIn(user.email, 'incorrect').expect(401, expectedBody);
    await signIn('unknown@example.com').expect(401, expectedBody);
  });
});

describe('POST /auth/signout', () => {
  it('ends the session of this phone only', async () => {
    const firstClient = await api.signUpUser();
    const secondClient = createClient(api.url, (await signIn(firstClient.user.email)).body.token);

    await firstClient.post('/auth/signout').expect(204);

    await firstClient.get('/account').expect(401);
    await secondClient.get('/account').expect(200);
  });
});

describe('a bearer token', () => {
  it('is not stored', async () => {
    const client = await api.signUpUser();

    const [sessionRow] = await listSessionRows(client);

    expect(Object.values(sessionRow)).not.toContain(client.token);
  });

  it('expires after 400 days without use', async () => {
    const client = await api.signUpUser();

    api.clock.setNow('2027-07-06T03:00:00Z');

    await client.get('/account').expect(401);
  });

  it('stays valid while it is used', async () => {
    const client = await api.signUpUser();
    api.clock.setNow('2027-07-05T03:00:00Z');
    await client.get('/account').expect(200);

    api.clock.setNow('2028-07-05T03:00:00Z');

    await client.get('/account').expect(200);
  });

  it('causes no write within a day of its last extension', async () => {
    const client = await api.signUpUser();
    api.clock.setNow('2026-06-02T02:59:59Z');

    await client.get('/account').expect(200);

    expect(await listSessionRows(client)).toMatchObject([
      { expires_at: '2027-07-06T03:00:00.000Z' },
    ]);
  });

  it('is removed by the scheduled clean-up once it has expired', async () => {
    const client = await api.signUpUser();
    api.clock.setNow('2027-07-06T03:00:00Z');

    await api.dependencies.repositories.jobs.enqueueJob({ task: 'delete_expired_rows' });
    await api.runJobs();

    expect(await listSessionRows(client)).toEqual([]);
  });

  it('does not block a public route once it is revoked', async () => {
    await createClient(api.url, 'revoked').get('/health').expect(200);
  });
});
