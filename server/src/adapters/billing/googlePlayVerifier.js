import { ExternalServiceError } from '../externalServiceError.js';
import { createServiceAccountClient, describeGoogleFailure } from '../googleApi.js';

const SERVICE_NAME = 'Google Play';
const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// Keeps the token one path segment. Escaping alone would let "." and ".." through.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

// A canceled subscription does not renew, but runs to the end of the paid period.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
// A wrong package name or key also answers 400 or 404, so the status alone is no verdict.
const UNKNOWN_TOKEN_REASONS = [
  'invalid',
  'purchaseTokenNotFound',
  'purchaseTokenMismatch',
  'purchaseTokenDoesNotMatchPackageName',
];

function toSubscription(purchaseToken, purchase, lineItem) {
  const isEntitled = ENTITLED_STATES.includes(purchase.subscriptionState);
  return {
    purchaseId: purchaseToken,
    productId: lineItem.productId,
    expiresAt: isEntitled ? new Date(lineItem.expiryTime) : null,
    // Until a plan change is paid for, the linked subscription stays in force.
    replacedPurchaseId: isEntitled ? (purchase.linkedPurchaseToken ?? null) : null,
    needsAcknowledgement:
      isEntitled && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/**
 * Creates the verifier for Android, whose receipt is a purchase token. `serviceAccount` is a parsed
 * key file of an account that may view and manage the app's orders.
 */
export function createGooglePlayVerifier({
  serviceAccount,
  packageName,
  productIds,
  baseUrl,
  ...httpOptions
}) {
  const client = createServiceAccountClient({
    serviceAccount,
    scope: PUBLISHER_SCOPE,
    ...httpOptions,
  });
  const purchasesUrl = `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  async function findPurchase(purchaseToken) {
    try {
      const url = `${purchasesUrl}/subscriptionsv2/tokens/${purchaseToken}`;
      return (await client.request({ url })).data;
    } catch (clientError) {
      const failure = describeGoogleFailure(clientError);
      // 410 is the answer from 60 days after a subscription's expiry.
      if (failure.status === 410 || UNKNOWN_TOKEN_REASONS.includes(failure.reason)) return null;
      throw new ExternalServiceError(SERVICE_NAME, failure);
    }
  }

  return {
    async verifyReceipt(receipt) {
      if (!PURCHASE_TOKEN_PATTERN.test(receipt)) return null;
      const purchase = await findPurchase(receipt);
      // A deferred plan change lists both products, and the later one has no expiry yet.
      const getExpiryTime = (item) => Date.parse(item.expiryTime) || 0;
      const [lineItem] = (purchase?.lineItems ?? [])
        .filter((item) => productIds.includes(item.productId))
        .sort((first, second) => getExpiryTime(second) - getExpiryTime(first));
      return lineItem ? toSubscription(receipt, purchase, lineItem) : null;
    },

    async acknowledgeSubscription({ purchaseId, productId }) {
      const url = `${purchasesUrl}/subscriptions/${productId}/tokens/${purchaseId}:acknowledge`;
      try {
        await client.request({ method: 'POST', url, data: {} });
      } catch (clientError) {
        throw new ExternalServiceError(SERVICE_NAME, describeGoogleFailure(clientError));
      }
    },
  };
}
