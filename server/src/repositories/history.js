import { RULE_SETS_SUBQUERY } from './rules.js';

const UPDATED_AT = `to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS updated_at`;

// One statement sees one snapshot, and one JSON.parse is cheaper than parsing a row at a time.
const HISTORY_QUERY = `
  SELECT
    ${RULE_SETS_SUBQUERY} AS "ruleSets",
    (
      SELECT coalesce(json_agg(manual_grant), '[]') FROM (
        SELECT id, date, days, note, replaces_grant_id, ${UPDATED_AT}
        FROM manual_grants WHERE user_id = $1 ORDER BY date, id
      ) AS manual_grant
    ) AS "manualGrants",
    (
      SELECT coalesce(json_agg(entry), '[]') FROM (
        SELECT id, date, type, unit, hours, start_time, gcal_event_id, ${UPDATED_AT}
        FROM entries WHERE user_id = $1 ORDER BY date, unit
      ) AS entry
    ) AS entries`;

/** Creates the repository that reads everything that a ledger is replayed from. */
export function createHistoryRepository(query) {
  return {
    /** Returns `{ ruleSets, manualGrants, entries }`, each in date order. */
    async getHistory(userId) {
      const [history] = await query(HISTORY_QUERY, [userId]);
      return history;
    },
  };
}
