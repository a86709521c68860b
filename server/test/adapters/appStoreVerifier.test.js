import { createPrivateKey } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { createAppStoreVerifier } from '#src/adapters/billing/appStoreVerifier.js';
import { generateAppleKeyPair } from './support/credentials.js';
import { NO_RESPONSE, startMockServer } from './support/mockServer.js';

const NOW = new Date('2027-03-24T23:00:00Z');
const RECEIPT = '2000000000000002';
const UNAUTHORIZED = { status: 401, text: 'Unauthenticated' };
const NOT_FOUND = { status: 404, json: { errorCode: 4040010 } };
const { privateKey, publicKey } = generateAppleKeyPair();

function signPayload(payload) {
  return new SignJWT(payload)
    .setProtectedHeader({ alg: 'ES256' })
    .sign(createPrivateKey(privateKey));
}

async function buildStatusResponse({ status = 1, transaction, renewal = {} } = {}) {
  const signedTransactionInfo = await signPayload({
    originalTransactionId: '2000000000000001',
    bundleId: 'com.example.nokori',
    productId: 'premium.yearly',
    expiresDate: Date.parse('2028-03-01T00:00:00Z'),
    ...transaction,
  });
  const item = { status, signedTransactionInfo, signedRenewalInfo: await signPayload(renewal) };
  return { json: { data: [{ lastTransactions: [item] }] } };
}

async function setUpVerifier({ production, sandbox = NOT_FOUND, ...options }) {
  const mock = await startMockServer();
  mock.setResponses(`GET /production/inApps/v1/subscriptions/${RECEIPT}`, production);
  mock.setResponses(`GET /sandbox/inApps/v1/subscriptions/${RECEIPT}`, sandbox);
  const verifier = createAppStoreVerifier({
    issuerId: 'issuer-id',
    keyId: 'KEY1234567',
    privateKey,
    bundleId: 'com.example.nokori',
    productIds: ['premium.monthly', 'premium.yearly'],
    productionBaseUrl: `${mock.baseUrl}/production`,
    sandboxBaseUrl: `${mock.baseUrl}/sandbox`,
    clock: { getNow: () => NOW },
    ...options,
  });
  return { mock, verifier };
}

async function verifyWithStatus(statusFields) {
  const { verifier } = await setUpVerifier({ production: await buildStatusResponse(statusFields) });
  return verifier.verifyReceipt(RECEIPT);
}

it('authenticates with a short-lived token for the app', async () => {
  const { mock, verifier } = await setUpVerifier({ production: await buildStatusResponse() });

  await verifier.verifyReceipt(RECEIPT);

  const jwt = mock.listRequests()[0].headers.authorization.replace('Bearer ', '');
  expect(await jwtVerify(jwt, publicKey, { currentDate: NOW })).toEqual({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567', typ: 'JWT' },
    payload: {
      iss: 'issuer-id',
      aud: 'appstoreconnect-v1',
      bid: 'com.example.nokori',
      iat: 1805929200,
      exp: 1805929500,
    },
  });
});

describe('subscription status', () => {
  it('an active subscription is identified by its original transaction', async () => {
    expect(await verifyWithStatus({ status: 1 })).toEqual({
      purchaseId: '2000000000000001',
      productId: 'premium.yearly',
      expiresAt: new Date('2028-03-01T00:00:00Z'),
      replacedPurchaseId: null,
      needsAcknowledgement: false,
    });
  });

  it.each([
    ['an expired subscription', 2, '2027-03-20T00:00:00Z'],
    ['billing retry', 3, '2027-03-20T00:00:00Z'],
    ['the grace period', 4, '2027-04-05T00:00:00Z'],
  ])('%s (status %i) gives access until %s', async (_name, status, expectedExpiry) => {
    const subscription = await verifyWithStatus({
      status,
      transaction: { expiresDate: Date.parse('2027-03-20T00:00:00Z') },
      renewal: { gracePeriodExpiresDate: Date.parse('2027-04-05T00:00:00Z') },
    });

    expect(subscription.expiresAt).toEqual(new Date(expectedExpiry));
  });

  it.each([
    ['a revoked subscription', { status: 5 }],
    ['a refunded transaction', { transaction: { revocationDate: NOW.getTime() } }],
  ])('%s gives no access', async (_name, statusFields) => {
    expect(await verifyWithStatus(statusFields)).toMatchObject({ expiresAt: null });
  });

  it.each([{ bundleId: 'com.example.other' }, { productId: 'other.product' }])(
    'a transaction with %o is not ours',
    async (transaction) => {
      expect(await verifyWithStatus({ transaction })).toBeNull();
    },
  );
});

describe('the sandbox', () => {
  it.each([NOT_FOUND, UNAUTHORIZED])('is asked after a $status', async (production) => {
    const { verifier } = await setUpVerifier({ production, sandbox: await buildStatusResponse() });

    expect(await verifier.verifyReceipt(RECEIPT)).toMatchObject({ purchaseId: '2000000000000001' });
  });

  it('cannot refuse a receipt that production did not look up', async () => {
    const { verifier } = await setUpVerifier({ production: UNAUTHORIZED, sandbox: NOT_FOUND });

    await expect(verifier.verifyReceipt(RECEIPT)).rejects.toThrow('status=401');
  });
});

describe('failures', () => {
  it.each([NOT_FOUND, { status: 400, json: { errorCode: 4000006 } }])(
    'the error code $json.errorCode means an unknown receipt',
    async (production) => {
      const { verifier } = await setUpVerifier({ production });

      expect(await verifier.verifyReceipt(RECEIPT)).toBeNull();
    },
  );

  it.each(['dev-receipt-1', '..', '1/../../history/1', '1?status=1'])(
    'the receipt %s is refused without a request',
    async (receipt) => {
      const { mock, verifier } = await setUpVerifier({ production: NOT_FOUND });

      expect(await verifier.verifyReceipt(receipt)).toBeNull();
      expect(mock.listRequests()).toEqual([]);
    },
  );

  it.each([
    { status: 404, json: { errorCode: 4040003 } },
    { status: 429, json: { errorCode: 4290000 } },
    { status: 500, json: { errorCode: 5000001 } },
    { status: 502, text: '<h1>Bad Gateway</h1>' },
  ])('the status $status without a verdict is a service error', async (production) => {
    const { verifier } = await setUpVerifier({ production });

    await expect(verifier.verifyReceipt(RECEIPT)).rejects.toMatchObject({
      name: 'ExternalServiceError',
      status: production.status,
    });
  });

  it('a request times out', async () => {
    const { verifier } = await setUpVerifier({ production: NO_RESPONSE, timeoutMs: 50 });

    await expect(verifier.verifyReceipt(RECEIPT)).rejects.toThrow('reason=TimeoutError');
  });
});
