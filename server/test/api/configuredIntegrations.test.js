import http2 from 'node:http2';
import { describe, expect, it, onTestFinished } from 'vitest';
import { enqueueCronTasks } from '#dev/cron.js';
import { loadConfig } from '#src/config.js';
import { createIntegrations } from '#src/integrations.js';
import { buildIntegrationEnvironment } from '#test/adapters/support/credentials.js';
import { buildApiError, startGoogleMock } from '#test/adapters/support/googleMock.js';
import { buildMockOptions } from '#test/adapters/support/mockOptions.js';
import { startMockServer } from '#test/adapters/support/mockServer.js';
import { startTestApi } from '#test/support/api.js';
import { buildEntry, RULE_SET } from '#test/support/fixtures.js';
import { connectCalendar, getSyncStatus } from '#test/support/integrations.js';
import { buildProductionEnvironment } from '#test/support/process.js';

const api = await startTestApi();
const config = loadConfig(undefined, {
  ...buildProductionEnvironment(api.database.url, api.dependencies.config.SMTP_URL),
  ...buildIntegrationEnvironment(),
});

/** Gives the API the production adapters, with every endpoint on a loopback mock. */
async function setUpProductionAdapters() {
  const httpMock = await startGoogleMock();
  const apnsMock = await startMockServer(http2);
  const integrations = createIntegrations({
    config,
    clock: api.clock,
    ...buildMockOptions(httpMock.baseUrl, apnsMock.baseUrl),
  });
  Object.assign(api.dependencies, integrations);
  onTestFinished(integrations.pushGateway.close);

  const client = await api.signUpUser({ ruleSets: [RULE_SET] });
  await client.post('/entries', buildEntry('2026-06-02')).expect(201);
  return { httpMock, apnsMock, client };
}

describe('the production adapters', () => {
  it('are listed as capabilities', async () => {
    const { client } = await setUpProductionAdapters();

    await client.get('/capabilities').expect(200, {
      push_platforms: ['ios', 'android'],
      billing_platforms: ['ios', 'android'],
    });
  });

  it.each(['ios', 'android'])("refuse the dev fake's receipt on %s", async (platform) => {
    const { httpMock, client } = await setUpProductionAdapters();
    httpMock.setResponses(
      'GET /androidpublisher/v3/applications/com.example.nokori/',
      buildApiError(400, 'invalid'),
    );

    const { body } = await client.post('/billing/receipts', { platform, receipt: 'dev-receipt-1' });

    expect(body.code).toBe('invalid_receipt');
  });

  it.each([
    ['ios', 'apnsMock', 'POST /3/device/ios-token'],
    ['android', 'httpMock', 'POST /v1/projects/nokori-test/messages:send'],
  ])('deliver a reminder to %s', async (platform, mockName, route) => {
    const { [mockName]: mock, client } = await setUpProductionAdapters();
    mock.setResponses(route, { status: 200 });
    await client.post('/devices', { token: `${platform}-token`, platform }).expect(204);

    await enqueueCronTasks(api.dependencies);
    await api.runJobs();

    expect(mock.listRequests(route)).toMatchObject([
      { body: expect.stringContaining('Paid leave tomorrow') },
    ]);
  });

  it("send Google's answer to the callback route", async () => {
    const { client } = await setUpProductionAdapters();

    const { body } = await client.post('/google-calendar/authorizations').expect(201);

    expect(new URL(body.authorization_url).searchParams.get('redirect_uri')).toBe(
      'https://api.example.com/google-calendar/callback',
    );
  });

  it('connect a calendar and sync it with the stored refresh token', async () => {
    const { httpMock, client } = await setUpProductionAdapters();
    const scope = 'https://www.googleapis.com/auth/calendar.app.created';
    const tokens = { access_token: 'access', refresh_token: 'refresh', expires_in: 3600, scope };
    httpMock.setResponses('POST /token', { json: tokens });
    httpMock.setResponses('POST /calendar/v3/calendars', { json: { id: 'calendar1' } });

    await connectCalendar(client);
    await api.runJobs();

    expect(await getSyncStatus(client)).toBe('synced');
    expect(httpMock.listRequests()).toMatchObject([
      { route: 'POST /token' },
      { route: 'POST /token', body: expect.stringContaining('refresh_token=refresh&') },
      { route: 'POST /calendar/v3/calendars' },
      { route: 'POST /calendar/v3/calendars/calendar1/events' },
    ]);
  });
});
