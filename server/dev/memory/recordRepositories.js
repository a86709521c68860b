import { pickFields } from '#src/services/records.js';
import { createTable, omitUserId, sortRows } from './table.js';

const EDITABLE_ENTRY_COLUMNS = ['date', 'type', 'unit', 'hours', 'start_time', 'updated_at'];
const ENTRY_COLUMNS = ['id', 'gcal_event_id', ...EDITABLE_ENTRY_COLUMNS];

function listUserRecords(tables, name, userId, ...sortColumns) {
  const rows = createTable(tables, name).listRows({ user_id: userId });
  return sortRows(rows, ...sortColumns).map(omitUserId);
}

/** Creates the in-memory counterpart of the history repository. */
export function createHistoryRepository(tables) {
  return {
    getHistory: async (userId) => ({
      ruleSets: listUserRecords(tables, 'rule_sets', userId, 'effective_from'),
      manualGrants: listUserRecords(tables, 'manual_grants', userId, 'date', 'id'),
      entries: listUserRecords(tables, 'entries', userId, 'date', 'unit'),
    }),
  };
}

/** Creates the in-memory counterpart of the rule repository. */
export function createRuleRepository(tables) {
  const ruleSets = createTable(tables, 'rule_sets');
  const versions = createTable(tables, 'rule_versions');
  return {
    getRules: async (userId) => ({
      rule_sets: listUserRecords(tables, 'rule_sets', userId, 'effective_from'),
      updated_at: versions.findRow({ user_id: userId })?.updated_at ?? null,
    }),
    async replaceRules(userId, { rule_sets, updated_at }) {
      ruleSets.deleteRows({ user_id: userId });
      ruleSets.insertRows(rule_sets.map((ruleSet) => ({ ...ruleSet, user_id: userId })));
      versions.deleteRows({ user_id: userId });
      versions.insertRows([{ user_id: userId, updated_at }]);
    },
  };
}

/** Creates the in-memory counterpart of the entry repository. */
export function createEntryRepository(tables) {
  const table = createTable(tables, 'entries');
  return {
    async insertEntries(userId, entries) {
      table.insertRows(
        entries.map((entry) => ({ ...pickFields(entry, ENTRY_COLUMNS), user_id: userId })),
      );
    },
    async updateEntry(userId, entry) {
      table.updateRows(
        { user_id: userId, id: entry.id },
        pickFields(entry, EDITABLE_ENTRY_COLUMNS),
      );
    },
    async updateEventId(userId, entryId, eventId) {
      table.updateRows({ user_id: userId, id: entryId }, { gcal_event_id: eventId });
    },
    async deleteEntries(userId, entryIds) {
      table.deleteRows((row) => row.user_id === userId && entryIds.includes(row.id));
    },
  };
}

/** Creates the in-memory counterpart of the grant repository. */
export function createGrantRepository(tables) {
  const table = createTable(tables, 'manual_grants');
  return {
    insertGrant: async (userId, grant) => table.insertRows([{ ...grant, user_id: userId }]),
    updateGrant: async (userId, grant) =>
      table.updateRows({ user_id: userId, id: grant.id }, grant),
    deleteGrant: async (userId, id) => table.deleteRows({ user_id: userId, id }),
  };
}

/** Creates the in-memory counterpart of the note repository. */
export function createNoteRepository(tables) {
  const table = createTable(tables, 'notes');
  return {
    async listNotes(userId, { from, to } = {}) {
      const notes = listUserRecords(tables, 'notes', userId, 'date');
      return notes.filter(({ date }) => (!from || date >= from) && (!to || date <= to));
    },
    findNote: async (userId, id) => omitUserId(table.findRow({ user_id: userId, id })),
    countNotes: async (userId) => table.listRows({ user_id: userId }).length,
    insertNote: async (userId, note) => table.insertRows([{ ...note, user_id: userId }]),
    updateNote: async (userId, note) => table.updateRows({ user_id: userId, id: note.id }, note),
    deleteNote: async (userId, id) => table.deleteRows({ user_id: userId, id }),
  };
}
