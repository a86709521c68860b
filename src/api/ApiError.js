import { i18n } from '../locales/i18n';

/**
 * A failed request. `code` is one of the API's error codes, or `connection_required` when no
 * response arrived, in which case `status` is null. `message` is written for the user.
 */
export class ApiError extends Error {
  constructor({ code, message, details = {}, status = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
    this.status = status;
  }

  /** Whether the same request may succeed later, so that Retry is worth offering. */
  get isRetryable() {
    return ['connection_required', 'service_unavailable', 'internal_error'].includes(this.code);
  }
}

/** Creates the error for a request that got no response, because of the network or a timeout. */
export function createConnectionError() {
  const message = i18n.t('common.errors.connectionRequired');
  return new ApiError({ code: 'connection_required', message });
}
