import { beforeEach, describe, expect, it } from 'vitest';
import { buildNote, NOW, OTHER_RECORD_ID, RECORD_ID } from '#test/support/fixtures.js';
import { buildStoredEntry, createStorages, insertUser } from '#test/support/storages.js';

const AFTER_NOW = '2026-06-02T03:00:00.120Z';
const RULE_SET = {
  id: RECORD_ID,
  employment_id: OTHER_RECORD_ID,
  effective_from: '2025-04-01',
  hire_date: '2024-10-01',
  daily_hours: 7.583333333333333,
  round_up_daily_hours: true,
  workdays: [1, 3, 5],
  works_public_holidays: false,
  closure_dates: ['12-31', '01-02'],
  grant_scheme: 'custom',
  custom_grants: [{ months_after_hire: 6, days: 7.5 }],
  common_grant_date: '04-01',
  expires_on_common_date: false,
  expiry_years: 2,
  hourly_cap_days: null,
  mandatory_leave_days: 5,
  opening_balance_days: 12.375,
  opening_balance_hours: 1.5,
};
const GRANT = {
  id: RECORD_ID,
  date: '2026-05-01',
  days: 1.125,
  note: null,
  replaces_grant_id: null,
  updated_at: NOW,
};
const NOTE = buildNote('2026-06-02', { id: RECORD_ID, updated_at: NOW });

describe.each(await createStorages())('$name repositories', ({ repositories }) => {
  const { history, rules, entries, grants, notes } = repositories;
  let userId;

  beforeEach(async () => {
    userId = (await insertUser(repositories)).id;
  });

  it('returns an empty history for a new user', async () => {
    expect(await history.getHistory(userId)).toEqual({
      ruleSets: [],
      manualGrants: [],
      entries: [],
    });
  });

  describe('rules', () => {
    it('has no version before the first save', async () => {
      expect(await rules.getRules(userId)).toEqual({ rule_sets: [], updated_at: null });
    });

    it('returns every field, in date order', async () => {
      const revision = { ...RULE_SET, id: OTHER_RECORD_ID, effective_from: '2026-04-01' };

      await rules.replaceRules(userId, { rule_sets: [revision, RULE_SET], updated_at: NOW });

      expect((await history.getHistory(userId)).ruleSets).toEqual([RULE_SET, revision]);
    });

    it('replaces the whole list and its version', async () => {
      const replacement = {
        rule_sets: [{ ...RULE_SET, id: OTHER_RECORD_ID }],
        updated_at: AFTER_NOW,
      };
      await rules.replaceRules(userId, { rule_sets: [RULE_SET], updated_at: NOW });

      await rules.replaceRules(userId, replacement);

      expect(await rules.getRules(userId)).toEqual(replacement);
    });
  });

  describe('entries', () => {
    const hourly = buildStoredEntry('2026-06-01', { unit: 'hours', hours: 2, start_time: '13:00' });
    const morning = buildStoredEntry('2026-06-02', { unit: 'am' });
    const afternoon = buildStoredEntry('2026-06-02', { unit: 'pm' });

    beforeEach(() => entries.insertEntries(userId, [afternoon, morning, hourly]));

    it('returns entries by date, AM before PM', async () => {
      expect((await history.getHistory(userId)).entries).toEqual([hourly, morning, afternoon]);
    });

    it('updates one entry', async () => {
      const movedEntry = buildStoredEntry('2026-06-03', { id: hourly.id, updated_at: AFTER_NOW });

      await entries.updateEntry(userId, movedEntry);

      expect((await history.getHistory(userId)).entries).toEqual([morning, afternoon, movedEntry]);
    });

    it('deletes the given entries', async () => {
      await entries.deleteEntries(userId, [hourly.id, afternoon.id, RECORD_ID]);

      expect((await history.getHistory(userId)).entries).toEqual([morning]);
    });
  });

  describe('grants', () => {
    beforeEach(() => grants.insertGrant(userId, GRANT));

    it('returns a grant with its days as a number', async () => {
      expect((await history.getHistory(userId)).manualGrants).toEqual([GRANT]);
    });

    it('updates a grant', async () => {
      const override = {
        ...GRANT,
        days: 0,
        note: 'Absent',
        replaces_grant_id: 'employment:2',
        updated_at: AFTER_NOW,
      };

      await grants.updateGrant(userId, override);

      expect((await history.getHistory(userId)).manualGrants).toEqual([override]);
    });

    it('deletes a grant', async () => {
      await grants.deleteGrant(userId, GRANT.id);

      expect((await history.getHistory(userId)).manualGrants).toEqual([]);
    });
  });

  describe('notes', () => {
    const earlierNote = { ...NOTE, id: OTHER_RECORD_ID, date: '2026-06-01' };

    beforeEach(async () => {
      await notes.insertNote(userId, NOTE);
      await notes.insertNote(userId, earlierNote);
    });

    it.each([
      [{}, [earlierNote, NOTE]],
      [{ from: '2026-06-02' }, [NOTE]],
      [{ to: '2026-06-01' }, [earlierNote]],
    ])('lists the notes within %j by date', async (bounds, expectedNotes) => {
      expect(await notes.listNotes(userId, bounds)).toEqual(expectedNotes);
    });

    it('counts the notes', async () => {
      expect(await notes.countNotes(userId)).toBe(2);
    });

    it('updates a note', async () => {
      const changedNote = { ...NOTE, text: '歯医者 🦷', color: 'blue', updated_at: AFTER_NOW };

      await notes.updateNote(userId, changedNote);

      expect(await notes.findNote(userId, NOTE.id)).toEqual(changedNote);
    });

    it('deletes a note', async () => {
      await notes.deleteNote(userId, NOTE.id);

      expect(await notes.listNotes(userId)).toEqual([earlierNote]);
    });
  });
});
