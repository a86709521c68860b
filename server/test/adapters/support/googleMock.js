import { startMockServer } from './mockServer.js';

export const ACCESS_TOKEN = 'secret-access-token';

/** Starts a mock server whose OAuth endpoint issues `ACCESS_TOKEN`. */
export async function startGoogleMock() {
  const mock = await startMockServer();
  mock.setResponses('POST /token', { json: { access_token: ACCESS_TOKEN, expires_in: 3600 } });
  return mock;
}

/** Builds an error response in the format of the Calendar and Play Developer APIs. */
export function buildApiError(status, reason) {
  return { status, json: { error: { code: status, message: reason, errors: [{ reason }] } } };
}
