import { beforeEach, describe, expect, it, vi } from 'vitest';
import { AUTHORIZATION_CODE } from '#dev/fakes/calendarSync.js';
import { ExternalServiceError } from '#src/adapters/externalServiceError.js';
import { buildEntry, RULE_SET } from '#test/support/fixtures.js';
import {
  connectCalendar,
  getSyncStatus,
  registerDevice,
  startIntegrationApi,
} from '#test/support/integrations.js';

const api = await startIntegrationApi();
const { calendarSync } = api.dependencies;
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
  await client.post('/entries', buildEntry('2026-06-02')).expect(201);
});

async function createState(userClient = client) {
  return (await userClient.post('/google-calendar/authorizations').expect(201)).body.state;
}

function submitAuthorization(state, code = AUTHORIZATION_CODE) {
  return client.post('/google-calendar/connection', { code, state });
}

/** Returns every row of the application's and the job queue's tables as one text. */
async function dumpDatabase() {
  const { rows } = await api.pool.query(
    `SELECT concat(
       schema_to_xml('public', false, false, ''), schema_to_xml('graphile_worker', false, false, '')
     ) AS text`,
  );
  return rows[0].text;
}

async function runJobsWithoutBackoff() {
  await api.pool.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())',
  );
  await api.runJobs();
}

describe('GET /google-calendar/callback', () => {
  it.each([
    ['code=4%2F0Ab&state=abc&scope=https://example.com/scope', 'code=4%2F0Ab&state=abc'],
    ['code=4/0Ab&state=abc', 'code=4%2F0Ab&state=abc'],
    ['error=access_denied&state=abc', 'state=abc&error=access_denied'],
  ])('passes %s on to the app', async (query, expectedQuery) => {
    const { headers } = await api.anonymous.get(`/google-calendar/callback?${query}`).expect(302);

    expect(headers.location).toBe(`nokori://google-calendar?${expectedQuery}`);
  });
});

describe('connecting', () => {
  it('goes from disconnected through syncing to synced', async () => {
    expect(await getSyncStatus(client)).toBe('disconnected');
    expect((await connectCalendar(client)).body).toEqual({ status: 'syncing' });
    await api.runJobs();
    expect(await getSyncStatus(client)).toBe('synced');
  });

  it('shows in the settings, with the id of the new calendar', async () => {
    await connectCalendar(client);
    await api.runJobs();

    expect((await client.get('/settings')).body.settings).toMatchObject({
      gcal_enabled: true,
      gcal_calendar_id: [...calendarSync.calendars.keys()][0],
    });
  });

  it('leaves no readable refresh token in the database or the log', async () => {
    await connectCalendar(client);
    await api.runJobs();

    const [refreshToken] = calendarSync.activeTokens;
    expect(`${await dumpDatabase()}${api.logLines}`).not.toContain(refreshToken);
  });

  it('needs Premium', async () => {
    api.clock.setNow('2027-01-01T00:00:00Z');

    const { body } = await client.post('/google-calendar/authorizations').expect(403);

    expect(body.code).toBe('premium_required');
  });

  it('answers 503 when Google does not', async () => {
    const timeout = new ExternalServiceError('Google Calendar', { reason: 'TimeoutError' });
    vi.spyOn(calendarSync, 'exchangeCode').mockRejectedValue(timeout);

    const { body } = await submitAuthorization(await createState()).expect(503);

    expect(body.code).toBe('service_unavailable');
  });
});

describe('an authorization is invalid', () => {
  const INVALID_AUTHORIZATION = { status: 422, body: { code: 'invalid_authorization' } };

  it('with a code that Google refuses', async () => {
    expect(await submitAuthorization(await createState(), 'wrong-code')).toMatchObject(
      INVALID_AUTHORIZATION,
    );
  });

  it("with another user's state", async () => {
    await createState();

    expect(await submitAuthorization(await createState(await api.signUpUser()))).toMatchObject(
      INVALID_AUTHORIZATION,
    );
  });

  it('with a state that was used', async () => {
    const state = await createState();
    await submitAuthorization(state).expect(200);

    expect(await submitAuthorization(state)).toMatchObject(INVALID_AUTHORIZATION);
  });

  it('after 30 minutes', async () => {
    const state = await createState();
    api.clock.setNow('2026-06-01T03:30:00Z');

    expect(await submitAuthorization(state)).toMatchObject(INVALID_AUTHORIZATION);
  });
});

describe('with a connection', () => {
  beforeEach(async () => {
    await connectCalendar(client);
    await api.runJobs();
  });

  it('disconnecting revokes the token', async () => {
    await client.delete('/google-calendar/connection').expect(200, { status: 'disconnected' });
    await api.runJobs();

    expect(calendarSync.activeTokens.size).toBe(0);
  });

  it('disconnecting leaves the events as they are', async () => {
    await client.delete('/google-calendar/connection').expect(200);
    await client.post('/entries', buildEntry('2026-06-03')).expect(201);
    await api.runJobs();

    expect(api.listCalendarEvents()).toMatchObject([{ start: { date: '2026-06-02' } }]);
  });

  it('reconnecting cancels a revocation that has not reached Google', async () => {
    const revokeToken = vi.spyOn(calendarSync, 'revokeToken');
    await client.delete('/google-calendar/connection').expect(200);

    await connectCalendar(client);
    await api.runJobs();

    expect(revokeToken).not.toHaveBeenCalled();
  });

  it('deleting the account revokes the token, also when Google is down at first', async () => {
    calendarSync.setMode('failing');
    await client.delete('/account').expect(204);
    await api.runJobs();
    expect(calendarSync.activeTokens.size).toBe(1);

    calendarSync.setMode('available');
    await runJobsWithoutBackoff();

    expect(calendarSync.activeTokens.size).toBe(0);
  });

  it('deleting the account leaves no row that names the user', async () => {
    await registerDevice(client, 'phone');
    await api.sendRemindersAt();
    await client
      .post('/billing/receipts', { platform: 'ios', receipt: 'dev-receipt-1' })
      .expect(200);
    await client.post('/entries', buildEntry('2026-06-03')).expect(201);
    await createState();
    expect(await dumpDatabase()).toContain(client.user.id);

    await client.delete('/account').expect(204);

    expect(await dumpDatabase()).not.toContain(client.user.id);
  });
});
