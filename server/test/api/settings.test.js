import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { NOW, RULE_SET } from '#test/support/fixtures.js';

const AFTER_TRIAL = '2026-08-30T03:00:00Z';

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

describe('/settings', () => {
  it('starts with the defaults', async () => {
    const { body } = await client.get('/settings').expect(200);

    expect(body.settings).toEqual({
      columns: 1,
      color_sat: '#2563EB',
      color_sun: '#DC2626',
      color_leave: '#0F766E',
      lead_days: 1,
      notify_leave: true,
      notify_expiry: true,
      notify_grant: true,
      gcal_enabled: false,
      gcal_calendar_id: null,
      updated_at: NOW,
    });
  });

  it('changes only the given fields, and returns the balance', async () => {
    await client.put('/settings', { columns: 3 }).expect(200);

    const { body } = await client.put('/settings', { lead_days: 0 }).expect(200);

    expect(body).toMatchObject({
      settings: { columns: 3, lead_days: 0 },
      balance: { remaining_days: 21 },
    });
  });

  it('does not let the client set the calendar id', async () => {
    const { body } = await client.put('/settings', { gcal_calendar_id: 'primary' }).expect(200);

    expect(body.settings.gcal_calendar_id).toBeNull();
  });

  it('refuses to overwrite the change of another phone', async () => {
    await client.put('/settings', { lead_days: 3, updated_at: NOW }).expect(200);

    const { body } = await client.put('/settings', { lead_days: 7, updated_at: NOW }).expect(409);

    expect(body.code).toBe('stale_record');
  });
});

describe('/settings after the trial', () => {
  beforeEach(async () => {
    await client.put('/settings', { columns: 2, color_leave: '#AA00AA' }).expect(200);
    api.clock.setNow(AFTER_TRIAL);
  });

  it('keeps the choices of the user', async () => {
    const { body } = await client.get('/settings').expect(200);

    expect(body.settings).toMatchObject({ columns: 2, color_leave: '#AA00AA' });
  });

  it.each([
    ['columns', 3],
    ['color_sat', '#000000'],
    ['color_sun', '#000000'],
    ['color_leave', '#000000'],
    ['gcal_enabled', true],
  ])('locks %s', async (field, value) => {
    const { body } = await client.put('/settings', { [field]: value }).expect(403);

    expect(body).toMatchObject({ code: 'premium_required', details: { field } });
  });

  it('allows a return to the defaults', async () => {
    await client.put('/settings', { columns: 1, color_leave: '#0f766e' }).expect(200);
  });

  it('allows a free change that is sent with unchanged premium fields', async () => {
    await client.put('/settings', { columns: 2, color_leave: '#AA00AA', lead_days: 7 }).expect(200);
  });

  it('unlocks with a purchase', async () => {
    await api.dependencies.repositories.users.updateUser({
      ...client.user,
      premium_until: '2026-08-30',
    });

    await client.put('/settings', { columns: 3 }).expect(200);
  });
});
