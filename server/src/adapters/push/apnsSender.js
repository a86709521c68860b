import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { getNetworkErrorCode, REQUEST_TIMEOUT_MS } from '../externalServiceError.js';
import { createHttp2Client } from './http2Client.js';
import { PushOutcome } from './pushGateway.js';

// APNs rejects a provider token that is older than 60 minutes or renewed within 20.
const PROVIDER_TOKEN_LIFETIME_MS = 40 * 60 * 1000;
const REFUSAL_REASONS = ['BadDeviceToken', 'DeviceTokenNotForTopic'];

function toPushResult({ status, reason }) {
  if (status === 200) return { outcome: PushOutcome.SENT };
  if (status === 410) return { outcome: PushOutcome.TOKEN_GONE, reason };
  if (REFUSAL_REASONS.includes(reason)) return { outcome: PushOutcome.REFUSED, reason };
  return { outcome: PushOutcome.RETRY, reason };
}

/** Creates the sender for iOS. `privateKey` is the PEM text of the APNs key `keyId`. */
export function createApnsSender({
  teamId,
  keyId,
  privateKey,
  bundleId,
  baseUrl,
  clock,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) {
  const signingKey = createPrivateKey(privateKey);
  const client = createHttp2Client({ baseUrl, timeoutMs });
  let cachedToken = null;

  // The promise is cached, so that concurrent sends share one token.
  function getProviderToken() {
    const now = clock.getNow();
    if (!cachedToken || now - cachedToken.issuedAt >= PROVIDER_TOKEN_LIFETIME_MS) {
      const pendingJwt = new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .setIssuer(teamId)
        .setIssuedAt(now)
        .sign(signingKey);
      cachedToken = { issuedAt: now, pendingJwt };
    }
    return cachedToken;
  }

  async function postNotification({ token, title, body, data, collapseId, expiresAt }) {
    const providerToken = getProviderToken();
    const { status, text } = await client.sendRequest({
      path: `/3/device/${encodeURIComponent(token)}`,
      headers: {
        authorization: `bearer ${await providerToken.pendingJwt}`,
        'apns-topic': bundleId,
        'apns-push-type': 'alert',
        'apns-collapse-id': collapseId,
        'apns-expiration': expiresAt && Math.floor(expiresAt.getTime() / 1000),
      },
      // expo-notifications reads custom data from the top-level `body` only.
      body: JSON.stringify({ aps: { alert: { title, body }, sound: 'default' }, body: data }),
    });
    const reason = text ? JSON.parse(text).reason : `HTTP ${status}`;
    if (reason === 'ExpiredProviderToken' && cachedToken === providerToken) cachedToken = null;
    return { status, reason };
  }

  return {
    async sendNotification(notification) {
      try {
        const response = await postNotification(notification);
        if (response.reason !== 'ExpiredProviderToken') return toPushResult(response);
        return toPushResult(await postNotification(notification));
      } catch (error) {
        return { outcome: PushOutcome.RETRY, reason: getNetworkErrorCode(error) };
      }
    },

    close: client.close,
  };
}
