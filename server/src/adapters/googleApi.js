import { JWT } from 'google-auth-library';
import { getNetworkErrorCode, REQUEST_TIMEOUT_MS } from './externalServiceError.js';

/** Returns the HTTP options of a Google client. Retries are off because the jobs own the backoff. */
export function getTransporterOptions({
  timeoutMs = REQUEST_TIMEOUT_MS,
  fetchImplementation = fetch,
}) {
  return { timeout: timeoutMs, retryConfig: { retry: 0 }, fetchImplementation };
}

/** Creates an HTTP client that authenticates as `serviceAccount` (a parsed key file) for `scope`. */
export function createServiceAccountClient({ serviceAccount, scope, ...httpOptions }) {
  return new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: [scope],
    transporterOptions: getTransporterOptions(httpOptions),
  });
}

/** Reduces a Google client's error to its HTTP status and error code, which hold no secret. */
export function describeGoogleFailure(clientError) {
  if (!clientError.response) return { reason: getNetworkErrorCode(clientError) };
  const { status, data } = clientError.response;
  // The OAuth endpoints answer with a string, and the APIs with an object.
  if (typeof data?.error === 'string') return { status, reason: data.error };
  return { status, reason: data?.error?.errors?.[0]?.reason ?? data?.error?.status };
}
