import { randomUUID } from 'node:crypto';
import { ExternalServiceError } from '#src/adapters/externalServiceError.js';
import { CalendarAccessError } from '#src/adapters/googleCalendar/calendarAccessError.js';

export const AUTHORIZATION_CODE = 'dev-authorization-code';

/** `failing` is an outage of everything but sign-in. `revoked` lasts until the next connection. */
export const CALENDAR_MODES = ['available', 'failing', 'revoked'];

function createClient(calendars, assertAvailable) {
  return {
    async hasCalendar(calendarId) {
      assertAvailable();
      return calendars.has(calendarId);
    },

    async createCalendar(calendar) {
      assertAvailable();
      const calendarId = `${randomUUID()}@calendar.example.com`;
      calendars.set(calendarId, { ...calendar, events: new Map() });
      return calendarId;
    },

    async upsertEvent(calendarId, event) {
      assertAvailable();
      calendars.get(calendarId).events.set(event.id, event);
      return true;
    },

    async deleteEvent(calendarId, eventId) {
      assertAvailable();
      calendars.get(calendarId).events.delete(eventId);
    },
  };
}

/** Creates a `CalendarSync` that keeps its `calendars` in memory and grants every consent. */
export function createFakeCalendarSync(config) {
  const calendars = new Map();
  const activeTokens = new Set();
  let mode = 'available';

  function assertNoOutage() {
    if (mode === 'failing') {
      throw new ExternalServiceError('Google Calendar', { status: 503, reason: 'backendError' });
    }
  }

  const client = createClient(calendars, () => {
    assertNoOutage();
    if (mode === 'revoked') throw new CalendarAccessError('invalid_grant');
  });

  return {
    clientId: 'dev-client-id',
    calendars,
    activeTokens,
    createClient: () => client,

    setMode(nextMode) {
      mode = nextMode;
    },

    async createAuthorization(state) {
      const parameters = new URLSearchParams({ code: AUTHORIZATION_CODE, state });
      const url = `${config.PUBLIC_URL}/google-calendar/callback?${parameters}`;
      return { url, codeVerifier: 'dev-code-verifier' };
    },

    async exchangeCode({ code }) {
      if (code !== AUTHORIZATION_CODE) throw new CalendarAccessError('invalid_grant');
      if (mode === 'revoked') mode = 'available';
      const refreshToken = `dev-refresh-token-${randomUUID()}`;
      activeTokens.add(refreshToken);
      return refreshToken;
    },

    async revokeToken(refreshToken) {
      assertNoOutage();
      activeTokens.delete(refreshToken);
    },
  };
}
