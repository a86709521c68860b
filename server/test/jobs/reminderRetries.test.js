import { beforeEach, describe, expect, it, vi } from 'vitest';
import { buildEntry, RECORD_ID, RULE_SET } from '#test/support/fixtures.js';
import { registerDevice, startIntegrationApi } from '#test/support/integrations.js';

const SENT = { outcome: 'sent' };
const OUTAGE = { outcome: 'retry', reason: 'ServiceUnavailable' };
const REFUSED = { outcome: 'refused', reason: 'BadDeviceToken' };
const HOURLY_TIMES = ['08:00', '09:00', '10:00', '11:00', '12:00', '13:00'];

const api = await startIntegrationApi();
const { pushGateway, repositories } = api.dependencies;
let client;
let send;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
  await registerDevice(client, 'secret-device-token');
  await client.post('/entries', buildEntry('2026-06-10', { id: RECORD_ID })).expect(201);
  send = vi.spyOn(pushGateway, 'sendNotification');
});

/** Runs the task at each of `times` on the reminder's day, and returns those with an attempt. */
async function listAttemptTimes(times) {
  const attemptTimes = [];
  for (const time of times) {
    send.mockClear();
    await api.sendRemindersAt(`2026-06-09T${time}:00+09:00`);
    if (send.mock.calls.length > 0) attemptTimes.push(time);
  }
  return attemptTimes;
}

const listDevices = () => repositories.devices.listDevices(client.user.id);

describe('an outage', () => {
  it('is retried until the send succeeds', async () => {
    send.mockResolvedValueOnce(OUTAGE).mockResolvedValueOnce(OUTAGE);

    expect(await listAttemptTimes(HOURLY_TIMES)).toEqual(['08:00', '09:00', '10:00']);
  });

  it('is retried with backoff', async () => {
    send.mockResolvedValue(OUTAGE);
    const everyMinute = Array.from({ length: 10 }, (_, minute) => `08:0${minute}`);

    expect(await listAttemptTimes(everyMinute)).toEqual([
      '08:00',
      '08:01',
      '08:02',
      '08:04',
      '08:08',
    ]);
  });

  it('is not retried before the delay that the provider asks for', async () => {
    send.mockResolvedValueOnce({ ...OUTAGE, retryAfterSeconds: 600 });

    expect(await listAttemptTimes(['08:00', '08:09', '08:10'])).toEqual(['08:00', '08:10']);
  });

  it('drops no token', async () => {
    send.mockResolvedValue(OUTAGE);

    expect(await listAttemptTimes(HOURLY_TIMES)).toEqual(HOURLY_TIMES);
    expect(await listDevices()).toMatchObject([{ refusal_count: 0 }]);
  });
});

describe('after a failed send', () => {
  beforeEach(async () => {
    send.mockResolvedValueOnce(OUTAGE);
    await api.sendRemindersAt('2026-06-09T08:00:00+09:00');
  });

  it('the log has the reason and not the token', () => {
    expect(api.logLines.join()).toContain('ServiceUnavailable');
    expect(api.logLines.join()).not.toContain('secret-device-token');
  });

  it('the retry describes the leave as it is by then', async () => {
    await client.put(`/entries/${RECORD_ID}`, buildEntry('2026-06-10', { unit: 'am' })).expect(200);

    expect(await api.sendRemindersAt('2026-06-09T08:01:00+09:00')).toMatchObject([
      { body: 'You have the morning off on Wednesday 10 June.' },
    ]);
  });

  it('deleting the leave cancels the retry', async () => {
    await client.delete(`/entries/${RECORD_ID}`).expect(200);

    expect(await listAttemptTimes(['08:01'])).toEqual([]);
    expect(await repositories.reminders.listDueUserIds('2026-06-09T03:00:00.000Z')).toEqual([]);
  });

  it('a retry after midnight waits for 08:00, and is worded for that day', async () => {
    expect(await api.sendRemindersAt('2026-06-10T00:30:00+09:00')).toEqual([]);
    expect(await api.sendRemindersAt('2026-06-10T08:00:00+09:00')).toMatchObject([
      { title: 'Paid leave today' },
    ]);
  });

  it('the retry does not follow the phone to another account', async () => {
    await registerDevice(await api.signUpUser(), 'secret-device-token');

    expect(await listAttemptTimes(['08:01'])).toEqual([]);
  });
});

describe('a send that is never recorded', () => {
  it('is repeated when its lease ends', async () => {
    send.mockRejectedValueOnce(new Error('interrupted'));

    expect(await listAttemptTimes(['08:00', '08:04', '08:05', '08:10'])).toEqual([
      '08:00',
      '08:05',
    ]);
  });
});

describe('a token', () => {
  it('is dropped at once when the provider says that it is gone', async () => {
    send.mockResolvedValue({ outcome: 'token_gone', reason: 'Unregistered' });

    expect(await listAttemptTimes(HOURLY_TIMES)).toEqual(['08:00']);
    expect(await listDevices()).toEqual([]);
  });

  it('is dropped after five refusals', async () => {
    send.mockResolvedValue(REFUSED);

    expect(await listAttemptTimes(HOURLY_TIMES)).toHaveLength(5);
    expect(await listDevices()).toEqual([]);
  });

  it('is tried again an hour after a refusal', async () => {
    send.mockResolvedValue(REFUSED);

    expect(await listAttemptTimes(['08:00', '08:59', '09:00'])).toEqual(['08:00', '09:00']);
  });

  it('has its refusals reset by a successful send', async () => {
    send.mockResolvedValueOnce(REFUSED).mockResolvedValueOnce(SENT);

    await listAttemptTimes(['08:00', '09:00']);

    expect(await listDevices()).toMatchObject([{ refusal_count: 0 }]);
  });
});

describe('the record of a delivery', () => {
  it.each([
    ['2026-06-11T12:00:00Z', 1],
    ['2026-06-17T12:00:00Z', 0],
  ])('leaves, after the clean-up at %s, %i rows', async (instant, expectedRowCount) => {
    await api.sendRemindersAt('2026-06-09T08:00:00+09:00');

    await api.runTask('delete_expired_rows', instant);

    expect((await api.pool.query('SELECT FROM reminder_deliveries')).rowCount).toBe(
      expectedRowCount,
    );
  });
});
