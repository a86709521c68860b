import { create as createAxios } from 'axios';

import { i18n } from '../locales/i18n';
import { ApiError, createConnectionError } from './ApiError';
import { reportApiReachable, reportApiUnreachable } from './connectivity';

const REQUEST_TIMEOUT_MS = 15_000;

/** The axios instance. A request resolves to the response body and rejects with an `ApiError`. */
export const apiClient = createAxios({
  timeout: REQUEST_TIMEOUT_MS,
  // A 200 that is not JSON, such as a Wi-Fi login page, must fail instead of entering the cache.
  responseType: 'json',
  transitional: { silentJSONParsing: false },
});

let currentAuthorization = null;

/** Sets the base URL of every request. */
export function setApiUrl(apiUrl) {
  apiClient.defaults.baseURL = apiUrl;
}

/**
 * Sets the bearer token of later requests, and the function to call when the API rejects it.
 * @param {{ token: string, onUnauthorized: () => void } | null} authorization
 */
export function setAuthorization(authorization) {
  currentAuthorization = authorization;
}

function getAuthorizationHeader() {
  return currentAuthorization && `Bearer ${currentAuthorization.token}`;
}

function addHeaders(config) {
  config.headers.set('Accept-Language', i18n.language);
  if (currentAuthorization) config.headers.set('Authorization', getAuthorizationHeader());
  return config;
}

function toApiError({ response }) {
  if (!response) return createConnectionError();
  const { data, status } = response;
  if (data?.code && data.message) return new ApiError({ ...data, status });

  // The response came from a proxy or load balancer, not from the API.
  const message = i18n.t('common.errors.serviceUnavailable');
  return new ApiError({ code: 'service_unavailable', message, status });
}

function handleResponse(response) {
  reportApiReachable();
  return response.data;
}

function handleError(axiosError) {
  const error = toApiError(axiosError);
  if (error.isRetryable) reportApiUnreachable();

  // A late response to an earlier session's request must not end the current session.
  const hasCurrentToken = axiosError.config?.headers.Authorization === getAuthorizationHeader();
  if (error.code === 'unauthorized' && hasCurrentToken) currentAuthorization.onUnauthorized();
  throw error;
}

// Synchronous, so that a request carries the token that was current when it was made.
apiClient.interceptors.request.use(addHeaders, null, { synchronous: true });
apiClient.interceptors.response.use(handleResponse, handleError);
