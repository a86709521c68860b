// Sits between the app's API client and the test server, to record requests and inject faults.
import NetInfo from '@react-native-community/netinfo';
import { act, waitFor } from '@testing-library/react-native';
import { AxiosError, getAdapter } from 'axios';

import { apiClient } from '../src/api/client';

const sendOverHttp = getAdapter('http');
const networkListeners = new Set();
let isConnected = true;
let interceptors = [];
let requests = [];
let activeRequestCount = 0;

function getNetworkState() {
  return { isConnected, isInternetReachable: isConnected };
}

function assertConnected(config) {
  if (!isConnected) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

async function forwardRequest(config) {
  activeRequestCount += 1;
  try {
    const response = await sendOverHttp({ ...config, proxy: false });
    // Disconnecting also loses the responses in flight.
    assertConnected(config);
    return response;
  } finally {
    activeRequestCount -= 1;
  }
}

async function handleRequest(config) {
  const route = `${config.method.toUpperCase()} ${config.url}`;
  const body = config.data && JSON.parse(config.data);
  requests.push({ route, body, params: config.params, timeout: config.timeout });
  assertConnected(config);

  const interceptor = interceptors.find(({ pattern }) => matchesRoute(pattern, route));
  return interceptor ? interceptor.handler(config) : forwardRequest(config);
}

/** `pattern` is a route such as `POST /entries`, or a prefix that ends in `*`. */
function matchesRoute(pattern, route) {
  return pattern.endsWith('*') ? route.startsWith(pattern.slice(0, -1)) : route === pattern;
}

function interceptRequests(pattern, handler) {
  const interceptor = { pattern, handler };
  interceptors.push(interceptor);
  return () => {
    interceptors = interceptors.filter((other) => other !== interceptor);
  };
}

/** Connects or disconnects the phone. */
export function setOnline(isOnline) {
  isConnected = isOnline;
  act(() => networkListeners.forEach((listener) => listener(getNetworkState())));
}

/** Returns the app's requests that match `pattern`, as `{ route, body, params, timeout }`. */
export function listRequests(pattern = '*') {
  return requests.filter(({ route }) => matchesRoute(pattern, route));
}

/** Keeps matching requests pending. The returned function sends them on. */
export function holdRequests(pattern) {
  const releaseCallbacks = [];
  const removeInterceptor = interceptRequests(pattern, async (config) => {
    await new Promise((resolve) => releaseCallbacks.push(resolve));
    return forwardRequest(config);
  });
  return () => {
    removeInterceptor();
    releaseCallbacks.forEach((release) => release());
  };
}

/** Answers matching requests with `data`, for a state that the test server cannot be put in. */
export function answerRequests(pattern, data) {
  return interceptRequests(pattern, async (config) => ({ status: 200, data, headers: {}, config }));
}

/** Answers matching requests with an error response, until the returned function is called. */
export function failRequests(pattern, { status = 503, ...data } = {}) {
  return interceptRequests(pattern, async (config) => {
    const response = { status, data, headers: {}, config };
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  });
}

/**
 * Makes matching requests time out at once, until the returned function is called.
 * With `reachesServer`, the server handles the request and only its response is lost.
 */
export function timeOutRequests(pattern, { reachesServer = false } = {}) {
  return interceptRequests(pattern, async (config) => {
    if (reachesServer) await forwardRequest(config);
    throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED, config);
  });
}

/** Resolves when the server has answered every request, apart from held ones. */
export function waitForIdleNetwork() {
  return waitFor(() => expect(activeRequestCount).toBe(0));
}

/** Resolves when the app has loaded the data that it keeps for offline use. */
export async function waitForOfflinePrefetch() {
  await waitFor(() => expect(listRequests('GET /stats')).not.toHaveLength(0));
  await waitForIdleNetwork();
}

apiClient.defaults.adapter = handleRequest;

NetInfo.addEventListener.mockImplementation((listener) => {
  networkListeners.add(listener);
  listener(getNetworkState());
  return () => networkListeners.delete(listener);
});

beforeEach(() => {
  isConnected = true;
  interceptors = [];
  requests = [];
});
