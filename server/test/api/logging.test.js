import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { buildNote, PASSWORD, RULE_SET } from '#test/support/fixtures.js';

const NOTE_TEXT = 'Oncology';

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

function getLogText() {
  return api.logLines.join('');
}

describe('the log', () => {
  it('has the method, path, status and user of a request, and no query', async () => {
    await client.get('/balance?as_of=2026-07-01').expect(200);

    const { req, res } = JSON.parse(api.logLines.at(-1));

    expect({ req, res }).toEqual({
      req: { id: expect.any(Number), method: 'GET', path: '/balance' },
      res: { status: 200, userId: client.user.id },
    });
  });

  it('holds no address, password, token or reset code', async () => {
    await api.anonymous.post('/auth/reset', { email: client.user.email }).expect(202);
    await api.runJobs();
    const [, code] = api.mailMessages[0].text.match(/#code=(\S+)/);
    await api.anonymous.get(`/auth/reset/link?code=${code}`);
    await api.anonymous.post('/auth/reset/confirm', { code, password: PASSWORD }).expect(204);

    const secrets = [client.user.email, PASSWORD, client.token, code];

    expect(secrets.filter((secret) => getLogText().includes(secret))).toEqual([]);
  });

  it('holds no text of a body that cannot be parsed', async () => {
    await client.post('/notes', `{"text": ${NOTE_TEXT}`).type('json').expect(400);

    expect(getLogText()).not.toContain(NOTE_TEXT);
  });
});

describe('an unexpected database error', () => {
  let response;

  beforeEach(async () => {
    await api.pool.query('ALTER TABLE notes ADD CONSTRAINT reject_all CHECK (false)');
    response = await client.post('/notes', buildNote('2026-06-02', { text: NOTE_TEXT }));
    await api.pool.query('ALTER TABLE notes DROP CONSTRAINT reject_all');
  });

  it('is answered with 500 and no detail', () => {
    expect(response.status).toBe(500);
    expect(response.body).toEqual({
      code: 'internal_error',
      message: 'Something went wrong on our side. Please try again.',
    });
  });

  it('is logged without the row that it quotes', () => {
    expect(getLogText()).toContain('reject_all');
    expect(getLogText()).not.toContain(NOTE_TEXT);
  });
});
