import { beforeEach, vi } from 'vitest';
import { AUTHORIZATION_CODE } from '#dev/fakes/calendarSync.js';
import { createTaskList } from '#src/jobs/tasks.js';
import { startTestApi } from './api.js';
import { createClient } from './client.js';
import { PASSWORD } from './fixtures.js';

/**
 * Starts the test API for tests of scheduled tasks. Those act on every account, so each test starts
 * with no accounts, no jobs and unused fakes.
 */
export async function startIntegrationApi(options) {
  const api = await startTestApi(options);
  const { repositories, pushGateway, calendarSync, receiptVerifier } = api.dependencies;

  beforeEach(async () => {
    vi.restoreAllMocks();
    await api.pool.query('DELETE FROM users');
    await repositories.jobs.deleteJobs('');
    pushGateway.notifications.length = 0;
    receiptVerifier.subscriptions.clear();
    calendarSync.calendars.clear();
    calendarSync.activeTokens.clear();
    calendarSync.setMode('available');
  });

  /** Runs a scheduled task, after moving the clock to `instant` if that is given. */
  function runTask(taskName, instant) {
    if (instant) api.clock.setNow(instant);
    return createTaskList(api.dependencies)[taskName]();
  }

  return {
    ...api,
    runTask,

    /** Runs the reminder task at `instant`, and returns the notifications that it sent. */
    async sendRemindersAt(instant) {
      await runTask('send_due_reminders', instant);
      return pushGateway.notifications.splice(0);
    },

    /** Returns a client with a session of its own for the user of `client`. */
    async createSecondSession(client) {
      const login = { email: client.user.email, password: PASSWORD };
      const { body } = await api.anonymous.post('/auth/signin', login).expect(200);
      return createClient(api.url, body.token);
    },

    listCalendarEvents: () =>
      [...calendarSync.calendars.values()].flatMap((calendar) => [...calendar.events.values()]),
  };
}

/** Registers a push token for the client's session. */
export function registerDevice(client, token, platform = 'ios') {
  return client.post('/devices', { token, platform }).expect(204);
}

/** Completes the authorization against the fake, which queues the first sync. */
export async function connectCalendar(client) {
  const { body } = await client.post('/google-calendar/authorizations').expect(201);
  const authorization = { code: AUTHORIZATION_CODE, state: body.state };
  return client.post('/google-calendar/connection', authorization).expect(200);
}

/** Returns the status of the client's Google Calendar connection. */
export async function getSyncStatus(client) {
  return (await client.get('/google-calendar/connection').expect(200)).body.status;
}
