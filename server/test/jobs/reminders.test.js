import { beforeEach, describe, expect, it, vi } from 'vitest';
import { enqueueCronTasks } from '#dev/cron.js';
import { buildEntry, NOW, RECORD_ID, RULE_SET } from '#test/support/fixtures.js';
import { registerDevice, startIntegrationApi } from '#test/support/integrations.js';

// The first grant's 10 d expire on 2027-04-01, seven days later.
const EXPIRY_SEND_TIME = '2027-03-25T08:00:00+09:00';
const LEAVE_SEND_TIME = '2026-06-09T08:00:00+09:00';

const api = await startIntegrationApi();
const { pushGateway, repositories } = api.dependencies;
let client;

async function signUpWithDevice(token) {
  const newClient = await api.signUpUser({ ruleSets: [RULE_SET] });
  await registerDevice(newClient, token);
  return newClient;
}

beforeEach(async () => {
  client = await signUpWithDevice('phone');
  // Schedules the first reminder, which is months away.
  await api.sendRemindersAt(NOW);
});

describe('the schedule', () => {
  it('sends a push about the expiry on the day that a grant has 7 days left', async () => {
    await api.sendRemindersAt('2027-03-02T08:00:00+09:00');
    api.clock.setNow(EXPIRY_SEND_TIME);

    await enqueueCronTasks(api.dependencies);
    await api.runJobs();

    expect(pushGateway.notifications).toEqual([
      {
        token: 'phone',
        platform: 'ios',
        title: 'Paid leave expires in 7 days',
        body: 'You have 10 days to use by Wednesday 31 March.',
        data: { kind: 'expiry', date: '2027-03-31' },
        collapseId: 'expiry:2027-03-31',
        expiresAt: new Date('2027-03-26T00:00:00+09:00'),
      },
    ]);
  });

  it('sends nothing before 08:00', async () => {
    expect(await api.sendRemindersAt('2027-03-25T07:59:59+09:00')).toEqual([]);
    expect(await api.sendRemindersAt(EXPIRY_SEND_TIME)).toHaveLength(1);
  });

  it('sends later that day when the worker was down at 08:00', async () => {
    expect(await api.sendRemindersAt('2027-03-25T21:30:00+09:00')).toHaveLength(1);
  });

  it('does not read an account before its next reminder', async () => {
    const { listDueUserIds } = repositories.reminders;

    expect(await listDueUserIds('2027-03-01T22:59:59.000Z')).toEqual([]);
    expect(await listDueUserIds('2027-03-01T23:00:00.000Z')).toEqual([client.user.id]);
  });

  it('stops reading an account that has no device left', async () => {
    await client.post('/auth/signout').expect(204);

    await api.sendRemindersAt(EXPIRY_SEND_TIME);

    expect(await repositories.reminders.listDueUserIds('2099-01-01T00:00:00.000Z')).toEqual([]);
  });

  it("goes on with other accounts when one account's send throws", async () => {
    await signUpWithDevice('other-phone');
    vi.spyOn(pushGateway, 'sendNotification').mockRejectedValueOnce(new Error('unexpected'));

    expect(await api.sendRemindersAt(EXPIRY_SEND_TIME)).toHaveLength(1);
  });
});

describe('a reminder goes once to each device', () => {
  it('with two workers at once', async () => {
    await registerDevice(await api.createSecondSession(client), 'tablet');
    await Promise.all(['user-2', 'user-3', 'user-4'].map(signUpWithDevice));

    const runs = await Promise.all([EXPIRY_SEND_TIME, EXPIRY_SEND_TIME].map(api.sendRemindersAt));

    const tokens = runs.flat().map((notification) => notification.token);
    expect(tokens.sort()).toEqual(['phone', 'tablet', 'user-2', 'user-3', 'user-4']);
  });

  it('when a save makes the account due again during the send', async () => {
    const send = vi.spyOn(pushGateway, 'sendNotification').mockImplementationOnce(async () => {
      await client.put('/settings', { lead_days: 2 }).expect(200);
      await api.sendRemindersAt(EXPIRY_SEND_TIME);
      return { outcome: 'sent' };
    });

    await api.sendRemindersAt(EXPIRY_SEND_TIME);

    expect(send).toHaveResolvedTimes(1);
  });

  it('when the clock is set back', async () => {
    await api.sendRemindersAt(EXPIRY_SEND_TIME);
    api.clock.setNow('2027-03-25T07:00:00+09:00');
    await client.post('/entries', buildEntry('2027-05-10')).expect(201);

    expect(await api.sendRemindersAt(EXPIRY_SEND_TIME)).toEqual([]);
  });

  it('when a new time zone has the same morning again', async () => {
    await api.sendRemindersAt(EXPIRY_SEND_TIME);

    await client.put('/account', { tz: 'America/New_York' }).expect(200);

    expect(await api.sendRemindersAt('2027-03-25T08:00:00-04:00')).toEqual([]);
  });
});

describe('a change to the account', () => {
  beforeEach(async () => {
    await client.post('/entries', buildEntry('2026-06-10', { id: RECORD_ID })).expect(201);
    // Schedules the entry's reminder.
    await api.sendRemindersAt('2026-06-02T08:00:00+09:00');
  });

  it('sends a reminder for new leave', async () => {
    expect(await api.sendRemindersAt(LEAVE_SEND_TIME)).toMatchObject([
      { title: 'Paid leave tomorrow', data: { kind: 'leave', date: '2026-06-10' } },
    ]);
  });

  it('sends nothing for deleted leave', async () => {
    await client.delete(`/entries/${RECORD_ID}`).expect(200);

    expect(await api.sendRemindersAt(LEAVE_SEND_TIME)).toEqual([]);
  });

  it('moves the reminder with its leave', async () => {
    await client.put(`/entries/${RECORD_ID}`, buildEntry('2026-06-05')).expect(200);

    expect(await api.sendRemindersAt('2026-06-04T08:00:00+09:00')).toHaveLength(1);
    expect(await api.sendRemindersAt(LEAVE_SEND_TIME)).toEqual([]);
  });

  it('follows a longer lead time', async () => {
    await client.put('/settings', { lead_days: 5 }).expect(200);

    expect(await api.sendRemindersAt('2026-06-05T08:00:00+09:00')).toMatchObject([
      { title: 'Paid leave in 5 days' },
    ]);
  });

  it('follows a toggle that is switched off', async () => {
    await client.put('/settings', { notify_leave: false }).expect(200);

    expect(await api.sendRemindersAt(LEAVE_SEND_TIME)).toEqual([]);
  });

  it('follows a new language', async () => {
    await client.put('/account', { locale: 'ja' }).expect(200);

    expect(await api.sendRemindersAt(LEAVE_SEND_TIME)).toMatchObject([
      { title: '明日は有給休暇です' },
    ]);
  });

  it('follows a new time zone', async () => {
    await client.put('/account', { tz: 'Pacific/Auckland' }).expect(200);

    expect(await api.sendRemindersAt('2026-06-09T07:59:00+12:00')).toEqual([]);
    expect(await api.sendRemindersAt('2026-06-09T08:00:00+12:00')).toHaveLength(1);
  });

  it('follows a new manual grant', async () => {
    await client.post('/grants', { date: '2026-06-04', days: 2 }).expect(201);

    expect(await api.sendRemindersAt('2026-06-04T08:00:00+09:00')).toMatchObject([
      { data: { kind: 'grant', date: '2026-06-04' } },
    ]);
  });

  it('follows a job change that ends the leave sooner', async () => {
    const newJob = { ...RULE_SET, hire_date: '2026-07-05', effective_from: '2026-07-05' };
    await client.put('/rules', { rule_sets: [RULE_SET, newJob] }).expect(200);

    expect(await api.sendRemindersAt('2026-06-05T08:00:00+09:00')).toMatchObject([
      { body: 'You have 20 days to use by Saturday 4 July.' },
    ]);
  });
});
