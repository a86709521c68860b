import { hash } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { PASSWORD } from '#test/support/fixtures.js';
import { raceRequests } from '#test/support/locks.js';

const NEW_PASSWORD = 'a new password';

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser();
});

async function requestMail(email = client.user.email) {
  await api.anonymous.post('/auth/reset', { email }).expect(202, '');
  await api.runJobs();
  return api.mailMessages.at(-1);
}

async function requestCode() {
  return (await requestMail()).text.match(/#code=(\S+)/)[1];
}

function confirmReset(code) {
  return api.anonymous.post('/auth/reset/confirm', { code, password: NEW_PASSWORD });
}

describe('POST /auth/reset', () => {
  it('mails an HTTPS link and the same code to paste', async () => {
    const mail = await requestMail();

    expect(mail.to).toBe(client.user.email);
    expect(mail.text).toMatch(
      /https:\/\/api\.example\.com\/auth\/reset\/link#code=([A-Z2-9-]{24})\n.+\n\1\n/s,
    );
  });

  it("writes in the account's language, whatever the request's", async () => {
    await client.put('/account', { locale: 'ja' }).expect(200);

    expect((await requestMail()).subject).toBe('【Nokori】パスワード再設定のご案内');
  });

  it('accepts an unknown address and mails nothing', async () => {
    expect(await requestMail('unknown@example.com')).toBeUndefined();
  });

  it('stores only a hash of the code', async () => {
    await requestMail();

    const { rows } = await api.pool.query('SELECT * FROM reset_codes WHERE user_id = $1', [
      client.user.id,
    ]);

    expect(rows).toEqual([
      {
        user_id: client.user.id,
        code_hash: expect.stringMatching(/^[\da-f]{64}$/),
        expires_at: '2026-06-01T03:30:00.000Z',
      },
    ]);
  });
});

describe('POST /auth/reset/confirm', () => {
  it('replaces the password', async () => {
    const { email } = client.user;

    await confirmReset(await requestCode()).expect(204);

    await api.anonymous.post('/auth/signin', { email, password: PASSWORD }).expect(401);
    await api.anonymous.post('/auth/signin', { email, password: NEW_PASSWORD }).expect(200);
  });

  it('revokes every token', async () => {
    await confirmReset(await requestCode()).expect(204);

    await client.get('/account').expect(401);
  });

  it('revokes the other codes', async () => {
    const firstCode = await requestCode();
    const secondCode = await requestCode();

    await confirmReset(firstCode).expect(204);

    await confirmReset(secondCode).expect(422);
  });

  it('accepts a code that is typed in lower case with spaces', async () => {
    const code = await requestCode();

    await confirmReset(` ${code.toLowerCase().replaceAll('-', ' ')}\n`).expect(204);
  });

  it('accepts a code once, also when two requests race', async () => {
    const code = await requestCode();

    const responses = await raceRequests(api, client.user.id, [
      confirmReset(code),
      confirmReset(code),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([204, 422]);
  });

  it.each([
    ['2026-06-01T03:29:59Z', 204],
    ['2026-06-01T03:30:00Z', 422],
  ])('answers a code from 03:00 at %s with %d', async (now, expectedStatus) => {
    const code = await requestCode();

    api.clock.setNow(now);

    await confirmReset(code).expect(expectedStatus);
  });

  it('refuses a code that was never issued', async () => {
    const { body } = await confirmReset('AAAA-BBBB-CCCC-DDDD-EEEE').expect(422);

    expect(body.code).toBe('invalid_reset_code');
  });
});

describe('GET /auth/reset/link', () => {
  it.each([
    ['en', 'Open Nokori'],
    ['ja', 'Nokoriを開く'],
  ])('serves the page in %s', async (locale, expectedLabel) => {
    const { text } = await api.anonymous
      .get('/auth/reset/link')
      .set('Accept-Language', locale)
      .expect('Content-Type', 'text/html; charset=utf-8');

    expect(text).toContain(expectedLabel);
  });

  it('accepts the tracking parameters that a mail service adds', async () => {
    await api.anonymous.get('/auth/reset/link?utm_source=mail').expect(200);
  });

  it('allows its own inline script and no other', async () => {
    const { text, headers } = await api.anonymous.get('/auth/reset/link').expect(200);

    const scriptHash = hash('sha256', text.match(/<script>(.+)<\/script>/s)[1], 'base64');

    expect(headers['content-security-policy']).toContain(`script-src 'sha256-${scriptHash}';`);
  });
});
