import { createServiceAccountClient, describeGoogleFailure } from '../googleApi.js';
import { PushOutcome } from './pushGateway.js';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const ANDROID_CHANNEL_ID = 'reminders';
const MIN_THROTTLE_DELAY_SECONDS = 60;

function countSecondsUntil(time, now) {
  return Math.max(0, Math.ceil((time - now) / 1000));
}

function buildMessage({ token, title, body, data, collapseId, expiresAt }, now) {
  return {
    token,
    notification: { title, body },
    android: {
      // Doze holds back a message of normal priority, and phones are often idle at 08:00.
      priority: 'HIGH',
      ttl: expiresAt && `${countSecondsUntil(expiresAt, now)}s`,
      notification: { channel_id: ANDROID_CHANNEL_ID, tag: collapseId },
    },
    // expo-notifications reads custom data from a JSON string in `body`.
    data: { body: JSON.stringify(data) },
  };
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function getRetryDelaySeconds({ status, headers }, now) {
  const header = headers.get('retry-after');
  const seconds = Number(header) || countSecondsUntil(Date.parse(header), now) || 0;
  return status === 429 ? Math.max(seconds, MIN_THROTTLE_DELAY_SECONDS) : seconds;
}

/** `INVALID_ARGUMENT` covers the token and our payload alike; only its text tells them apart. */
function isTokenRejected(reason, { message = '', details = [] }) {
  if (reason !== 'INVALID_ARGUMENT') return reason === 'SENDER_ID_MISMATCH';
  const violations = details.flatMap((detail) => detail.fieldViolations ?? []);
  return (
    message.includes('registration token') ||
    violations.some((violation) => violation.field === 'message.token')
  );
}

function toFailureResult(clientError, now) {
  const { response } = clientError;
  const apiError = response?.data?.error ?? {};
  const reason =
    apiError.details?.find((detail) => detail.errorCode)?.errorCode ??
    describeGoogleFailure(clientError).reason ??
    `HTTP ${response.status}`;

  if (reason === 'UNREGISTERED') return { outcome: PushOutcome.TOKEN_GONE, reason };
  if (isTokenRejected(reason, apiError)) return { outcome: PushOutcome.REFUSED, reason };
  const retryAfterSeconds = response ? getRetryDelaySeconds(response, now) : 0;
  return { outcome: PushOutcome.RETRY, reason, retryAfterSeconds };
}

/** Creates the sender for Android. `serviceAccount` is a parsed key file of the Firebase project. */
export function createFcmSender({ serviceAccount, baseUrl, clock, ...httpOptions }) {
  const client = createServiceAccountClient({
    serviceAccount,
    scope: MESSAGING_SCOPE,
    ...httpOptions,
  });
  const url = `${baseUrl}/v1/projects/${serviceAccount.project_id}/messages:send`;

  return {
    async sendNotification(notification) {
      const message = buildMessage(notification, clock.getNow());
      try {
        await client.request({ method: 'POST', url, data: { message } });
        return { outcome: PushOutcome.SENT };
      } catch (clientError) {
        return toFailureResult(clientError, clock.getNow());
      }
    },
  };
}
