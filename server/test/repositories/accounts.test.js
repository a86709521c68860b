import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { DEFAULT_SETTINGS } from '#src/services/settings.js';
import { NOW } from '#test/support/fixtures.js';
import { buildUser, createStorages, insertUser } from '#test/support/storages.js';

const AFTER_NOW = '2026-06-02T03:00:00.000Z';
const SETTINGS = { ...DEFAULT_SETTINGS, gcal_calendar_id: null, updated_at: NOW };

describe.each(await createStorages())('$name repositories', ({ repositories }) => {
  const { users, sessions, resetCodes, settings } = repositories;
  let user;

  beforeEach(async () => {
    user = await insertUser(repositories);
  });

  describe('users', () => {
    it('returns a user without the password hash', async () => {
      expect(await users.lockUser(user.id)).toEqual(user);
    });

    it('inserts no second user with the same address', async () => {
      expect(await users.insertUser(buildUser({ email: user.email }), 'hash')).toBe(false);
    });

    it('finds the latest password hash by address', async () => {
      await users.updatePasswordHash(user.id, 'new hash');

      expect(await users.findCredentials(user.email)).toEqual({
        user_id: user.id,
        password_hash: 'new hash',
      });
    });

    it('finds no credentials for an unknown address', async () => {
      expect(await users.findCredentials('unknown@example.com')).toBeUndefined();
    });

    it('updates a user', async () => {
      const changedUser = {
        ...user,
        tz: 'UTC',
        locale: 'ja',
        premium_until: '2027-01-01',
        updated_at: AFTER_NOW,
      };

      await users.updateUser(changedUser);

      expect(await users.lockUser(user.id)).toEqual(changedUser);
    });

    it('deletes a user together with the rows that reference the user', async () => {
      await settings.insertSettings(user.id, SETTINGS);

      await users.deleteUser(user.id);

      expect(await users.lockUser(user.id)).toBeUndefined();
      expect(await settings.getSettings(user.id)).toBeUndefined();
    });
  });

  describe('sessions', () => {
    let session;

    beforeEach(async () => {
      session = { id: randomUUID(), token_hash: randomUUID(), expires_at: AFTER_NOW };
      await sessions.insertSession(user.id, session);
    });

    it('finds a session with its user', async () => {
      expect(await sessions.findSession(session.token_hash, NOW)).toEqual({
        id: session.id,
        expires_at: AFTER_NOW,
        user,
      });
    });

    it('finds no session at its expiry', async () => {
      expect(await sessions.findSession(session.token_hash, AFTER_NOW)).toBeUndefined();
    });

    it('extends a session', async () => {
      await sessions.extendSession(session.id, '2026-07-01T00:00:00.000Z');

      expect(await sessions.findSession(session.token_hash, AFTER_NOW)).toMatchObject({
        expires_at: '2026-07-01T00:00:00.000Z',
      });
    });

    it.each([
      ['id', () => sessions.deleteSession(session.id)],
      ['user', () => sessions.deleteUserSessions(user.id)],
      ['expiry', () => sessions.deleteExpiredSessions(AFTER_NOW)],
    ])('deletes a session by %s', async (_name, deleteSession) => {
      await deleteSession();

      expect(await sessions.findSession(session.token_hash, NOW)).toBeUndefined();
    });

    it('keeps a valid session when it deletes the expired ones', async () => {
      await sessions.deleteExpiredSessions(NOW);

      expect(await sessions.findSession(session.token_hash, NOW)).toBeDefined();
    });
  });

  describe('resetCodes', () => {
    let codeHash;

    beforeEach(async () => {
      codeHash = randomUUID();
      await resetCodes.insertResetCode(user.id, { code_hash: codeHash, expires_at: AFTER_NOW });
    });

    it('finds the user of a valid code', async () => {
      expect(await resetCodes.findUserId(codeHash, NOW)).toBe(user.id);
    });

    it('finds no user at the expiry of the code', async () => {
      expect(await resetCodes.findUserId(codeHash, AFTER_NOW)).toBeUndefined();
    });

    it.each([
      ['user', () => resetCodes.deleteUserResetCodes(user.id)],
      ['expiry', () => resetCodes.deleteExpiredResetCodes(AFTER_NOW)],
    ])('deletes a code by %s', async (_name, deleteCode) => {
      await deleteCode();

      expect(await resetCodes.findUserId(codeHash, NOW)).toBeUndefined();
    });
  });

  describe('settings', () => {
    it('returns the latest settings', async () => {
      const changedSettings = {
        ...SETTINGS,
        columns: 3,
        notify_grant: false,
        updated_at: AFTER_NOW,
      };
      await settings.insertSettings(user.id, SETTINGS);

      await settings.updateSettings(user.id, changedSettings);

      expect(await settings.getSettings(user.id)).toEqual(changedSettings);
    });
  });
});
