import { createPrivateKey } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import {
  ExternalServiceError,
  getNetworkErrorCode,
  REQUEST_TIMEOUT_MS,
} from '../externalServiceError.js';

const SERVICE_NAME = 'App Store';
const API_TOKEN_LIFETIME_MS = 5 * 60 * 1000;
const TRANSACTION_ID_PATTERN = /^\d{1,32}$/;

const SubscriptionStatus = Object.freeze({ GRACE_PERIOD: 4, REVOKED: 5 });
const ErrorCode = Object.freeze({
  INVALID_TRANSACTION_ID: 4000006,
  ACCOUNT_NOT_FOUND: 4040001,
  TRANSACTION_ID_NOT_FOUND: 4040010,
});

const isUnknownTransaction = ({ body }) => Object.values(ErrorCode).includes(body.errorCode);

function toServiceError({ status, body }) {
  return new ExternalServiceError(SERVICE_NAME, { status, reason: body.errorCode?.toString() });
}

// The signed fields come straight from Apple over TLS, so their signatures add nothing to check.
function decodeItem({ status, signedTransactionInfo, signedRenewalInfo }) {
  const transaction = decodeJwt(signedTransactionInfo);
  if (status === SubscriptionStatus.REVOKED || transaction.revocationDate) {
    return { transaction, expiresAt: null };
  }
  const expiryTime =
    status === SubscriptionStatus.GRACE_PERIOD
      ? decodeJwt(signedRenewalInfo).gracePeriodExpiresDate
      : transaction.expiresDate;
  return { transaction, expiresAt: new Date(expiryTime) };
}

/**
 * Creates the verifier for iOS, whose receipt is a transaction id. `privateKey` is the PEM text of
 * the in-app purchase key `keyId`.
 */
export function createAppStoreVerifier({
  issuerId,
  keyId,
  privateKey,
  bundleId,
  productIds,
  productionBaseUrl,
  sandboxBaseUrl,
  clock,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) {
  const signingKey = createPrivateKey(privateKey);

  function signApiToken() {
    const now = clock.getNow();
    return new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + API_TOKEN_LIFETIME_MS))
      .sign(signingKey);
  }

  async function requestStatuses(baseUrl, transactionId) {
    const headers = { authorization: `Bearer ${await signApiToken()}` };
    try {
      const response = await fetch(`${baseUrl}/inApps/v1/subscriptions/${transactionId}`, {
        headers,
        signal: AbortSignal.timeout(timeoutMs),
      });
      const text = await response.text();
      // A 401 and a gateway's error page are not JSON.
      const isJson = response.ok || response.headers.get('content-type')?.includes('json');
      return { status: response.status, body: isJson && text ? JSON.parse(text) : {} };
    } catch (error) {
      throw new ExternalServiceError(SERVICE_NAME, { reason: getNetworkErrorCode(error) });
    }
  }

  // App Review and TestFlight buy in the sandbox, and production answers 401 until the first release.
  async function findStatuses(transactionId) {
    const production = await requestStatuses(productionBaseUrl, transactionId);
    if (production.body.errorCode === ErrorCode.TRANSACTION_ID_NOT_FOUND) {
      return requestStatuses(sandboxBaseUrl, transactionId);
    }
    if (production.status !== 401) return production;
    // The sandbox alone cannot say that a transaction does not exist.
    const sandbox = await requestStatuses(sandboxBaseUrl, transactionId);
    return sandbox.status === 200 ? sandbox : production;
  }

  return {
    async verifyReceipt(receipt) {
      if (!TRANSACTION_ID_PATTERN.test(receipt)) return null;
      const response = await findStatuses(receipt);
      if (isUnknownTransaction(response)) return null;
      if (response.status !== 200) throw toServiceError(response);

      const [latestItem] = response.body.data
        .flatMap((group) => group.lastTransactions.map(decodeItem))
        .filter(({ transaction }) => transaction.bundleId === bundleId)
        .filter(({ transaction }) => productIds.includes(transaction.productId))
        .sort((first, second) => (second.expiresAt ?? 0) - (first.expiresAt ?? 0));
      if (!latestItem) return null;
      return {
        purchaseId: latestItem.transaction.originalTransactionId,
        productId: latestItem.transaction.productId,
        expiresAt: latestItem.expiresAt,
        replacedPurchaseId: null,
        needsAcknowledgement: false,
      };
    },
  };
}
