import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { PASSWORD } from '#test/support/fixtures.js';

const api = await startTestApi({
  config: { AUTH_RATE_LIMIT: 2, API_RATE_LIMIT: 2, TRUST_PROXY: 1 },
});
let addressCount = 0;

beforeEach(() => api.pool.query('DELETE FROM rate_limits'));

/** Sends a request that the trusted proxy reports as coming from an address not seen before. */
function postFromNewAddress(path, body) {
  addressCount += 1;
  return api.anonymous.post(path, body).set('X-Forwarded-For', `192.0.2.${addressCount}`);
}

function signIn({ user }, password) {
  return postFromNewAddress('/auth/signin', { email: user.email, password });
}

describe('the limit per IPv6 address', () => {
  function requestResetFrom(address) {
    const body = { email: 'first@example.com' };
    return api.anonymous.post('/auth/reset', body).set('X-Forwarded-For', address);
  }

  beforeEach(async () => {
    await requestResetFrom('2001:db8:0:1::1').expect(202);
    await requestResetFrom('2001:db8:0:1::2').expect(202);
  });

  it('covers the whole /64 prefix', async () => {
    await requestResetFrom('2001:db8:0:1::3').expect(429);
  });

  it('does not affect another prefix', async () => {
    await requestResetFrom('2001:db8:0:2::1').expect(202);
  });
});

describe('the limit per address', () => {
  beforeEach(async () => {
    await api.anonymous.post('/auth/reset', { email: 'first@example.com' }).expect(202);
    await api.anonymous.post('/auth/reset', { email: 'second@example.com' }).expect(202);
  });

  it('refuses with the limit and the time to wait', async () => {
    await api.anonymous
      .post('/auth/signup', { email: 'third@example.com', password: PASSWORD })
      .expect('Retry-After', /^\d+$/)
      .expect(429, {
        code: 'rate_limited',
        message: 'Too many tries. Please wait a minute and try again.',
        details: { limit: 2 },
      });
  });

  it('does not affect another address', async () => {
    await postFromNewAddress('/auth/reset', { email: 'third@example.com' }).expect(202);
  });

  it('stores no address in clear text', async () => {
    const { rows } = await api.pool.query(
      "SELECT key FROM rate_limits WHERE key !~ '^[a-z_]+:[0-9a-f]{64}$'",
    );

    expect(rows).toEqual([]);
  });
});

describe('the limits per account', () => {
  it('refuses sign-in after repeated failures from different addresses', async () => {
    const client = await api.signUpUser();
    await signIn(client, 'incorrect').expect(401);
    await signIn(client, 'incorrect').expect(401);

    await signIn(client, PASSWORD).expect(429);
  });

  it('clears the failures on a successful sign-in', async () => {
    const client = await api.signUpUser();
    await signIn(client, 'incorrect').expect(401);
    await signIn(client, PASSWORD).expect(200);

    await signIn(client, PASSWORD).expect(200);
  });

  it('clears the failures on a password reset', async () => {
    const client = await api.signUpUser();
    await signIn(client, 'incorrect').expect(401);
    await signIn(client, 'incorrect').expect(401);
    await postFromNewAddress('/auth/reset', { email: client.user.email }).expect(202);
    await api.runJobs();
    const [, code] = api.mailMessages[0].text.match(/#code=(\S+)/);
    await postFromNewAddress('/auth/reset/confirm', { code, password: PASSWORD }).expect(204);

    await signIn(client, PASSWORD).expect(200);
  });

  it('refuses the sixth reset mail, also for an address without an account', async () => {
    const requestReset = () => postFromNewAddress('/auth/reset', { email: 'unknown@example.com' });
    await Promise.all(Array.from({ length: 5 }, () => requestReset().expect(202)));

    await requestReset().expect(429);
  });

  it('limits the requests of each signed-in user separately', async () => {
    const client = await api.signUpUser();
    const otherClient = await api.signUpUser();
    await client.get('/balance').expect(200);
    await client.get('/balance').expect(200);

    await client.get('/balance').expect(429);
    await otherClient.get('/balance').expect(200);
  });
});
