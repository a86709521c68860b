import http2 from 'node:http2';
import { jwtVerify } from 'jose';
import { expect, it, onTestFinished } from 'vitest';
import { createApnsSender } from '#src/adapters/push/apnsSender.js';
import { generateAppleKeyPair } from './support/credentials.js';
import { NO_RESPONSE, startMockServer } from './support/mockServer.js';

const START_TIME = new Date('2027-03-24T23:00:00Z');
const NOTIFICATION = {
  token: 'a1b2c3',
  title: 'Title',
  body: '本文',
  data: { kind: 'expiry', date: '2027-03-31' },
  collapseId: 'expiry:2027-03-31',
  expiresAt: new Date('2027-03-25T15:00:00Z'),
};
const ACCEPTED = { status: 200 };
const { privateKey, publicKey } = generateAppleKeyPair();

async function setUpSender(responses, options) {
  const mock = await startMockServer(http2);
  mock.setResponses('POST /3/device/', ...responses);
  let currentTime = START_TIME;
  const sender = createApnsSender({
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    privateKey,
    bundleId: 'com.example.nokori',
    baseUrl: mock.baseUrl,
    clock: { getNow: () => currentTime },
    ...options,
  });
  onTestFinished(sender.close);

  function sendAtMinute(minute) {
    currentTime = new Date(START_TIME.getTime() + minute * 60_000);
    return sender.sendNotification(NOTIFICATION);
  }
  const countProviderTokens = () =>
    new Set(mock.listRequests().map((request) => request.headers.authorization)).size;
  return { mock, sender, sendAtMinute, countProviderTokens };
}

it('posts an alert with the custom data in the top-level body', async () => {
  const { mock, sender } = await setUpSender([ACCEPTED]);

  expect(await sender.sendNotification(NOTIFICATION)).toEqual({ outcome: 'sent' });

  const [request] = mock.listRequests();
  expect(request.route).toBe('POST /3/device/a1b2c3');
  expect(request.headers).toMatchObject({
    'apns-topic': 'com.example.nokori',
    'apns-push-type': 'alert',
    'apns-collapse-id': 'expiry:2027-03-31',
    'apns-expiration': '1805986800',
  });
  expect(JSON.parse(request.body)).toEqual({
    aps: { alert: { title: 'Title', body: '本文' }, sound: 'default' },
    body: { kind: 'expiry', date: '2027-03-31' },
  });
});

it('signs the provider token with the team key', async () => {
  const { mock, sender } = await setUpSender([ACCEPTED]);

  await sender.sendNotification(NOTIFICATION);

  const jwt = mock.listRequests()[0].headers.authorization.replace('bearer ', '');
  expect(await jwtVerify(jwt, publicKey)).toEqual({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', iat: 1805929200 },
  });
});

it('concurrent sends share one connection and one provider token', async () => {
  const { mock, sendAtMinute, countProviderTokens } = await setUpSender([ACCEPTED]);

  await Promise.all([0, 0, 19].map(sendAtMinute));

  expect(mock.getConnectionCount()).toBe(1);
  expect(countProviderTokens()).toBe(1);
});

it('renews the provider token before it is an hour old', async () => {
  const { sendAtMinute, countProviderTokens } = await setUpSender([ACCEPTED]);

  await sendAtMinute(0);
  await sendAtMinute(55);

  expect(countProviderTokens()).toBe(2);
});

it('signs again and resends after ExpiredProviderToken', async () => {
  const expired = { status: 403, json: { reason: 'ExpiredProviderToken' } };
  const { sender, countProviderTokens } = await setUpSender([expired, ACCEPTED]);

  expect(await sender.sendNotification(NOTIFICATION)).toEqual({ outcome: 'sent' });
  expect(countProviderTokens()).toBe(2);
});

it.each([
  [410, 'Unregistered', 'token_gone'],
  [410, 'ExpiredToken', 'token_gone'],
  [400, 'BadDeviceToken', 'refused'],
  [400, 'DeviceTokenNotForTopic', 'refused'],
  [400, 'TopicDisallowed', 'retry'],
  [403, 'InvalidProviderToken', 'retry'],
  [403, 'ExpiredProviderToken', 'retry'],
  [429, 'TooManyRequests', 'retry'],
  [500, 'InternalServerError', 'retry'],
  [503, 'ServiceUnavailable', 'retry'],
])('%i %s gives the outcome %s', async (status, reason, outcome) => {
  const { sender } = await setUpSender([{ status, json: { reason } }]);

  expect(await sender.sendNotification(NOTIFICATION)).toEqual({ outcome, reason });
});

it('an error page that is not JSON asks for a retry', async () => {
  const { sender } = await setUpSender([{ status: 502, text: '<h1>Bad Gateway</h1>' }]);

  expect(await sender.sendNotification(NOTIFICATION)).toMatchObject({ outcome: 'retry' });
});

it('a timeout asks for a retry', async () => {
  const { sender } = await setUpSender([NO_RESPONSE], { timeoutMs: 50 });

  expect(await sender.sendNotification(NOTIFICATION)).toEqual({
    outcome: 'retry',
    reason: 'TimeoutError',
  });
});

it('opens a new connection after the last one broke', async () => {
  const { mock, sender } = await setUpSender([NO_RESPONSE, ACCEPTED]);
  const interruptedSend = sender.sendNotification(NOTIFICATION);
  await expect.poll(() => mock.listRequests(), { timeout: 5000 }).toHaveLength(1);

  mock.closeConnections();

  expect(await interruptedSend).toMatchObject({ outcome: 'retry' });
  expect(await sender.sendNotification(NOTIFICATION)).toEqual({ outcome: 'sent' });
});
