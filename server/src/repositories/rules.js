const COLUMNS = `id, employment_id, effective_from, hire_date, daily_hours, round_up_daily_hours,
  workdays, works_public_holidays, closure_dates, grant_scheme, custom_grants, common_grant_date,
  expires_on_common_date, expiry_years, hourly_cap_days, mandatory_leave_days,
  opening_balance_days, opening_balance_hours`;

/** A subquery for the RuleSets of user `$1`, as one JSON array in date order. */
export const RULE_SETS_SUBQUERY = `(
  SELECT coalesce(json_agg(rule_set ORDER BY effective_from), '[]')
  FROM (SELECT ${COLUMNS} FROM rule_sets WHERE user_id = $1) AS rule_set
)`;

/** Creates the repository of RuleSets, which are read and replaced as one list. */
export function createRuleRepository(query) {
  return {
    /** Returns `{ rule_sets, updated_at }`. */
    async getRules(userId) {
      const [rules] = await query(
        `SELECT ${RULE_SETS_SUBQUERY} AS rule_sets,
           (SELECT rules_updated_at FROM users WHERE id = $1) AS updated_at`,
        [userId],
      );
      return rules;
    },

    async replaceRules(userId, { rule_sets, updated_at }) {
      await query('DELETE FROM rule_sets WHERE user_id = $1', [userId]);
      await query(
        `INSERT INTO rule_sets (user_id, ${COLUMNS})
         SELECT $1, ${COLUMNS} FROM json_populate_recordset(NULL::rule_sets, $2)`,
        [userId, JSON.stringify(rule_sets)],
      );
      await query('UPDATE users SET rules_updated_at = $2 WHERE id = $1', [userId, updated_at]);
    },
  };
}
