import { beforeEach, describe, expect, it, vi } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { signUpUser } from '#test/support/client.js';
import { buildNote, PASSWORD, RULE_SET } from '#test/support/fixtures.js';
import {
  buildProductionEnvironment,
  startApiProcess,
  startWorkerProcess,
  WAIT_OPTIONS,
} from '#test/support/process.js';

const DEVICE_TOKEN = 'secret-device-token';
const NOTE_TEXT = 'Oncology';

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

function getLogText() {
  return api.logLines.join('');
}

/** Sends each kind of secret in requests that succeed and that fail, and returns the secrets. */
async function submitSecrets(url) {
  const { get, post, token, user } = await signUpUser(url);
  await post('/notes', buildNote('2026-06-02', { text: NOTE_TEXT })).expect(201);
  await post('/notes', buildNote('2026-06-02', { text: NOTE_TEXT })).expect(409);
  await post('/notes', `{"text": ${NOTE_TEXT}`).type('json').expect(400);
  await post('/devices', { token: DEVICE_TOKEN, platform: 'ios' }).expect(503);
  await post('/auth/signin', { email: user.email, password: `${PASSWORD}!` }).expect(401);
  await post('/auth/reset', { email: user.email }).expect(202);
  const mail = await vi.waitUntil(() => api.mailMessages[0], WAIT_OPTIONS);
  const [, code] = mail.text.match(/#code=(\S+)/);
  await get(`/auth/reset/link?code=${code}`).expect(200);
  await post('/auth/reset/confirm', { code, password: PASSWORD }).expect(204);
  await get('/account').expect(401);
  return [user.email, PASSWORD, token, DEVICE_TOKEN, code, NOTE_TEXT];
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
});

describe('the output of the API and worker processes, at level trace', () => {
  it('holds no address, password, token, reset code or note text', async () => {
    const environment = {
      ...buildProductionEnvironment(api.database.url, api.dependencies.config.SMTP_URL),
      LOG_LEVEL: 'trace',
    };
    const processes = await Promise.all([
      startApiProcess(environment),
      startWorkerProcess(environment),
    ]);

    const secrets = await submitSecrets(processes[0].url);

    const results = await Promise.all(processes.map(({ stopProcess }) => stopProcess('SIGTERM')));
    const output = results.map((result) => result.output).join('');
    expect(output).toMatch(/\/auth\/reset\/confirm.+Completed task \d+ \(send_reset_mail/s);
    expect(secrets.filter((secret) => output.includes(secret))).toEqual([]);
  });
});

describe('an unexpected database error', () => {
  let response;

  beforeEach(async () => {
    await api.pool.query('ALTER TABLE notes ADD CONSTRAINT reject_all CHECK (false) NOT VALID');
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
