import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { CalendarAccessError } from '#src/adapters/googleCalendar/calendarAccessError.js';
import { setUpCalendarSync } from './support/calendarSync.js';
import { ACCESS_TOKEN, buildApiError } from './support/googleMock.js';
import { NO_RESPONSE } from './support/mockServer.js';

const CALENDAR_ID = 'abc@group.calendar.google.com';
const CALENDAR_PATH = '/calendar/v3/calendars/abc%40group.calendar.google.com';
const INSERT_ROUTE = `POST ${CALENDAR_PATH}/events`;
const UPDATE_ROUTE = `PUT ${CALENDAR_PATH}/events/event1`;
const DELETE_ROUTE = `DELETE ${CALENDAR_PATH}/events/event1`;
const EVENT = {
  id: 'event1',
  summary: 'Paid leave',
  start: { date: '2027-05-06' },
  end: { date: '2027-05-07' },
};

describe('calendars', () => {
  it('createCalendar returns the id of the new calendar', async () => {
    const { mock, client } = await setUpCalendarSync();
    mock.setResponses('POST /calendar/v3/calendars', { json: { id: CALENDAR_ID } });

    const calendarId = await client.createCalendar({ summary: 'Nokori', timeZone: 'Asia/Tokyo' });

    const [request] = mock.listRequests('POST /calendar');
    expect(calendarId).toBe(CALENDAR_ID);
    expect(request.headers.authorization).toBe(`Bearer ${ACCESS_TOKEN}`);
    expect(JSON.parse(request.body)).toEqual({ summary: 'Nokori', timeZone: 'Asia/Tokyo' });
  });

  it.each([
    [{ status: 200, json: { id: CALENDAR_ID } }, true],
    [buildApiError(404, 'notFound'), false],
    [buildApiError(410, 'deleted'), false],
  ])('hasCalendar reads the status $0.status as $1', async (response, expected) => {
    const { mock, client } = await setUpCalendarSync();
    mock.setResponses(`GET ${CALENDAR_PATH}`, response);

    expect(await client.hasCalendar(CALENDAR_ID)).toBe(expected);
  });
});

describe('upsertEvent', () => {
  it('inserts the event under the chosen id', async () => {
    const { mock, client } = await setUpCalendarSync();
    mock.setResponses(INSERT_ROUTE, { json: EVENT });

    expect(await client.upsertEvent(CALENDAR_ID, EVENT)).toBe(true);
    expect(JSON.parse(mock.listRequests(INSERT_ROUTE)[0].body)).toMatchObject(EVENT);
  });

  it('replaces and restores an event whose id exists', async () => {
    const { mock, client } = await setUpCalendarSync();
    mock.setResponses(INSERT_ROUTE, buildApiError(409, 'duplicate'));
    mock.setResponses(UPDATE_ROUTE, { json: EVENT });

    expect(await client.upsertEvent(CALENDAR_ID, EVENT)).toBe(true);
    const [request] = mock.listRequests(UPDATE_ROUTE);
    expect(JSON.parse(request.body)).toEqual({ ...EVENT, status: 'confirmed' });
  });

  it('reports an id that Google will not restore', async () => {
    const { mock, client } = await setUpCalendarSync();
    mock.setResponses(INSERT_ROUTE, buildApiError(409, 'duplicate'));
    mock.setResponses(UPDATE_ROUTE, buildApiError(403, 'forbidden'));

    expect(await client.upsertEvent(CALENDAR_ID, EVENT)).toBe(false);
  });

  it('does not take a rate limit on the update for an unusable id', async () => {
    const { mock, client } = await setUpCalendarSync();
    mock.setResponses(INSERT_ROUTE, buildApiError(409, 'duplicate'));
    mock.setResponses(UPDATE_ROUTE, buildApiError(403, 'rateLimitExceeded'));

    await expect(client.upsertEvent(CALENDAR_ID, EVENT)).rejects.toThrow('rateLimitExceeded');
  });

  it.each([
    [401, 'authError'],
    [403, 'rateLimitExceeded'],
    [403, 'userRateLimitExceeded'],
    [404, 'notFound'],
    [429, 'rateLimitExceeded'],
    [500, 'backendError'],
  ])('%i %s is a service error after a single attempt', async (status, reason) => {
    const { mock, client } = await setUpCalendarSync();
    mock.setResponses(INSERT_ROUTE, buildApiError(status, reason));

    await expect(client.upsertEvent(CALENDAR_ID, EVENT)).rejects.toMatchObject({
      name: 'ExternalServiceError',
      status,
      reason,
    });
    expect(mock.listRequests(INSERT_ROUTE)).toHaveLength(1);
  });
});

describe('deleteEvent', () => {
  it.each([{ status: 204 }, buildApiError(404, 'notFound'), buildApiError(410, 'deleted')])(
    'the status $status means deleted',
    async (response) => {
      const { mock, client } = await setUpCalendarSync();
      mock.setResponses(DELETE_ROUTE, response);

      await client.deleteEvent(CALENDAR_ID, 'event1');

      expect(mock.listRequests(DELETE_ROUTE)).toHaveLength(1);
    },
  );

  it('an outage is a service error that holds no token', async () => {
    const { mock, client } = await setUpCalendarSync();
    mock.setResponses(DELETE_ROUTE, buildApiError(503, 'backendError'));

    const error = await client.deleteEvent(CALENDAR_ID, 'event1').catch((rejection) => rejection);

    expect(error.message).toBe('Google Calendar request failed: status=503 reason=backendError');
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('secret');
    expect(mock.listRequests(DELETE_ROUTE)).toHaveLength(1);
  });

  it('times out', async () => {
    const { mock, client } = await setUpCalendarSync({ timeoutMs: 200 });
    mock.setResponses(DELETE_ROUTE, NO_RESPONSE);

    await expect(client.deleteEvent(CALENDAR_ID, 'event1')).rejects.toThrow('reason=TimeoutError');
  });
});

describe('access', () => {
  it('the calls of one client share an access token', async () => {
    const { mock, client } = await setUpCalendarSync();
    mock.setResponses(DELETE_ROUTE, { status: 204 });

    await client.deleteEvent(CALENDAR_ID, 'event1');
    await client.deleteEvent(CALENDAR_ID, 'event1');

    expect(mock.listRequests('POST /token')).toHaveLength(1);
  });

  it.each([
    ['a revoked refresh token', 'POST /token', { status: 400, json: { error: 'invalid_grant' } }],
    ['a withdrawn scope', `GET ${CALENDAR_PATH}`, buildApiError(403, 'insufficientPermissions')],
  ])('%s is an access error', async (_name, route, response) => {
    const { mock, client } = await setUpCalendarSync();
    mock.setResponses(route, response);

    await expect(client.hasCalendar(CALENDAR_ID)).rejects.toThrow(CalendarAccessError);
  });
});
