import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createTokenCipher } from '#src/adapters/googleCalendar/tokenCipher.js';
import { listDates } from '#src/domain/index.js';
import { CONCURRENT_JOB_COUNT } from '#src/jobs/runner.js';
import { buildIntegrationEnvironment } from '#test/adapters/support/credentials.js';
import { startGoogleMock } from '#test/adapters/support/googleMock.js';
import { NO_RESPONSE } from '#test/adapters/support/mockServer.js';
import { createClient, signUpUser } from '#test/support/client.js';
import { buildEntry, ONE_DAY_RULE_SET, RECORD_ID, RULE_SET } from '#test/support/fixtures.js';
import {
  connectCalendar,
  getSyncStatus,
  registerDevice,
  startIntegrationApi,
} from '#test/support/integrations.js';
import { raceRequests, runWithTableLocked, waitForBlockedStatements } from '#test/support/locks.js';
import {
  buildProductionEnvironment,
  startApiProcess,
  startWorkerProcess,
  WAIT_OPTIONS,
} from '#test/support/process.js';
import { listEntryDates } from './support/writes.js';

const PUSH_ROUTE = 'POST /v1/projects/nokori-test/messages:send';
const EVENT_ROUTE = 'POST /calendar/v3/calendars/calendar1/events';

const credentials = buildIntegrationEnvironment();
// Devices and calendars are set up through this API, so the API processes need no credentials.
const api = await startIntegrationApi({
  tokenCipher: createTokenCipher(Buffer.from(credentials.GOOGLE_TOKEN_ENCRYPTION_KEY, 'base64')),
});
const environment = buildProductionEnvironment(api.database.url, api.dependencies.config.SMTP_URL);

/** Starts two API processes, and returns a client on each for one new user. */
async function startTwoApis(ruleSet) {
  const [first, second] = await Promise.all([environment, environment].map(startApiProcess));
  const client = await signUpUser(first.url, { ruleSets: [ruleSet] });
  return [client, createClient(second.url, client.token)];
}

async function waitForEmptyQueue() {
  const countJobs = async () => (await api.pool.query('SELECT FROM graphile_worker.jobs')).rowCount;
  await vi.waitUntil(async () => (await countJobs()) === 0, WAIT_OPTIONS);
}

/** Holds more copies of a job at a locked table than one worker runs, then releases them at once. */
function raceJobs(job, tableName) {
  return runWithTableLocked(api.pool, tableName, async () => {
    for (let jobCount = 1; jobCount <= CONCURRENT_JOB_COUNT + 1; jobCount += 1) {
      await api.dependencies.repositories.jobs.enqueueJob(job);
    }
    await waitForBlockedStatements(api.pool, CONCURRENT_JOB_COUNT + 1);
  });
}

describe('two API processes', () => {
  it('give the last day of leave to one of four racing bookings', async () => {
    const [first, second] = await startTwoApis(ONE_DAY_RULE_SET);

    const responses = await raceRequests(api, first.user.id, [
      first.post('/entries', buildEntry('2026-06-02')),
      second.post('/entries', buildEntry('2026-06-03')),
      first.post('/entries/batch', { entries: [buildEntry('2026-06-04')] }),
      second.post('/entries/batch', { entries: [buildEntry('2026-06-05')] }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422, 422, 422]);
    expect(await listEntryDates(second)).toHaveLength(1);
  });

  it('store a booking once when its retry races with it', async () => {
    const [first, second] = await startTwoApis(RULE_SET);
    const entry = buildEntry('2026-06-02', { id: RECORD_ID });

    const responses = await raceRequests(api, first.user.id, [
      first.post('/entries', entry),
      second.post('/entries', entry),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
  });
});

describe('two worker processes', () => {
  let mock;
  let workers;

  function startWorker() {
    const workerEnvironment = { ...environment, ...credentials, MOCK_URL: mock.baseUrl };
    return startWorkerProcess(workerEnvironment, 'test/faults/support/mockedWorker.js');
  }

  beforeEach(async () => {
    // The workers of the previous test may have been killed within a scheduled job.
    await api.pool.query(
      'SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs',
    );
    mock = await startGoogleMock();
    mock.setResponses(PUSH_ROUTE, { json: {} });
    mock.setResponses('POST /calendar/', { json: { id: 'calendar1' } });
    mock.setResponses('GET /calendar/', { json: {} });
    workers = await Promise.all([startWorker(), startWorker()]);
  });

  const listBodies = (route) => mock.listRequests(route).map(({ body }) => JSON.parse(body));

  it('send a reminder once to each device', async () => {
    const tokens = ['phone-1', 'phone-2', 'phone-3', 'phone-4'];
    for (const token of tokens) {
      const client = await api.signUpUser({ ruleSets: [RULE_SET] });
      await client.post('/entries', buildEntry('2026-06-02')).expect(201);
      await registerDevice(client, token, 'android');
    }

    await raceJobs({ task: 'send_due_reminders' }, 'reminder_deliveries');
    await waitForEmptyQueue();

    const notifiedTokens = listBodies(PUSH_ROUTE).map(({ message }) => message.token);
    expect(notifiedTokens.sort()).toEqual(tokens);
  });

  it('create one calendar event for each entry that two API processes save', async () => {
    const clients = await startTwoApis(RULE_SET);
    const dates = listDates('2026-07-01', '2026-07-30');
    const setupClient = createClient(api.url, clients[0].token);
    await connectCalendar(setupClient);

    for (const [index, date] of dates.entries()) {
      await clients[index % 2].post('/entries', buildEntry(date, { type: 'special' })).expect(201);
    }
    await waitForEmptyQueue();

    const eventDates = listBodies(EVENT_ROUTE).map(({ start }) => start.date);
    expect(eventDates.sort()).toEqual(dates);
    expect(await getSyncStatus(setupClient)).toBe('synced');
  });

  it('that are killed within a sync leave it to the next sweep, with the same event id', async () => {
    mock.setResponses(EVENT_ROUTE, NO_RESPONSE, { json: {} });
    const client = await api.signUpUser({ ruleSets: [RULE_SET] });
    await client.post('/entries', buildEntry('2026-06-02')).expect(201);
    await connectCalendar(client);
    const { id } = await vi.waitUntil(() => listBodies(EVENT_ROUTE)[0], WAIT_OPTIONS);
    await Promise.all(workers.map(({ stopProcess }) => stopProcess('SIGKILL')));

    await startWorker();
    await api.runTask('sweep_calendar_syncs');

    await expect.poll(() => getSyncStatus(client), WAIT_OPTIONS).toBe('synced');
    expect(listBodies(EVENT_ROUTE)).toMatchObject([{ id }, { id }]);
  });
});
