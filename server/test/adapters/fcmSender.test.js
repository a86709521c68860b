import { decodeJwt } from 'jose';
import { expect, it } from 'vitest';
import { createFcmSender } from '#src/adapters/push/fcmSender.js';
import { generateServiceAccount } from './support/credentials.js';
import { ACCESS_TOKEN, startGoogleMock } from './support/googleMock.js';
import { NO_RESPONSE } from './support/mockServer.js';

const SEND_ROUTE = 'POST /v1/projects/nokori-test/messages:send';
const NOTIFICATION = {
  token: 'device:token',
  title: 'Title',
  body: '本文',
  data: { kind: 'leave', date: '2027-03-26' },
  collapseId: 'leave:2027-03-26',
  expiresAt: new Date('2027-03-25T15:00:00Z'),
};
const ACCEPTED = { json: { name: 'projects/nokori-test/messages/1' } };
const serviceAccount = generateServiceAccount();

function buildFcmError(status, errorCode, { message = 'Request failed.', field, headers } = {}) {
  const details = [{ errorCode }, ...(field ? [{ fieldViolations: [{ field }] }] : [])];
  return { status, headers, json: { error: { code: status, message, details } } };
}

async function setUpSender(response, options) {
  const mock = await startGoogleMock();
  mock.setResponses(SEND_ROUTE, response);
  const sender = createFcmSender({
    serviceAccount,
    baseUrl: mock.baseUrl,
    fetchImplementation: mock.fetchFromMock,
    clock: { getNow: () => new Date('2027-03-24T23:00:00Z') },
    ...options,
  });
  return { mock, sender };
}

it('posts a notification to the reminders channel with the custom data as JSON text', async () => {
  const { mock, sender } = await setUpSender(ACCEPTED);

  expect(await sender.sendNotification(NOTIFICATION)).toEqual({ outcome: 'sent' });

  const [request] = mock.listRequests(SEND_ROUTE);
  expect(request.headers.authorization).toBe(`Bearer ${ACCESS_TOKEN}`);
  expect(JSON.parse(request.body).message).toEqual({
    token: 'device:token',
    notification: { title: 'Title', body: '本文' },
    android: {
      priority: 'HIGH',
      ttl: '57600s',
      notification: { channel_id: 'reminders', tag: 'leave:2027-03-26' },
    },
    data: { body: '{"kind":"leave","date":"2027-03-26"}' },
  });
});

it('sends share one access token with the messaging scope', async () => {
  const { mock, sender } = await setUpSender(ACCEPTED);

  await Promise.all([NOTIFICATION, NOTIFICATION].map(sender.sendNotification));

  const claims = mock
    .listRequests('POST /token')
    .map(({ body }) => decodeJwt(new URLSearchParams(body).get('assertion')));
  expect(claims).toMatchObject([
    { iss: 'server@example.com', scope: 'https://www.googleapis.com/auth/firebase.messaging' },
  ]);
});

it.each([
  [404, 'UNREGISTERED', 'token_gone'],
  [403, 'SENDER_ID_MISMATCH', 'refused'],
  [401, 'THIRD_PARTY_AUTH_ERROR', 'retry'],
  [429, 'QUOTA_EXCEEDED', 'retry'],
  [500, 'INTERNAL', 'retry'],
  [503, 'UNAVAILABLE', 'retry'],
])('%i %s gives the outcome %s', async (status, reason, outcome) => {
  const { sender } = await setUpSender(buildFcmError(status, reason));

  expect(await sender.sendNotification(NOTIFICATION)).toMatchObject({ outcome, reason });
});

it.each([
  [{ message: 'The registration token is not a valid FCM registration token' }, 'refused'],
  [{ field: 'message.token' }, 'refused'],
  [{ field: 'message.android.ttl' }, 'retry'],
])('400 INVALID_ARGUMENT with %o gives the outcome %s', async (errorFields, outcome) => {
  const { sender } = await setUpSender(buildFcmError(400, 'INVALID_ARGUMENT', errorFields));

  expect(await sender.sendNotification(NOTIFICATION)).toMatchObject({ outcome });
});

it.each([
  [403, 'PERMISSION_DENIED'],
  [404, 'NOT_FOUND'],
])('%i %s for our project says nothing about the token', async (status, reason) => {
  const { sender } = await setUpSender({ status, json: { error: { status: reason } } });

  expect(await sender.sendNotification(NOTIFICATION)).toMatchObject({ outcome: 'retry', reason });
});

it.each([
  [429, {}, 60],
  [429, { 'retry-after': '5' }, 60],
  [429, { 'retry-after': '180' }, 180],
  [503, {}, 0],
  [503, { 'retry-after': '30' }, 30],
  [503, { 'retry-after': 'Wed, 24 Mar 2027 23:02:00 GMT' }, 120],
])('%i with the headers %o asks for a delay of %i s', async (status, headers, expectedSeconds) => {
  const { sender } = await setUpSender({ status, headers, text: 'Try again later' });

  const result = await sender.sendNotification(NOTIFICATION);

  expect(result).toMatchObject({ outcome: 'retry', retryAfterSeconds: expectedSeconds });
});

it('a rejected service account asks for a retry', async () => {
  const { mock, sender } = await setUpSender(ACCEPTED);
  mock.setResponses('POST /token', { status: 400, json: { error: 'invalid_grant' } });

  const result = await sender.sendNotification(NOTIFICATION);

  expect(result).toMatchObject({ outcome: 'retry', reason: 'invalid_grant' });
});

it('a timeout asks for a retry', async () => {
  const { sender } = await setUpSender(NO_RESPONSE, { timeoutMs: 100 });

  const result = await sender.sendNotification(NOTIFICATION);

  expect(result).toMatchObject({ outcome: 'retry', reason: 'TimeoutError' });
});
