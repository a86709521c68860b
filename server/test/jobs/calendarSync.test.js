import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ExternalServiceError } from '#src/adapters/externalServiceError.js';
import { listDates } from '#src/domain/index.js';
import { buildEntry, NOW, RECORD_ID, RULE_SET } from '#test/support/fixtures.js';
import { connectCalendar, getSyncStatus, startIntegrationApi } from '#test/support/integrations.js';

const ENTRY_PATH = `/entries/${RECORD_ID}`;

const api = await startIntegrationApi();
const { calendarSync, repositories } = api.dependencies;
const calendarClient = calendarSync.createClient();
const { upsertEvent } = calendarClient;
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
  await client.post('/entries', buildEntry('2026-06-02', { id: RECORD_ID })).expect(201);
  await connectCalendar(client);
  await api.runJobs();
});

const createEntry = (date) => client.post('/entries', buildEntry(date)).expect(201);
const changeEntry = (date, fields) => client.put(ENTRY_PATH, buildEntry(date, fields)).expect(200);

/** Runs the queued jobs, and returns the start dates of the events in Google Calendar. */
async function listSyncedDates() {
  await api.runJobs();
  return api
    .listCalendarEvents()
    .map((event) => event.start.date)
    .sort();
}

/** Runs `callback` inside the next upsert, after Google has applied it and before it answers. */
function interceptNextUpsert(callback) {
  return vi.spyOn(calendarClient, 'upsertEvent').mockImplementationOnce(async (...args) => {
    const isStored = await upsertEvent(...args);
    await callback();
    return isStored;
  });
}

function throwTimeout() {
  throw new ExternalServiceError('Google Calendar', { reason: 'TimeoutError' });
}

describe('events', () => {
  it('are created for the entries that exist at connection', () => {
    expect(api.listCalendarEvents()).toEqual([
      {
        id: expect.stringMatching(/^[a-v0-9]{32}$/),
        summary: 'Paid leave',
        start: { date: '2026-06-02' },
        end: { date: '2026-06-03' },
      },
    ]);
  });

  it('are named on their entry, whose updated_at stays', async () => {
    api.clock.setNow('2026-06-01T04:00:00Z');
    calendarSync.calendars.clear();
    await connectCalendar(client);
    await api.runJobs();

    expect((await client.get('/entries')).body.entries).toMatchObject([
      { gcal_event_id: api.listCalendarEvents()[0].id, updated_at: NOW },
    ]);
  });

  it('become timed from 09:00 when their entry changes to hours', async () => {
    await changeEntry('2026-06-02', { unit: 'hours', hours: 3 });
    await api.runJobs();

    expect(api.listCalendarEvents()).toMatchObject([
      {
        summary: 'Paid leave (3 h)',
        start: { dateTime: '2026-06-02T09:00:00+09:00' },
        end: { dateTime: '2026-06-02T12:00:00+09:00' },
      },
    ]);
  });

  it.each([
    [{ locale: 'ja' }, { summary: '有給休暇（3時間）' }],
    [{ tz: 'Europe/Paris' }, { start: { dateTime: '2026-06-02T09:00:00+02:00' } }],
  ])('follow the account change %j', async (accountChange, expectedEvent) => {
    await changeEntry('2026-06-02', { unit: 'hours', hours: 3 });
    await api.runJobs();

    await client.put('/account', accountChange).expect(200);
    await api.runJobs();

    expect(api.listCalendarEvents()).toMatchObject([expectedEvent]);
  });

  it('are deleted with their entry', async () => {
    await client.delete(ENTRY_PATH).expect(200);

    expect(await listSyncedDates()).toEqual([]);
  });

  it('are not sent again while their entry is unchanged', async () => {
    const upsert = vi.spyOn(calendarClient, 'upsertEvent');

    await createEntry('2026-06-03');
    await api.runJobs();

    expect(upsert).toHaveBeenCalledOnce();
  });

  it('are all created for a history that takes several jobs', async () => {
    const entries = listDates('2026-07-01', '2026-10-31').map((date) =>
      buildEntry(date, { type: 'other' }),
    );
    await client.post('/entries/batch', { entries }).expect(201);

    expect(await listSyncedDates()).toHaveLength(124);
    expect(await getSyncStatus(client)).toBe('synced');
  });

  it('are not doubled by reconnecting', async () => {
    await client.delete('/google-calendar/connection').expect(200);
    await changeEntry('2026-06-03');
    await api.runJobs();

    await connectCalendar(client);

    expect(await listSyncedDates()).toEqual(['2026-06-03']);
  });

  it('are copied to a new calendar after the user deletes the calendar', async () => {
    calendarSync.calendars.clear();

    await createEntry('2026-06-03');

    expect(await listSyncedDates()).toEqual(['2026-06-02', '2026-06-03']);
  });

  it('take a new id when Google will not restore the old one', async () => {
    const [calendar] = calendarSync.calendars.values();
    const [oldEventId] = calendar.events.keys();
    calendar.events.clear();
    vi.spyOn(calendarClient, 'upsertEvent').mockResolvedValueOnce(false);

    await changeEntry('2026-06-03');

    expect(await listSyncedDates()).toEqual(['2026-06-03']);
    expect(calendar.events.has(oldEventId)).toBe(false);
  });
});

describe('during a call to Google', () => {
  it("a save goes through, and is synced although a second worker's job finds the lock taken", async () => {
    const upsert = interceptNextUpsert(async () => {
      await changeEntry('2026-06-04');
      await api.runJobs();
    });
    await changeEntry('2026-06-03');

    expect(await listSyncedDates()).toEqual(['2026-06-04']);
    expect(await getSyncStatus(client)).toBe('synced');
    expect(upsert).toHaveResolvedTimes(2);
  });

  it('deleting the account leaves no job behind', async () => {
    interceptNextUpsert(() => client.delete('/account').expect(204));
    await changeEntry('2026-06-03');

    await api.runJobs();

    expect((await api.pool.query('SELECT key FROM graphile_worker.jobs')).rows).toEqual([]);
  });
});

describe('after a request that Google applied but did not answer', () => {
  it('the retry leaves one event', async () => {
    interceptNextUpsert(throwTimeout);
    await createEntry('2026-06-03');
    await api.runJobs();

    await api.runTask('sweep_calendar_syncs');

    expect(await listSyncedDates()).toEqual(['2026-06-02', '2026-06-03']);
  });

  it('deleting the entry deletes the event', async () => {
    interceptNextUpsert(throwTimeout);
    const { body } = await createEntry('2026-06-03');
    await api.runJobs();

    await client.delete(`/entries/${body.entry.id}`).expect(200);

    expect(await listSyncedDates()).toEqual(['2026-06-02']);
  });

  it('undoing the change restores the event', async () => {
    interceptNextUpsert(throwTimeout);
    await changeEntry('2026-06-03');
    await api.runJobs();

    await changeEntry('2026-06-02');

    expect(await listSyncedDates()).toEqual(['2026-06-02']);
  });
});

describe('failures', () => {
  it('an outage shows as failed and leaves a job to retry', async () => {
    calendarSync.setMode('failing');
    await createEntry('2026-06-03');
    await api.runJobs();

    expect(await getSyncStatus(client)).toBe('failed');
    expect(
      (await api.pool.query('SELECT attempts, last_error FROM graphile_worker.jobs')).rows,
    ).toEqual([
      { attempts: 1, last_error: 'Google Calendar request failed: status=503 reason=backendError' },
    ]);
  });

  it('the event of an entry deleted during an outage goes afterwards', async () => {
    calendarSync.setMode('failing');
    await client.delete(ENTRY_PATH).expect(200);
    await api.runJobs();

    calendarSync.setMode('available');
    await api.runTask('sweep_calendar_syncs');

    expect(await listSyncedDates()).toEqual([]);
    expect(await getSyncStatus(client)).toBe('synced');
  });

  it('the sweep replaces a lost job', async () => {
    await changeEntry('2026-06-03');
    await repositories.jobs.deleteJobs(client.user.id);

    await api.runTask('sweep_calendar_syncs');

    expect(await listSyncedDates()).toEqual(['2026-06-03']);
  });

  it('revoked access asks to reconnect, and stops the attempts', async () => {
    calendarSync.setMode('revoked');
    await changeEntry('2026-06-03');
    await api.runJobs();

    await changeEntry('2026-06-04');
    await api.runTask('sweep_calendar_syncs');

    expect(await getSyncStatus(client)).toBe('reconnect_required');
    expect((await api.pool.query('SELECT key FROM graphile_worker.jobs')).rows).toEqual([]);
  });
});

describe('sync pauses', () => {
  it('while it is switched off, and catches up afterwards', async () => {
    await client.put('/settings', { gcal_enabled: false }).expect(200);
    await changeEntry('2026-06-03');
    expect(await listSyncedDates()).toEqual(['2026-06-02']);
    expect(await getSyncStatus(client)).toBe('paused');

    await client.put('/settings', { gcal_enabled: true }).expect(200);

    expect(await listSyncedDates()).toEqual(['2026-06-03']);
  });

  it('after the trial, and catches up on purchase', async () => {
    api.clock.setNow('2027-01-01T00:00:00Z');
    await changeEntry('2026-06-03');
    expect(await listSyncedDates()).toEqual(['2026-06-02']);
    expect(await getSyncStatus(client)).toBe('paused');

    await client
      .post('/billing/receipts', { platform: 'ios', receipt: 'dev-receipt-1' })
      .expect(200);

    expect(await listSyncedDates()).toEqual(['2026-06-03']);
  });
});
