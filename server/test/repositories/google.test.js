import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { DEFAULT_SETTINGS } from '#src/services/settings.js';
import { NOW, OTHER_RECORD_ID, RECORD_ID } from '#test/support/fixtures.js';
import { buildStoredEntry, createStorages, insertUser } from '#test/support/storages.js';

const AFTER_NOW = '2026-06-01T04:00:00.000Z';
const AUTHORIZATION = { state_hash: 'hash', code_verifier: 'verifier', expires_at: AFTER_NOW };
const CONNECTION = {
  encrypted_refresh_token: 'jwe',
  status: 'syncing',
  sync_request_id: RECORD_ID,
};
const LINK = { entry_id: RECORD_ID, event_id: 'event1', content_hash: null };

describe.each(await createStorages())('$name', ({ repositories, runIfUnlocked }) => {
  const { googleAuthorizations, googleConnections, googleEvents } = repositories;
  let userId;

  beforeEach(async () => {
    userId = (await insertUser(repositories)).id;
    return () => repositories.users.deleteUser(userId);
  });

  describe('Google authorizations', () => {
    beforeEach(() => googleAuthorizations.upsertAuthorization(userId, AUTHORIZATION));

    it('gives the verifier once', async () => {
      expect(await googleAuthorizations.consumeCodeVerifier(userId, 'hash', NOW)).toBe('verifier');
      expect(await googleAuthorizations.consumeCodeVerifier(userId, 'hash', NOW)).toBeUndefined();
    });

    it('gives no expired verifier', async () => {
      expect(
        await googleAuthorizations.consumeCodeVerifier(userId, 'hash', AFTER_NOW),
      ).toBeUndefined();
    });

    it("replaces the user's previous authorization", async () => {
      await googleAuthorizations.upsertAuthorization(userId, {
        ...AUTHORIZATION,
        state_hash: 'new',
      });

      expect(await googleAuthorizations.consumeCodeVerifier(userId, 'hash', NOW)).toBeUndefined();
    });
  });

  describe('Google connections', () => {
    beforeEach(() => googleConnections.upsertConnection(userId, CONNECTION));

    it.each([
      ['synced', 'syncing', true],
      ['paused', 'syncing', true],
      ['failed', 'failed', true],
      ['reconnect_required', 'reconnect_required', false],
    ])('a sync request turns %s into %s', async (status, expectedStatus, isAccepted) => {
      await googleConnections.upsertConnection(userId, { ...CONNECTION, status });

      expect(await googleConnections.recordSyncRequest(userId, randomUUID())).toBe(isAccepted);
      expect((await googleConnections.findConnection(userId)).status).toBe(expectedStatus);
    });

    it('accepts no sync request after the deletion', async () => {
      await googleConnections.deleteConnection(userId);

      expect(await googleConnections.recordSyncRequest(userId, randomUUID())).toBe(false);
    });

    it('ignores the result of an outdated request', async () => {
      await googleConnections.recordSyncResult(userId, OTHER_RECORD_ID, 'synced');

      expect(await googleConnections.findConnection(userId)).toEqual(CONNECTION);
    });

    it.each([
      ['syncing', 1],
      ['failed', 1],
      ['synced', 0],
      ['paused', 0],
      ['reconnect_required', 0],
    ])('the result %s leaves %i unsynced', async (status, expectedCount) => {
      await googleConnections.recordSyncResult(userId, RECORD_ID, status);

      expect(await googleConnections.listUnsyncedUserIds()).toHaveLength(expectedCount);
    });
  });

  describe('Google events', () => {
    beforeEach(() => googleEvents.upsertLink(userId, LINK));

    it('holds one link per entry', async () => {
      const link = { entry_id: RECORD_ID, event_id: 'event2', content_hash: 'hash' };

      await googleEvents.upsertLink(userId, link);

      expect(await googleEvents.listLinks(userId)).toEqual([link]);
    });

    it("deletes one entry's link", async () => {
      await googleEvents.upsertLink(userId, { ...LINK, entry_id: OTHER_RECORD_ID });

      await googleEvents.deleteLink(userId, OTHER_RECORD_ID);

      expect(await googleEvents.listLinks(userId)).toEqual([LINK]);
    });

    it("deletes one user's links", async () => {
      const otherUser = await insertUser(repositories);
      await googleEvents.upsertLink(otherUser.id, LINK);

      await googleEvents.deleteUserLinks(userId);

      expect(await googleEvents.listLinks(userId)).toEqual([]);
      expect(await googleEvents.listLinks(otherUser.id)).toEqual([LINK]);
    });
  });

  describe('the ids that sync stores', () => {
    it('an event id changes nothing else on its entry', async () => {
      const entry = buildStoredEntry('2026-06-02');
      await repositories.entries.insertEntries(userId, [entry]);

      await repositories.entries.updateEventId(userId, entry.id, 'event1');

      const { entries } = await repositories.history.getHistory(userId);
      expect(entries).toEqual([{ ...entry, gcal_event_id: 'event1' }]);
    });

    it('a calendar id survives an update of settings that were read before it', async () => {
      const settings = { ...DEFAULT_SETTINGS, gcal_calendar_id: null, updated_at: NOW };
      await repositories.settings.insertSettings(userId, settings);

      await repositories.settings.updateCalendarId(userId, 'calendar1');
      await repositories.settings.updateSettings(userId, settings);

      expect((await repositories.settings.getSettings(userId)).gcal_calendar_id).toBe('calendar1');
    });
  });

  describe('runIfUnlocked', () => {
    const findUserId = async ({ users }) => (await users.findUser(userId)).id;

    it('skips the work while the lock is held', async () => {
      expect(await runIfUnlocked('a', () => runIfUnlocked('a', findUserId))).toBeUndefined();
    });

    it('runs the work while another lock is held', async () => {
      expect(await runIfUnlocked('a', () => runIfUnlocked('b', findUserId))).toBe(userId);
    });

    it('releases the lock when the work throws', async () => {
      await expect(runIfUnlocked('a', () => Promise.reject(new Error('failed')))).rejects.toThrow(
        'failed',
      );

      // The outer call takes the first call's connection, which could re-enter its own lock.
      expect(await runIfUnlocked('b', () => runIfUnlocked('a', findUserId))).toBe(userId);
    });
  });
});
