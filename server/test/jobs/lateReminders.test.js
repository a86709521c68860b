import { beforeEach, describe, expect, it } from 'vitest';
import { buildEntry, NOW, RULE_SET } from '#test/support/fixtures.js';
import { registerDevice, startIntegrationApi } from '#test/support/integrations.js';

const api = await startIntegrationApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
  await registerDevice(client, 'phone');
  await api.sendRemindersAt(NOW);
});

describe('a time zone change that skips the morning of a reminder', () => {
  // In Auckland this is 03:00 on the 26th.
  const CHANGE_TIME = '2027-03-25T07:00:00-07:00';

  beforeEach(async () => {
    await client.put('/account', { tz: 'America/Los_Angeles' }).expect(200);
    await api.sendRemindersAt(CHANGE_TIME);
    await client.put('/account', { tz: 'Pacific/Auckland' }).expect(200);
  });

  it('sends it at the next 08:00, worded for that day', async () => {
    expect(await api.sendRemindersAt(CHANGE_TIME)).toEqual([]);
    expect(await api.sendRemindersAt('2027-03-26T08:00:00+13:00')).toMatchObject([
      { title: 'Paid leave expires in 6 days', expiresAt: new Date('2027-03-27T00:00:00+13:00') },
    ]);
  });
});

describe('leave that is booked for tomorrow after 08:00', () => {
  it('has its reminder the next morning', async () => {
    await client.post('/entries', buildEntry('2026-06-02')).expect(201);

    expect(await api.sendRemindersAt(NOW)).toEqual([]);
    expect(await api.sendRemindersAt('2026-06-02T08:00:00+09:00')).toMatchObject([
      { title: 'Paid leave today' },
    ]);
  });
});

describe('a worker that was down for a whole day', () => {
  it("sends that day's grant reminder", async () => {
    expect(await api.sendRemindersAt('2027-04-02T08:00:00+09:00')).toMatchObject([
      { body: 'You were granted 12 days yesterday.' },
    ]);
  });

  it('sends nothing that is two days late', async () => {
    expect(await api.sendRemindersAt('2027-04-03T08:00:00+09:00')).toEqual([]);
  });

  it('sends nothing for leave that is over', async () => {
    await client.put('/settings', { lead_days: 0 }).expect(200);
    await client.post('/entries', buildEntry('2026-06-02')).expect(201);

    expect(await api.sendRemindersAt('2026-06-03T08:00:00+09:00')).toEqual([]);
  });
});

describe('a reminder that was sent on time', () => {
  beforeEach(async () => {
    await client.post('/entries', buildEntry('2026-06-10')).expect(201);
    await api.sendRemindersAt('2026-06-09T08:00:00+09:00');
  });

  it('is not repeated when a save makes the account due the next morning', async () => {
    await client.post('/entries', buildEntry('2026-07-01')).expect(201);

    expect(await api.sendRemindersAt('2026-06-10T08:00:00+09:00')).toEqual([]);
  });

  it('is not repeated when a longer lead time makes it a day late', async () => {
    await client.put('/settings', { lead_days: 2 }).expect(200);

    expect(await api.sendRemindersAt('2026-06-09T08:01:00+09:00')).toEqual([]);
  });
});
