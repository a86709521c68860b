import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { createGooglePlayVerifier } from '#src/adapters/billing/googlePlayVerifier.js';
import { generateServiceAccount } from './support/credentials.js';
import { ACCESS_TOKEN, buildApiError, startGoogleMock } from './support/googleMock.js';
import { NO_RESPONSE } from './support/mockServer.js';

const RECEIPT = 'secret.AO-J1Ow_x';
const PURCHASES_PATH = '/androidpublisher/v3/applications/com.example.nokori/purchases';
const GET_ROUTE = `GET ${PURCHASES_PATH}/subscriptionsv2/tokens/${RECEIPT}`;
const ACKNOWLEDGE_ROUTE = `POST ${PURCHASES_PATH}/subscriptions/premium/tokens/${RECEIPT}:acknowledge`;
const EXPIRY = new Date('2028-03-01T00:00:00Z');
const serviceAccount = generateServiceAccount();

function buildPurchaseResponse(fields) {
  const purchase = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    lineItems: [{ productId: 'premium', expiryTime: '2028-03-01T00:00:00Z' }],
  };
  return { json: { ...purchase, ...fields } };
}

async function setUpVerifier(response, options) {
  const mock = await startGoogleMock();
  mock.setResponses(GET_ROUTE, response);
  const verifier = createGooglePlayVerifier({
    serviceAccount,
    packageName: 'com.example.nokori',
    productIds: ['premium', 'premium.monthly'],
    baseUrl: mock.baseUrl,
    fetchImplementation: mock.fetchFromMock,
    ...options,
  });
  return { mock, verifier };
}

async function verifyPurchase(fields) {
  const { verifier } = await setUpVerifier(buildPurchaseResponse(fields));
  return verifier.verifyReceipt(RECEIPT);
}

describe('subscription state', () => {
  it('an active subscription is identified by its purchase token', async () => {
    expect(await verifyPurchase()).toEqual({
      purchaseId: RECEIPT,
      productId: 'premium',
      expiresAt: EXPIRY,
      replacedPurchaseId: null,
      needsAcknowledgement: false,
    });
  });

  it.each([
    ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', EXPIRY],
    ['SUBSCRIPTION_STATE_CANCELED', EXPIRY],
    ['SUBSCRIPTION_STATE_PENDING', null],
    ['SUBSCRIPTION_STATE_ON_HOLD', null],
    ['SUBSCRIPTION_STATE_PAUSED', null],
    ['SUBSCRIPTION_STATE_EXPIRED', null],
  ])('%s gives access until %j', async (subscriptionState, expiresAt) => {
    expect(await verifyPurchase({ subscriptionState })).toMatchObject({ expiresAt });
  });

  it('another product is not ours', async () => {
    expect(await verifyPurchase({ lineItems: [{ productId: 'other' }] })).toBeNull();
  });

  it('a deferred plan change gives the access of the product in force', async () => {
    const lineItems = [
      { productId: 'premium.monthly' },
      { productId: 'premium', expiryTime: '2028-03-01T00:00:00Z' },
    ];

    expect(await verifyPurchase({ lineItems })).toMatchObject({ expiresAt: EXPIRY });
  });

  it.each([
    ['SUBSCRIPTION_STATE_ACTIVE', 'older-token'],
    ['SUBSCRIPTION_STATE_PENDING', null],
  ])('a linked purchase in %s replaces %s', async (subscriptionState, replacedPurchaseId) => {
    const fields = { subscriptionState, linkedPurchaseToken: 'older-token' };

    expect(await verifyPurchase(fields)).toMatchObject({ replacedPurchaseId });
  });
});

describe('acknowledgement', () => {
  const subscription = { purchaseId: RECEIPT, productId: 'premium' };

  it.each([
    ['SUBSCRIPTION_STATE_ACTIVE', true],
    ['SUBSCRIPTION_STATE_PENDING', false],
  ])('a new purchase in %s needs it: %s', async (subscriptionState, needsAcknowledgement) => {
    const fields = { subscriptionState, acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };

    expect(await verifyPurchase(fields)).toMatchObject({ needsAcknowledgement });
  });

  it('is posted as the service account', async () => {
    const { mock, verifier } = await setUpVerifier(buildPurchaseResponse());
    mock.setResponses(ACKNOWLEDGE_ROUTE, { status: 204 });

    await verifier.acknowledgeSubscription(subscription);

    expect(mock.listRequests(ACKNOWLEDGE_ROUTE)).toMatchObject([
      { headers: { authorization: `Bearer ${ACCESS_TOKEN}` } },
    ]);
  });

  it('fails with a service error', async () => {
    const { mock, verifier } = await setUpVerifier(buildPurchaseResponse());
    mock.setResponses(ACKNOWLEDGE_ROUTE, buildApiError(503, 'backendError'));

    await expect(verifier.acknowledgeSubscription(subscription)).rejects.toThrow(
      'Google Play request failed: status=503 reason=backendError',
    );
  });
});

describe('failures', () => {
  it.each([
    [400, 'invalid'],
    [404, 'purchaseTokenNotFound'],
    [410, 'purchaseTokenNoLongerValid'],
  ])('%i %s means an unknown receipt', async (status, reason) => {
    const { verifier } = await setUpVerifier(buildApiError(status, reason));

    expect(await verifier.verifyReceipt(RECEIPT)).toBeNull();
  });

  it.each(['.', '..', 'a/../../b', 'token:revoke', 'token?key=1', '%2e%2e'])(
    'the receipt %s is refused without a request',
    async (receipt) => {
      const { mock, verifier } = await setUpVerifier(buildPurchaseResponse());

      expect(await verifier.verifyReceipt(receipt)).toBeNull();
      expect(mock.listRequests()).toEqual([]);
    },
  );

  it.each([
    [401, 'permissionDenied'],
    [404, 'applicationNotFound'],
    [429, 'rateLimitExceeded'],
    [503, 'backendError'],
  ])('%i %s is a service error that holds no token', async (status, reason) => {
    const { verifier } = await setUpVerifier(buildApiError(status, reason));

    const error = await verifier.verifyReceipt(RECEIPT).catch((rejection) => rejection);

    expect(error).toMatchObject({ name: 'ExternalServiceError', status, reason });
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('secret');
  });

  it('a rejected service account says nothing about the receipt', async () => {
    const { mock, verifier } = await setUpVerifier(buildPurchaseResponse());
    mock.setResponses('POST /token', { status: 400, json: { error: 'invalid_grant' } });

    await expect(verifier.verifyReceipt(RECEIPT)).rejects.toThrow('reason=invalid_grant');
  });

  it('a request times out', async () => {
    const { verifier } = await setUpVerifier(NO_RESPONSE, { timeoutMs: 100 });

    await expect(verifier.verifyReceipt(RECEIPT)).rejects.toThrow('reason=TimeoutError');
  });
});
