import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { NOW } from '#test/support/fixtures.js';
import { createStorages, insertUser } from '#test/support/storages.js';

const BEFORE_NOW = '2026-06-01T02:00:00.000Z';
const AFTER_NOW = '2026-06-01T04:00:00.000Z';
const NEXT_DAY = '2026-06-02T03:00:00.000Z';
const DELIVERY = { token: 'phone', due_date: '2026-06-01', reminder_key: 'leave:2026-06-02' };

describe.each(await createStorages())('$name', ({ repositories }) => {
  const { devices, reminders, sessions, users } = repositories;
  let user;

  beforeEach(async () => {
    user = await insertUser(repositories);
    return () => users.deleteUser(user.id);
  });

  async function insertDevice(userId, token = randomUUID()) {
    const session = { id: randomUUID(), token_hash: randomUUID(), expires_at: AFTER_NOW };
    const device = {
      id: randomUUID(),
      session_id: session.id,
      token,
      platform: 'ios',
      last_seen: NOW,
    };
    await sessions.insertSession(userId, session);
    await devices.upsertDevice(userId, device);
    return device;
  }

  function claimDelivery(now, delivery = DELIVERY) {
    return reminders.claimDeliveries(user.id, [delivery], { now, leaseExpiresAt: AFTER_NOW });
  }

  describe('devices', () => {
    it('returns a device as it was stored', async () => {
      const device = await insertDevice(user.id);

      expect(await devices.listDevices(user.id)).toEqual([{ ...device, refusal_count: 0 }]);
    });

    it('moves a token to another user, without its refusals', async () => {
      const otherUser = await insertUser(repositories);
      const { token } = await insertDevice(otherUser.id);
      await devices.incrementRefusalCount(token);

      const { session_id } = await insertDevice(user.id, token);

      expect(await devices.listDevices(otherUser.id)).toEqual([]);
      expect(await devices.listDevices(user.id)).toMatchObject([
        { token, session_id, refusal_count: 0 },
      ]);
    });

    it('counts refusals from the last reset', async () => {
      const { token } = await insertDevice(user.id);
      await devices.incrementRefusalCount(token);
      await devices.resetRefusalCount(token);
      await devices.incrementRefusalCount(token);

      expect(await devices.incrementRefusalCount(token)).toBe(2);
    });

    it.each([
      ['deleteDevice', (device) => devices.deleteDevice(device.token)],
      ['deleteSession', (device) => sessions.deleteSession(device.session_id)],
      ['deleteUserSessions', () => sessions.deleteUserSessions(user.id)],
      ['deleteExpiredSessions', () => sessions.deleteExpiredSessions(AFTER_NOW)],
    ])('%s deletes the device', async (_name, deleteRows) => {
      await deleteRows(await insertDevice(user.id));

      expect(await devices.listDevices(user.id)).toEqual([]);
    });

    it('stores nothing for a session that has ended', async () => {
      const device = await insertDevice(user.id);
      await sessions.deleteSession(device.session_id);

      await devices.upsertDevice(user.id, device);

      expect(await devices.listDevices(user.id)).toEqual([]);
    });
  });

  describe('reminder checks', () => {
    it('makes a user due from the time of the check', async () => {
      await reminders.setNextCheck(user.id, NOW);

      expect(await reminders.lockDueUser(user.id, BEFORE_NOW)).toBeUndefined();
      expect(await reminders.lockDueUser(user.id, NOW)).toEqual(user);
    });

    it.each([
      ['moves a later check', AFTER_NOW, NOW, 1],
      ['keeps an earlier check', NOW, AFTER_NOW, 1],
      ['schedules none where there was none', null, NOW, 0],
    ])('advanceNextCheck %s', async (_name, storedTime, requestedTime, expectedDueCount) => {
      await reminders.setNextCheck(user.id, storedTime);

      await reminders.advanceNextCheck(user.id, requestedTime);

      expect(await reminders.listDueUserIds(NOW)).toHaveLength(expectedDueCount);
    });
  });

  describe('deliveries', () => {
    it('claims a delivery once per lease, and counts the attempts', async () => {
      expect(await claimDelivery(NOW)).toEqual([{ ...DELIVERY, attempt_count: 1 }]);
      expect(await claimDelivery(NOW)).toEqual([]);
      expect(await claimDelivery(AFTER_NOW)).toEqual([{ ...DELIVERY, attempt_count: 2 }]);
    });

    it('does not claim a delivery that exists with a later due date', async () => {
      await claimDelivery(NOW);

      expect(await claimDelivery(NOW, { ...DELIVERY, due_date: '2026-05-31' })).toEqual([]);
    });

    it('makes its user due at the next attempt', async () => {
      await claimDelivery(NOW);

      await reminders.setNextAttempt(user.id, DELIVERY, NEXT_DAY);

      expect(await reminders.listDueUserIds(AFTER_NOW)).toEqual([]);
      expect(await reminders.listDueUserIds(NEXT_DAY)).toEqual([user.id]);
    });

    it('never claims a sent delivery, nor its copy for another token', async () => {
      await claimDelivery(NOW);
      await reminders.setNextAttempt(user.id, DELIVERY, null);

      await reminders.copyDeliveries(user.id, { fromToken: 'phone', toToken: 'refreshed' });
      await reminders.deleteDueDeliveries(user.id, NEXT_DAY);

      expect(await claimDelivery(NEXT_DAY)).toEqual([]);
      expect(await claimDelivery(NEXT_DAY, { ...DELIVERY, token: 'refreshed' })).toEqual([]);
    });

    it.each([
      ['keeps one that is not due', () => reminders.deleteDueDeliveries(user.id, NOW), 1],
      ['deletes one that is due', () => reminders.deleteDueDeliveries(user.id, AFTER_NOW), 0],
      ['keeps one of the cutoff date', () => reminders.deleteDeliveriesBefore('2026-06-01'), 1],
      ['deletes one before the cutoff', () => reminders.deleteDeliveriesBefore('2026-06-02'), 0],
    ])('%s', async (_name, deleteRows, expectedDueCount) => {
      await claimDelivery(NOW);

      await deleteRows();

      expect(await reminders.listDueUserIds(AFTER_NOW)).toHaveLength(expectedDueCount);
    });
  });
});
