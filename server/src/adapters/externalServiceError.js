/** Short enough that a request which calls two endpoints answers before the app's 15 s timeout. */
export const REQUEST_TIMEOUT_MS = 7000;

/**
 * A failed call to an outside service. It has no `cause` and quotes no response text, because
 * client errors carry tokens and credentials, and this error reaches logs and `last_error`.
 */
export class ExternalServiceError extends Error {
  /**
   * @param {string} serviceName
   * @param {{ status?: number, reason?: string }} failure The HTTP status, absent when there was
   *   no response, and the error code of the service or of the network.
   */
  constructor(serviceName, { status, reason = 'unknown' }) {
    super(`${serviceName} request failed: status=${status ?? 'none'} reason=${reason}`);
    this.name = 'ExternalServiceError';
    this.status = status;
    this.reason = reason;
  }
}

/** Returns the code of a network error or timeout, such as `ECONNREFUSED` or `TimeoutError`. */
export function getNetworkErrorCode(error) {
  if (error.cause instanceof Error) return getNetworkErrorCode(error.cause);
  return typeof error.code === 'string' ? error.code : error.name;
}
