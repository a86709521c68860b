import { createCalendarSync } from '#src/adapters/googleCalendar/calendarSync.js';
import { startGoogleMock } from './googleMock.js';

/** Creates the real `CalendarSync` with every endpoint on one mock server. */
export async function setUpCalendarSync(options) {
  const mock = await startGoogleMock();
  const calendarSync = createCalendarSync({
    clientId: 'client-id',
    clientSecret: 'secret-of-client',
    redirectUri: 'https://api.example.com/google-calendar/callback',
    authorizationUrl: `${mock.baseUrl}/auth`,
    oauthBaseUrl: mock.baseUrl,
    calendarBaseUrl: mock.baseUrl,
    fetchImplementation: mock.fetchFromMock,
    ...options,
  });
  return { mock, calendarSync, client: calendarSync.createClient('secret-refresh-token') };
}
